import { createHash } from "node:crypto";
import * as fs from "node:fs";
import { join, relative, resolve } from "node:path";
import { install } from "./install.js";
import { root, run } from "./run.js";

export const distDir = resolve(root, process.env.DIST_DIR ?? "dist");

const SHARED_INPUTS = ["package.json", "package-lock.json", "tsconfig.base.json", "domain/src"];
const PARTS = [
  { name: "server", script: "scripts/bundleServer.js", inputs: ["server/src"] },
  {
    name: "web",
    script: "scripts/bundleWeb.js",
    inputs: [
      "app/src",
      "app/web",
      "app/app.json",
      "app/vite.config.mts",
      "app/iconFont.mts",
      "app/recentZones.mjs",
    ],
  },
];

const filesIn = (path) =>
  fs.statSync(path).isDirectory()
    ? fs.readdirSync(path).flatMap((name) => filesIn(join(path, name)))
    : [path];

// Contents rather than times of change, which a checkout, a copy or a wrong clock all disturb.
const fingerprintOf = (inputs) => {
  // With the year, from which the web app's time zones are counted.
  const hash = createHash("sha256").update(String(new Date().getUTCFullYear()));
  for (const file of inputs.flatMap((input) => filesIn(join(root, input))).sort()) {
    hash.update(relative(root, file)).update(fs.readFileSync(file));
  }
  return hash.digest("hex");
};

const buildPart = ({ name, script, inputs }) => {
  const folder = join(distDir, name);
  const stamp = `${folder}.stamp`;
  const fingerprint = fingerprintOf([...SHARED_INPUTS, script, ...inputs]);
  const isBuilt = () =>
    [folder, stamp].every(fs.existsSync) && fs.readFileSync(stamp, "utf8") === fingerprint;
  if (isBuilt()) return;

  console.error(`Building ${relative(root, folder)}`);
  // Built aside and then moved, so that a failed or interrupted build leaves the last one whole.
  const draft = `${folder}.${process.pid}`;
  try {
    const env = { ...process.env, NODE_ENV: "production" };
    // Progress goes to stderr, leaving stdout to the program that is about to start.
    run(process.execPath, [script, draft], { env, stdio: ["ignore", 2, 2] });
    // Another start may have finished first, and be serving from its build.
    if (isBuilt()) return;
    fs.rmSync(folder, { recursive: true, force: true });
    fs.renameSync(draft, folder);
    fs.writeFileSync(stamp, fingerprint);
  } finally {
    fs.rmSync(draft, { recursive: true, force: true });
  }
};

/** Installs and builds whatever is missing or older than its source. */
export const build = () => {
  install();
  PARTS.forEach(buildPart);
};
