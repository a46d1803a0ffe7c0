import { randomUUID } from "node:crypto";
import { lockAthlete } from "../access/locks";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { Refusal } from "../http/refusal";
import { DONE } from "../http/route";
import { findReadableAthlete } from "../teams/memberships";

export const noteRoutes = ({ db, now, live }: RouteContext) =>
  ({
    notes: async ({ member, params, query: { offset, limit } }) => {
      const { teamId, athleteId } = await findReadableAthlete(db, member, params.id);
      const rows = await db
        .selectFrom("notes")
        .leftJoin("users", "users.id", "authorId")
        .select(["notes.id", "text", "displayName as authorName", "notes.createdAt"])
        .where((eb) => eb.and({ teamId, athleteId }))
        .orderBy("notes.createdAt", "desc")
        .orderBy("notes.id", "desc")
        .limit(limit + 1)
        .offset(offset)
        .execute();
      return {
        notes: rows
          .slice(0, limit)
          .map((row) => ({ ...row, createdAt: new Date(row.createdAt).toISOString() })),
        nextOffset: rows.length > limit ? offset + limit : null,
      };
    },

    addNote: async ({ transact, caller: { user: author }, member, params, body }) => {
      const athlete = { teamId: member.team.id, athleteId: params.id };
      const note = { id: randomUUID(), text: body.text, createdAt: now() };
      await transact(async (trx) => {
        await lockAthlete(trx, athlete);
        await trx
          .insertInto("notes")
          .values({ ...athlete, ...note, authorId: author.id })
          .execute();
      });
      live.publish({ kind: "changed", teamId: athlete.teamId });
      return {
        ...note,
        authorName: author.displayName,
        createdAt: new Date(note.createdAt).toISOString(),
      };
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
