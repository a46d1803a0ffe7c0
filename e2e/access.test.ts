import { expect, test } from "vitest";
import { accessFaults } from "./support/axe";
import { SMALL_PHONE, type Phone } from "./support/phone";
import { useClub } from "./support/useClub";
import { liveAWeek } from "./support/week";

const openClub = useClub({ serviceWorkers: "block" });

/** Text that runs off the side of the screen, and controls too small for a thumb. */
const layoutFaults = ({ page }: Phone) =>
  page.evaluate(() =>
    [...document.querySelectorAll("main *, header *")].flatMap((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      if (!element.checkVisibility({ visibilityProperty: true }) || width === 0) return [];
      const name = element.outerHTML.slice(0, 40) + element.textContent;
      if (left < -1 || right > innerWidth + 1) return `off screen: ${name}`;
      const isControl = element.matches("button, input, textarea, [role=slider]");
      return isControl && Math.min(width, height) < 44 ? `too small: ${name}` : [];
    }),
  );

test.each([
  { theme: "light", locale: "en-GB" },
  { theme: "dark", locale: "pt-BR", viewport: SMALL_PHONE, textScale: 2 },
] as const)("axe-core finds nothing on any check-in state, and all fits: %o", async (options) => {
  const faults: Record<string, string[]> = {};
  await liveAWeek(await openClub(), options, async (state, phone) => {
    faults[state] = [...(await accessFaults(phone.page)), ...(await layoutFaults(phone))];
  });
  expect(Object.keys(faults)).toHaveLength(20);
  expect(Object.entries(faults).filter(([, found]) => found.length > 0)).toEqual([]);
});
