import { doneAnswer, idParams } from "@athlete-monitor/domain/api/fields";
import {
  newSessionBody,
  sessionBody,
  sessionSchema,
  sessionsAnswer,
  sessionsQuery,
} from "@athlete-monitor/domain/api/sessions";
import type { FastifyRequest } from "fastify";
import { memberOf } from "../auth/access";
import type { Member } from "../auth/caller";
import type { Db } from "../db/tables";
import { DONE, answers, type Routes } from "../http/route";
import { planRatingPrompts } from "../push/ratingPrompts";
import { listSessions, readSession } from "./sessionQueries";
import { correctSession, createSession, deleteSession, type SessionChange } from "./sessionWrites";

export const sessionRoutes: Routes = (app, { db, transact, now, live }) => {
  const config = { access: "staff" } as const;
  const response = answers(sessionSchema);

  const writeAndTell = async <Change extends SessionChange>(
    request: FastifyRequest,
    write: (trx: Db, author: Member) => Promise<Change>,
  ) => {
    const author = memberOf(request);
    const teamId = author.team.id;
    const change = await transact(async (trx) => {
      const written = await write(trx, author);
      if (written.after) await planRatingPrompts(trx, author.team.timezone, written.after, now());
      return written;
    });
    const loads = [...(change.before?.loads ?? []), ...(change.after?.loads ?? [])];
    live.publish({ kind: "changed", teamId });
    for (const athleteId of new Set(loads.map((load) => load.athleteId))) {
      live.publish({ kind: "changed", teamId, athleteId });
    }
    return change;
  };

  app.get(
    "/sessions",
    {
      config,
      schema: {
        summary: "The team's sessions, newest date first",
        querystring: sessionsQuery,
        response: answers(sessionsAnswer),
      },
    },
    (request) => listSessions(db, memberOf(request).team.id, request.query.offset),
  );

  app.post(
    "/sessions",
    { config, schema: { summary: "Log or plan a session", body: newSessionBody, response } },
    async (request) => {
      const { after } = await writeAndTell(request, (trx, author) =>
        createSession(trx, author, request.body, now),
      );
      return after;
    },
  );

  app.get(
    "/sessions/:id",
    { config, schema: { summary: "A session and its ratings", params: idParams, response } },
    (request) => readSession(db, memberOf(request).team.id, request.params.id),
  );

  app.put(
    "/sessions/:id",
    {
      config,
      schema: { summary: "Correct a session", params: idParams, body: sessionBody, response },
    },
    async (request) => {
      const { after } = await writeAndTell(request, (trx, author) =>
        correctSession(trx, author, request.params.id, request.body, now),
      );
      return after;
    },
  );

  app.delete(
    "/sessions/:id",
    {
      config,
      schema: {
        summary: "Delete a session and its ratings",
        params: idParams,
        response: answers(doneAnswer),
      },
    },
    async (request) => {
      await writeAndTell(request, (trx, author) =>
        deleteSession(trx, author, request.params.id, now),
      );
      return DONE;
    },
  );
};
