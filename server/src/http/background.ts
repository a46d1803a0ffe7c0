import { loggable } from "./errors";
import type { App } from "./route";

/**
 * Returns what starts work that outlasts its request. Closing the app aborts the work's signal and
 * waits for it to end, so none is left running when the database closes.
 */
export const backgroundWork = (app: App, failureMessage: string) => {
  const closing = new AbortController();
  const running = new Set<Promise<void>>();
  app.addHook("onClose", async () => {
    closing.abort();
    while (running.size > 0) await Promise.all(running);
  });

  return (work: (signal: AbortSignal) => Promise<void>): void => {
    const task = work(closing.signal)
      .catch((error: unknown) => app.log.error(loggable(error), failureMessage))
      .finally(() => running.delete(task));
    running.add(task);
  };
};
