import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("../..", import.meta.url));

/** Runs a program to its end, in the project's root unless told otherwise. Throws if it fails. */
export const run = (command, args, options = {}) => {
  const result = spawnSync(command, args, {
    cwd: root,
    stdio: "inherit",
    encoding: "utf8",
    // On Windows, npm and npx are batch files.
    shell: process.platform === "win32" && ["npm", "npx"].includes(command),
    ...options,
  });
  if (result.error) throw result.error;
  if (result.status !== 0) {
    throw new Error(`${[command, ...args].join(" ")} ended with ${result.status ?? result.signal}`);
  }
  return result.stdout;
};

/** Runs a program for what it prints. */
export const outputOf = (command, args, options = {}) =>
  run(command, args, {
    stdio: ["ignore", "pipe", "inherit"],
    maxBuffer: 2 ** 26,
    ...options,
  }).trim();
