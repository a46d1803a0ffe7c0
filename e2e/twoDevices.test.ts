import { expect, test } from "vitest";
import { answer, answersOf, checkIn, sliderScores, total } from "./support/checkIn";
import type { Phone } from "./support/phone";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });
const TUESDAY = "2026-03-10";
const HURT = { painAreas: ["head"], ill: true, canTrain: "no", comment: "Dizzy" };

const setUp = async () => {
  const club = await openClub();
  const phone = await club.openPhone({ as: club.athlete });
  const saveElsewhere = (scores: number[], more = {}, date = MONDAY) =>
    club.athlete.ok("PUT", `/wellness/${date}`, answersOf(scores, { basedOn: null, ...more }));
  return { club, phone, saveElsewhere };
};

const bannerText = ({ page }: Phone, title: string) =>
  page.getByRole("status").filter({ hasText: title }).textContent();

const comment = async (phone: Phone, text: string) => {
  await phone.button("Comment").tap();
  await phone.field("Comment").fill(text);
};

test("of two devices' saves the newer wins the scores and blanks nothing, and the phone says what was kept or not", async () => {
  const { club, phone, saveElsewhere } = await setUp();
  await phone.goOffline();
  await saveElsewhere([2, 2, 2, 2, 2], HURT);
  await club.travelTo(`${MONDAY}T07:30:00Z`);
  await checkIn(phone, [4, 4, 4, 4, 4]);
  await phone.goOnline();
  expect(await bannerText(phone, "Also in your check-in")).toMatch(
    /kept\.PainHeadI feel illYesCan you train\?NoCommentDizzy/,
  );
  expect(await club.entries()).toMatchObject([{ total: 20, ...HURT }]);

  // Now that a form shows them, it can take them back.
  for (const name of ["OK", "Edit", "Head", "I feel ill"]) await phone.button(name).tap();
  await phone.field("Comment").fill("");
  await checkIn(phone, []);
  await expect
    .poll(club.entries)
    .toMatchObject([{ painArea: null, ill: false, canTrain: null, comment: null }]);
  await phone.sees("Sent to staff");

  // The next day, the phone's save is the older one, and arrives later.
  await phone.goOffline();
  await club.travelTo(`${TUESDAY}T07:00:00Z`);
  await phone.wake();
  await phone.button("I'd like to talk").tap();
  await comment(phone, "Bad night");
  await checkIn(phone, [1, 4, 4, 4, 4]);
  await club.travelTo(`${TUESDAY}T07:30:00Z`);
  await saveElsewhere([4, 4, 4, 4, 4], { comment: "Better now" }, TUESDAY);
  await phone.goOnline();
  expect(await bannerText(phone, "Newer answers")).toMatch(
    /not kept:Sleep qualityVery badly · 1CommentBad nightOK$/,
  );
  expect(await club.entries()).toMatchObject([
    { date: MONDAY },
    { total: 20, wantsToTalk: true, comment: "Better now" },
  ]);
});

test("a half-filled form or an open edit gives way to an entry made elsewhere, and can be added or discarded", async () => {
  const { club, phone, saveElsewhere } = await setUp();
  await answer(phone, [1]);
  await comment(phone, "Up all night");
  await saveElsewhere([4, 4, 4, 4, 4], HURT);
  await phone.sees("Today's total");
  expect(await total(phone)).toBe("20 / 25");

  // Neither a restart nor an edit that is cancelled loses it.
  await phone.restart();
  await phone.button("Edit").tap();
  expect(await sliderScores(phone)).toEqual([4, 4, 4, 4, 4]);
  await phone.button("Cancel the edit").tap();
  await phone.sees("Today's total");
  expect(await bannerText(phone, "Unsent answers")).toMatch(/Very badly · 1.*Up all night/);

  await phone.button("Add these").tap();
  await checkIn(phone, []);
  await expect
    .poll(club.entries)
    .toMatchObject([{ ...HURT, total: 17, comment: "Dizzy; Up all night" }]);
  expect(await phone.text("Unsent answers").count()).toBe(0);

  // An open edit offers only what it changed.
  await phone.sees("Sent to staff");
  await phone.button("Edit").tap();
  await answer(phone, [2]);
  await club.travelTo(`${MONDAY}T07:30:00Z`);
  await saveElsewhere([1, 5, 5, 5, 5]);
  expect(await bannerText(phone, "Unsent answers")).toMatch(/\.Sleep qualityBadly · 2Discard/);
  await phone.button("Discard").tap();
  await phone.losesSightOf("Unsent answers");
  expect(await total(phone)).toBe("21 / 25");
});
