import { build } from "./lib/build.js";
import { root, run } from "./lib/run.js";

build();

// Imported only now, because it needs the packages that build() may just have installed.
const { chromiumPath } = await import("./lib/chromium.js");
run("npx", ["vitest", "run"], { env: { ...process.env, CHROMIUM_PATH: chromiumPath() } });
run("npx", ["jest"], { cwd: `${root}app` });
