import { expect, test, vi } from "vitest";
import { prepared } from "../src/db/prepared";
import type { Db, Tables } from "../src/db/tables";
import { useServer } from "./support/useServer";

const server = useServer("2026-03-09T09:00:00Z");

const users = (db: Db) => db.selectFrom("users").select("id");
const manyWords = Array.from({ length: 100 }, (_, index) => `word ${index}`);

test("a prepared query runs with each call's own values, in any shape", async () => {
  const insert = prepared((db, rows: Tables["attempts"][]) =>
    db.insertInto("attempts").values(rows).returningAll(),
  );
  const calls = [
    [{ key: "a", count: 1, expiresAt: 2 }],
    [{ key: "", count: 0, expiresAt: 4 }],
    [{ expiresAt: 5, count: 6, key: "in another order" }],
    [
      { key: "c", count: 7, expiresAt: 8 },
      { key: "d'); --", count: 9, expiresAt: 10 },
    ],
  ];
  for (const rows of calls) {
    expect(await server.context.transact((trx) => insert(trx, rows))).toEqual(rows);
  }
});

test("a busy query is no longer built", async () => {
  const build = vi.fn((db: Db, id: string) => users(db).where("id", "=", id));
  const select = prepared(build);
  for (const id of manyWords) await select(server.context.db, id);
  build.mockClear();
  for (const id of manyWords) await select(server.context.db, `another ${id}`);
  expect(build).not.toHaveBeenCalled();
});

test("null is stored by an insert and by an update", async () => {
  const store = prepared((db, user: Tables["users"]) =>
    db
      .insertInto("users")
      .values(user)
      .onConflict((conflict) => conflict.column("id").doUpdateSet(user))
      .returningAll(),
  );
  const names = { id: "a", email: "a@example.test", displayName: "A" };
  for (const passwordHash of [null, "hash", null]) {
    const user = {
      ...names,
      passwordHash,
      passwordChanges: 0,
      emailVerifiedAt: null,
      createdAt: 1,
    };
    expect(await server.context.transact((trx) => store(trx, user))).toMatchObject([user]);
  }
});

test("booleans and undefined are refused, by the compiler too", async () => {
  const { db } = server.context;
  // @ts-expect-error A boolean
  const chosen = prepared((trx, isNamed: boolean) =>
    users(trx).$if(isNamed, (query) => query.where("id", "=", "a")),
  );
  // @ts-expect-error An optional field
  const filtered = prepared((trx, filter: { id?: string }) =>
    users(trx).where((eb) => eb.and(filter)),
  );
  await expect(chosen(db, true)).rejects.toThrow("not boolean");
  await expect(chosen(db, false)).rejects.toThrow("not boolean");
  await expect(filtered(db, { id: undefined })).rejects.toThrow("not undefined");
  await expect(filtered(db, {})).rejects.toThrow("no empty list or object");
});

test("an empty list is refused on either database", async () => {
  const select = prepared((db, ids: string[]) => users(db).where("id", "in", ids));
  await expect(select(server.context.db, [])).rejects.toThrow("no empty list");
});

type Build = (db: Db, word: string | null) => ReturnType<typeof users>;

test.each<[string, Build, string | null]>([
  ["if (value)", (db, id) => (id ? users(db).where("id", "=", id) : users(db)), ""],
  ["$if", (db, id) => users(db).$if(id !== null, (query) => query.where("id", "=", id)), null],
  ["value ?? other", (db, id) => users(db).where("id", "=", id ?? "a"), null],
  ["value || other", (db, id) => users(db).where("id", "=", id || "a"), ""],
  ["eb.and", (db, passwordHash) => users(db).where((eb) => eb.and({ passwordHash })), null],
  ["where", (db, hash) => users(db).where("passwordHash", "=", hash), null],
])("%s fails on an empty value, however many others came first", async (_name, build, empty) => {
  const { db } = server.context;
  const select = prepared(build);
  for (const word of manyWords) await select(db, word);
  await expect(select(db, empty)).rejects.toThrow("A prepared query");
  await expect(select(db, empty)).rejects.toThrow("A prepared query");
});

test("a query that singles out one status fails when that status comes", async () => {
  const select = prepared((db, { id, status }: { id: string; status: string }) =>
    status === "removed" ? users(db) : users(db).where("id", "=", id),
  );
  for (const id of manyWords) await select(server.context.db, { id, status: "active" });
  await expect(select(server.context.db, { id: "a", status: "removed" })).rejects.toThrow(
    "must not depend on its values",
  );
});

test.each<[string, Build]>([
  ["works with a value", (db, id) => users(db).where("id", "like", `${id}%`)],
  ["serialises a value", (db, id) => users(db).where("id", "=", JSON.stringify(id))],
  ["makes a value of its own", (db) => users(db).where("id", "=", crypto.randomUUID())],
])("a query that %s fails at once", async (_name, build) => {
  await expect(prepared(build)(server.context.db, "a")).rejects.toThrow("A prepared query");
});
