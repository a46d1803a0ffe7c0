import { DAY_MS, addDays } from "@athlete-monitor/domain/calendar";
import { NO_CONCERNS, answersOf, concernsOf } from "@athlete-monitor/domain/concerns";
import { LATE_SYNC_DAYS } from "@athlete-monitor/domain/stamps";
import { expect } from "vitest";
import { startSignIn } from "../../../../server/src/access/signIns";
import { cardOf, planSession } from "../../../../server/test/support/records";
import { takeSnapshot } from "../../../../server/test/support/snapshot";
import { DiskFailure } from "../../../src/helpers/failures";
import { answers, type SimulatedPhone } from "../simulatedPhone";
import { createConditions } from "./conditions";
import { hoursFor, withAdded, type Save } from "./saves";

/** The club during one run: what each kind of step does, and the record of what was really done. */
export const startRun = async ({ server, team, coach, athlete }, phones: SimulatedPhone[]) => {
  const { today, download, wake, moveTo, commonSteps, tick, heal } = createConditions(
    server,
    team,
    phones,
  );
  const firstDay = today();

  const saves: Save[] = [];
  const marked: object[] = [];
  const sessions = [];
  const logSession = async () => void sessions.push(await planSession(coach, today(), [athlete]));
  /** The run's loads that the server still has. */
  const readLoads = async () => {
    const read = await Promise.all(sessions.map(({ id }) => coach.call("GET", `/sessions/${id}`)));
    return read.flatMap(({ body }) => body.loads ?? []);
  };
  const readEntries = async () => {
    const path = `/athletes/${athlete.id}/metrics?from=${firstDay}&to=${today()}`;
    return (await coach.ok("GET", path)).days.flatMap(({ entry }) => entry ?? []);
  };

  /** A save counts only if the app said that it was saved. */
  const save = async (index: number, facts, write: (order: number) => Promise<void>) => {
    const [order, at] = [saves.length + 1, server.now()];
    try {
      await write(order);
    } catch (error) {
      if (error instanceof DiskFailure) return;
      throw error;
    }
    const writeId = phones[index]!.app.outbox().pending.at(-1)!.id;
    saves.push({ ...facts, phone: index, order, at, writeId });
  };
  const openForm = ({ app }: SimulatedPhone) => {
    const date = today();
    const entry = app.records().entries.find((other) => other.date === date);
    return {
      date,
      shown: concernsOf(entry ?? NO_CONCERNS),
      versions: app.sync.shownVersionsOn(date),
    };
  };
  const openForms = new Map<number, ReturnType<typeof openForm>>();
  const submit = (index: number, { shown, versions }, { score, adds, clears = false }) => {
    const said = withAdded(clears ? NO_CONCERNS : shown, adds, saves.length + 1);
    return save(index, { row: today(), shown, said }, (order) => {
      const given = { ...answers(score), ...said, sleepHours: hoursFor(order) };
      return phones[index]!.app.sync.saveCheckIn(team, given, versions);
    });
  };

  const backUp = async () => ({ restore: await takeSnapshot(server), at: server.now() });
  await logSession();
  let backup = await backUp();
  let restoredAt = 0;

  const steps = {
    checkIn: (step) => {
      const left = openForms.get(step.phone);
      openForms.delete(step.phone);
      return submit(
        step.phone,
        left?.date === today() ? left : openForm(phones[step.phone]!),
        step,
      );
    },
    twoTabs: ({ phone }) => {
      const form = openForm(phones[phone]!);
      openForms.set(phone, form);
      return submit(phone, form, { score: 3, adds: ["area", "change", "comment"] });
    },
    rate: ({ phone, rpe }) => {
      const { date, loads } = sessions.at(-1);
      return save(phone, { row: loads[0].id }, (minutes) =>
        phones[phone]!.app.sync.saveRating(team, { ...loads[0], date }, { rpe, minutes }),
      );
    },
    logSession,
    mark: async ({ phone }) => {
      const { version } = await cardOf(coach, athlete);
      const entries = await readEntries();
      const { status } = await coach.call("POST", `/athletes/${athlete.id}/seen`, { version });
      // A save that arrived since the card was read has changed it.
      expect([200, 409]).toContain(status);
      if (status === 200) {
        marked.push(...entries.map((entry) => ({ date: entry.date, ...answersOf(entry) })));
      }
      await download(phones[phone]!);
    },

    ...commonSteps,
    backUp: async () => void (backup = await backUp()),
    restore: async ({ phone, forgetsDeletions }) => {
      for (const { leavesServerIdle } of phones) await leavesServerIdle();
      for (const made of saves) {
        made.mayBeLost ||= server.now() - made.at > LATE_SYNC_DAYS * DAY_MS;
        if (!made.deletedAt || !forgetsDeletions) continue;
        const isInBackup = made.at < backup.at && backup.at < Date.parse(made.deletedAt);
        const isKnown = made.deletedAt <= (phones[made.phone]!.app.outbox().dataDeletedAt ?? "");
        made.mayReturn ||= isInBackup || !isKnown;
      }
      await backup.restore({ forgetsDeletions });
      restoredAt = server.now();
      // Tokens that were issued since the backup are gone with it.
      for (const person of [coach, athlete]) {
        const signIn = server.context.transact((trx) => startSignIn(trx, person, server.now()));
        Object.assign(person, await signIn);
      }
      await wake(phones[phone]!);
    },
    delete: async ({ phone: index, isOnPhone }) => {
      const { createdAt } = await athlete.ok("POST", "/deletion-requests", { scope: "my_data" });
      for (const made of saves) made.deletedAt ??= createdAt;
      if (isOnPhone) {
        const phone = phones[index]!;
        await phone.app.sync
          .forgetDeleted(createdAt)
          .catch((error) => phone.reports.push(String(error)));
      }
      await logSession();
    },

    month: async () => {
      // A second month would outlast the sign-in, which has a test of its own.
      if (today() >= addDays(firstDay, LATE_SYNC_DAYS)) return;
      const { writeIds } = await athlete.ok("GET", "/me/writes");
      for (const made of saves) {
        made.mayBeLost ||= made.at < restoredAt && !writeIds.includes(made.writeId);
      }
      moveTo(server.now() + 30 * DAY_MS);
    },
  };

  return {
    server,
    phones,
    saves,
    marked,
    today,
    readEntries,
    readLoads,
    take: (step) => {
      tick();
      return steps[step.kind](step);
    },
    heal,
  };
};

export type Run = Awaited<ReturnType<typeof startRun>>;
