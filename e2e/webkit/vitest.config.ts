import { defineConfig } from "vitest/config";
import { WAIT_LIMIT_MS } from "../../server/test/support/waitLimit.ts";

// Apart from the other tests, so that `npm test` needs neither WebKit nor a display.
export default defineConfig({
  test: {
    include: ["e2e/webkit/*.webkit.ts"],
    testTimeout: 5 * WAIT_LIMIT_MS,
    expect: { poll: { timeout: WAIT_LIMIT_MS } },
  },
});
