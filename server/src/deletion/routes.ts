import type { deletionBody } from "@athlete-monitor/domain/api/privacy";
import type * as z from "zod";
import type { Transact } from "../access/repeats";
import type { Routes } from "../access/serveCalls";
import type { RouteContext } from "../context/context";
import { backgroundWork } from "../http/background";
import { Refusal } from "../http/refusal";
import { DONE, type App } from "../http/route";
import { processDeletions } from "./process";
import { receiveRequest } from "./requests";

export const describeRequest = <Row extends { createdAt: number }>({ createdAt, ...row }: Row) => ({
  ...row,
  createdAt: new Date(createdAt).toISOString(),
});

export const deletionRoutes = (context: RouteContext, app: App) => {
  const { db, now, live } = context;
  const inBackground = backgroundWork(app, "deletion not finished");
  const startWork = () => inBackground((closing) => processDeletions(context.asServer, closing));

  const requestDeletion = async (
    transact: Transact,
    userId: string,
    body: z.infer<typeof deletionBody>,
  ) => {
    const { received, events } = await transact(
      (trx) => receiveRequest(trx, userId, body, now),
      (made) => made.received.id,
    );
    for (const event of events) live.publish(event);
    startWork();
    return describeRequest(received);
  };

  app.addHook("onListen", async () => startWork());

  return {
    requestDeletion: ({ transact, caller, body }) =>
      requestDeletion(transact, caller.user.id, body),

    deletionRequests: async ({ caller }) => {
      const rows = await db
        .selectFrom("deletionRequests")
        .select(["id", "scope", "status", "createdAt"])
        .where("userId", "=", caller.user.id)
        .orderBy("createdAt", "desc")
        .execute();
      return { requests: rows.map(describeRequest) };
    },

    deleteTeam: async ({ transact, member, params, body }) => {
      if (params.id !== member.team.id) throw new Refusal("forbidden");
      await requestDeletion(transact, member.userId, { scope: "team", ...body });
      return DONE;
    },
  } satisfies Routes;
};
