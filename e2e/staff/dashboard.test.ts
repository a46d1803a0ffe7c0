import { addDays } from "@athlete-monitor/domain/calendar";
import { expect, test } from "vitest";
import { answers, flagsOf, logLoad, planSession } from "../../server/test/support/records";
import { openWindablePhone, windUntilShown } from "../support/timers";
import { useClub } from "../support/useClub";
import { MONDAY } from "../support/world";
import { LAPTOP, card, cardNames, choose, markButton, openAthlete, radio } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

test("a flag says why, and one tap marks all its days without moving the card", async () => {
  const club = await openClub({ athletes: 3, at: "2026-03-07T07:00:00Z" });
  const [, low, hurt] = club.athletes;
  for (const date of ["2026-03-07", "2026-03-08", MONDAY]) {
    await club.travelTo(`${date}T07:00:00Z`);
    await hurt.ok("PUT", `/wellness/${date}`, answers(20, { painArea: "Left knee" }));
    await club.athlete.ok("PUT", `/wellness/${date}`, answers(20));
    await low.ok("PUT", `/wellness/${date}`, answers(date === MONDAY ? 11 : 20));
  }
  const phone = await club.openPhone({ as: club.coach });
  await phone.sees("3 of 3 checked in today");
  expect(await cardNames(phone)).toEqual(["Athlete 03", "Athlete 02", "Athlete 01"]);

  await phone.sees("Left knee, 3 days");
  await markButton(phone, "Athlete 03").click();
  await card(phone, "Athlete 03").getByText("Seen by Coach").waitFor();
  const statuses = (await flagsOf(hurt, "pain_reported")).map(({ status }) => status);
  expect(statuses).toEqual(["acknowledged", "acknowledged", "acknowledged"]);
  expect(await cardNames(phone)).toEqual(["Athlete 03", "Athlete 02", "Athlete 01"]);

  await low.ok("PUT", `/wellness/${MONDAY}`, answers(19));
  await phone.sees("11, edited, now 19");
  await phone.tab("Sessions").click();
  await phone.tab("Dashboard").click();
  await expect.poll(() => cardNames(phone)).toEqual(["Athlete 02", "Athlete 03", "Athlete 01"]);
});

test("a card says each answer once and which are poor, and is kept and dated through a restart offline", async () => {
  const club = await openClub({ at: "2026-03-01T07:00:00Z", serviceWorkers: "allow" });
  for (let daysAgo = 7; daysAgo > 0; daysAgo -= 1) {
    await club.travelTo(`${addDays(MONDAY, -daysAgo)}T07:00:00Z`);
    await club.athlete.ok("PUT", `/wellness/${addDays(MONDAY, -daysAgo)}`, answers(20));
  }
  await club.travelTo(`${MONDAY}T07:00:00Z`);
  const scores = { sleep: 3, fatigue: 3, soreness: 1, stress: 3, mood: 2, sleepHours: 7.5 };
  const said = { painArea: "Joelho esquerdo", ill: true, canTrain: "no", comment: "Fever" };
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, { ...scores, ...said, wantsToTalk: true });
  const phone = await club.openPhone({ as: club.coach });
  await markButton(phone).waitFor();
  expect((await card(phone).innerText()).split("\n").join("|")).toBe(
    [
      "Athlete 01|12 / 25 low|07:00|−8 vs usual",
      "Sleep|3|Fatigue|3|Soreness|1|poor|Stress|3|Mood|2|poor|Hours|7.5",
      "ACWR insufficient|Load yesterday 0",
      "Wants to talk · New|We talked",
      "Feels ill · Cannot train|New",
      "Pain · Left knee|New",
      "Low wellness|New",
      "Comment · “Fever”|New",
      "Status|Reply|Mark seen",
    ].join("|"),
  );

  await phone.goOffline();
  await club.travelTo("2026-03-10T07:00:00Z");
  await phone.restart();
  await phone.sees("1 of 1 checked in on 9 Mar");
  await phone.sees(/Last updated Mon,? 9 Mar, 07:0\d/);
  expect(await card(phone).textContent()).toContain("9 Mar: 12 / 25");

  await phone.goOnline();
  await phone.sees("0 of 1 checked in today");
  await phone.losesSightOf("Last updated");
});

