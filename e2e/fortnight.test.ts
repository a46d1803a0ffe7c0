import type { Metrics } from "@athlete-monitor/domain/api/monitoring";
import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { expect, onTestFinished, test } from "vitest";
import { createJobs } from "../server/src/jobs/jobs";
import { registerDevice } from "../server/test/push/club";
import { startWebPushService } from "../server/test/push/standIns";
import { WAIT_LIMIT_MS } from "../server/test/support/waitLimit";
import { card, checkbox, dialogButton, openSetting } from "./staff/screens";
import { answersOf, checkIn } from "./support/checkIn";
import type { Phone } from "./support/phone";
import { useClub } from "./support/useClub";

const openClub = useClub({ serviceWorkers: "block" });

// Athlete 01 checks in on a phone. The others never do: 02 is away for three days, and 03 is out.
const NAMES = ["Athlete 01", "Athlete 02", "Athlete 03"];
const SCORES = [4, 4, 3, 4, 4];

interface Day {
  date: string;
  /** Instants in UTC, written out so that the test shares no rule with the product. */
  reminder: string;
  cutOff: string;
  free?: "Day off" | "Break";
  isOneAway?: boolean;
  /** The phones are looked at once on each kind of day. The server is checked on every day. */
  isWatched?: boolean;
}

const WINTER = { reminder: "07:30", cutOff: "12:00" };
const SUMMER = { reminder: "06:30", cutOff: "11:00" };
const NEW_CUT_OFF = { reminder: "06:30", cutOff: "09:00" };
const FIRST_WEEK: Day[] = [
  { date: "2026-03-23", ...WINTER },
  { date: "2026-03-24", ...WINTER, isOneAway: true, isWatched: true },
  { date: "2026-03-25", ...WINTER, isOneAway: true },
  { date: "2026-03-26", ...WINTER, isOneAway: true },
  { date: "2026-03-27", ...WINTER, isWatched: true },
];
// London's clocks go forward on Sunday 29 March, while the server is down.
const DOWN_SATURDAY = "2026-03-28";
const SECOND_WEEK: Day[] = [
  { date: "2026-03-30", ...SUMMER },
  { date: "2026-03-31", ...SUMMER, isWatched: true },
  { date: "2026-04-01", ...NEW_CUT_OFF },
  { date: "2026-04-02", ...NEW_CUT_OFF, free: "Break", isWatched: true },
  { date: "2026-04-03", ...NEW_CUT_OFF, free: "Break" },
  { date: "2026-04-04", ...NEW_CUT_OFF },
  { date: "2026-04-05", ...NEW_CUT_OFF, free: "Day off", isWatched: true },
];

const DUE = "Today's check-in is waiting";

const save = async (phone: Phone, label = "Save") => {
  await dialogButton(phone, label).click();
  await dialogButton(phone, label).waitFor({ state: "detached" });
};

const setWeek = async (coach: Phone) => {
  await openSetting(coach, /Reminder and cut-off/);
  await coach.field("Reminder").fill("7h30");
  await save(coach);
  await coach.button(/Days off/).click();
  await checkbox(coach, "Sunday").click();
  await save(coach);
  await coach.button("Add a break").click();
  await coach.page.getByLabel("First day").fill("2026-04-02");
  await coach.page.getByLabel("Last day").fill("2026-04-03");
  await save(coach);
  await coach.tab("Dashboard").click();
};

const setStatus = async (coach: Phone, name: string, status: string, lastDay: string) => {
  await card(coach, name).getByRole("button", { name: "Status", exact: true }).click();
  await dialogButton(coach, status).click();
  const last = coach.page.getByRole("dialog").getByLabel("Last day", { exact: true });
  if (!(await last.isVisible())) await checkbox(coach, "Set a last day").click();
  await last.fill(lastDay);
  await save(coach, status === "Away" ? "Save absence" : "Save status");
};

