// Usage: node scripts/bundleWeb.js <output folder>
import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { build } from "vite";

const outDir = process.argv[2];
await build({ configFile: "app/vite.config.mts", logLevel: "warn", build: { outDir } });

// Compressed once here, so that the server only has to pick a file.
const compress = async (file) => {
  const content = await readFile(file);
  await Promise.all([
    promisify(brotliCompress)(content).then((packed) => writeFile(`${file}.br`, packed)),
    promisify(gzip)(content, { level: 9 }).then((packed) => writeFile(`${file}.gz`, packed)),
  ]);
};
const files = await readdir(outDir, { recursive: true });
const compressible = files.filter((file) => /\.(js|css|html|svg|webmanifest)$/.test(file));
await Promise.all(compressible.map((file) => compress(join(outDir, file))));
