import { setTimeout as sleep } from "node:timers/promises";
import { HOUR_MS } from "@athlete-monitor/domain/calendar";
import type { FastifyBaseLogger } from "fastify";
import type { Context } from "../context/context";
import { processDeletions } from "../deletion/process";
import { loggable } from "../http/errors";
import { sendNotices } from "../push/notices";
import { sendRatingPrompts } from "../push/ratingPrompts";
import { sendReminders } from "../push/reminders";
import { createSender } from "../push/sender";
import { catchUpTeams } from "./catchUpTeams";
import { removeExpired } from "./removeExpired";

const TICK_MS = 5000;

/**
 * The work that time brings. What is due is in the database, and each job takes its share in a
 * transaction, so every server runs them all and a restart neither doubles nor skips any.
 */
export const createJobs = (context: Context, log: FastifyBaseLogger) => {
  const stopping = new AbortController();
  const { signal } = stopping;
  const sender = createSender(context, log);

  const push = async () => {
    let hasMore = true;
    while (hasMore && !signal.aborted) {
      hasMore = await sendNotices(context, sender);
      hasMore = (await sendRatingPrompts(context, sender)) || hasMore;
      hasMore = (await sendReminders(context, sender)) || hasMore;
    }
  };
  const jobs = {
    flags: { pauseMs: TICK_MS, run: () => catchUpTeams(context, log, signal) },
    push: { pauseMs: TICK_MS, run: push },
    deletions: { pauseMs: TICK_MS, run: () => processDeletions(context, signal) },
    expiry: { pauseMs: HOUR_MS, run: () => removeExpired(context) },
  };

  const keepRunning = async (name: string, { pauseMs, run }: (typeof jobs)["flags"]) => {
    while (!signal.aborted) {
      await run().catch((error: unknown) =>
        log.error({ job: name, ...loggable(error) }, "job failed"),
      );
      await sleep(pauseMs, undefined, { signal }).catch(() => {
        // Stopping cuts the pause short.
      });
    }
  };
  let running: Promise<void>[] = [];

  return {
    /** Runs one job to its end, without the timer. */
    run: (name: keyof typeof jobs) => jobs[name].run(),
    start: () => {
      running = Object.entries(jobs).map(([name, job]) => keepRunning(name, job));
    },
    /** Resolves when the batches in hand are done. */
    stop: async () => {
      stopping.abort();
      await Promise.all(running);
      sender.close();
    },
  };
};
