import { addDays } from "@athlete-monitor/domain/calendar";
import { expect } from "vitest";
import type { LoadRun, LoadSave } from "./loadRun";

/** How often each thing happened, to show that the runs reach it. */
export const loadOutcomes = { ratingStored: 0, told: 0, ownStored: 0, ownRemoved: 0, resent: 0 };

const lastOfEachRow = (saves: LoadSave[]) =>
  new Map(saves.map((save) => [save.row, save])).values();

const expectStaffWritesKept = ({ device, done, leaver }: LoadRun, sessions) => {
  const ids = sessions.map(({ id }) => id);
  expect(done.sessionIds, "no session is made twice").toEqual(expect.arrayContaining(ids));
  for (const id of done.sessionIds) {
    if (done.goneForGood.has(id)) expect(ids, "a deleted session is back").not.toContain(id);
    if (!done.deleted.has(id)) expect(ids, "a session was lost").toContain(id);
  }

  const { notices } = device.app.outbox();
  for (const { id, session, reason, athletes } of notices) {
    const save = done.ratings.find(({ writeId }) => writeId === id);
    const isTrue = {
      sessionGone: done.deleted.has(session.id),
      athleteGone: done.erasedAt !== null && athletes.every((one) => one.athleteId === leaver.id),
      postponed: done.postponedAfter.has(session.id),
      refused: done.postponedAfter.has(session.id),
      athleteRatedLater: save && done.athleteRatings.get(save.row)! > save.minutes,
    };
    expect(isTrue[reason], `the notice "${reason}" is true`).toBe(true);
  }

  const loads = sessions.flatMap((session) => session.loads);
  for (const save of lastOfEachRow(done.ratings)) {
    const load = loads.find(({ id }) => id === save.row);
    if (load?.status === "rated" && load.minutes === save.minutes) loadOutcomes.ratingStored += 1;
    else if (notices.some(({ id }) => id === save.writeId)) loadOutcomes.told += 1;
    else if (!save.mayBeLost) {
      // It arrived, and then someone took it away on purpose.
      const wasTakenAway =
        (load?.status === "rated" && load.minutes > save.minutes) ||
        done.deleted.has(save.sessionId!) ||
        done.postponedAfter.get(save.sessionId!)! >= save.minutes ||
        (done.erasedAt !== null && save.athleteId === leaver.id && !load);
      expect(wasTakenAway, `rating ${save.minutes} was lost in silence`).toBe(true);
    }
  }
};

const expectOwnSessionsKept = ({ phone, done }: LoadRun, ownSessions) => {
  const rows = done.ownSaves.map(({ row }) => row);
  expect(rows, "no own session is made twice").toEqual(
    expect.arrayContaining(ownSessions.map(({ id }) => id)),
  );
  for (const { row, minutes, writeId, isRemoval } of lastOfEachRow(done.ownSaves)) {
    const stored = ownSessions.find(({ id }) => id === row);
    const notice = phone.app.outbox().notices.find(({ id }) => id === writeId);
    if (isRemoval) {
      expect(stored, "a removed session is back").toBeUndefined();
      loadOutcomes.ownRemoved += 1;
    } else if (notice) {
      expect([notice.kind, done.corrected.has(row)]).toEqual(["ownCorrected", true]);
    } else {
      expect(stored?.minutes, "an own session was lost in silence").toBe(minutes);
      loadOutcomes.ownStored += 1;
    }
  }
};

const expectErasedToBeGone = ({ device, done, leaver }: LoadRun) => {
  const { delivered, notices } = device.app.outbox();
  const isErased = ({ updatedAt }, athlete) =>
    athlete?.athleteId === leaver.id && updatedAt <= (done.erasedAt ?? "");
  expect(delivered.filter(({ write }) => isErased(write, write.athlete))).toEqual([]);
  expect(
    notices.filter((one) => one.athletes.some((it) => it.rating && isErased(one, it))),
  ).toEqual([]);
};

/** Once all has healed: nothing is lost in silence, nothing counts twice, and each device shows what the server holds. */
export const expectLoadsToBeRight = async (run: LoadRun) => {
  const { coach, athletes, phone, device } = run;
  const { sessions } = await coach.ok("GET", "/pitch-side");
  const span = `from=${addDays(run.firstDay, -1)}&to=${run.today()}`;
  const ownSessions = (await coach.ok("GET", `/athletes/${athletes[0].id}/sessions?${span}`))
    .sessions;
  expectStaffWritesKept(run, sessions);
  expectOwnSessionsKept(run, ownSessions);
  expectErasedToBeGone(run);

  for (const athlete of athletes) {
    const standing = [
      ...sessions.flatMap(({ date, loads }) =>
        loads.flatMap(({ athleteId, load }) => (athleteId === athlete.id ? { date, load } : [])),
      ),
      ...(athlete === athletes[0] ? ownSessions : []),
    ];
    for (const day of (await coach.ok("GET", `/athletes/${athlete.id}/metrics?${span}`)).days) {
      const sum = standing.reduce(
        (total, { date, load }) => total + (date === day.date ? load : 0),
        0,
      );
      expect(day.dailyLoad, "a day's load is the sum of what stands").toBe(sum);
    }
  }

  for (const { app, reports } of [phone, device]) {
    await app.download();
    const others = reports.filter((report) => !report.includes("storage failed"));
    expect({ pending: app.outbox().pending, others }).toEqual({ pending: [], others: [] });
    loadOutcomes.resent += app.outbox().resentDates.length;
  }
  expect(phone.app.records().ownSessions).toEqual(ownSessions);
  expect(device.app.pitchSide()!.sessions).toMatchObject(sessions);
};
