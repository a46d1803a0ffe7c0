import { atom, getDefaultStore } from "jotai";
import { disk } from "../device/disk";
import { takeUpdate } from "../device/updates";
import { DiskFailure, NewerFormat, SignedOut, isTransient } from "../helpers/failures";
import type { Storage } from "../storage/stored";

export const store = getDefaultStore();

/** A failure that no form is waiting for. It shows on every screen until it is dismissed. */
export const problemAtom = atom<{ error: unknown } | "setAside" | null>(null);

/** Shows the error, unless the connection banner or Sign-in already tells the story. */
export const report = (error: unknown): void => {
  if (error instanceof NewerFormat) takeUpdate();
  if (!isTransient(error) && !(error instanceof SignedOut)) store.set(problemAtom, { error });
};

/** Takes a reported error off the screen, because the work that failed has since been done. */
export const withdrawReport = (error: unknown): void =>
  store.set(problemAtom, (shown) =>
    shown !== "setAside" && shown?.error === error ? null : shown,
  );

/** For work that nobody waits for. */
export const inBackground = (work: Promise<unknown>): void => void work.catch(report);

export const storage: Storage = {
  disk,
  store,
  onSetAside: () => store.set(problemAtom, "setAside"),
  onError: report,
  onRecovered: withdrawReport,
  // Whichever write had failed, "this device's storage failed" is no longer true.
  onWritten: () =>
    store.set(problemAtom, (shown) =>
      shown !== "setAside" && shown?.error instanceof DiskFailure ? null : shown,
    ),
  refusedSets: new Map(),
};
