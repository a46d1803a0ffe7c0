import { datesBetween } from "@athlete-monitor/domain/calendar";
import { expect, test } from "vitest";
import { answers, makeGroup, cardOf, markCard } from "../support/records";
import { startClub } from "./club";

const TODAY = "2026-03-09";
const kindsIn = ({ inbox }: { inbox: { message: { kind: string } }[] }) =>
  inbox.map(({ message }) => message.kind);

test.each([
  [{ wantsToTalk: true }, 1],
  [{ ill: true }, 1],
  [{ painAreas: ["knee_left"], canTrain: "no" }, 1],
  [{ painAreas: ["head"] }, 1],
  [{ painAreas: ["knee_left"], canTrain: "limited", mood: 1, comment: "Sore" }, 0],
])("staff get, for %j, %i notification, which names nothing", async (said, count) => {
  const { server, coach, athlete, teammate, subscribe } = await startClub();
  const [staffs, teammates] = [await subscribe(coach), await subscribe(teammate)];
  await athlete.ok("PUT", `/wellness/${TODAY}`, answers(20, said));
  await server.pushAt(`${TODAY}T06:01:00Z`);
  const message = { kind: "attention", title: "A check-in needs you", body: "Open the dashboard." };
  expect(staffs.inbox.map((push) => push.message)).toEqual(Array(count).fill(message));
  expect(teammates.inbox).toEqual([]);
});

test("one athlete's edits notify once an hour, and what waited goes only if it is still unmarked", async () => {
  const { server, coach, athlete, subscribe } = await startClub();
  const { inbox } = await subscribe(coach);
  const countAfter = async (time: string, said?: object) => {
    server.setClock(`${TODAY}T${time}:00Z`);
    if (said) await athlete.ok("PUT", `/wellness/${TODAY}`, answers(20, said));
    await server.pushAt(`${TODAY}T${time}:30Z`);
    return inbox.length;
  };
  expect(await countAfter("06:10", { ill: true })).toBe(1);
  expect(await countAfter("06:20", { ill: true, wantsToTalk: true })).toBe(1);
  expect([await countAfter("07:09"), await countAfter("07:11")]).toEqual([1, 2]);
  await countAfter("07:20", { ill: true, wantsToTalk: true, painAreas: ["head"] });
  await markCard(coach, athlete);
  expect(await countAfter("09:00")).toBe(2);
});

test("the athlete is notified of a reply, without its text", async () => {
  const { server, coach, athlete, subscribe } = await startClub();
  const browser = await subscribe(athlete);
  await athlete.ok("PUT", `/wellness/${TODAY}`, answers(11));
  const body = { version: (await cardOf(coach, athlete)).version, reply: "See the physio" };
  for (const minute of ["01", "02"]) {
    await coach.ok("POST", `/athletes/${athlete.id}/seen`, body);
    await server.pushAt(`${TODAY}T06:${minute}:00Z`);
  }
  expect(kindsIn(browser)).toEqual(["reply"]);
  expect(JSON.stringify(browser.inbox)).not.toContain("physio");
});

test("Remind reaches only the missing, says who cannot be reached, and works once an hour", async () => {
  const { server, coach, athlete, teammate, subscribe } = await startClub();
  const [away] = [await server.join(coach), await server.join(coach)];
  const browsers = [await subscribe(athlete), await subscribe(teammate), await subscribe(away)];
  await teammate.ok("PUT", `/wellness/${TODAY}`, answers(20));
  await coach.ok("PUT", `/athletes/${away.id}/status`, { status: "away" });
  expect(await coach.ok("POST", "/reminders")).toEqual({ missing: 2, withoutNotifications: 1 });
  await server.pushAt(`${TODAY}T06:59:00Z`);
  expect((await coach.call("POST", "/reminders")).body.error.code).toBe("reminded_recently");
  server.setClock(`${TODAY}T07:01:00Z`);
  await coach.ok("POST", "/reminders");
  await server.pushAt(`${TODAY}T07:02:00Z`);
  expect(browsers.map(kindsIn)).toEqual([["reminder", "reminder"], [], []]);
});

test("Remind's hour is each athlete's own, so one group blocks no other", async () => {
  const { server, coach, athlete, teammate, subscribe } = await startClub();
  const inBoth = await server.join(coach);
  const browsers = [await subscribe(athlete), await subscribe(teammate), await subscribe(inBoth)];
  const older = await makeGroup(coach, "Under 18", [athlete, inBoth]);
  const younger = await makeGroup(coach, "Under 16", [teammate, inBoth]);
  expect((await coach.ok("POST", `/reminders?group=${older}`)).missing).toBe(2);
  await server.pushAt(`${TODAY}T06:10:00Z`);
  expect(browsers.map(kindsIn)).toEqual([["reminder"], [], ["reminder"]]);
  await coach.ok("POST", `/reminders?group=${younger}`);
  await server.pushAt(`${TODAY}T06:20:00Z`);
  expect(browsers.map(kindsIn)).toEqual([["reminder"], ["reminder"], ["reminder"]]);
  expect((await coach.call("POST", "/reminders")).body.error.code).toBe("reminded_recently");
});

test("reminders follow a new time from tomorrow, and skip every free day", async () => {
  const { server, coach, athlete, subscribe } = await startClub({ at: `${TODAY}T09:00:00Z` });
  const [{ inbox }, staffs] = [await subscribe(athlete), await subscribe(coach)];
  const { team } = await coach.ok("GET", "/me");
  const breaks = [{ from: "2026-03-11", to: "2026-03-11" }];
  await coach.ok("PATCH", `/teams/${team.id}`, { reminderTime: "06:45", daysOff: [7], breaks });
  await coach.ok("PUT", `/athletes/${athlete.id}/status`, {
    status: "away",
    from: "2026-03-13",
    until: "2026-03-13",
  });
  const reminded = [];
  for (const date of datesBetween("2026-03-10", "2026-03-16")) {
    await server.pushAt(`${date}T06:44:00Z`);
    expect(inbox).toEqual([]);
    await server.pushAt(`${date}T06:45:00Z`);
    if (inbox.splice(0).length === 1) reminded.push(date.slice(8));
  }
  expect([reminded, staffs.inbox]).toEqual([["10", "12", "14", "16"], []]);
});
