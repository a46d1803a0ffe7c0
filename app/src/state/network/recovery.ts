import { atom } from "jotai";
import { coalesce } from "../../helpers/coalesce";
import { DiskFailure, isTransient } from "../../helpers/failures";
import { report, store, withdrawReport } from "../store";

/** With a try's 10 s timeout, a screen is current within 15 s of the server answering again. */
export const RETRY_MS = 3_000;

interface Failure {
  error: unknown;
  retry: () => Promise<unknown>;
  /** Whether a screen is out of date until it succeeds. */
  isOnScreen: boolean;
}

/** Every fetch that is still needed and whose latest try failed, by whatever makes it. */
const failuresAtom = atom<ReadonlyMap<object, Failure>>(new Map());

/** Why the screen is out of date. Undefined while it is not. */
export const staleReasonAtom = atom(
  (get) => [...get(failuresAtom).values()].find(({ isOnScreen }) => isOnScreen)?.error,
);

export const forgetFailure = (source: object): void => {
  const others = new Map(store.get(failuresAtom));
  if (others.delete(source)) store.set(failuresAtom, others);
};

/** Has the fetch tried again, unless the server has said no for good. */
export const noteFailure = (source: object, failure: Failure): void => {
  const canPass = isTransient(failure.error) || failure.error instanceof DiskFailure;
  if (canPass) store.set(failuresAtom, new Map(store.get(failuresAtom)).set(source, failure));
  else forgetFailure(source);
};

/** Never rejects: each source notes how its own try went. */
export const retryFailures = (): Promise<unknown> =>
  Promise.allSettled([...store.get(failuresAtom).values()].map(({ retry }) => retry()));

/** For a fetch that is not a query. Once `run`, it is tried until it succeeds or is stopped. */
export const keepTrying = (
  work: () => Promise<unknown>,
  { isOnScreen }: Pick<Failure, "isOnScreen">,
) => {
  let isStopped = false;
  let reported: unknown;
  const run: () => Promise<void> = coalesce(async () => {
    if (isStopped) return;
    try {
      await work();
      forgetFailure(run);
      if (reported) withdrawReport(reported);
      reported = undefined;
    } catch (error) {
      if (isStopped) return;
      // A failing disk is reported once, or a dismissed message would be back with every try.
      if (
        !isTransient(error) &&
        !(reported instanceof DiskFailure && error instanceof DiskFailure)
      ) {
        reported = error;
        report(error);
      }
      noteFailure(run, { error, retry: run, isOnScreen });
    }
  });
  return {
    run: () => void run(),
    stop: () => {
      isStopped = true;
      forgetFailure(run);
    },
  };
};
