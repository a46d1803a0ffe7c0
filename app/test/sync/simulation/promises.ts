import { DAY_MS, addDays } from "@athlete-monitor/domain/calendar";
import { answersOf } from "@athlete-monitor/domain/concerns";
import { LATE_SYNC_DAYS } from "@athlete-monitor/domain/stamps";
import { expect } from "vitest";
import type { Run } from "./run";
import { orderIn, thingsIn, type Save } from "./saves";

/** How often each thing happened, to show that the runs reach it. */
export const outcomes = {
  stored: 0,
  replaced: 0,
  refused: 0,
  deleted: 0,
  sessionGone: 0,
  resentDates: 0,
  seen: 0,
  keptUnshown: 0,
  takenBack: 0,
  painChanged: 0,
  diskFailed: 0,
};

const isOwed = ({ deletedAt, mayBeLost }: Save) => !deletedAt && !mayBeLost;

export const expectSeenToBeTrue = ({ phones, saves, marked }: Run) => {
  for (const [index, { app }] of phones.entries()) {
    for (const entry of app.records().entries.filter(({ seen }) => seen)) {
      const { date } = entry;
      outcomes.seen += 1;
      expect(marked, "staff marked these very answers").toContainEqual({
        date,
        ...answersOf(entry),
      });
      const own = saves.filter((save) => save.row === date && save.phone === index && isOwed(save));
      expect(orderIn(entry), "no later edit").toBeGreaterThanOrEqual(own.at(-1)?.order ?? 0);
      expect(app.outbox().pending).not.toContainEqual(
        expect.objectContaining({ table: "wellness", date }),
      );
    }
  }
};

const expectConcernsKept = ({ saves }: Run, save: Save, entry) => {
  const later = saves.filter(({ row, order }) => row === save.row && order > save.order);
  for (const thing of thingsIn(save.said!)) {
    const isTakenBack = later.some(
      ({ shown, said }) => thingsIn(shown!).includes(thing) && !thingsIn(said!).includes(thing),
    );
    const isThere = thingsIn(entry).includes(thing);
    expect(
      isThere || isTakenBack,
      `${thing} of save ${save.order} was blanked by a form that never showed it`,
    ).toBe(true);
    if (!isThere) outcomes.takenBack += 1;
    else if (later.some(({ said }) => !thingsIn(said!).includes(thing))) outcomes.keptUnshown += 1;
  }
};

/** The saves that their phones show as not having become the server's, by the kind of notice. */
const toldAs = ({ phones, saves }: Run, ...kinds: string[]) =>
  saves.filter(({ phone, writeId }) =>
    phones[phone]!.app.outbox().notices.some(
      ({ id, kind }) => id === writeId && kinds.includes(kind),
    ),
  );

/** A later save of the same row, on the same phone, stands in for it. */
const isAmong = (told: Save[], save: Save) =>
  told.some(
    ({ row, phone, order }) => row === save.row && phone === save.phone && order >= save.order,
  );

/** Once all has healed: nothing owed is lost, and nothing deleted is back. */
export const expectServerToBeRight = async (run: Run) => {
  const { server, saves } = run;
  const [entries, loads] = [await run.readEntries(), await run.readLoads()];
  const onServer = new Map<string, number>([
    ...entries.map((entry) => [entry.date, orderIn(entry)]),
    ...loads.flatMap(({ id, status, minutes }) => (status === "rated" ? [[id, minutes]] : [])),
  ]);
  const isGone = ({ row, said }: Save) => !said && !loads.some(({ id }) => id === row);
  const mayBeThere = saves.filter(({ deletedAt, mayReturn }) => !deletedAt || mayReturn);

  for (const [row, order] of onServer) {
    expect(saves[order - 1]?.row, "on its own day").toBe(row);
    expect(mayBeThere, `deleted save ${order} is back`).toContain(saves[order - 1]);
  }
  for (const entry of entries) {
    if (entry.painChanges) outcomes.painChanged += 1;
    const said = mayBeThere.flatMap(({ row, said }) => (row === entry.date ? thingsIn(said!) : []));
    expect(said, "no deleted concern is back").toEqual(expect.arrayContaining(thingsIn(entry)));
  }

  const [refused, dropped] = [toldAs(run, "refused"), toldAs(run, "dropped", "lost")];
  for (const { at } of refused) expect(server.now() - at).toBeGreaterThan(LATE_SYNC_DAYS * DAY_MS);
  for (const save of dropped) expect(save.deletedAt ?? isGone(save), "truly dropped").toBeTruthy();

  outcomes.deleted += saves.filter(({ deletedAt }) => deletedAt).length;
  for (const save of saves.filter(isOwed)) {
    const winner = onServer.get(save.row) ?? 0;
    if (isGone(save)) {
      expect(isAmong(dropped, save), `rating ${save.order} went unsaid`).toBe(true);
      outcomes.sessionGone += 1;
    } else if (isAmong(refused, save)) outcomes.refused += 1;
    else {
      expect(winner, `save ${save.order} was lost`).toBeGreaterThanOrEqual(save.order);
      outcomes[winner === save.order ? "stored" : "replaced"] += 1;
      if (save.said)
        expectConcernsKept(
          run,
          save,
          entries.find(({ date }) => date === save.row),
        );
    }
  }
};

/** Each phone shows what the server holds, and has stopped sending. */
export const expectPhonesToBeAtRest = async (run: Run) => {
  const isRecent = ({ date }) => date >= addDays(run.today(), -LATE_SYNC_DAYS);
  const entries = (await run.readEntries()).filter(isRecent);
  for (const phone of run.phones) {
    const sent = phone.count("PUT");
    await phone.app.download();
    const others = phone.reports.filter((report) => !report.includes("storage failed"));
    const { pending, resentDates } = phone.app.outbox();
    expect({ pending, others, sent }).toEqual({
      pending: [],
      others: [],
      sent: phone.count("PUT"),
    });
    expect(phone.app.records().entries.filter(isRecent)).toEqual(entries);
    outcomes.resentDates += resentDates.length;
    outcomes.diskFailed += phone.reports.length;
  }
};
