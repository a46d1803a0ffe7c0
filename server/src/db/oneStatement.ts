import { CompiledQuery, SelectQueryNode } from "kysely";
import { isSqlite } from "./dialect";
import { nameStatement, statementName } from "./statementNames";
import type { Db } from "./tables";
import { together } from "./together";

interface Part {
  query: CompiledQuery;
  resolve: (rows: Promise<unknown[]>) => void;
}

const gathering = new WeakMap<Db, Part[]>();
/** By the names of their parts. */
const joinedTexts = new Map<string, string>();

const join = (queries: CompiledQuery[]) => {
  let taken = 0;
  const parts = queries.map(({ sql, parameters }, index) => {
    const text = sql.replace(/\$(\d+)/g, (_, place: string) => `$${taken + Number(place)}`);
    taken += parameters.length;
    return `part${index} as (${text})`;
  });
  const cells = queries.flatMap(({ query }, index) =>
    SelectQueryNode.is(query) || "returning" in query
      ? `(select json_agg(part${index}) from part${index}) as "${index}"`
      : [],
  );
  return nameStatement(`with ${parts.join(", ")} select ${cells.join(", ")}`);
};

const send = (db: Db, parts: Part[]) => {
  const queries = parts.map(({ query }) => query);
  const key = queries.map(({ sql }) => statementName(sql)).join();
  const text = joinedTexts.get(key) ?? join(queries);
  joinedTexts.set(key, text);
  const values = ([] as unknown[]).concat(...queries.map(({ parameters }) => parameters));
  const answer = db.executeQuery<Record<number, unknown[] | null>>(CompiledQuery.raw(text, values));
  parts.forEach(({ resolve }, index) => resolve(answer.then(({ rows }) => rows[0]?.[index] ?? [])));
};

/** Runs a prepared query: alone, or as a part of the statement that is being gathered. */
export const rowsOf = async <Row>(db: Db, query: CompiledQuery<Row>): Promise<Row[]> => {
  const parts = gathering.get(db);
  if (!parts || !statementName(query.sql)) return (await db.executeQuery(query)).rows;
  return (await new Promise<unknown[]>((resolve) => parts.push({ query, resolve }))) as Row[];
};

/**
 * As `together`, but PostgreSQL gets the prepared queries that `start` begins as one statement,
 * which costs its driver far less. They read the database as it was at one moment, so none may
 * need what another writes, and no two may write the same row.
 */
export const inOneStatement = <Queries extends readonly unknown[] | []>(
  db: Db,
  start: () => Queries,
) => {
  const parts: Part[] = [];
  if (!isSqlite(db)) gathering.set(db, parts);
  try {
    return together(start());
  } finally {
    gathering.delete(db);
    if (parts.length > 0) send(db, parts);
  }
};
