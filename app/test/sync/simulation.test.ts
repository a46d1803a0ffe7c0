import { setTimeout as sleep } from "node:timers/promises";
import { DAY_MS, HOUR_MS, addDays } from "@athlete-monitor/domain/calendar";
import {
  CAN_TRAIN,
  NO_CONCERNS,
  answersOf,
  asksCanTrain,
  concernsOf,
  type Concerns,
} from "@athlete-monitor/domain/concerns";
import { PAIN_AREAS } from "@athlete-monitor/domain/pain";
import { LATE_SYNC_DAYS } from "@athlete-monitor/domain/stamps";
import { dateIn, endOfDay } from "@athlete-monitor/domain/teamDay";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { cardOf } from "../../../server/test/support/records";
import { startTestServer } from "../../../server/test/support/testServer";
import { isTransient } from "../../src/helpers/failures";
import { FATES, answers, createPhone } from "./simulatedPhone";

const RUNS = Number(process.env.SIMULATION_RUNS ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
// Its days start at 01:00 once a year.
const ZONE = "America/Santiago";
/** Longer than the half second of error that a phone's idea of the time may have. */
const STEP_MS = 2_000;

const onPhone = (kind: string, fields = {}) =>
  fc.record({ kind: fc.constant(kind), phone: fc.nat(1), ...fields });
const fate = fc.constantFrom(...FATES);
const pass = (weight: number, span: string) => ({ weight, arbitrary: fc.constant({ kind: span }) });

const checkIn = {
  score: fc.integer({ min: 1, max: 5 }),
  /** What the athlete adds to what the form shows, or to nothing once they have cleared it. */
  adds: fc.subarray(["area", "words", "ill", "talk", "comment"] as const, { maxLength: 2 }),
  clears: fc.constantFrom(false, false, true),
};

const action = fc.oneof(
  { weight: 24, arbitrary: onPhone("checkIn", checkIn) },
  // One tab saves while another's form is open. That phone's next check-in comes from that form.
  { weight: 6, arbitrary: onPhone("twoTabs") },
  { weight: 10, arbitrary: onPhone("mark") },
  { weight: 8, arbitrary: onPhone("rate", { rpe: fc.nat(10) }) },
  { weight: 16, arbitrary: onPhone("network", { fate, script: fc.array(fate, { maxLength: 6 }) }) },
  { weight: 8, arbitrary: onPhone("restart") },
  { weight: 8, arbitrary: onPhone("wake") },
  pass(10, "moment"),
  pass(6, "tokensExpire"),
  pass(4, "toLastMinute"),
  pass(6, "midnight"),
  pass(1, "month"),
);
const clockError = fc.constantFrom(0, 0, -DAY_MS, 4 * 60_000, 3 * 365 * DAY_MS);

interface Save {
  row: string;
  /** Unique, and rising in the order that the athlete really saved. */
  order: number;
  phone: number;
  at: number;
  /** The concerns that a check-in's form showed, and those that it was saved with. */
  shown?: Concerns;
  said?: Concerns;
}

/** Hours have two decimals, so they can carry which save gave an entry its scores. */
const hoursFor = (order: number) => order / 100;
const orderIn = ({ sleepHours }: { sleepHours: number }) => Math.round(sleepHours * 100);

const withAdded = (before: Concerns, adds: string[], order: number): Concerns => {
  const area = PAIN_AREAS[order % PAIN_AREAS.length]!;
  const said = {
    painAreas: [...new Set([...before.painAreas, ...(adds.includes("area") ? [area] : [])])],
    painWords: adds.includes("words") ? `Words ${order}` : before.painWords,
    ill: before.ill || adds.includes("ill"),
    wantsToTalk: before.wantsToTalk || adds.includes("talk"),
    comment: adds.includes("comment") ? `Comment ${order}` : before.comment,
  };
  return { ...said, canTrain: asksCanTrain(said) ? CAN_TRAIN[order % CAN_TRAIN.length]! : null };
};

/** Each thing that is said. A text counts as one, since the newest text stands for the older. */
const thingsIn = ({ painAreas, painWords, ill, wantsToTalk, comment }: Concerns) =>
  [
    ...painAreas,
    painWords && "words",
    ill && "ill",
    wantsToTalk && "talk",
    comment && "comment",
  ].filter((thing) => typeof thing === "string");

test(
  `no answer is lost or falsely seen in ${RUNS} runs of saves, marks, failures, restarts and midnights on two phones`,
  { timeout: RUNS * 2_000 },
  async ({ annotate }) => {
    const server = await startTestServer({ at: "2026-01-05T12:00:00Z" });
    const { coach, team, athletes } = await server.createTeam(ZONE, ["Athlete 01"]);
    const athlete = athletes[0]!;
    const phones = [
      await createPhone(server, team, athlete),
      await createPhone(server, team, athlete),
    ];
    onTestFinished(async () => {
      for (const phone of phones) await phone.close();
      await server.close();
    });

    const today = () => dateIn(ZONE, server.now());
    const moveTo = (instant: number) => {
      // Within a phone's error of midnight, either date would be right.
      const isAtMidnight = dateIn(ZONE, instant - STEP_MS) !== dateIn(ZONE, instant + STEP_MS);
      server.setClock(new Date(instant + (isAtMidnight ? 3 * STEP_MS : 0)).toISOString());
    };
    const outcomes = { stored: 0, replaced: 0, refused: 0, seen: 0, keptUnseen: 0, takenBack: 0 };

    const run = async (actions, clockErrors: number[]) => {
      moveTo(endOfDay(ZONE, today()) + 7 * HOUR_MS);
      const firstDay = today();
      const session = await coach.ok("POST", "/sessions", {
        date: firstDay,
        type: "training",
        plannedMinutes: 90,
        athleteIds: [athlete.id],
      });
      const load = { ...session.loads[0], date: firstDay };
      for (const [index, phone] of phones.entries()) {
        phone.clockError = clockErrors[index]!;
        await phone.app.askWhoIAm();
        await phone.app.download();
      }

      const saves: Save[] = [];
      const noteSave = (row: string, phone: number, concerns = {}) =>
        saves.push({ row, phone, order: saves.length + 1, at: server.now(), ...concerns });

      const openForm = ({ app }: (typeof phones)[number]) => {
        const date = today();
        const entry = app.records().entries.find((other) => other.date === date);
        return { date, shown: concernsOf(entry ?? NO_CONCERNS), sight: app.sync.sightOf(date) };
      };
      const openForms = new Map<number, ReturnType<typeof openForm>>();

      const marked: object[] = [];
      const readEntries = async () => {
        const path = `/athletes/${athlete.id}/metrics?from=${firstDay}&to=${today()}`;
        return (await coach.ok("GET", path)).days.flatMap(({ entry }) => entry ?? []);
      };
      const markCard = async () => {
        const { version } = await cardOf(coach, athlete);
        const entries = await readEntries();
        const { status } = await coach.call("POST", `/athletes/${athlete.id}/seen`, { version });
        // A save that arrived since the card was read has changed it.
        expect([200, 409]).toContain(status);
        if (status === 200)
          marked.push(...entries.map((entry) => ({ date: entry.date, ...answersOf(entry) })));
      };
      const expectSeenToBeTrue = () => {
        for (const [index, { app }] of phones.entries()) {
          for (const entry of app.records().entries) {
            const { date, seen } = entry;
            if (!seen || date < firstDay) continue;
            outcomes.seen += 1;
            expect(marked, "staff marked these very answers").toContainEqual({
              date,
              ...answersOf(entry),
            });
            const ownSaves = saves.filter(({ row, phone }) => row === date && phone === index);
            expect(orderIn(entry), "no later edit").toBeGreaterThanOrEqual(
              ownSaves.at(-1)?.order ?? 0,
            );
            expect(app.outbox().pending).not.toContainEqual(
              expect.objectContaining({ table: "wellness", date }),
            );
          }
        }
      };

      for (const step of actions) {
        moveTo(server.now() + STEP_MS);
        const phone = phones[step.phone]!;
        if (step.kind === "checkIn") {
          const left = openForms.get(step.phone);
          openForms.delete(step.phone);
          const { shown, sight } = left?.date === today() ? left : openForm(phone);
          const said = withAdded(step.clears ? NO_CONCERNS : shown, step.adds, saves.length + 1);
          const sleepHours = hoursFor(noteSave(today(), step.phone, { shown, said }));
          await phone.app.sync.saveCheckIn(
            team,
            { ...answers(step.score), ...said, sleepHours },
            sight,
          );
        } else if (step.kind === "twoTabs") {
          const form = openForm(phone);
          const said = withAdded(form.shown, ["area", "comment"], saves.length + 1);
          const sleepHours = hoursFor(noteSave(today(), step.phone, { shown: form.shown, said }));
          await phone.app.save({ ...answers(3), ...said, sleepHours });
          openForms.set(step.phone, form);
        } else if (step.kind === "mark") {
          await markCard();
          await phone.app
            .download()
            .catch((error) => isTransient(error) || phone.reports.push(String(error)));
        } else if (step.kind === "rate") {
          const order = noteSave("rating", step.phone);
          await phone.app.sync.saveRating(team, load, { rpe: step.rpe, minutes: order });
        } else if (step.kind === "network") phone.setNetwork(step.fate, [...step.script]);
        else if (step.kind === "moment") await sleep(6);
        else if (step.kind === "tokensExpire") moveTo(server.now() + 2 * HOUR_MS);
        else if (step.kind === "midnight") moveTo(endOfDay(ZONE, today()) + 60_000);
        else if (step.kind === "toLastMinute")
          moveTo(Math.max(server.now(), endOfDay(ZONE, today()) - 9_000));
        else if (step.kind === "month") {
          // A second month would outlast the sign-in, which has a test of its own.
          if (today() < addDays(firstDay, LATE_SYNC_DAYS)) moveTo(server.now() + 30 * DAY_MS);
        } else {
          if (step.kind === "restart") await phone.restart();
          void phone.app.sync.startRound();
          phone.app
            .download()
            .catch((error) => isTransient(error) || phone.reports.push(String(error)));
        }
        expectSeenToBeTrue();
      }

      for (const phone of phones) phone.setNetwork("pass");
      // Twice: the first round can meet a request that had already met its fate.
      for (const phone of [...phones, ...phones]) await phone.app.sync.startRound();
      expectSeenToBeTrue();

      const entries = await readEntries();
      const [rating] = (await coach.ok("GET", `/sessions/${session.id}`)).loads;
      const onServer = new Map<string, number>(
        entries.map((entry) => [entry.date, orderIn(entry)]),
      );
      if (rating.status === "rated") onServer.set("rating", rating.minutes);
      const refused = phones.flatMap((phone) =>
        phone.app
          .outbox()
          .setbacks.flatMap((setback) =>
            setback.kind === "refused" && setback.write.table === "wellness"
              ? saves[orderIn(setback.write.payload) - 1]!
              : [],
          ),
      );

      for (const [row, order] of onServer)
        expect(saves[order - 1]?.row, "on its own day").toBe(row);
      for (const { at } of refused)
        expect(server.now() - at).toBeGreaterThan(LATE_SYNC_DAYS * DAY_MS);
      for (const save of saves) {
        const winner = onServer.get(save.row) ?? 0;
        const isShownAsRefused = refused.some(
          ({ row, phone, order }) =>
            row === save.row && phone === save.phone && order >= save.order,
        );
        expect(winner >= save.order || isShownAsRefused, `save ${save.order} was lost`).toBe(true);
        outcomes[winner === save.order ? "stored" : winner > save.order ? "replaced" : "refused"] +=
          1;
        if (!save.said || isShownAsRefused) continue;

        const entry = entries.find(({ date }) => date === save.row);
        const later = saves.filter(({ row, order }) => row === save.row && order > save.order);
        for (const thing of thingsIn(save.said)) {
          const isTakenBack = later.some(
            ({ shown, said }) =>
              thingsIn(shown!).includes(thing) && !thingsIn(said!).includes(thing),
          );
          const isThere = entry !== undefined && thingsIn(entry).includes(thing);
          expect(isThere || isTakenBack, `${thing} of save ${save.order} was blanked unseen`).toBe(
            true,
          );
          if (!isThere) outcomes.takenBack += 1;
          else if (later.some(({ said }) => !thingsIn(said!).includes(thing)))
            outcomes.keptUnseen += 1;
        }
      }

      for (const phone of phones) {
        const { pending, setbacks } = phone.app.outbox();
        expect({ pending, reports: phone.reports }).toEqual({ pending: [], reports: [] });
        expect(setbacks.filter(({ kind }) => kind === "dropped")).toEqual([]);
        await phone.app.download();
        const from = [firstDay, addDays(today(), -LATE_SYNC_DAYS)].sort()[1]!;
        const isRecent = ({ date }) => date >= from;
        expect(phone.app.records().entries.filter(isRecent)).toEqual(entries.filter(isRecent));
        await phone.app.sync.discardQueue();
        phone.calls.length = 0;
      }
    };

    await fc.assert(
      fc.asyncProperty(
        fc.array(action, { minLength: 5, maxLength: 30, size: "max" }),
        fc.tuple(clockError, clockError),
        run,
      ),
      { numRuns: RUNS, seed: SEED, endOnFailure: true },
    );
    await annotate(JSON.stringify(outcomes));
    expect(Math.min(...Object.values(outcomes)), "every outcome was reached").toBeGreaterThan(0);
  },
);
