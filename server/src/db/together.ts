/**
 * For queries of one transaction that need no answer of each other. PostgreSQL gets them in one
 * round trip, and runs them in the order in which they began. Unlike `Promise.all` it waits for
 * every one, so that none runs after the rollback, and fails with the first in the list that did.
 */
export const together = async <Queries extends readonly unknown[] | []>(queries: Queries) => {
  await Promise.allSettled(queries);
  return Promise.all(queries);
};
