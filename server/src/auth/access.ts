import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { ROLES, type Role } from "@athlete-monitor/domain/roles";
import type { FastifyRequest } from "fastify";
import type { Context } from "../context";
import { catchUpTeam } from "../flags/catchUp";
import { Refusal } from "../http/refusal";
import type { App } from "../http/route";
import { findCaller, type Caller, type Member } from "./caller";

const ROLES_ADMITTED = {
  member: ROLES,
  athlete: ["athlete"],
  staff: ["owner", "staff"],
  owner: ["owner"],
} as const satisfies Record<string, readonly Role[]>;

declare module "fastify" {
  interface FastifyContextConfig {
    access?: "public" | "signedIn" | keyof typeof ROLES_ADMITTED;
  }
  interface FastifyRequest {
    /** Set whenever a valid token came with the request, on a public route too. */
    caller: Caller | null;
  }
}

export const callerOf = ({ caller }: FastifyRequest): Caller => {
  if (!caller) throw new Refusal("unauthorized");
  return caller;
};

export const memberOf = (request: FastifyRequest): Member => {
  const { member } = callerOf(request);
  if (!member) throw new Refusal("forbidden");
  return member;
};

/** Identifies, limits and admits every request before its body is read. The default is to refuse. */
export const guardRoutes = (app: App, context: Context): void => {
  const limitRate = app.rateLimit({
    max: context.settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE_MS,
    // By user where there is one, because a squad shares one address.
    keyGenerator: (request) => request.caller?.user.id ?? request.ip,
    allowList: (request) => request.routeOptions.config.rateLimit === false,
    errorResponseBuilder: (_, { after }) =>
      new Refusal("rate_limited", `Too many requests. Try again in ${after}`),
  });

  app.decorateRequest("caller", null);
  app.addHook("onRequest", async (request, reply) => {
    const now = context.now();
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "") ?? [];
    if (token) request.caller = await findCaller(context.db, token, now);
    await limitRate.call(app, request, reply);

    const { access } = request.routeOptions.config;
    if (access === "public") return;
    const { member } = callerOf(request);
    if (access !== "signedIn") {
      const admitted: readonly Role[] = access ? ROLES_ADMITTED[access] : [];
      if (!member || !admitted.includes(member.role)) throw new Refusal("forbidden");
    }
    // So that no read or write depends on a timer having fired.
    if (member && member.catchUpDueAt <= now) await catchUpTeam(context, member.team.id);
  });
};
