import { defineConfig } from "vitest/config";

const project = (name: string, folder: string, testTimeout: number) => ({
  test: { name, include: [`${folder}/**/*.test.ts`], testTimeout, hookTimeout: testTimeout },
});

export default defineConfig({
  test: {
    projects: [
      project("domain", "domain/test", 30_000),
      project("server", "server/test", 60_000),
      project("sync", "app/test/sync", 300_000),
      project("web", "app/test/web", 60_000),
      project("e2e", "e2e", 120_000),
    ],
  },
});
