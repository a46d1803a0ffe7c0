import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import subsetFont from "subset-font";
import { normalizePath, type Plugin } from "vite";

const require = createRequire(import.meta.url);
const FONT = "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";
const GLYPHS: Record<
  string,
  number
> = require("@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json");

const iconsNamedIn = async (folder: string) => {
  const files = (await readdir(folder, { recursive: true })).filter((file) => /\.tsx?$/.test(file));
  const sources = await Promise.all(files.map((file) => readFile(join(folder, file), "utf8")));
  const words = new Set(sources.join("").match(/(?<=["`])[a-z0-9-]+(?=["`])/g));
  return Object.keys(GLYPHS).filter(
    (name) => words.has(name) || words.has(name.replace(/-outline$/, "")),
  );
};

/**
 * Cuts the icon font, a third of a first visit, down to the icons whose names are strings in the
 * source, and their outlined forms.
 */
export const iconFont = (sourceFolder: string): Plugin => ({
  name: "icon-font",
  apply: "build",
  enforce: "pre",
  async transform(css, id) {
    if (!id.endsWith(".css") || !css.includes(FONT)) return;
    const codePoints = (await iconsNamedIn(sourceFolder)).map((name) => GLYPHS[name]);
    const font = await readFile(require.resolve(FONT));
    const subset = await subsetFont(font, String.fromCodePoint(...codePoints), {
      targetFormat: "woff2",
    });

    const { cacheDir } = this.environment.config;
    const path = join(cacheDir, "Ionicons.woff2");
    await mkdir(cacheDir, { recursive: true });
    await writeFile(path, subset);
    return css.replace(FONT, normalizePath(path));
  },
});
