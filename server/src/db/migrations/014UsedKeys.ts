import { sql, type Kysely } from "kysely";

const STATEMENTS = [
  `drop table clock`,
  `drop table "answeredWrites"`,
  `create table "usedKeys" (
    "keyHash" text primary key, "requestHash" text not null, "madeId" text,
    "expiresAt" bigint not null)`,
  `alter table "seenWrites" rename to "receivedWrites"`,
  `alter table "receivedWrites" rename column "seenAt" to "receivedAt"`,
];

export const usedKeys = {
  up: async (db: Kysely<unknown>) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
