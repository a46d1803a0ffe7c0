// Usage: node scripts/start.js <main|demo> [the program's own arguments]
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { build, distDir } from "./lib/build.js";

build();

// The program runs in this process, so that signals and the exit code need no forwarding.
const program = join(distDir, "server", `${process.argv[2]}.js`);
process.argv.splice(1, 2, program);
await import(pathToFileURL(program).href);
