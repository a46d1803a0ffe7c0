import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sqliteFile } from "../../server/src/db/dataDir";
import { startTestServer } from "../../server/test/support/testServer";

/** Stands in a fixture for the server's address, whose port differs with each run. */
export const FIXTURE_ADDRESS = "https://club.example.test";

/** The address is in values as it is, and in keys escaped. */
export const moveServer = (text: string, from: string, to: string) =>
  text.replaceAll(from, to).replaceAll(encodeURIComponent(from), encodeURIComponent(to));

/** Today's server on a copy of the database that a release left, so that a phone's ids match. */
export const serveRelease = async (release: string, webRoot: string) => {
  const base = `../../server/test/ops/releases/${release}`;
  const { at, users } = JSON.parse(readFileSync(new URL(`${base}.json`, import.meta.url), "utf8"));
  const DATA_DIR = mkdtempSync(join(tmpdir(), "athlete-monitor-release-"));
  copyFileSync(new URL(`${base}.sqlite`, import.meta.url), sqliteFile(DATA_DIR));
  const server = await startTestServer({ at, env: { DATA_DIR, DATABASE_URL: "" }, webRoot });
  const close = async () => {
    await server.close();
    rmSync(DATA_DIR, { recursive: true });
  };
  return { server, coach: users[0], athlete: users[1], close };
};
