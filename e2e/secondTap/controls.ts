import type { Page } from "playwright-core";
import type { Point } from "../support/thumb";

export interface Control {
  /** Where it is and what it is called, as "/app/roster › Athlete 01 › Cancel". */
  id: string;
  name: string;
  /** What it holds: a tick, a value, the focus of a field. */
  state: string;
  isEmptyField: boolean;
}

export interface Sight {
  /** With ":id" for each id. */
  path: string;
  language: string;
  hasDialog: boolean;
  isBusy: boolean;
  /** Those in front, in reading order. */
  controls: Control[];
  /** The first line of each banner. */
  notices: string[];
  /** A place on the control that was asked for, once it takes a touch there. */
  aim?: Point;
}

/** Runs in the page, after its next frame. */
const read = async (aimedId?: string): Promise<Sight> => {
  // Each read and write of the disk holds a lock. So does a stream, for as long as it lasts.
  const { held = [] } = await navigator.locks.query();
  const isStoring = held.some(({ name }) => !name?.startsWith("stream"));
  await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
  const CONTROLS = `button, a[href], input, textarea, [role=button], [role=tab], [role=radio],
    [role=checkbox], [role=switch], [role=link], [data-testid$=-track]`;
  // A dropdown's list has no name. Its options have no role, and can be hundreds.
  const OPTIONS =
    "[aria-modal]:not([aria-label]) [tabindex='0']:not(:has([tabindex='0'], button, input))";
  const dialog = [...document.querySelectorAll("[aria-modal=true]")].at(-1);
  const all = (selector: string) =>
    [...(dialog ?? document).querySelectorAll<HTMLInputElement>(selector)].filter(
      (one) =>
        one.checkVisibility({ visibilityProperty: true }) && !one.closest("[aria-hidden=true]"),
    );
  const options = all(OPTIONS).filter((one) => !one.matches(CONTROLS) && one.textContent);
  const elements = [...all(CONTROLS), ...options.slice(0, 2)].filter(
    (one) => !one.matches(":disabled, [aria-disabled=true]"),
  );

  const firstLine = (text: string) =>
    text
      .replace(/[\uE000-\uF8FF]/g, "")
      .trim()
      .split("\n")[0]!;
  const path = location.pathname.replace(/[0-9a-f-]{36}/, ":id");
  const counts = new Map<string, number>();
  const controls = elements.map((element) => {
    const slider = element.closest("[role=slider]");
    const label = firstLine((slider ?? element).ariaLabel ?? element.innerText);
    // A button says so for a moment only, and keeps its own name here meanwhile.
    if (label !== "Copied") element.dataset.name = label;
    const name = element.dataset.name ?? label;
    const place = element.closest("[role=navigation]") ? "tabs" : path;
    const id = [place, dialog && (dialog.ariaLabel ?? "list"), name].filter(Boolean).join(" › ");
    const count = (counts.get(id) ?? 0) + 1;
    counts.set(id, count);
    const isField = element.matches("input, textarea");
    const { ariaChecked, ariaPressed, ariaSelected, ariaExpanded } = element;
    const held = isField ? [element.value, element === document.activeElement] : [];
    const state = [ariaChecked, ariaPressed, ariaSelected, ariaExpanded, slider?.ariaValueNow];
    return {
      id: count > 1 ? `${id} (${count})` : id,
      name,
      state: [...state, ...held].join(),
      isEmptyField: isField && element.value === "",
    };
  });

  const aimAt = (element: Element) => {
    if (element.closest("[aria-disabled=true]")) return undefined;
    for (const block of ["nearest", "center"] as const) {
      element.scrollIntoView({ block });
      const { x, y, width, height } = element.getBoundingClientRect();
      const point = { x: x + width / 2, y: y + height / 2 };
      if (element.contains(document.elementFromPoint(point.x, point.y))) return point;
    }
    return undefined;
  };
  const aimed = elements[controls.findIndex(({ id }) => id === aimedId)];
  return {
    path,
    language: document.documentElement.lang,
    hasDialog: dialog !== undefined,
    isBusy:
      isStoring || all("[aria-busy=true], [role=progressbar]").length > 0 || controls.length === 0,
    controls,
    notices: all("[role=status]").map(({ innerText }) => firstLine(innerText)),
    aim: aimed && aimAt(aimed),
  };
};

export const look = (page: Page, aimedId?: string) => page.evaluate(read, aimedId);
