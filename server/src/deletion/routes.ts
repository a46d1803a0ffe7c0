import { doneAnswer, idParams } from "@athlete-monitor/domain/api/fields";
import { deletionBody, deletionSchema, deletionsAnswer } from "@athlete-monitor/domain/api/privacy";
import { deleteTeamBody } from "@athlete-monitor/domain/api/teams";
import type * as z from "zod";
import { callerOf, memberOf } from "../auth/access";
import { backgroundWork } from "../background";
import { Refusal } from "../http/refusal";
import { DONE, answers, type Routes } from "../http/route";
import { processDeletions } from "./process";
import { receiveRequest } from "./requests";

const describeRequest = <Row extends { createdAt: number }>({ createdAt, ...row }: Row) => ({
  ...row,
  createdAt: new Date(createdAt).toISOString(),
});

export const deletionRoutes: Routes = (app, context) => {
  const { db, transact, now, live } = context;
  const inBackground = backgroundWork(app, "deletion not finished");
  const startWork = () => inBackground((closing) => processDeletions(context, closing));

  const requestDeletion = async (userId: string, body: z.infer<typeof deletionBody>) => {
    const { received, events } = await transact((trx) => receiveRequest(trx, userId, body, now));
    for (const event of events) live.publish(event);
    startWork();
    return describeRequest(received);
  };

  app.addHook("onListen", async () => startWork());

  app.post(
    "/deletion-requests",
    {
      config: { access: "signedIn" },
      schema: {
        summary: "Delete the caller's records, or the team that they own",
        body: deletionBody,
        response: answers(deletionSchema),
      },
    },
    (request) => requestDeletion(callerOf(request).user.id, request.body),
  );

  app.get(
    "/deletion-requests",
    {
      config: { access: "signedIn" },
      schema: {
        summary: "The caller's requests, newest first",
        response: answers(deletionsAnswer),
      },
    },
    async (request) => {
      const rows = await db
        .selectFrom("deletionRequests")
        .select(["id", "scope", "status", "createdAt"])
        .where("userId", "=", callerOf(request).user.id)
        .orderBy("createdAt", "desc")
        .execute();
      return { requests: rows.map(describeRequest) };
    },
  );

  app.delete(
    "/teams/:id",
    {
      config: { access: "owner" },
      schema: {
        summary: "Delete the team and all its records",
        params: idParams,
        body: deleteTeamBody,
        response: answers(doneAnswer),
      },
    },
    async (request) => {
      const { team, userId } = memberOf(request);
      if (request.params.id !== team.id) throw new Refusal("forbidden");
      await requestDeletion(userId, { scope: "team", ...request.body });
      return DONE;
    },
  );
};