test(
  "through a fortnight, no reminder or missing flag falls on a free day, and none is lost on a working one",
  { timeout: 15 * WAIT_LIMIT_MS },
  async () => {
    const service = await startWebPushService();
    const env = { PUSH_HOSTS: service.host, PUBLIC_URL: "https://monitor.example.org" };
    const club = await openClub({ athletes: 3, at: "2026-03-22T15:00:00Z", env });
    const { server, athletes } = club;
    const startJobs = () => createJobs(server.context, server.app.log);
    let jobs = startJobs();
    onTestFinished(() => jobs.stop());
    const browsers = [];
    for (const person of athletes) {
      browsers.push(service.subscribe((await person.ok("GET", "/push-key")).publicKey));
      await registerDevice(person, browsers.at(-1).address);
    }
    const coach = await club.openPhone({ as: club.coach });
    const athlete = await club.openPhone({ as: club.athlete });

    const goTo = async (date: string, time: string, minutes = 0) => {
      const instant = Date.parse(`${date}T${time}:00Z`) + minutes * MINUTE_MS;
      await club.travelTo(new Date(instant).toISOString());
      await jobs.run("flags");
      await jobs.run("push");
    };
    /** A name for each reminder since the last look. */
    const reminded = () =>
      browsers.flatMap(({ inbox }, index) =>
        inbox.splice(0).flatMap(({ message }) => (message.kind === "reminder" ? NAMES[index] : [])),
      );
    /** A date and a name for each missing flag of the fortnight. */
    const missingFlags = async () => {
      const found: string[] = [];
      for (const { id, displayName } of athletes) {
        const path = `/athletes/${id}/metrics?from=2026-03-22&to=2026-04-06`;
        const { flags }: Metrics = await club.coach.ok("GET", path);
        const missed = flags.filter(({ kind }) => kind === "missing_checkin");
        found.push(...missed.map(({ date }) => `${date} ${displayName}`));
      }
      return found.sort();
    };
    const flagged: string[] = [];
    const seesDate = (phone: Phone, date: string) =>
      phone.page
        .getByText(new RegExp(`\\w,? ${Number(date.slice(-2))} (Mar|Apr)`))
        .filter({ visible: true })
        .first()
        .waitFor();

    const checkInOnPhone = async ({ date, free }: Day) => {
      await athlete.wake();
      await athlete.sees("How did you sleep");
      await seesDate(athlete, date);
      if (free) await athlete.sees(free === "Break" ? "Team break" : free);
      await athlete.tab("History").click();
      await athlete.sees("Last 28 days");
      await (free ? athlete.losesSightOf(DUE) : athlete.sees(DUE));
      await athlete.tab("Check-in").click();
      if (!free) {
        await checkIn(athlete, SCORES);
        await athlete.sees("Sent to staff");
      }
    };

    const live = async (day: Day) => {
      const { date, reminder, cutOff, free, isOneAway } = day;
      const expected = free ? [] : NAMES.filter((name) => !isOneAway || name !== "Athlete 02");
      const missing = expected.slice(1);
      await goTo(date, reminder, -5);
      expect(reminded(), `before the reminder on ${date}`).toEqual([]);
      await goTo(date, reminder);
      expect(reminded(), `the reminder on ${date}`).toEqual(expected);

      if (day.isWatched) await checkInOnPhone(day);
      else if (!free) await club.athlete.ok("PUT", `/wellness/${date}`, answersOf(SCORES));

      await goTo(date, cutOff, -5);
      expect(await missingFlags(), `before the cut-off on ${date}`).toEqual(flagged);
      await goTo(date, cutOff);
      flagged.push(...missing.map((name) => `${date} ${name}`));
      expect(await missingFlags(), `the cut-off on ${date}`).toEqual(flagged);
      expect(reminded(), `after the reminder on ${date}`).toEqual([]);

      if (!day.isWatched) return;
      await coach.wake();
      await seesDate(coach, date);
      if (free) {
        await coach.sees(`${free} · 0 checked in today`);
        await coach.losesSightOf(/missing/);
      } else {
        await coach.sees(`1 of ${expected.length} checked in today`);
        await coach.sees(`${missing.length} missing: ${missing.join(", ")}`);
      }
    };

    await setWeek(coach);
    await club.athlete.ok("PUT", "/wellness/2026-03-22", answersOf(SCORES));
    await athlete.sees("Sent to staff");
    // With no notifications in this browser, its banner shows whether a reminder is due.
    await athlete.button("No thanks").tap();

    for (const day of FIRST_WEEK) {
      if (day.date === "2026-03-24") {
        await goTo(day.date, "06:00");
        await coach.wake();
        await seesDate(coach, day.date);
        await setStatus(coach, "Athlete 02", "Away", "2026-03-26");
        await setStatus(coach, "Athlete 03", "Out", "2026-03-31");
      }
      await live(day);
    }

    // The server is down: it gets no request and runs no job.
    await jobs.stop();
    for (const phone of club.phones) phone.network.become("cut");
    await club.travelTo(`${DOWN_SATURDAY}T07:30:00Z`);
    await athlete.wake();
    await athlete.tab("History").click();
    await athlete.sees(DUE);
    await athlete.tab("Check-in").click();
    await checkIn(athlete, SCORES);
    await athlete.sees("Saved offline");
    await club.travelTo("2026-03-29T09:00:00Z");
    await athlete.wake();
    await athlete.sees("Day off");
    await athlete.tab("History").click();
    await athlete.sees("Waiting to be sent");
    await athlete.losesSightOf(DUE);

    // Saturday's reminder is stale by now. Its flags are not, but for the check-in that waited.
    await club.travelTo("2026-03-30T05:00:00Z");
    jobs = startJobs();
    await jobs.run("flags");
    for (const phone of club.phones) phone.network.become("pass");
    await athlete.wake();
    await athlete.losesSightOf("Waiting to be sent");
    await athlete.tab("Check-in").click();
    flagged.push(`${DOWN_SATURDAY} Athlete 02`, `${DOWN_SATURDAY} Athlete 03`);

    for (const day of SECOND_WEEK) {
      if (day.date === "2026-03-31") {
        await goTo(day.date, "06:00");
        await openSetting(coach, /Reminder and cut-off/);
        await coach.field("Cut-off").fill("10.00");
        await save(coach);
        await coach.tab("Dashboard").click();
      }
      await live(day);
      if (day.date === "2026-03-31") await card(coach, "Athlete 03").getByText(/^Out/).waitFor();
    }

    await card(coach, "Athlete 03").getByText(/^Out/).waitFor({ state: "detached" });
    await athletes[1].ok("PUT", "/wellness/2026-04-05", answersOf(SCORES));
    await coach.sees("Day off · 1 checked in today");
    await athlete.tab("History").click();
    await athlete.sees("11 of 11");
  },
);
