import { sql } from "kysely";
import { expect, test } from "vitest";
import { lockAthlete } from "../src/access/locks";
import { answers, cardOf } from "./support/records";
import { POSTGRES_URL } from "./support/testDatabase";
import { useServer } from "./support/useServer";

const server = useServer("2026-03-09T09:00:00Z");
const TODAY = "/wellness/2026-03-09";

test("a card that is read during edits has the version, entry and flags of one moment", async () => {
  const { coach, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
  const edit = (number: number) => {
    const updatedAt = new Date(server.now() + number).toISOString();
    return athletes[0].ok("PUT", TODAY, answers(20, { comment: `${number}`, updatedAt }));
  };
  await edit(1);
  let edits = 1;
  const keepEditing = async () => {
    while (edits < 40) await edit(++edits);
  };
  const keepReading = async () => {
    for (let reads = 0; reads < 40; reads++) {
      const { version, entry, flags } = await cardOf(coach, athletes[0]);
      expect([version, flags[0]!.comment]).toEqual([
        `2026-03-09t${entry!.comment}`,
        entry!.comment,
      ]);
    }
  };
  await Promise.all([keepEditing(), keepReading(), keepReading(), keepReading()]);
});

test.runIf(POSTGRES_URL)(
  "a check-in that waits for its lock reads what was stored meanwhile",
  async () => {
    const { db, transact } = server.context;
    const { team, athletes } = await server.createTeam("UTC", ["Athlete 01"]);
    const athlete = { teamId: team.id, athleteId: athletes[0].id };
    await athletes[0].ok("PUT", TODAY, answers(20, { updatedAt: "2026-03-09T08:00:00Z" }));
    const waiting = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;

    const { edit } = await transact(async (trx) => {
      await lockAthlete(trx, athlete);
      const edit = athletes[0].ok("PUT", TODAY, answers(21));
      await expect.poll(async () => (await waiting.execute(db)).rows).toHaveLength(1);
      await trx
        .updateTable("wellnessEntries")
        .set({ reply: "Meanwhile", repliedAt: server.now() })
        .where((eb) => eb.and(athlete))
        .execute();
      return { edit };
    });
    expect((await edit).entry).toMatchObject({ total: 21, reply: { text: "Meanwhile" } });
  },
);
