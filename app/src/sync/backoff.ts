export const RETRIES_PER_ROUND = 5;
/** With the timeout of the try before it, the next round starts within a minute. */
export const PARKED_MS = 45_000;
const FIRST_DELAY_MS = 1_000;

/** Up to 1, 2, 4, 8 and 16 s. The jitter keeps a squad on one bus from retrying in step. */
export const retryDelay = (failures: number): number =>
  FIRST_DELAY_MS * 2 ** (failures - 1) * (0.5 + Math.random() / 2);
