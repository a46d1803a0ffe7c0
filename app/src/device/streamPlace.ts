/** Leave to hold a stream open. */
export interface StreamPlace {
  /** Whether this copy of the app has a place now. It keeps it until it leaves. */
  take: () => Promise<boolean>;
  leave: () => void;
}

/** A phone runs one copy of the app, so there is always room. */
export const createStreamPlace = (): StreamPlace => ({
  take: () => Promise.resolve(true),
  leave: () => undefined,
});
