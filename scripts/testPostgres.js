// Usage: node scripts/testPostgres.js [arguments for vitest]
import { build } from "./lib/build.js";
import { startThrowawayPostgres } from "./lib/postgres.js";
import { run } from "./lib/run.js";

build();

const url = process.env.TEST_DATABASE_URL || (await startThrowawayPostgres());
run("npx", ["vitest", "run", "--project=server", ...process.argv.slice(2)], {
  env: { ...process.env, TEST_DATABASE_URL: url },
});
