import { BODY_LIMIT_BYTES } from "@athlete-monitor/domain/api/fields";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { Refusal, invalidField } from "./refusal";

const refusalFor = (error: FastifyError | Refusal, bodyLimit = BODY_LIMIT_BYTES): Refusal => {
  if (error instanceof Refusal) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.split("/")[1] || (error.validationContext ?? "body");
    return invalidField(field, issue.message ?? "is not valid");
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return new Refusal("too_large", `The body must be at most ${bodyLimit} bytes`);
  }
  if (status < 500) return new Refusal("invalid_request", error.message);
  return new Refusal("server_error", "The server could not do this. Try again later");
};

/** What may be logged of an error. A database error's other properties can quote a whole row. */
export const loggable = (error: unknown) =>
  error instanceof Error ? { stack: error.stack } : { stack: "not an Error" };

/** Gives every failure the API's one error shape. */
export const sendError = (
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void => {
  const { statusCode, code, message, field, wait } = refusalFor(
    error,
    request.routeOptions.bodyLimit,
  );
  if (code === "server_error") {
    request.log.error({ route: request.routeOptions.url, ...loggable(error) }, "request failed");
  }
  reply.code(statusCode).type("application/json").send({ error: { code, message, field, wait } });
};
