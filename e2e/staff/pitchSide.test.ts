import { addDays } from "@athlete-monitor/domain/calendar";
import { expect, test } from "vitest";
import { metricsOf, planSession } from "../../server/test/support/records";
import { accessFaults } from "../support/axe";
import { isInSight } from "../support/inSight";
import { SMALL_PHONE, type Phone } from "../support/phone";
import { centreOf, thumbOn, type Point } from "../support/thumb";
import { useClub } from "../support/useClub";
import { MONDAY } from "../support/world";
import { checkbox, dialogButton } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

const nameOf = (index: number) => `Athlete ${String(index + 1).padStart(2, "0")}`;
const heading = ({ page }: Phone, name: string) => page.getByRole("heading", { name });
const effortKey = (phone: Phone, effort: number) => phone.button(new RegExp(`^${effort}, `));

test("with no signal a coach makes a session and rates 22 athletes in 23 taps, and all of it outlasts a kill", async () => {
  const club = await openClub({ athletes: 22, serviceWorkers: "allow" });
  // With 1,350 in the three weeks before, a load above 810 today makes a high ratio.
  for (const daysAgo of [27, 14, 8]) {
    const { loads } = await planSession(club.coach, addDays(MONDAY, -daysAgo), club.athletes);
    for (const { id } of loads) {
      await club.coach.ok("PUT", `/session-loads/${id}`, { rpe: 5, minutes: 90 });
    }
  }
  const phone = await club.openPhone({ as: club.coach, viewport: SMALL_PHONE });
  await phone.tab("Sessions").click();
  await phone.button("New session").click();
  await phone.sees("0 of 22 chosen");
  await phone.goOffline();
  await phone.restart();

  await phone.tab("Sessions").click();
  await phone.button("New session").click();
  await phone.field("Planned minutes").fill("90");
  await checkbox(phone, "Everyone").click();
  await phone.button("Save session").click();
  await phone.button("Correct session").click();
  await phone.sees("has not reached the server yet");
  await dialogButton(phone, "OK").click();

  await phone.page.evaluate(`window.taps = 0;
    addEventListener("pointerup", () => (window.taps += 1), true)`);
  await phone.button("Rate everyone").tap();
  await heading(phone, nameOf(0)).waitFor();
  const tapsToOpen = await phone.page.evaluate<number>("window.taps");
  // Each place is read once, so a key that moved would give a wrong rating.
  const keys: Point[] = [];
  for (let effort = 0; effort <= 10; effort += 1) {
    keys.push(await centreOf(effortKey(phone, effort)));
  }
  await phone.page.evaluate(`window.taps = ${tapsToOpen}`);
  const thumb = await thumbOn(phone);
  const efforts = [7, 7, 0, 1, 2, 3, 4, 5, 6, 8, 9, 10, 10, 9, 8, 7, 6, 5, 4, 3, 2, 10];
  for (const [index, effort] of efforts.entries()) {
    await heading(phone, nameOf(index)).waitFor();
    expect(await isInSight(heading(phone, nameOf(index)))).toBe(true);
    if (effort === efforts[index - 1]) await thumb.tapAgain(keys[effort]!, 600);
    else await thumb.tap(keys[effort]!);
    // A double tap, whose second half lands on the next key.
    if (index === 4) await thumb.tapAgain(keys[effort + 1]!, 200);
  }
  await phone.sees("Everyone has answered");
  await phone.sees("Saved for Athlete 22: Effort 10, 90 min");
  expect(await phone.page.evaluate("window.taps")).toBe(23 + 1);

  await phone.restart();
  await phone.tab("Sessions").click();
  await phone.button(/^Training.*22 athletes.*Saved offline/s).click();
  await phone.button(/^Athlete 22.*Saved offline.*Load 900/s).waitFor();
  await phone.kill();
  await phone.goOnline();
  await phone.launch();

  const listed = async () => (await club.coach.ok("GET", `/sessions?from=${MONDAY}`)).sessions;
  await expect.poll(listed).toMatchObject([{ athletes: 22, unrated: 0, disputed: 0 }]);
  for (const [index, athlete] of club.athletes.entries()) {
    const load = efforts[index]! * 90;
    const { days, flags } = await metricsOf(club.coach, athlete, MONDAY, MONDAY);
    expect(days[0]!.dailyLoad).toBe(load);
    expect(days[0]!.acwr).toBeCloseTo((4 * load) / (1350 + load));
    const highRatios = flags.filter(({ kind }) => kind === "high_acwr");
    expect(highRatios).toMatchObject(load > 810 ? [{ date: MONDAY, status: "open" }] : []);
  }
});

