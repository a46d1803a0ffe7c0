// Installs the package as the manual does, in an empty folder, and checks that its command serves the whole app.
// Usage: node scripts/checkPackage.js [what to install, such as a git URL; else a fresh tarball]
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { freePort } from "./lib/freePort.js";
import { outputOf, root, run } from "./lib/run.js";

const folder = mkdtempSync(join(tmpdir(), "athlete-monitor-package-"));
process.on("exit", () => rmSync(folder, { recursive: true, maxRetries: 5 }));

const pack = () => {
  run("npm", ["pack", "--silent", "--pack-destination", folder]);
  return join(folder, readdirSync(folder)[0]);
};

const source = process.argv[2] ?? pack();
// The manual's own flags. The strict one makes npm 11 fail on a script that npm 12 would skip.
const manual = readFileSync(join(root, "docs/self-hosting.md"), "utf8");
const flags = /npm install (--global .*) \S+\.tgz$/m.exec(manual)[1].split(" ");
const npm = (...words) => outputOf("npm", [...words, "--prefix", folder], { cwd: folder });
npm("install", ...flags, "--strict-allow-scripts", "--engine-strict", source);

const installed = npm("ls", "--global", "--all", "--parseable");
assert.doesNotMatch(installed, /node_modules.@?react/, "The package needs no React Native");

const recipe = join(npm("root", "--global"), "athlete-monitor/deploy");
assert.deepEqual(readdirSync(recipe), readdirSync(join(root, "deploy")));

const command = join(folder, "bin/athlete-monitor");
assert.match(
  outputOf(command, ["--help"], { cwd: folder, timeout: 30_000 }),
  /Usage: athlete-monitor/,
);

const port = await freePort();
const env = { PATH: process.env.PATH, PORT: String(port) };
const server = spawn(command, { cwd: folder, env, stdio: "inherit" });
process.prependListener("exit", () => server.kill("SIGKILL"));

const call = (path, options) => fetch(new URL(path, `http://127.0.0.1:${port}/app/`), options);
const get = async (path, type) => {
  const response = await call(path);
  assert.equal(response.status, 200, path);
  assert.match(response.headers.get("content-type"), type, path);
  return response.text();
};

const isUp = () =>
  call("/health").then(
    ({ ok }) => ok,
    () => false,
  );
for (let tries = 0; !(await isUp()); tries++) {
  assert.ok(server.exitCode === null && tries < 300, "The server did not start");
  await sleep(100);
}

assert.match(await get("/", /html/), /<title>Athlete Monitor/);
// The service worker lists every file of the app.
const worker = await get("serviceWorker.js", /javascript/);
const assets = worker.match(/assets\/[\w.-]+/g);
assert.ok(assets.some((asset) => asset.endsWith(".js")));
for (const asset of assets) await get(asset, /javascript|css|font|image/);
await get("manifest.webmanifest", /manifest/);

// A sign-up needs both native modules: the password hash and the database.
const signUp = await call("/auth/signup", {
  method: "POST",
  headers: { "content-type": "application/json" },
  body: JSON.stringify({
    email: "coach@example.test",
    password: "a long test password",
    displayName: "Coach",
  }),
});
assert.ok(signUp.ok, await signUp.text());

server.kill("SIGTERM");
assert.deepEqual(await once(server, "exit"), [0, null], "SIGTERM ends the server cleanly");
console.log("The installed package serves the whole app.");
