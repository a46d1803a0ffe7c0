import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const administer = async (statement: string) => {
  const client = new pg.Client({ connectionString: POSTGRES_URL });
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** Settings for an empty data folder and, when TEST_DATABASE_URL is set, an empty PostgreSQL database. */
export const createTestDatabase = async () => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), "athlete-monitor-test-"));
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const env: Record<string, string> = { DATA_DIR };
  if (POSTGRES_URL) {
    await administer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  }
  const remove = async () => {
    await rm(DATA_DIR, { recursive: true, force: true });
    if (POSTGRES_URL) await administer(`drop database ${name} with (force)`);
  };
  return { env, remove };
};
