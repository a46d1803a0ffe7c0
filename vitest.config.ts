import { defineConfig } from "vitest/config";
import { WAIT_LIMIT_MS } from "./server/test/support/waitLimit.ts";

const TEST_LIMIT_MS = 5 * WAIT_LIMIT_MS;

const project = (name: string, folder: string) => ({
  test: {
    name,
    include: [`${folder}/**/*.test.ts`],
    testTimeout: TEST_LIMIT_MS,
    hookTimeout: TEST_LIMIT_MS,
    expect: { poll: { timeout: WAIT_LIMIT_MS } },
  },
});

export default defineConfig({
  test: {
    projects: [
      project("domain", "domain/test"),
      project("server", "server/test"),
      project("sync", "app/test/sync"),
      project("web", "app/test/web"),
      project("e2e", "e2e"),
    ],
  },
});
