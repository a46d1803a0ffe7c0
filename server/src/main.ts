#!/usr/bin/env node
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { parseEnv } from "node:util";
import { program } from "commander";
import { version } from "../../package.json";
import { messageOf, readSettings } from "./settings/settings";

const WEB_ROOT = fileURLToPath(new URL("../web", import.meta.url));

const SETTINGS_HELP = `
Settings are environment variables, or lines of the --settings file. The main ones:
  HOST, PORT          where to listen (127.0.0.1, 8080)
  TLS_CERT, TLS_KEY   a certificate and its key, or
  TRUST_PROXY         the address of an HTTPS proxy; one is needed off loopback
  DATA_DIR            the folder of the SQLite database (./data)
  DATABASE_URL        PostgreSQL instead, which several servers may share
docs/self-hosting.md lists them all.`;

const settings = () => {
  const file = program.opts<{ settings?: string }>().settings;
  const fromFile = file === undefined ? {} : parseEnv(readFileSync(file, "utf8"));
  return readSettings({ ...fromFile, ...process.env });
};

// Each command loads its own code, so that none pays for the others.
program
  .name("athlete-monitor")
  .description("Daily wellness check-ins, session load and risk flags, for a club's own server")
  .version(version)
  .option("--settings <file>", "a file of NAME=value lines; the environment overrules it")
  .addHelpText("after", SETTINGS_HELP)
  .hook("preAction", async (_, command) => {
    // Backups are SQLite files on either database, so only serving PostgreSQL can do without it.
    if (command.name() === "serve" && settings().DATABASE_URL) return;
    (await import("./cli/requireSqlite")).requireSqlite();
  });
program
  .command("serve")
  .description("serve the API and the web app (the default)")
  .action(async () => (await import("./cli/serve")).serve(settings(), WEB_ROOT));
program
  .command("backup <file-or-folder>")
  .description("copy the database, even while serving; a folder keeps four weeks of copies")
  .action(async (file: string) => (await import("./cli/backup")).backup(settings(), file));
program
  .command("restore <file-or-folder>")
  .description("put a backup, or a folder's newest, in place of the database")
  .option("--deletions-from <file>", "a later backup, whose deletions and removals are reapplied")
  .action(async (file: string, options: { deletionsFrom?: string }) =>
    (await import("./cli/restore")).restore(settings(), file, options.deletionsFrom),
  );
program
  .command("reset-password <email>")
  .description("print a new password for a user, and sign them out everywhere")
  .action(async (email: string) =>
    (await import("./cli/resetPassword")).resetPassword(settings(), email),
  );
program
  .command("move-to-postgres")
  .description("copy the database in DATA_DIR to the empty one at DATABASE_URL")
  .action(async () => (await import("./cli/moveToPostgres")).moveToPostgres(settings()));

try {
  // Not commander's default command, which would take a mistyped one as its argument.
  const words = process.argv.slice(2);
  await program.parseAsync(words.length > 0 ? words : ["serve"], { from: "user" });
} catch (error) {
  console.error(messageOf(error));
  process.exit(1);
}
