import { expect, test, vi } from "vitest";
import { prepared } from "../src/db/prepared";
import type { Db } from "../src/db/tables";
import { useServer } from "./support/useServer";

const server = useServer("2026-03-09T09:00:00Z");

test("a prepared query is built once a shape, and runs with each call's own values", async () => {
  const build = vi.fn((db: Db, rows) => db.insertInto("attempts").values(rows).returningAll());
  const insert = prepared(build);
  const calls = [
    [{ key: "a", count: 1, expiresAt: 2 }],
    [{ key: "b", count: 3, expiresAt: 4 }],
    [{ expiresAt: 5, count: 6, key: "in another order" }],
    [
      { key: "c", count: 7, expiresAt: 8 },
      { key: "d'); --", count: 9, expiresAt: 10 },
    ],
  ];
  for (const rows of calls) {
    expect(await server.context.transact((trx) => insert(trx, rows))).toEqual(rows);
  }
  expect(build).toHaveBeenCalledTimes(3);
});

test("a prepared query that works with a value fails, and does not keep the first one", async () => {
  const select = prepared((db, now: number) =>
    db
      .selectFrom("attempts")
      .selectAll()
      .where("expiresAt", ">", now - 1),
  );
  await expect(select(server.context.db, 5)).rejects.toThrow("may only pass its values on");
});