test("Rate everyone keeps its name through live changes, moves as told, and shows a disk that refuses", async () => {
  const club = await openClub({ athletes: 6 });
  const { id, loads } = await planSession(club.coach, MONDAY, club.athletes);
  const rateOwn = (index: number) =>
    club.athletes[index]!.ok("PUT", `/session-loads/${loads[index].id}`, { rpe: 9, minutes: 80 });
  const phone = await club.openPhone({ as: club.coach, viewport: SMALL_PHONE });
  const isAt = (index: number) => heading(phone, nameOf(index)).waitFor();
  await phone.tab("Sessions").click();
  await phone.button(/^Training/).click();
  await phone.button("Rate everyone").click();
  await isAt(0);
  await expect.poll(() => accessFaults(phone.page)).toEqual([]);

  await rateOwn(1);
  await rateOwn(0);
  await phone.page.getByRole("main").last().getByText("Effort 9, 80 min").waitFor();
  await isAt(0);
  await phone.button("Skip").click();
  await isAt(2);
  await phone.button(/^90 min/).click();
  await phone.field("Minutes").fill("601");
  await phone.button("Use these minutes").click();
  await phone.sees("Must be 600 or less");
  await phone.field("Minutes").fill("30");
  await phone.button("Use these minutes").click();
  await effortKey(phone, 4).click();
  await phone.sees("Saved for Athlete 03: Effort 4, 30 min");
  await phone.button(/^90 min/).waitFor();
  await phone.button("Previous").click();
  await effortKey(phone, 5).click();
  await isAt(3);
  await phone.button("Choose a name").click();
  await phone.page.getByRole("dialog").getByText("Athlete 06").click();
  await phone.button("Did not take part").click();
  await phone.sees("Saved for Athlete 06: Did not take part");
  await phone.button("Skip").click();
  await isAt(4);

  const stored = async () => (await club.coach.ok("GET", `/sessions/${id}`)).loads;
  await expect
    .poll(stored)
    .toMatchObject([{ load: 720 }, { load: 720 }, { load: 150 }, {}, {}, { status: "skipped" }]);
  await phone.page.evaluate(`window.realPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => { throw new DOMException("Full", "QuotaExceededError"); }; 0`);
  await effortKey(phone, 6).click();
  await phone.page
    .getByRole("dialog")
    .getByText(/Athlete 05\s*Not saved/)
    .waitFor();
  await phone.page.evaluate("IDBObjectStore.prototype.put = window.realPut; 0");
  await dialogButton(phone, "OK").click();
  await effortKey(phone, 6).click();
  await phone.sees("Saved for Athlete 05");
  await phone.sees("1 is not rated");
  await phone.button(/^Athlete 04/).waitFor();
  await phone.button("Done").click();

  await phone.button("Copy to another day").click();
  await phone.sees("6 of 6 chosen");
  await club.coach.ok("DELETE", `/members/${club.athlete.id}`);
  await phone.sees("5 of 5 chosen");
  await phone.button("Save session").click();
  await phone.sees("Ratings open on the day of the session");
  const coming = async () => (await club.coach.ok("GET", "/sessions?from=2026-03-10")).sessions;
  await expect
    .poll(coming)
    .toMatchObject([{ date: "2026-03-10", plannedMinutes: 90, athletes: 5 }]);

  await club.coach.ok("DELETE", `/sessions/${(await coming())[0].id}`);
  await phone.sees("This session was deleted");
});
