#!/usr/bin/env node
import { fileURLToPath } from "node:url";
import { buildApp } from "./app";
import { openContext } from "./context";
import { readSettings } from "./settings";

const settings = readSettings(process.env);
const app = buildApp(
  await openContext(settings),
  fileURLToPath(new URL("../web", import.meta.url)),
);
const address = await app.listen({ host: settings.HOST, port: settings.PORT });
console.log(`Athlete Monitor is at ${address}/app/`);
