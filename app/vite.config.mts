import { fileURLToPath } from "node:url";
import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

const extensions = [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"];

export default defineConfig(({ mode }) => ({
  root: fileURLToPath(new URL("web", import.meta.url)),
  base: "/app/",
  plugins: [react()],
  define: { __DEV__: JSON.stringify(mode === "development"), global: "globalThis" },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: "react-native-web" },
      // Its ES module build calls require().
      {
        find: /^react-native-element-dropdown$/,
        replacement: "react-native-element-dropdown/lib/commonjs",
      },
    ],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: { outDir: "../../dist/web", emptyOutDir: true, chunkSizeWarningLimit: 2500 },
  server: { proxy: { "^/(?!app/)": `http://127.0.0.1:${process.env.PORT ?? 8080}` } },
}));
