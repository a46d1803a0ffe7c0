import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { randomUUID } from "node:crypto";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { freePort } from "./freePort.js";
import { outputOf, run } from "./run.js";

// Debian and Ubuntu keep the server's programs off PATH.
const DEBIAN_HOME = "/usr/lib/postgresql";

const programFolder = () => {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  const folder = [
    ...versions.map((version) => join(DEBIAN_HOME, version, "bin")),
    ...process.env.PATH.split(delimiter),
  ].find((candidate) => existsSync(join(candidate, "initdb")));
  if (!folder) throw new Error("Install PostgreSQL, or set TEST_DATABASE_URL to a server of it.");
  return folder;
};

/** Starts an empty PostgreSQL on loopback and gives its URL. It is removed when this process ends. */
export const startThrowawayPostgres = async () => {
  const programs = programFolder();
  const folder = mkdtempSync(join(tmpdir(), "athlete-monitor-postgres-"));
  const data = join(folder, "data");
  const options = { cwd: folder, stdio: ["ignore", "ignore", "inherit"] };
  if (process.getuid?.() === 0) {
    // PostgreSQL refuses to run as root.
    options.uid = Number(outputOf("id", ["-u", "nobody"]));
    options.gid = Number(outputOf("id", ["-g", "nobody"]));
    chownSync(folder, options.uid, options.gid);
  }
  const postgres = (program, ...args) =>
    run(join(programs, program), ["-D", data, ...args], options);

  process.on("exit", () => {
    if (existsSync(join(data, "postmaster.pid"))) postgres("pg_ctl", "stop", "--mode=immediate");
    rmSync(folder, { recursive: true });
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => process.exit(1));

  const password = randomUUID();
  writeFileSync(join(folder, "password"), password, { mode: 0o644 });
  const access = ["--username=postgres", "--pwfile=password", "--auth=scram-sha-256"];
  postgres("initdb", ...access, "--encoding=UTF8", "--no-locale", "--no-sync");

  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -k "${folder}" -c max_connections=300`;
  postgres("pg_ctl", "start", "--wait", "--log=log", "-o", settings);
  return `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
};
