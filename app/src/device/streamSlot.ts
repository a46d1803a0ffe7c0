/** The right to hold one of the few streams that a browser can keep open. */
export interface StreamSlot {
  /** Whether this copy of the app has a slot now. It keeps it until it leaves. */
  take: () => Promise<boolean>;
  leave: () => void;
}

/** A phone runs one copy of the app, so there is always room. */
export const createStreamSlot = (): StreamSlot => ({
  take: () => Promise.resolve(true),
  leave: () => undefined,
});
