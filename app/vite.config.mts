import { fileURLToPath } from "node:url";
import react from "@vitejs/plugin-react";
import { defineConfig, type Plugin } from "vite";
import { VitePWA, type ManifestOptions } from "vite-plugin-pwa";
import { iconFont } from "./iconFont.mts";
import { ALL_ZONES, writeRecentZones } from "./recentZones.mjs";

const extensions = [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"];

const folder = (name: string) => fileURLToPath(new URL(name, import.meta.url));

const manifest = {
  id: "/app/",
  name: "Athlete Monitor",
  short_name: "Athlete Monitor",
  description: "Daily wellness check-ins, session load and risk flags",
  lang: "en",
  scope: "/app/",
  display: "standalone",
  background_color: "#171923",
  theme_color: "#1A202C",
  icons: [
    { src: "icon-192.png", sizes: "192x192", type: "image/png" },
    { src: "icon-512.png", sizes: "512x512", type: "image/png" },
    { src: "icon-512.png", sizes: "512x512", type: "image/png", purpose: "maskable" },
  ],
} satisfies Partial<ManifestOptions>;

// The plugin would also link to its manifest in the page. src/device/install.web.ts chooses one.
const manifests: Plugin = {
  name: "manifests",
  apply: "build",
  generateBundle() {
    const emit = (fileName: string, content: object) =>
      this.emitFile({ type: "asset", fileName, source: JSON.stringify(content) });
    emit("manifest.webmanifest", { ...manifest, start_url: "/app/" });
    emit("invite.webmanifest", manifest);
  },
};

const installable = VitePWA({
  strategies: "injectManifest",
  srcDir: ".",
  filename: "serviceWorker.ts",
  injectRegister: false,
  includeManifestIcons: false,
  injectManifest: {
    rollupFormat: "iife",
    globPatterns: ["index.html", "icon.svg", "manifest.webmanifest", "assets/*"],
    maximumFileSizeToCacheInBytes: 8_000_000,
  },
  manifest: false,
});

// Chromium compiles a classic script once, as the service worker stores it, and keeps the result.
// A module it compiles anew at every launch, which then takes a quarter longer or more.
const classicScript: Plugin = {
  name: "classic-script",
  apply: "build",
  transformIndexHtml: (html) => {
    const asModule = 'type="module" crossorigin';
    if (!html.includes(asModule)) throw new Error("Vite no longer writes the script's tag so");
    return html.replace(asModule, "defer");
  },
};

export default defineConfig(({ mode }) => ({
  root: folder("web"),
  base: "/app/",
  plugins: [react(), iconFont(folder("src")), classicScript, installable, manifests],
  define: { __DEV__: JSON.stringify(mode === "development"), global: "globalThis" },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: "react-native-web" },
      { find: ALL_ZONES, replacement: writeRecentZones() },
      // Its ES module build calls require().
      {
        find: /^react-native-element-dropdown$/,
        replacement: "react-native-element-dropdown/lib/commonjs",
      },
    ],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: "../../dist/web",
    emptyOutDir: true,
    assetsInlineLimit: 0,
    cssCodeSplit: false,
    modulePreload: false,
    chunkSizeWarningLimit: 1800,
    rolldownOptions: {
      output: {
        format: "iife",
        strict: true,
        // One script, so that an open page never asks for a part that an update has removed.
        codeSplitting: false,
        // One character such as "…" makes a browser hold the whole script at two bytes each,
        // which takes half as long again to read.
        charset: "ascii",
      },
      // A classic script has none, and Vite's loader of parts has no parts to load.
      transform: { define: { "import.meta": "{}" } },
      // The stack navigator checks for an API that react-native-web has dropped.
      onLog: (level, log, print) => {
        if (!log.message.includes("`InteractionManager`")) print(level, log);
      },
    },
  },
  server: { proxy: { "^/(?!app/)": `http://127.0.0.1:${process.env.PORT ?? 8080}` } },
}));
