import { expect, test } from "vitest";
import { answer, answersOf, checkIn, markCard, sliderScores, total } from "./support/checkIn";
import { openWindablePhone } from "./support/timers";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });
const BLANK = [0, 0, 0, 0, 0];

test("saved at 23:50 offline, killed, reconnected at 07:00: one entry on the earlier date", async () => {
  const club = await openClub({ serviceWorkers: "allow", at: `${MONDAY}T23:50:00Z` });
  const phone = await club.openPhone({ as: club.athlete });
  await phone.goOffline();
  await checkIn(phone, [2, 2, 3, 2, 2]);
  await phone.kill();

  await club.travelTo("2026-03-10T07:00:00Z");
  await phone.launch();
  await phone.sees("Saved offline: check-in for Mon 9 Mar");
  expect(await sliderScores(phone)).toEqual(BLANK);
  await phone.goOnline();
  await expect.poll(club.entries).toMatchObject([{ date: MONDAY, total: 11, syncedLate: true }]);
  await phone.losesSightOf("Saved offline");
  expect(await sliderScores(phone)).toEqual(BLANK);
});

test("left open on Monday, the form is blank on Tuesday, and at midnight it turns and offers what was typed", async () => {
  const club = await openClub();
  const phone = await openWindablePhone(club, { as: club.athlete });
  await checkIn(phone, [4, 3, 3, 4, 5]);
  await phone.sees("Sent to staff");
  await phone.button("Edit").tap();

  await club.travelTo("2026-03-10T23:30:00Z");
  await phone.wake();
  await phone.sees("Tue 10 Mar");
  expect(await sliderScores(phone)).toEqual(BLANK);
  expect(await phone.text("Unsent answers").count()).toBe(0);
  expect(await club.entries()).toMatchObject([{ date: MONDAY, total: 19 }]);

  // With no signal, only the phone's own timer can turn the day.
  await answer(phone, [4, 3, 3, 4, 4]);
  await phone.goOffline();
  club.server.setClock("2026-03-11T00:00:30Z");
  await phone.context.clock.fastForward("30:30");
  await phone.sees("Unsent answers from Tue 10 Mar");
  await phone.goOnline();
  expect(await sliderScores(phone)).toEqual(BLANK);

  // A first tap on the blank form neither loses the offer nor moves the sliders.
  await answer(phone, [1]);
  await phone.button("Use for today").tap();
  await phone.sees("Replace today's answers?");
  await phone.button("Cancel").tap();
  await phone.losesSightOf("Replace today's answers?");
  expect(await sliderScores(phone)).toEqual([1, 0, 0, 0, 0]);
  await phone.button("Use for today").tap();
  await phone.button("Replace").tap();
  await phone.button("Submit").tap();
  await expect
    .poll(club.entries)
    .toMatchObject([{ date: MONDAY }, { date: "2026-03-11", total: 18 }]);
});

test("a Los Angeles team at 2026-03-10T03:30Z is on 9 March on a phone in Tokyo, until the team moves there too", async () => {
  const club = await openClub({ zone: "America/Los_Angeles", at: "2026-03-10T03:30:00Z" });
  const phone = await club.openPhone({ as: club.athlete, timezoneId: "Asia/Tokyo" });
  await checkIn(phone, [3, 3, 3, 3, 3]);
  await phone.sees("Mon 9 Mar");
  await phone.sees("until midnight team time (Los Angeles), 16:00 on this device");
  await expect.poll(club.entries).toMatchObject([{ date: MONDAY }]);

  await club.coach.ok("PATCH", `/teams/${club.team.id}`, { timezone: "Asia/Tokyo" });
  await phone.sees("Tue 10 Mar");
  await checkIn(phone, [2, 2, 2, 2, 2]);
  await phone.sees("Sent to staff");
  // Only a download that reaches the new date can bring the mark.
  await markCard(club);
  await phone.sees("Seen by staff");
  expect(await total(phone)).toBe("10 / 25");
});

test("a clock that is years ahead gives the right date, and a later edit elsewhere still wins", async () => {
  const club = await openClub({ serviceWorkers: "allow" });
  const wrong = await club.openPhone({ as: club.athlete, clock: "2031-07-01T07:00:00Z" });
  await wrong.goOffline();
  await wrong.restart();
  await wrong.sees("Mon 9 Mar");
  await checkIn(wrong, [2, 2, 2, 2, 2]);
  await wrong.goOnline();
  await expect.poll(club.entries).toMatchObject([{ date: MONDAY, total: 10 }]);

  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answersOf([5, 2, 2, 2, 2]));
  await expect.poll(club.entries).toMatchObject([{ date: MONDAY, total: 13 }]);
  await expect.poll(() => total(wrong)).toBe("13 / 25");
});
