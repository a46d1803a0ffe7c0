import { exec, spawn } from "node:child_process";
import { once } from "node:events";
import { build } from "./lib/build.js";
import { root } from "./lib/run.js";

build();

// Imported only now, because it needs the packages that build() may just have installed.
const { chromiumPath } = await import("./lib/chromium.js");
const env = { ...process.env, CHROMIUM_PATH: chromiumPath() };

// Jest runs beside Vitest, whose browser tests spend much of their time waiting.
const jest = new Promise((resolve) => {
  const options = { cwd: `${root}app`, maxBuffer: 2 ** 26 };
  exec("npx jest --runInBand 2>&1", options, (error, report) => resolve({ error, report }));
});
const vitest = spawn("npx vitest run", { cwd: root, env, shell: true, stdio: "inherit" });
const [vitestCode] = await once(vitest, "close");

// Its report is held back until now, so that the two do not mix.
const { error: jestError, report } = await jest;
console.log(report);

const failed = [vitestCode !== 0 && "Vitest", jestError && "Jest"].filter(Boolean);
if (failed.length > 0) {
  console.error(`Tests failed in ${failed.join(" and ")}.`);
  process.exitCode = 1;
}
