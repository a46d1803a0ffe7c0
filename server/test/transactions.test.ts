import { expect, test } from "vitest";
import type { Db } from "../src/db/tables";
import { useServer } from "./support/useServer";

const server = useServer("2026-03-09T09:00:00Z");

const insert = (trx: Db, key: string) =>
  trx
    .insertInto("attempts")
    .values({ key, count: 1, expiresAt: Number.MAX_SAFE_INTEGER })
    .execute();

test("of many writes that arrive together, each that fails is undone alone", async () => {
  const { db, transact } = server.context;
  const numbers = Array.from({ length: 150 }, (_, index) => index);
  const results = await Promise.allSettled(
    numbers.map((number) =>
      transact(async (trx) => {
        await insert(trx, `write ${number}`);
        if (number % 3 === 1) throw new Error("refused");
        if (number % 3 === 2) await insert(trx, `write ${number}`);
      }),
    ),
  );
  const kept = numbers.filter((number) => number % 3 === 0);
  expect(numbers.filter((number) => results[number]!.status === "fulfilled")).toEqual(kept);
  const rows = await db.selectFrom("attempts").select("key").execute();
  expect(rows.map(({ key }) => key).sort()).toEqual(kept.map((number) => `write ${number}`).sort());
});
