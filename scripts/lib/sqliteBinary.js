import { spawnSync } from "node:child_process";
import { root } from "./run.js";

/** The major versions of Node for which the locked better-sqlite3 publishes a binary. */
const PREBUILT_FOR = [22, 24, 25, 26];

const succeeds = (command, args) =>
  spawnSync(command, args, { cwd: root, stdio: "ignore" }).status === 0;

/** False when it is not installed, or was built for another major version of Node. */
export const sqliteLoads = () =>
  succeeds(process.execPath, ["--eval", 'require("better-sqlite3")(":memory:").close()']);

/** Ends the process at once if SQLite must be compiled and the tools for that are missing. */
export const requireBuildTools = () => {
  const major = Number.parseInt(process.versions.node);
  // Other systems have other tools, which node-gyp looks for and reports itself.
  if (PREBUILT_FOR.includes(major) || !["linux", "darwin"].includes(process.platform)) return;
  const { PYTHON = "python3", MAKE = "make", CXX = "c++" } = process.env;
  const missing = [PYTHON, MAKE, CXX].filter(
    (tool) => !succeeds(tool.split(" ")[0], ["--version"]),
  );
  if (missing.length === 0) return;
  console.error(`On Node ${major}, SQLite has to be compiled, which needs Python 3, make and a C++ compiler.
Not found: ${missing.join(", ")}. Do one of these, and run this command again:
  - Use Node 22 or 24, for which SQLite is downloaded ready-made.
  - On Debian or Ubuntu, run: sudo apt install build-essential python3
  - On macOS, run: xcode-select --install`);
  process.exit(1);
};
