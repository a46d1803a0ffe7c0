import { once } from "node:events";
import { createServer } from "node:net";
import { HOUR_MS } from "@athlete-monitor/domain/calendar";
import { buildApp } from "../api/buildApp";
import { openContext } from "../context/context";
import { abandonedRestores, holdDataDir, tryLock } from "../db/dataDir";
import { loggable } from "../http/errors";
import { createJobs } from "../jobs/jobs";
import { blame, type Settings } from "../settings/settings";
import { backupWarning, describeDatabase } from "./serverNotices";

const BACKUP_CHECK_MS = 6 * HOUR_MS;

/** Returns what lets go of the folder. Only servers on PostgreSQL hear of each other's writes. */
const claimDataDir = ({ DATABASE_URL, DATA_DIR }: Settings) => {
  if (DATABASE_URL) {
    if (abandonedRestores(DATA_DIR).length > 0) holdDataDir(DATA_DIR, "alone")();
    return undefined;
  }
  const release = tryLock(DATA_DIR, "server.lock", "alone");
  if (release) return release;
  throw new Error(`another server is using ${DATA_DIR}. Stop it, or move to PostgreSQL to run two`);
};

/** Keeps the port until the real server is ready, and returns what lets go. Callers are turned away. */
const reservePort = async ({ HOST: host, PORT: port }: Settings) => {
  const holder = createServer((socket) => socket.destroy()).listen({ host, port });
  await once(holder, "listening");
  return () => once(holder.close(), "close");
};

/** Serves until SIGTERM or SIGINT, and then finishes what it has begun. */
export const serve = async (settings: Settings, webRoot: string): Promise<void> => {
  for (const output of [process.stdout, process.stderr]) {
    output.on("error", () => {
      // A log that cannot be written, as on a full disk, leaves nowhere to say so. Serve on.
    });
  }
  const { HOST: host, PORT: port } = settings;
  // Opening the database migrates it, and an older server may still be using it. So whatever else
  // can stop the start comes first: the settings have been checked, and now the port and the folder.
  const releasePort = await blame("HOST and PORT", () => reservePort(settings));
  const release = await blame("DATA_DIR", async () => claimDataDir(settings));
  const context = await openContext(settings);
  const opened = await describeDatabase(context);
  const app = buildApp(context, webRoot);
  await app.ready();
  await releasePort();
  const address = await blame("HOST and PORT", () => app.listen({ host, port }));
  const jobs = createJobs(context, app.log);
  jobs.start();

  // The listeners stay, because npm passes on a signal that the terminal has sent here as well.
  const stopped = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  const behindProxy = settings.TRUST_PROXY ? ", for its HTTPS proxy only" : "";
  console.log(`Athlete Monitor is at ${address}/app/${behindProxy}\n${opened}`);
  const checkBackups = () =>
    backupWarning(context).then(
      (warning) => warning && app.log.warn(warning),
      (error: unknown) => app.log.error(loggable(error), "backup check failed"),
    );
  await checkBackups();
  const timer = setInterval(() => void checkBackups(), BACKUP_CHECK_MS);
  await stopped;

  clearInterval(timer);
  await Promise.all([app.close(), jobs.stop()]);
  await context.close();
  release?.();
};
