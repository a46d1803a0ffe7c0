import type { ErrorCode } from "@athlete-monitor/domain/api/errors";
import { HOUR_MS, MINUTE_MS } from "@athlete-monitor/domain/calendar";
import { dateIn } from "@athlete-monitor/domain/teamDay";
import { useEffect, useState } from "react";
import { isInBackground } from "../../device/foreground";
import { DiskFailure, Refusal, isTransient } from "../../helpers/failures";
import { clock, pingServer } from "./connection";
import { refreshMe, signedInAtom } from "../account/signedIn";
import { storage, store } from "../store";

/** Also the least time that an error is shown for, so it is long enough to read one. */
const CHECK_MS = 10_000;
const TRIAL_KEY = "trial";
/** About as much as a month of records, since a nearly full disk still takes a few bytes. */
const TRIAL_LENGTH = 50_000;

const hasDayTurned = (since: number) => {
  const zone = store.get(signedInAtom)?.me.team?.timezone;
  return zone !== undefined && dateIn(zone, clock.now()) > dateIn(zone, since);
};

type HasRunOut = (since: number) => boolean;

/** The refusals that time alone ends. */
const HAS_RUN_OUT: Record<string, HasRunOut> = {
  insight_limit: hasDayTurned,
  session_in_future: hasDayTurned,
  rate_limited: (since) => clock.now() - since >= MINUTE_MS,
  too_many_attempts: (since) => clock.now() - since >= HOUR_MS,
} satisfies Partial<Record<ErrorCode, HasRunOut>>;

const tryDisk = async () => {
  await storage.disk.write(TRIAL_KEY, "0".repeat(TRIAL_LENGTH));
  await storage.disk.remove([TRIAL_KEY]);
};

const tryServer = () => (store.get(signedInAtom) ? refreshMe() : pingServer());

const succeeds = (trial: Promise<unknown>) =>
  trial.then(
    () => true,
    () => false,
  );

/** False for what only the user can put right, such as a wrong password. */
const isOver = async (error: unknown, since: number) => {
  const hasRunOut = error instanceof Refusal && HAS_RUN_OUT[error.code];
  if (hasRunOut) return hasRunOut(since);
  if (error instanceof DiskFailure) return succeeds(tryDisk());
  return isTransient(error) && succeeds(tryServer());
};

/** An action's error until its cause is over, and then null. The action itself is not repeated. */
export const useUntilOver = <Failure>(error: Failure): Failure | null => {
  const [past, setPast] = useState<Failure>();
  const current = error && error === past ? null : error;

  useEffect(() => {
    if (!current) return;
    const since = clock.now();
    const check = async () => {
      if (!isInBackground() && (await isOver(current, since))) setPast(current);
    };
    const timer = setInterval(() => void check(), CHECK_MS);
    return () => clearInterval(timer);
  }, [current]);

  return current;
};
