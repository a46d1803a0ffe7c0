import { expect, test } from "vitest";
import { accessFaults } from "./support/axe";
import { total } from "./support/checkIn";
import { SMALL_PHONE, type Phone } from "./support/phone";
import { TRANSLATE, wordsAtRisk } from "./support/translate";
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

/** Lives a week, and expects axe-core to find nothing and everything to fit in each of its states. */
const checkAWeek = async (
  options: Parameters<typeof liveAWeek>[1],
  checkAlso?: Parameters<typeof liveAWeek>[2],
) => {
  const faults: Record<string, string[]> = {};
  await liveAWeek(await openClub(), options, async (state, phone) => {
    await checkAlso?.(state, phone);
    faults[state] = [...(await accessFaults(phone.page)), ...(await layoutFaults(phone))];
  });
  expect(Object.keys(faults)).toHaveLength(20);
  expect(Object.entries(faults).filter(([, found]) => found.length > 0)).toEqual([]);
};

test("every check-in state is accessible in dark Portuguese, on a small phone with large text", () =>
  checkAWeek({ theme: "dark", locale: "pt-BR", viewport: SMALL_PHONE, textScale: 2 }));

test("every check-in state is accessible in the light theme, and follows its total when translated", () =>
  checkAWeek({ theme: "light", locale: "en-GB" }, async (state, phone) => {
    if (state === "empty history") await phone.page.evaluate(TRANSLATE);
    if (state === "gap") expect(await total(phone)).toBe("8 / 25");
    if (state === "ill") expect(await total(phone)).toBe("19 / 25");
    expect(await wordsAtRisk(phone), state).toEqual([]);
  }));
