/**
 * For queries of one transaction whose order does not matter, which PostgreSQL then gets in one
 * round trip. Unlike `Promise.all` it waits for every one, so that none runs after the rollback.
 */
export const together = async <Queries extends readonly unknown[] | []>(queries: Queries) => {
  await Promise.allSettled(queries);
  return Promise.all(queries);
};
