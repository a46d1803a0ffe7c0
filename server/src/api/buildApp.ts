import { BODY_LIMIT_BYTES, SERVER_TIME_HEADER } from "@athlete-monitor/domain/api/fields";
import { UPLOAD_LIMIT_MS } from "@athlete-monitor/domain/api/imports";
import rateLimit from "@fastify/rate-limit";
import sse from "@fastify/sse";
import swagger from "@fastify/swagger";
import fastify, { type FastifyError, type FastifyReply } from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import helmet from "helmet";
import { guardRoutes } from "../access/guard";
import { serveCalls } from "../access/serveCalls";
import type { Context } from "../context/context";
import { drainOnClose } from "../http/drain";
import { loggable, sendError } from "../http/errors";
import { openApiOptions } from "../http/openApi";
import { Refusal } from "../http/refusal";
import type { App } from "../http/route";
import { requireHttps } from "../http/requireHttps";
import { serializerCompiler } from "../http/serializer";
import { serveWebApp } from "../http/webApp";
import { followClock } from "../week/followClock";
import { handlersOf } from "./handlers";
import { repeatAnswersOf } from "./repeatAnswers";

/**
 * Longer than the 120 s for which Caddy keeps an idle connection. If the server closed it first, a
 * request that Caddy sent at that moment would get a 502.
 */
const KEEP_ALIVE_MS = 130_000;

/** An invite's code is the one secret that a path can hold. */
const SECRETS_IN_PATHS = {
  paths: ["req.url"],
  censor: (url: unknown) => String(url).replace(/(\/invites\/).+/i, "$1:code"),
};

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // react-native-web and React Navigation write their style elements at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", "data:"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
};

// Made once. Fastify's plugin for helmet would work the headers out again for every request.
const addSafetyHeaders = helmet({
  contentSecurityPolicy,
  frameguard: { action: "deny" },
  // The club's other sites under the same domain are not this server's to bind.
  strictTransportSecurity: { includeSubDomains: false },
});

/** The whole server, not yet listening. `webRoot` is the folder of the built web app. */
export const buildApp = (context: Context, webRoot: string): App => {
  const { settings, now } = context;
  const stamp = (reply: FastifyReply) =>
    reply.header(SERVER_TIME_HEADER, now()).header("cache-control", "no-store");

  const { TLS_CERT: cert, TLS_KEY: key, TRUST_PROXY } = settings;
  const app = fastify({
    ...(cert && { https: { cert, key } }),
    trustProxy: TRUST_PROXY,
    // The logger's own stream hangs the process when the log is on a full disk.
    logger: { level: settings.LOG_LEVEL, stream: process.stdout, redact: SECRETS_IN_PATHS },
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: UPLOAD_LIMIT_MS,
    keepAliveTimeout: KEEP_ALIVE_MS,
    forceCloseConnections: true,
    frameworkErrors: (error, request, reply) => sendError(error, request, stamp(reply)),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    const isOutage = !error.statusCode && context.isOutage?.(error);
    if (isOutage) request.log.warn(loggable(error), "the database is not answering");
    sendError(isOutage ? new Refusal("unavailable") : error, request, reply);
  });
  app.setNotFoundHandler((request, reply) =>
    sendError(new Refusal("not_found", "There is no such route or file"), request, reply),
  );
  app.addHook("onRequest", (_, reply, done) => {
    stamp(reply);
    done();
  });

  drainOnClose(app);
  if (TRUST_PROXY) requireHttps(app);

  app.addHook("onRequest", (request, reply, done) =>
    addSafetyHeaders(request.raw, reply.raw, () => done()),
  );
  app.register(swagger, openApiOptions);
  app.register(sse);
  app.register(rateLimit, { global: false });
  app.register(async (scope: App) => {
    guardRoutes(scope, context);
    // So that no read or write depends on a timer having fired.
    scope.addHook("onRequest", async ({ caller, routeOptions, method, log }) => {
      const member = routeOptions.config.access === "public" ? null : caller?.member;
      if (!member) return;
      const { team, caughtUpAt, catchUpDueAt } = member;
      await followClock(context, log, { id: team.id, caughtUpAt, catchUpDueAt }).catch(
        (error: unknown) => {
          if (method !== "GET") throw error;
          // As on a full disk. Staff still need the check-ins, and the flags follow when they can.
          log.error(loggable(error), "read without the latest flags");
        },
      );
    });
    serveCalls(scope, context, handlersOf(context, scope), repeatAnswersOf(context));
    scope.get("/openapi.json", { config: { access: "public" }, schema: { hide: true } }, async () =>
      app.swagger(),
    );
    await serveWebApp(scope, webRoot);
  });
  return app;
};
