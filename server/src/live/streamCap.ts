/** A browser holds three at most. The rest is for connections that died without a word. */
export const STREAMS_PER_SIGN_IN = 8;

/**
 * Returns what counts a stream in, and gives what counts it out. Past the cap the oldest is closed,
 * since refusing the newest would let dead connections keep a device out.
 */
export const streamCap = () => {
  const bySignIn = new Map<string, Set<() => void>>();
  return (signInId: string, close: () => void) => {
    const open = bySignIn.get(signInId) ?? new Set();
    bySignIn.set(signInId, open.add(close));
    for (const closeOldest of [...open].slice(0, -STREAMS_PER_SIGN_IN)) closeOldest();
    return () => {
      if (open.delete(close) && open.size === 0) bySignIn.delete(signInId);
    };
  };
};
