/** How long any test waits for a condition. Only a failing test or a very busy machine uses it up. */
export const WAIT_LIMIT_MS = 60_000;
