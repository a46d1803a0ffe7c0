import { spawnSync } from "node:child_process";
import * as fs from "node:fs";
import { dirname, join } from "node:path";
import { describe, expect, test } from "vitest";
import { root } from "../../../scripts/lib/run.js";
import { scratchFolder } from "./scratch";

const LOCK = JSON.stringify({ packages: { "node_modules/better-sqlite3": { version: "1.0.0" } } });
const TOOLS = ["python3", "make", "c++"];
const DRIVER = "module.exports = () => ({ close() {} });";

/**
 * A clone with the real install script, whose SQLite does not load. Its `npm` only records the
 * call and mends SQLite, so nothing is fetched or compiled.
 */
const newClone = ({ isInstalled, tools }: { isInstalled: boolean; tools: string[] }) => {
  const folder = scratchFolder();
  const write = (path: string, text: string) => {
    fs.mkdirSync(dirname(join(folder, path)), { recursive: true });
    fs.writeFileSync(join(folder, path), text, { mode: 0o755 });
  };
  fs.cpSync(join(root, "scripts/lib"), join(folder, "scripts/lib"), { recursive: true });
  write("package.json", '{ "type": "module" }');
  write("package-lock.json", LOCK);
  if (isInstalled) write("node_modules/.package-lock.json", LOCK);
  const driver = "node_modules/better-sqlite3/index.js";
  write(driver, "throw new Error('compiled against a different Node.js version');");
  write("bin/npm", `#!/bin/sh\necho "npm $*"\necho '${DRIVER}' > ${driver}`);
  for (const tool of tools) write(`bin/${tool}`, "#!/bin/sh");

  return (node: string) => {
    const script = `Object.defineProperty(process.versions, "node", { value: "${node}" });
      import("./scripts/lib/install.js").then(({ install }) => install());`;
    const env = { PATH: join(folder, "bin") };
    return spawnSync(process.execPath, ["--eval", script], { cwd: folder, env, encoding: "utf8" });
  };
};

describe.runIf(["linux", "darwin"].includes(process.platform))("npm start and npm test", () => {
  test.each([false, true])(
    "stop at once on Node 20 with no compiler (installed: %s)",
    (isInstalled) => {
      expect(newClone({ isInstalled, tools: ["python3"] })("20.20.2")).toMatchObject({
        status: 1,
        stdout: "",
        stderr: expect.stringMatching(/^On Node 20, .*\nNot found: make, c\+\+\.[^]*Use Node 22/),
      });
    },
  );

  test("need no compiler on a Node for which SQLite is ready-made", () => {
    const { status, stdout } = newClone({ isInstalled: false, tools: [] })("22.12.0");
    expect([status, stdout.match(/^npm \w+/gm)]).toEqual([0, ["npm install"]]);
  });

  test("build SQLite again after a change of Node, and only once", () => {
    const installOn = newClone({ isInstalled: true, tools: TOOLS });
    expect(installOn("20.20.2").stdout).toMatch(/^npm rebuild .*better-sqlite3$/m);
    expect(installOn("20.20.2")).toMatchObject({ status: 0, stdout: "" });
  });
});
