import type { App } from "./route";

const EXPLANATION =
  "This server answers only over HTTPS. Its proxy must connect from an address in TRUST_PROXY " +
  "and send X-Forwarded-Proto: https.\n";

/** Behind a proxy, serves only what the proxy says it received over HTTPS. */
export const requireHttps = (app: App): void => {
  app.addHook("onRequest", (request, reply, done) => {
    // A load balancer's own probe carries no forwarding headers.
    if (request.protocol === "https" || request.routeOptions.url === "/health") return done();
    // Not in the API's error shape, so that a phone keeps its queued writes and tries again.
    reply.code(426).type("text/plain").send(EXPLANATION);
  });
};
