import { addDays } from "@athlete-monitor/domain/calendar";
import { startSignIn } from "../../../../server/src/access/signIns";
import { takeSnapshot } from "../../../../server/test/support/snapshot";
import { DiskFailure } from "../../../src/helpers/failures";
import type { SimulatedPhone } from "../simulatedPhone";
import { createConditions } from "./conditions";

/** A queued save. Its minutes are unique and rise, so they tell which save a row came from. */
export interface LoadSave {
  /** A load, or an own session. */
  row: string;
  minutes: number;
  writeId: string;
  sessionId?: string;
  athleteId?: string;
  isRemoval?: boolean;
  /** Its device heard of a deletion, could not ask whose, and so kept no copy for a resend. */
  mayBeLost?: boolean;
}

/** The club during one run with a coach's device and an athlete's phone, and what was really done. */
export const startLoadRun = async ({ server, team, coach, athletes }, phones: SimulatedPhone[]) => {
  const [phone, device] = phones as [SimulatedPhone, SimulatedPhone];
  const { today, wake, commonSteps, tick, heal } = createConditions(server, team, phones);
  const firstDay = today();
  const leaver = athletes[2];
  let count = 0;
  const done = {
    sessionIds: [] as string[],
    ratings: [] as LoadSave[],
    ownSaves: [] as LoadSave[],
    /** By load, the minutes of the athlete's last rating. */
    athleteRatings: new Map<string, number>(),
    /** By session, how many saves came before. */
    postponedAfter: new Map<string, number>(),
    deleted: new Set<string>(),
    /** Deleted from the coach's device, and in no backup that has been restored since. */
    goneForGood: new Set<string>(),
    corrected: new Set<string>(),
    erasedAt: null as string | null,
  };

  /** Resolves with false if the app said that the disk had failed. */
  const succeeds = (work: Promise<unknown>) =>
    work.then(
      () => true,
      (error) => (error instanceof DiskFailure ? false : Promise.reject(error)),
    );
  const save = async (list: LoadSave[], on: SimulatedPhone, facts, write) => {
    const minutes = ++count;
    if (!(await succeeds(write(minutes)))) return;
    const { id, sessionId } = on.app.outbox().pending.at(-1)!;
    list.push({ row: sessionId, ...facts, minutes, writeId: id });
  };
  const among = <Item>(items: Item[], pick: number) => items[pick % items.length];
  const shownSession = (pick: number) =>
    among(device.app.pitchSide()?.sessions.filter(({ date }) => date <= today()) ?? [], pick);
  const shownOwn = (pick: number) => among(phone.app.records().ownSessions, pick);
  const saveOwn = (shown, { pick, rpe }) =>
    save(done.ownSaves, phone, {}, (minutes) => {
      const given = { date: addDays(today(), -(pick % 2)), type: "gym", rpe, minutes };
      return phone.app.sync.saveOwnSession(team, shown?.id, given, shown?.updatedAt ?? null);
    });
  const hearOfErasure = async () => {
    const { teamErasedAt } = await coach.ok("GET", "/me");
    return device.app.sync.forgetErased(teamErasedAt);
  };

  const backUp = async () => {
    for (const { leavesServerIdle } of phones) await leavesServerIdle();
    const restore = await takeSnapshot(server);
    const { sessions } = await coach.ok("GET", "/sessions");
    return { restore, sessionIds: sessions.map(({ id }) => id) };
  };
  let backup = await backUp();

  const steps = {
    ...commonSteps,
    planSession: async () => {
      const athleteIds = device.app.pitchSide()?.athletes.map(({ athleteId }) => athleteId);
      if (!athleteIds) return;
      const plan = { date: today(), type: "training", plannedMinutes: 90, athleteIds } as const;
      await succeeds(
        device.app.sync.saveSession(team, plan).then((id) => done.sessionIds.push(id)),
      );
    },
    rateAsStaff: async ({ pick, who, rpe }) => {
      if (!shownSession(pick)) await steps.planSession();
      const session = shownSession(pick);
      if (!session) return;
      const load = among(session.loads, who)!;
      const facts = { row: load.id, sessionId: session.id, athleteId: load.athleteId };
      await save(done.ratings, device, facts, (minutes) =>
        device.app.sync.saveStaffRating(team, session, load, { rpe, minutes }),
      );
    },
    rateAsAthlete: async ({ rpe }) => {
      const { row, athleteId } = done.ratings.at(-1) ?? {};
      const athlete = athletes.find(({ id }) => id === athleteId);
      const minutes = ++count;
      const answer = await athlete?.call("PUT", `/session-loads/${row}`, { rpe, minutes });
      if (answer?.status === 200) done.athleteRatings.set(row!, minutes);
    },
    // Phone 1 is the coach's device. Otherwise a colleague does it, and the device is not told.
    deleteSession: async ({ pick, phone: on }) => {
      const { id, isWaiting } = shownSession(pick) ?? {};
      if (!id || isWaiting || (await coach.call("DELETE", `/sessions/${id}`)).status !== 200)
        return;
      done.deleted.add(id);
      if (on === 1 && (await succeeds(device.app.sync.sessionDeleted(id))))
        done.goneForGood.add(id);
    },
    postpone: async ({ pick, phone: on }) => {
      const { id, isWaiting } = shownSession(pick) ?? {};
      if (!id || isWaiting) return;
      const change = { date: addDays(today(), 1), clearsAnswersOf: athletes.map((one) => one.id) };
      const { status, body } = await coach.call("PATCH", `/sessions/${id}`, change);
      if (status !== 200) return;
      done.postponedAfter.set(id, count);
      if (on === 1) await succeeds(device.app.sync.sessionChanged(body));
    },
    deleteData: async ({ phone: on }) => {
      done.erasedAt = (
        await leaver.ok("POST", "/deletion-requests", { scope: "my_data" })
      ).createdAt;
      if (on === 0) return;
      const fates = [...device.script, device.fate("")];
      if (fates.some((fate) => fate !== "pass" && fate !== "slow")) {
        for (const rating of done.ratings) rating.mayBeLost = true;
      }
      await hearOfErasure().catch((error) => device.reports.push(String(error)));
      const waiting = device.app.outbox().pending.map(({ id }) => id);
      for (const rating of done.ratings) rating.mayBeLost &&= !waiting.includes(rating.writeId);
    },

    addOwn: (step) => saveOwn(undefined, step),
    editOwn: (step) => saveOwn(shownOwn(step.pick), step),
    removeOwn: ({ pick }) => {
      const shown = shownOwn(pick);
      const remove = () => phone.app.sync.removeOwnSession(team, shown!);
      return shown && save(done.ownSaves, phone, { isRemoval: true }, remove);
    },
    correctOwn: async ({ pick, rpe }) => {
      const id = shownOwn(pick)?.id;
      const answer =
        id && (await coach.call("PATCH", `/athletes/${athletes[0].id}/sessions/${id}`, { rpe }));
      if (answer?.status === 200) done.corrected.add(id!);
    },

    backUp: async () => void (backup = await backUp()),
    restore: async ({ phone: index, who }) => {
      for (const { leavesServerIdle } of phones) await leavesServerIdle();
      await backup.restore();
      for (const id of backup.sessionIds) done.goneForGood.delete(id);
      // Tokens that were issued since the backup are gone with it.
      for (const person of [coach, ...athletes]) {
        const signIn = server.context.transact((trx) => startSignIn(trx, person, server.now()));
        Object.assign(person, await signIn);
      }
      if (who > 0) await wake(phones[index]!);
    },
  };

  return {
    ...{ coach, athletes, leaver, phone, device, done, firstDay, today },
    take: (step) => {
      tick();
      return steps[step.kind](step);
    },
    heal: async () => {
      await heal();
      await hearOfErasure();
    },
  };
};

export type LoadRun = Awaited<ReturnType<typeof startLoadRun>>;
