import type { Locator } from "playwright-core";
import { expect, test } from "vitest";
import { answers, planSession } from "../server/test/support/records";
import { checkbox, dialogButton, markButton, openSetting, undoButton } from "./staff/screens";
import { sliderScores } from "./support/checkIn";
import type { Phone } from "./support/phone";
import { centreOf, thumbOn, type Point } from "./support/thumb";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

const athletePhone = async () => {
  const club = await openClub();
  return { club, phone: await club.openPhone({ as: club.athlete }) };
};

const tapQuickly = async (phone: Phone, [first, ...rest]: Point[]) => {
  const thumb = await thumbOn(phone);
  await thumb.tap(first!);
  for (const point of rest) await thumb.tapAgain(point, 100);
};

/** Moves a control under the thumb, so that a test does not depend on the layout putting it there. */
const bringUnder = async (thumb: Point, control: Locator) => {
  const { x, y, width, height } = (await control.boundingBox())!;
  await control.evaluate(
    (element, by) => {
      const moved = element.closest<HTMLElement>("[role=slider], button")!;
      moved.style.cssText += `z-index: 1; translate: ${by}`;
    },
    `${thumb.x - x - width / 2}px ${thumb.y - y - height / 2}px`,
  );
};

test("a quick athlete loses no tap, but a slider that takes Edit's place ignores a double tap's second", async () => {
  const { club, phone } = await athletePhone();
  await sliderScores(phone);
  const tracks = await phone.page.getByTestId(/-track$/).all();
  const buttons = ["6 hours", "7 hours", "Increase: Hours slept", "Submit"].map(phone.button);
  const places = [];
  for (const target of [...tracks, ...buttons]) places.push(await centreOf(target));
  const [mood, six, seven, more, submit] = places.slice(4);
  // Two taps on one slider, on either side of the line between 3 and 4.
  const corrected = [20, 42].map((by) => ({ ...mood, x: mood.x + by }));

  const sixThenSeven = [-8, 8].map((by) => ({ ...six, x: (six.x + seven.x) / 2 + by }));

  await tapQuickly(phone, [
    ...places.slice(0, 4),
    ...corrected,
    ...sixThenSeven,
    more,
    more,
    more,
    submit,
  ]);
  await expect
    .poll(club.entries)
    .toMatchObject([{ sleep: 3, stress: 3, mood: 4, sleepHours: 8.5 }]);

  await phone.sees("Sent to staff");
  const thumb = await thumbOn(phone);
  const edit = await centreOf(phone.button("Edit"));
  await thumb.tap(edit);
  await bringUnder(edit, phone.page.getByTestId("mood-track"));

  await thumb.tapAgain(edit, 300);
  expect(await sliderScores(phone)).toEqual([3, 3, 3, 3, 4]);
  await thumb.tapAgain(edit, 450);
  await expect.poll(async () => (await sliderScores(phone))[4]).toBe(3);
});

test("a double tap presses neither the Undo nor the confirmation that takes its button's place", async () => {
  const club = await openClub();
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answers(20, { painAreas: ["head"] }));
  await planSession(club.coach, MONDAY, club.athletes);
  const phone = await club.openPhone({ as: club.coach });
  const thumb = await thumbOn(phone);
  const countPresses = (control: Locator) =>
    control.evaluate((button) => {
      window.presses = 0;
      button.addEventListener("click", () => window.presses++);
    });

  const mark = await centreOf(markButton(phone));
  await thumb.tap(mark);
  const undo = undoButton(phone);
  await expect.poll(() => undo.isEnabled()).toBe(true);
  await undo.hover();
  await bringUnder(mark, undo);
  await countPresses(undo);
  await thumb.tapAgain({ ...mark, y: mark.y - 5 }, 300);
  await thumb.tapAgain(mark, 450);
  await markButton(phone).waitFor();
  expect(await phone.page.evaluate("window.presses")).toBe(1);

  await phone.tab("Sessions").click();
  await phone.button(/^Training/).click();
  const place = await centreOf(phone.button("Delete session"));
  await thumb.tap(place);
  const confirm = dialogButton(phone, "Delete session");
  await bringUnder(place, confirm);
  await countPresses(confirm);
  await thumb.tapAgain(place, 150);
  await thumb.tapAgain(place, 450);
  await confirm.waitFor({ state: "detached" });
  expect(await phone.page.evaluate("window.presses")).toBe(1);
});

test("a keyboard is never held up, and a double click still selects a word", async () => {
  const { phone } = await athletePhone();
  await openSetting(phone, "Request deletion of my data");
  const box = checkbox(phone, "Close my account too");
  const place = await centreOf(box);
  await tapQuickly(phone, [place, place]);
  await expect.poll(() => box.isChecked()).toBe(true);
  await dialogButton(phone, "Cancel").press("Enter");
  await phone.button(/^Athlete 01/).press("Enter");

  const name = phone.field("Name");
  const { x, y, height } = (await name.boundingBox())!;
  await phone.page.mouse.click(x + 30, y + height / 2);
  await phone.page.evaluate("window.isHurried = true");
  await phone.page.mouse.down({ clickCount: 2 });
  await phone.page.mouse.up({ clickCount: 2 });
  await phone.page.keyboard.type("Player");
  expect(await name.inputValue()).toBe("Player 01");
});
