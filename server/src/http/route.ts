import { errorAnswer } from "@athlete-monitor/domain/api/errors";
import type { FastifyInstance, RawServerDefault } from "fastify";
import type {
  FastifyBaseLogger,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { ZodType } from "zod";
import type { Context } from "../context";

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A subject's routes. Each states `config.access`, or nobody may call it. */
export type Routes = (app: App, context: Context) => void;

/** A route's `schema.response`. Answers are sent as returned: nothing strips extra fields. */
export const answers = <Schema extends ZodType>(schema: Schema) => ({
  200: schema,
  "4xx": errorAnswer,
});

export const DONE = { ok: true } as const;
