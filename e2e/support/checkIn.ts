import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import type { Page } from "playwright-core";
import { cardOf } from "../../server/test/support/records";
import type { Phone } from "./phone";
import type { Club } from "./world";

/** Taps a slider at a score's fifth of its track. */
export const tapScore = async (page: Page, index: number, score: number) => {
  const track = page.getByTestId(`${WELLNESS_ITEMS[index]}-track`);
  const { width } = (await track.boundingBox())!;
  await track.tap({ position: { x: ((score - 0.5) / 5) * width, y: 20 } });
};

/** Taps the first sliders. With all five, it also taps 8 hours unless the form has its hours. */
export const answer = async ({ page }: Pick<Phone, "page">, scores: number[]) => {
  for (const [index, score] of scores.entries()) await tapScore(page, index, score);
  if (scores.length < WELLNESS_ITEMS.length) return;
  const hours = page.getByRole("textbox", { name: /^(Hours slept|Horas de sono)$/ });
  if ((await hours.inputValue()) === "") await page.getByRole("button", { name: /^8 ho/ }).tap();
};

/** On a blank form, seven taps: five sliders, the hours and Submit. */
export const checkIn = async ({ page }: Pick<Phone, "page">, scores: number[]) => {
  await answer({ page }, scores);
  await page.getByRole("button", { name: /^(Submit|Save changes|Enviar|Salvar)$/ }).tap();
  await page.getByText(/^(Today's total|Total de hoje)$/).waitFor();
};

export const total = ({ page }: Pick<Phone, "page">) =>
  page.getByRole("img", { name: /^Total \d+/ }).textContent();

/** The five sliders' scores, with 0 for unanswered. */
export const sliderScores = async ({ page }: Pick<Phone, "page">) => {
  await page.getByRole("slider").first().waitFor();
  const sliders = await page.getByRole("slider").all();
  return Promise.all(
    sliders.map(async (slider) => Number(await slider.getAttribute("aria-valuenow"))),
  );
};

/** Five scores as the API takes them. */
export const answersOf = (scores: number[], more: object = {}) => ({
  ...Object.fromEntries(WELLNESS_ITEMS.map((item, index) => [item, scores[index]])),
  sleepHours: 8,
  ...more,
});

/** The coach marks the first athlete's card as it now stands. */
export const markCard = async ({ coach, athlete }: Pick<Club, "coach" | "athlete">) => {
  const { version } = await cardOf(coach, athlete);
  await coach.ok("POST", `/athletes/${athlete.id}/seen`, { version });
};

/** Where each control of the form is, to show that answering moves none. */
export const places = ({ page }: Pick<Phone, "page">) =>
  page.evaluate(() =>
    [...document.querySelectorAll("main button, main [role=slider]")].map((control) => {
      const { x, y } = control.getBoundingClientRect();
      return `${control.ariaLabel ?? control.textContent!.replace(/[^ -~À-ú]/g, "")} ${x} ${y}`;
    }),
  );
