import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import * as fs from "node:fs";
import { request } from "node:https";
import { join } from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { freePort } from "../../../scripts/lib/freePort.js";
import { PASSWORD } from "../support/person";
import { POSTGRES_URL } from "../support/testDatabase";
import { startTestServer } from "../support/testServer";
import { waitUntil } from "../support/waitUntil";
import { emptyDatabase } from "./command";
import { DEPLOY, hasProgram, newMachine } from "./recipe";
import { scratchFolder, scratchPath } from "./scratch";

describe.runIf(process.platform === "linux")("the manual's recipe", () => {
  test("sets a club up, closes it, backs it up and restores it after a loss", async () => {
    const machine = newMachine({ PORT: "0" });
    const settingsFile = join(machine.root, "etc/athlete-monitor.env");
    const dataDir = join(machine.root, "var/lib/athlete-monitor");
    const useNewPostgres = async () => {
      const { DATABASE_URL } = await emptyDatabase();
      fs.appendFileSync(settingsFile, `DATABASE_URL=${DATABASE_URL}\n`);
    };
    const call = async (path: string, body?: unknown, token = "") => {
      const response = await fetch(machine.url + path, {
        method: body ? "POST" : "GET",
        body: JSON.stringify(body),
        headers: {
          "x-forwarded-proto": "https",
          "content-type": "application/json",
          ...(token && { authorization: `Bearer ${token}` }),
        },
      });
      return { status: response.status, ...(await response.json()) };
    };
    const signUp = (name: string) =>
      call("/auth/signup", {
        email: `${name}@example.test`,
        password: PASSWORD,
        displayName: name,
      });

    await machine.follow("2. Start it");
    const { accessToken } = await signUp("coach");
    await call("/teams", { name: "U18 Squad", sport: "Football", timezone: "UTC" }, accessToken);
    await machine.follow("3. Make your team, and close the door");
    expect(machine.journal).toContain(`database in ${dataDir}. Teams: 1. Accounts: 1.`);
    expect((await signUp("stranger")).status).toBe(403);
    expect(fs.statSync(settingsFile).mode & 0o007).toBe(0);
    expect(fs.readdirSync(join(machine.root, "var/backups/athlete-monitor"))).toHaveLength(1);

    if (POSTGRES_URL) {
      await useNewPostgres();
      await machine.follow("PostgreSQL");
      expect(machine.journal).toMatch(/PostgreSQL database .* Teams: 1/);
      await useNewPostgres();
    }
    fs.rmSync(dataDir, { recursive: true });
    expect(await machine.follow("Restoring")).toMatch(/^Restored /m);
    expect((await call("/me", undefined, accessToken)).team.name).toBe("U18 Squad");
    expect(await machine.follow("Commands")).toMatch(/coach@example.test is now/);
  });

  test.runIf(hasProgram("systemd-analyze"))("has units that systemd accepts", () => {
    const units = fs.readdirSync(DEPLOY).filter((name) => /\.(service|timer)$/.test(name));
    const paths = units.map((name) => join(DEPLOY, name));
    const { status, stderr } = spawnSync("systemd-analyze", ["verify", ...paths], {
      encoding: "utf8",
    });
    expect(stderr).not.toContain("athlete-monitor");
    expect([units.length, status]).toEqual([3, 0]);
  });

  test.runIf(hasProgram("caddy"))(
    "has a Caddyfile that carries the API and the stream",
    async () => {
      const server = await startTestServer({ env: { TRUST_PROXY: "loopback" } });
      onTestFinished(server.close);
      const port = await freePort();
      // For localhost Caddy signs the certificate itself, and asks nobody outside.
      const options = ["admin off", "skip_install_trust", "auto_https disable_redirects"];
      const site = fs
        .readFileSync(join(DEPLOY, "Caddyfile"), "utf8")
        .replace("monitor.example.org {", `localhost:${port} {\nbind 127.0.0.1`)
        .replace("127.0.0.1:8080", new URL(server.url).host);
      const config = scratchPath(`{\n${options.join("\n")}\n}\n${site}`);
      const HOME = scratchFolder();
      const caddy = spawn("caddy", ["run", "--adapter", "caddyfile", "--config", config], {
        env: { PATH: process.env.PATH, HOME },
      });
      const ended = once(caddy, "close");
      onTestFinished(async () => void (caddy.kill("SIGKILL"), await ended));
      let log = "";
      caddy.stderr.on("data", (text) => (log += text));
      await waitUntil(() => {
        if (caddy.exitCode !== null) throw new Error(log);
        return log.includes("certificate obtained successfully");
      });

      const ca = fs.readFileSync(join(HOME, ".local/share/caddy/pki/authorities/local/root.crt"));
      const call = async (path: string, token?: string, body?: unknown) => {
        const headers = {
          "content-type": "application/json",
          ...(token && { authorization: `Bearer ${token}` }),
        };
        const options = { ca, headers, family: 4, method: body ? "POST" : "GET" };
        const sent = request(`https://localhost:${port}${path}`, options).end(JSON.stringify(body));
        const [response] = await once(sent, "response");
        const answer = { status: response.statusCode, text: "", close: () => response.destroy() };
        response.on("data", (text) => (answer.text += text));
        if (path !== "/stream") await once(response, "end");
        return answer;
      };
      await expect.poll(async () => (await call("/config")).status).toBe(200);
      const account = { email: "coach@example.test", password: PASSWORD, displayName: "Coach" };
      const { accessToken } = JSON.parse((await call("/auth/signup", undefined, account)).text);
      await call("/teams", accessToken, { name: "U18 Squad", sport: "Football", timezone: "UTC" });
      const stream = await call("/stream", accessToken);
      await expect.poll(() => stream.text).toContain("event: heartbeat");
      stream.close();
    },
  );
});