test("acceptance check 6: ACWR needs history, and acceptance check 7: high ACWR flag", async () => {
  const club = await openClub({ athletes: 2 });
  const log = (daysAgo: number, load: number) =>
    logLoad(club.coach, club.athlete, addDays(MONDAY, -daysAgo), load);
  await log(28, 1200);
  for (let daysAgo = 27; daysAgo >= 8; daysAgo -= 1) await log(daysAgo, 240);
  for (let daysAgo = 6; daysAgo >= 2; daysAgo -= 1) await log(daysAgo, 400);
  for (let daysAgo = 0; daysAgo < 10; daysAgo += 1) {
    await logLoad(club.coach, club.athletes[1], addDays(MONDAY, -daysAgo), 600);
  }
  const phone = await club.openPhone({ as: club.coach });
  await card(phone, "Athlete 02").getByText("ACWR insufficient").waitFor();
  expect(await card(phone, "Athlete 02").textContent()).toContain("Load yesterday 600");
  expect(await card(phone, "Athlete 02").textContent()).not.toContain("High load");
  await openAthlete(phone, "Athlete 02");
  await phone.sees("The ratio needs 21 days");
  await phone.page.getByRole("region", { name: "Earlier flags" }).getByText("None.").waitFor();
  await phone.button("Back").click();

  await card(phone).getByText("optimal").waitFor();

  await openAthlete(phone);
  await phone.button("Log session").click();
  await phone.button("Save session").click();
  await phone.button(/^Athlete 01/).click();
  await radio(phone, /^10/).click();
  await phone.field("Minutes").fill("120");
  await phone.button("Save rating").click();
  await phone.sees("Load 1,200");
  await phone.button("Back").click();
  await phone.sees(/Acute, last 7 days\s*3,200/);
  await phone.sees(/Chronic, weekly average\s*2,000/);
  await phone.button("Back").click();

  await card(phone).getByText("ACWR 1.60 high").waitFor();
  await card(phone).getByText("High load · 60% above the 4-week average").waitFor();
  await choose(phone, "Risk band", "High");
  await expect.poll(() => cardNames(phone)).toEqual(["Athlete 01"]);
});

test("the filter for missing check-ins follows them live, and the clock and midnight are the team's", async () => {
  const club = await openClub({
    athletes: 2,
    zone: "America/Los_Angeles",
    at: "2026-03-10T03:30:00Z",
  });
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answers(19));
  for (const date of ["2026-03-07", "2026-03-08"])
    await planSession(club.coach, date, club.athletes);
  const phone = await openWindablePhone(club, { as: club.coach });
  await card(phone).getByText("2 unrated").waitFor();
  await card(phone).getByText("20:30").waitFor();
  await phone.button("No check-in").click();
  await expect.poll(() => cardNames(phone)).toEqual(["Athlete 02"]);

  await club.athletes[1].ok("PUT", `/wellness/${MONDAY}`, answers(19));
  await phone.button("Show everyone").click();
  await expect.poll(() => cardNames(phone)).toHaveLength(2);

  await club.travelTo("2026-03-10T07:00:01Z");
  await windUntilShown(phone, "0 of 2 checked in today");
  expect(await card(phone).textContent()).toContain("missing");
});

test("a squad of 120 is drawn a few screens at a time, in columns on a tablet and as a table on a laptop", async () => {
  const club = await openClub({ athletes: 120 });
  const phone = await club.openPhone({ as: club.coach });
  await phone.sees("0 of 120 checked in today");
  // Each of these moves a taller card to the top.
  for (const [index, athlete] of club.athletes.slice(100, 108).entries()) {
    await athlete.ok("PUT", `/wellness/${MONDAY}`, answers(20, { ill: index % 2 === 0 }));
    await phone.sees(`${index + 1} of 120 checked in today`);
    if (index % 2 === 0) await card(phone, athlete.displayName).waitFor();
  }
  expect((await cardNames(phone)).length).toBeLessThan(60);

  await phone.page.setViewportSize({ width: 820, height: 1180 });
  const topOf = async (name: string) => (await card(phone, name).boundingBox())?.y;
  await expect
    .poll(async () => (await topOf("Athlete 103")) === (await topOf("Athlete 101")))
    .toBe(true);
  await expect
    .poll(async () => {
      await phone.page.mouse.move(640, 400);
      await phone.page.mouse.wheel(0, 2000);
      return cardNames(phone);
    })
    .toContain("Athlete 120");

  await phone.page.setViewportSize(LAPTOP.viewport);
  const names = () => phone.page.getByRole("rowheader").allTextContents();
  expect(await phone.page.getByRole("table").getAttribute("aria-rowcount")).toBe("121");
  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 2000);
      return names();
    })
    .toContain("Athlete 120");
  await expect.poll(async () => (await names()).length).toBeLessThan(100);
  const header = phone.page.getByRole("columnheader", { name: "Mood" });
  expect((await header.boundingBox())!.y).toBeGreaterThan(0);
});
