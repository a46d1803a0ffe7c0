import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { Person } from "../support/person";
import { planSession } from "../support/records";
import { startClub } from "./club";

const OWN_REMINDER = { schedulesLocally: true };
const plan = (date: string, ...athletes) => ({
  date,
  type: "rehab",
  plannedMinutes: 45,
  athleteIds: athletes.map(({ id }) => id),
});

test("today's session prompts each athlete once, however often it is saved", async () => {
  const { server, coach, athlete, teammate, subscribe } = await startClub();
  const first = await subscribe(athlete, OWN_REMINDER);
  const second = await subscribe(teammate, { ...OWN_REMINDER, language: "pt" });
  const id = randomUUID();
  await coach.ok("POST", "/sessions", { id, ...plan("2026-03-09", athlete) });
  await server.pushAt("2026-03-09T06:01:00Z");
  expect(second.inbox).toEqual([]);

  await coach.ok("POST", "/sessions", { id, ...plan("2026-03-09", athlete) });
  await coach.ok("PUT", `/sessions/${id}`, plan("2026-03-09", athlete, teammate));
  await server.pushAt("2026-03-09T06:02:00Z");
  expect([...first.inbox, ...second.inbox].map(({ message }) => message)).toEqual([
    { kind: "rating", title: "Rate today's session", body: "How hard was it?" },
    { kind: "rating", title: "Avalie a sessão de hoje", body: "Qual foi o seu esforço?" },
  ]);
});

test("a planned session prompts at 20:00 on its day, and follows a change of date", async () => {
  const { server, coach, athlete, subscribe } = await startClub();
  const { inbox } = await subscribe(athlete, OWN_REMINDER);
  const { id } = await planSession(coach, "2026-03-10", [athlete]);
  await coach.ok("PUT", `/sessions/${id}`, plan("2026-03-11", athlete));
  for (const at of ["09T20:00", "10T20:00", "11T00:00", "11T19:59"]) {
    await server.pushAt(`2026-03-${at}:00Z`);
  }
  expect(inbox).toEqual([]);
  await server.pushAt("2026-03-11T20:00:00Z");
  expect(inbox.map(({ ttl }) => ttl)).toEqual([expect.closeTo(4 * 3600, -2)]);
});

test("a session that moves to the afternoon after its prompt asks again at its real end", async () => {
  const { server, coach, athlete, subscribe } = await startClub();
  const { inbox } = await subscribe(athlete, OWN_REMINDER);
  const morning = { ...plan("2026-03-09", athlete), startTime: "09:00" };
  const { id } = await coach.ok("POST", "/sessions", morning);
  await server.pushAt("2026-03-09T09:50:00Z");
  await coach.ok("PATCH", `/sessions/${id}`, { startTime: "14:00" });
  await server.pushAt("2026-03-09T14:40:00Z");
  expect(inbox).toHaveLength(1);
  await server.pushAt("2026-03-09T14:45:00Z");
  expect(inbox).toHaveLength(2);
});

test("a session that is past, rated, deleted or moved to the past prompts nobody", async () => {
  const { server, coach, athlete, subscribe } = await startClub();
  const { inbox } = await subscribe(athlete, OWN_REMINDER);
  const today = () => planSession(coach, "2026-03-09", [athlete]);
  await planSession(coach, "2026-03-08", [athlete]);
  await coach.ok("PUT", `/session-loads/${(await today()).loads[0].id}`, { rpe: 7, minutes: 90 });
  await coach.ok("DELETE", `/sessions/${(await today()).id}`);
  await coach.ok("PUT", `/sessions/${(await today()).id}`, plan("2026-03-08", athlete));
  await server.pushAt("2026-03-09T06:01:00Z");

  await today();
  await server.pushAt("2026-03-10T00:00:00Z");
  expect(inbox).toEqual([]);
});

test("a refused prompt is sent again, unless another of the athlete's devices has it", async () => {
  const { server, coach, athlete, teammate, subscribe } = await startClub();
  const { email, password } = athlete;
  const { body } = await server.inject("POST", "/auth/login", { body: { email, password } });
  const [phone, laptop, only] = [
    await subscribe(athlete, OWN_REMINDER),
    await subscribe(new Person(server.inject, body), OWN_REMINDER),
    await subscribe(teammate, OWN_REMINDER),
  ];
  laptop.refusals.push(503);
  only.refusals.push(503);
  await planSession(coach, "2026-03-09", [athlete, teammate]);
  await server.pushAt("2026-03-09T06:01:00Z");
  await server.pushAt("2026-03-09T06:10:00Z");
  expect([phone, laptop, only].map(({ inbox }) => inbox.length)).toEqual([1, 0, 1]);
});
