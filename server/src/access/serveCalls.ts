import { CALLS, type Call } from "@athlete-monitor/domain/api/calls";
import { errorAnswer } from "@athlete-monitor/domain/api/errors";
import type {
  AnswerOf,
  CallName,
  CleanRequestOf,
  JsonCallName,
  ReadCallName,
} from "@athlete-monitor/domain/api/request";
import type { FastifyReply } from "fastify";
import type { Context } from "../context/context";
import { DONE, type App } from "../http/route";
import type { Caller, TeamCaller } from "./caller";
import { writeOnce, type Transact } from "./repeats";
import { transactAs } from "./transactAs";

/** What the guard has made sure of by the time a handler runs. */
type Identity<Access> = Access extends "public"
  ? { caller: Caller | null }
  : Access extends "signedIn"
    ? { caller: Caller }
    : { caller: Caller; member: TeamCaller };

type Request<Name extends CallName> = CleanRequestOf<Name> &
  Identity<(typeof CALLS)[Name]["access"]>;

export type Handlers = {
  [Name in CallName]: (
    request: Request<Name> & { transact: Transact },
    reply: FastifyReply,
  ) => Promise<Name extends JsonCallName ? AnswerOf<Name> : unknown>;
};

type WriteName = Exclude<JsonCallName, ReadCallName>;

/**
 * For each write whose answer says more than "done": how to answer a repeat of it. One that ends
 * its caller's access gets no caller. `runAgain` is for a call that changes nothing by running twice.
 */
export type RepeatAnswers = {
  [Name in WriteName as AnswerOf<Name> extends typeof DONE ? never : Name]:
    | "runAgain"
    | ((
        request: (typeof CALLS)[Name] extends { endsAccess: true } ? unknown : Request<Name>,
        madeId: string,
      ) => Promise<AnswerOf<Name>>);
};

type AnyRepeatAnswer = "runAgain" | ((request: object, madeId: string) => Promise<unknown>);

/** One subject's share of them. */
export type Routes = Partial<Handlers>;

/** Registers every call of the table. Call it after `guardRoutes`. */
export const serveCalls = (
  app: App,
  context: Context,
  handlers: Handlers,
  repeatAnswers: RepeatAnswers,
): void => {
  for (const name of Object.keys(CALLS) as CallName[]) {
    const { method, path, access, endsAccess, summary, bodyLimit, ...schemas }: Call = CALLS[name];
    const { params, query, body, answer } = schemas;
    const handle = handlers[name] as (request: object, reply: FastifyReply) => Promise<unknown>;
    const answerRepeat =
      (repeatAnswers as Partial<Record<CallName, AnyRepeatAnswer>>)[name] ?? (async () => DONE);
    const isJson = typeof answer !== "string";
    app.route({
      method,
      url: path,
      bodyLimit,
      exposeHeadRoute: isJson,
      config: { access, endsAccess, ...(name === "health" && { rateLimit: false }) },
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
        const parts = { params, query, body, caller, member: caller?.member };
        const run = (transact: Transact) => handle({ ...parts, transact }, reply);
        const transact = transactAs(context, caller, access);
        if (answerRepeat === "runAgain") return run(transact);
        const { db, now } = context;
        return writeOnce({ db, transact, now }, request, run, (id) => answerRepeat(parts, id));
      },
    });
  }
};
