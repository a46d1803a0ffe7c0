import { MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { isAdmitted, type Access } from "@athlete-monitor/domain/roles";
import type { Context } from "../context/context";
import { Refusal } from "../http/refusal";
import type { App } from "../http/route";
import { findCaller, type Caller } from "./caller";
import { findUsedKey, type UsedKey } from "./repeats";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: Access;
    endsAccess?: boolean;
  }
  interface FastifyRequest {
    /** Set whenever a valid token came with the request, on a public route too. */
    caller: Caller | null;
    /** Set when an earlier write had the same key. Such a request writes nothing. */
    usedKey: UsedKey | undefined;
  }
}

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
  app.decorateRequest("usedKey");
  app.addHook("onRequest", async (request, reply) => {
    const now = context.now();
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "") ?? [];
    if (token) request.caller = await findCaller(context.db, token, now);
    await limitRate.call(app, request, reply);

    const { access, endsAccess } = request.routeOptions.config;
    request.usedKey = await findUsedKey(context.db, request);
    if (access === "public" || (endsAccess && request.usedKey)) return;
    if (!request.caller) throw new Refusal("unauthorized");
    const role = request.caller.member?.role ?? null;
    if (!access || !isAdmitted(access, role)) throw new Refusal("forbidden");
  });
};
