import { once } from "node:events";
import { createServer } from "node:http";
import { afterAll, beforeAll, onTestFinished } from "vitest";
import { launchLeanBrowser } from "../../../e2e/support/leanBrowser";
import { WAIT_LIMIT_MS } from "../../../server/test/support/waitLimit";

/** Gives a function that opens an empty Chromium profile beside a server for one test. */
export const withBrowser = () => {
  let browser;
  beforeAll(async () => {
    browser = await launchLeanBrowser();
  });
  afterAll(() => browser.close());

  return async (handler, options = {}) => {
    const server = createServer(handler).listen(0, "127.0.0.1");
    await once(server, "listening");
    const origin = `http://127.0.0.1:${server.address().port}`;
    const context = await browser.newContext({ baseURL: origin, ...options });
    context.setDefaultTimeout(WAIT_LIMIT_MS);
    const stopServer = () => server.close().closeAllConnections();
    onTestFinished(async () => {
      await context.close();
      stopServer();
    });
    return { page: await context.newPage(), origin, stopServer };
  };
};
