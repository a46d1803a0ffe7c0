import { randomUUID } from "node:crypto";
import type { Note } from "@athlete-monitor/domain/api/monitoring";
import { lockAthlete } from "../access/locks";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import type { Db } from "../db/tables";
import { Refusal } from "../http/refusal";
import { DONE } from "../http/route";
import { findReadableAthlete } from "../teams/memberships";
import { nameInTeam } from "../teams/names";

const notesOf = (db: Db, teamId: string) =>
  db
    .selectFrom("notes")
    .select(["notes.id", "text", "notes.createdAt"])
    .select(nameInTeam(teamId, "notes.authorId").as("authorName"))
    .where("teamId", "=", teamId);

const describeNote = (row: Omit<Note, "createdAt"> & { createdAt: number }): Note => ({
  ...row,
  createdAt: new Date(row.createdAt).toISOString(),
});

export const readNote = async (db: Db, teamId: string, id: string): Promise<Note> =>
  describeNote(
    await notesOf(db, teamId)
      .where("notes.id", "=", id)
      .executeTakeFirstOrThrow(() => new Refusal("forbidden")),
  );

export const noteRoutes = ({ db, now, live }: RouteContext) =>
  ({
    notes: async ({ member, params, query: { offset, limit } }) => {
      const { teamId, athleteId } = await findReadableAthlete(db, member, params.id);
      const rows = await notesOf(db, teamId)
        .where("athleteId", "=", athleteId)
        .orderBy("notes.createdAt", "desc")
        .orderBy("notes.id", "desc")
        .limit(limit + 1)
        .offset(offset)
        .execute();
      return {
        notes: rows.slice(0, limit).map(describeNote),
        nextOffset: rows.length > limit ? offset + limit : null,
      };
    },

    addNote: async ({ transact, caller: { user: author }, member, params, body }) => {
      const athlete = { teamId: member.team.id, athleteId: params.id };
      const note = { id: randomUUID(), text: body.text, createdAt: now() };
      await transact(
        async (trx) => {
          await lockAthlete(trx, athlete);
          await trx
            .insertInto("notes")
            .values({ ...athlete, ...note, authorId: author.id })
            .execute();
        },
        () => note.id,
      );
      live.publish({ kind: "changed", teamId: athlete.teamId });
      return describeNote({ ...note, authorName: author.displayName });
    },

    deleteNote: async ({ transact, member, params: { id } }) => {
      const teamId = member.team.id;
      await transact((trx) =>
        trx
          .deleteFrom("notes")
          .where((eb) => eb.and({ id, teamId }))
          .returning("id")
          .executeTakeFirstOrThrow(() => new Refusal("forbidden")),
      );
      live.publish({ kind: "changed", teamId });
      return DONE;
    },
  }) satisfies Routes;
