import { setTimeout as sleep } from "node:timers/promises";
import { CALLS } from "@athlete-monitor/domain/api/calls";
import type { App } from "./route";

/** Under the 10 seconds after which container runtimes kill a process. */
const DRAIN_LIMIT_MS = 8000;
const POLL_MS = 10;

/** Makes `app.close()` wait for the requests in flight. Streams never finish, and are cut after them. */
export const drainOnClose = (app: App): void => {
  let inFlight = 0;
  const finish = () => inFlight--;
  app.addHook("onRequest", (request, reply, done) => {
    if (request.routeOptions.url !== CALLS.stream.path) {
      inFlight++;
      reply.raw.once("close", finish);
    }
    done();
  });
  app.addHook("preClose", async () => {
    const deadline = performance.now() + DRAIN_LIMIT_MS;
    while (inFlight > 0 && performance.now() < deadline) await sleep(POLL_MS);
  });
};
