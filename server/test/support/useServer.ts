import { afterAll, beforeAll, beforeEach } from "vitest";
import { startTestServer, type TestServer, type TestServerOptions } from "./testServer";

/** One server for a test file, with its clock put back to `at` before each test. */
export const useServer = (at: string, options?: TestServerOptions): TestServer => {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer({ at, ...options }));
  });
  beforeEach(() => server.setClock(at));
  afterAll(() => server.close());
  return server;
};
