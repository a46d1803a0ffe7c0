import type { Locator } from "playwright-core";

/** Whether nothing covers or cuts off an element, as the page is scrolled now. */
export const isInSight = (locator: Locator) =>
  locator.evaluate((element) => {
    const { left, width, top, bottom } = element.getBoundingClientRect();
    return [top + 1, bottom - 1].every((y) =>
      element.contains(document.elementFromPoint(left + width / 2, y)),
    );
  });
