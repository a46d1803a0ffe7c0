import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";
import { WAIT_LIMIT_MS } from "./server/test/support/waitLimit.ts";

const TEST_LIMIT_MS = 5 * WAIT_LIMIT_MS;

const SHARED_PROCESS = { isolate: false, setupFiles: ["server/test/support/freshModules.ts"] };

const project = (name: string, folder: string, options = {}) => ({
  test: {
    name,
    include: [`${folder}/**/*.test.ts`],
    testTimeout: TEST_LIMIT_MS,
    hookTimeout: TEST_LIMIT_MS,
    expect: { poll: { timeout: WAIT_LIMIT_MS } },
    ...options,
  },
});

export default defineConfig({
  test: {
    // A test often waits for one of the app's timers, and leaves its core idle meanwhile.
    maxWorkers: availableParallelism() + 1,
    projects: [
      project("domain", "domain/test", SHARED_PROCESS),
      project("server", "server/test", SHARED_PROCESS),
      project("sync", "app/test/sync"),
      project("web", "app/test/web"),
      project("e2e", "e2e", SHARED_PROCESS),
    ],
  },
});
