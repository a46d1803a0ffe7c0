// Usage: node scripts/bundleServer.js <output folder>
import { chmodSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";

const outdir = process.argv[2];
const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

await build({
  entryPoints: { main: "server/src/main.ts", demo: "server/src/demo/main.ts" },
  outdir,
  bundle: true,
  // What the source loads on demand stays unloaded until then.
  splitting: true,
  platform: "node",
  target: "node20",
  format: "esm",
  external: Object.keys(dependencies),
  logLevel: "warning",
});
chmodSync(join(outdir, "main.js"), 0o755);
