// The server, restarted at each change, behind Vite, which reloads the app.
import { spawn } from "node:child_process";
import { install } from "./lib/install.js";
import { root } from "./lib/run.js";

install();

const { createServer } = await import("vite");
const vite = await createServer({ configFile: "app/vite.config.mts", clearScreen: false });
await vite.listen();
vite.printUrls();

const watch = ["node_modules/tsx/dist/cli.mjs", "watch", "--clear-screen=false"];
const server = spawn(process.execPath, [...watch, "server/src/main.ts"], {
  cwd: root,
  stdio: "inherit",
});
server.on("exit", (code) => process.exit(code ?? 0));
process.on("exit", () => server.kill());
