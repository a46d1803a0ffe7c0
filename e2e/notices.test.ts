import { addDays } from "@athlete-monitor/domain/calendar";
import type { Locator } from "playwright-core";
import { expect, test } from "vitest";
import { planSession } from "../server/test/support/records";
import { dialogButton, openSetting } from "./staff/screens";
import { answer, places, sliderScores } from "./support/checkIn";
import { SMALL_PHONE, type Phone } from "./support/phone";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

/** With no scrolling. */
const expectInSight = (text: Locator) =>
  expect
    .poll(() =>
      text.evaluate((element) => {
        const { x, top, bottom } = element.getBoundingClientRect();
        return [top + 1, bottom - 1].every((y) => document.elementFromPoint(x + 1, y) === element);
      }),
    )
    .toBe(true);

const expectUnmoved = async (phone: Phone, before: string[]) =>
  expect(await places(phone)).toEqual(expect.arrayContaining(before));

/** Notes what a thumb would touch at the instant that the Rate button appears. */
const watchForRate = (phone: Phone) =>
  phone.page.evaluate(`void (window.touch = new Promise((resolve) =>
    new MutationObserver(() => {
      const button = [...document.querySelectorAll("button")].find((one) => one.textContent === "Rate");
      if (!button) return;
      const { x, y } = button.getBoundingClientRect();
      resolve(document.elementFromPoint(x + 9, y + 9).closest("button, [role=slider]")?.role ?? "nothing");
    }).observe(document.body, { childList: true, subtree: true })))`);

test("on the smallest phone, banners come and go in sight, move nothing, and take no touch as they arrive", async () => {
  const club = await openClub();
  const phone = await club.openPhone({ as: club.athlete, viewport: SMALL_PHONE });
  await sliderScores(phone);
  const blank = await places(phone);

  await watchForRate(phone);
  const session = await planSession(club.coach, addDays(MONDAY, -1), club.athletes);
  expect(await phone.page.evaluate("window.touch")).toBe("nothing");
  await expectInSight(phone.text("1 session to rate"));
  await expectUnmoved(phone, blank);
  await phone.button("Rate").tap();
  await phone.sees("How hard");
  await phone.button("Back").tap();

  await answer(phone, [2]);
  await club.travelTo(`${addDays(MONDAY, 1)}T07:00:00Z`);
  await phone.wake();
  await expectInSight(phone.text("Unsent answers"));
  await expectInSight(phone.text("1 session to rate"));
  await expectUnmoved(phone, blank);

  await phone.button("Discard").tap();
  await phone.losesSightOf("Unsent answers");
  await phone.button("Comment").evaluate((last) => last.scrollIntoView());
  await phone.button("Rate").tap({ trial: true });
  const atTheEnd = (await places(phone)).filter((place) => !place.startsWith("Rate"));
  await club.coach.ok("DELETE", `/sessions/${session.id}`);
  await phone.wake();
  await phone.losesSightOf("to rate");
  await phone.button("Comment").tap({ trial: true });
  await expectUnmoved(phone, atTheEnd);

  await openSetting(phone, "Request deletion of my data");
  await dialogButton(phone, "Delete my data").click();
  await expectInSight(phone.text("Deletion request received"));
});
