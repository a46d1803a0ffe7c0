import { CALLS, type Call } from "@athlete-monitor/domain/api/calls";
import { errorAnswer } from "@athlete-monitor/domain/api/errors";
import type {
  AnswerOf,
  CallName,
  CleanRequestOf,
  JsonCallName,
} from "@athlete-monitor/domain/api/request";
import type { FastifyReply } from "fastify";
import type { Context } from "../context/context";
import type { App } from "../http/route";
import type { Caller, TeamCaller } from "./caller";
import { answerOnce } from "./repeats";
import { transactAs } from "./transactAs";

/** What the guard has made sure of by the time a handler runs. */
type Identity<Access> = Access extends "public"
  ? { caller: Caller | null }
  : Access extends "signedIn"
    ? { caller: Caller }
    : { caller: Caller; member: TeamCaller };

export type Handlers = {
  [Name in CallName]: (
    request: CleanRequestOf<Name> &
      Identity<(typeof CALLS)[Name]["access"]> &
      Pick<Context, "transact">,
    reply: FastifyReply,
  ) => Promise<Name extends JsonCallName ? AnswerOf<Name> : unknown>;
};

/** One subject's share of them. */
export type Routes = Partial<Handlers>;

/** Registers every call of the table. Call it after `guardRoutes`. */
export const serveCalls = (app: App, context: Context, handlers: Handlers): void => {
  for (const name of Object.keys(CALLS) as CallName[]) {
    const { method, path, access, summary, params, query, body, answer }: Call = CALLS[name];
    const handle = handlers[name] as (request: object, reply: FastifyReply) => Promise<unknown>;
    const isJson = typeof answer !== "string";
    app.route({
      method,
      url: path,
      exposeHeadRoute: isJson,
      config: { access, ...(name === "health" && { rateLimit: false }) },
      // The plugin's heartbeat is a comment, which clients cannot see.
      ...(answer === "text/event-stream" && { sse: { kind: "manual", heartbeat: false } }),
      schema: {
        summary,
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        ...(isJson && { response: { 200: answer, "4xx": errorAnswer } }),
      },
      handler: (request, reply) => {
        const { params, query, body, caller } = request;
        const transact = transactAs(context, caller, access);
        const parts = { params, query, body, caller, member: caller?.member, transact };
        return answerOnce(context, request, () => handle(parts, reply));
      },
    });
  }
};
