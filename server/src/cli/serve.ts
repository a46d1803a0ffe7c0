import { buildApp } from "../api/buildApp";
import { openContext } from "../context/context";
import { createJobs } from "../jobs/jobs";
import { blame, type Settings } from "../settings/settings";

/** Serves until SIGTERM or SIGINT, and then finishes what it has begun. */
export const serve = async (settings: Settings, webRoot: string): Promise<void> => {
  for (const output of [process.stdout, process.stderr]) {
    output.on("error", () => {
      // A log that cannot be written, as on a full disk, leaves nowhere to say so. Serve on.
    });
  }
  const { HOST: host, PORT: port } = settings;
  const context = await openContext(settings);
  const app = buildApp(context, webRoot);
  await app.ready();
  const address = await blame("HOST and PORT", () => app.listen({ host, port }));
  const jobs = createJobs(context, app.log);
  jobs.start();

  // The listeners stay, because npm passes on a signal that the terminal has sent here as well.
  const stopped = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  const behindProxy = settings.TRUST_PROXY ? ", for its HTTPS proxy only" : "";
  console.log(`Athlete Monitor is at ${address}/app/${behindProxy}`);
  await stopped;

  await Promise.all([app.close(), jobs.stop()]);
  await context.db.destroy();
};
