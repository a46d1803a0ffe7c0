import { randomUUID } from "node:crypto";
import { doneAnswer, idParams } from "@athlete-monitor/domain/api/fields";
import { noteBody, noteSchema, notesAnswer } from "@athlete-monitor/domain/api/monitoring";
import { callerOf, memberOf } from "../auth/access";
import { lockAthlete } from "../db/locks";
import { Refusal } from "../http/refusal";
import { DONE, answers, type Routes } from "../http/route";
import { findReadableAthlete } from "../teams/memberships";

export const noteRoutes: Routes = (app, { db, transact, now, live }) => {
  const config = { access: "staff" } as const;
  const params = idParams;

  app.get(
    "/athletes/:id/notes",
    {
      config,
      schema: {
        summary: "Staff notes on an athlete, newest first",
        params,
        response: answers(notesAnswer),
      },
    },
    async (request) => {
      const { teamId, athleteId } = await findReadableAthlete(
        db,
        memberOf(request),
        request.params.id,
      );
      const rows = await db
        .selectFrom("notes")
        .leftJoin("users", "users.id", "authorId")
        .select(["notes.id", "text", "displayName as authorName", "notes.createdAt"])
        .where((eb) => eb.and({ teamId, athleteId }))
        .orderBy("notes.createdAt", "desc")
        .execute();
      return {
        notes: rows.map((row) => ({ ...row, createdAt: new Date(row.createdAt).toISOString() })),
      };
    },
  );

  app.post(
    "/athletes/:id/notes",
    {
      config,
      schema: {
        summary: "Add a staff note",
        params,
        body: noteBody,
        response: answers(noteSchema),
      },
    },
    async (request) => {
      const author = callerOf(request).user;
      const athlete = { teamId: memberOf(request).team.id, athleteId: request.params.id };
      const note = { id: randomUUID(), text: request.body.text, createdAt: now() };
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
  );

  app.delete(
    "/notes/:id",
    { config, schema: { summary: "Delete a staff note", params, response: answers(doneAnswer) } },
    async (request) => {
      const teamId = memberOf(request).team.id;
      await transact((trx) =>
        trx
          .deleteFrom("notes")
          .where((eb) => eb.and({ id: request.params.id, teamId }))
          .returning("id")
          .executeTakeFirstOrThrow(() => new Refusal("forbidden")),
      );
      live.publish({ kind: "changed", teamId });
      return DONE;
    },
  );
};
