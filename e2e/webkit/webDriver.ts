import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished, vi } from "vitest";
import { WAIT_LIMIT_MS } from "../../server/test/support/waitLimit";

const freePort = async () => {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
};

const eventually = <Result>(work: () => Promise<Result>) =>
  vi.waitFor(work, { timeout: WAIT_LIMIT_MS, interval: 100 });

/** WebKitGTK's own browser, driven by W3C WebDriver until the test ends. Elements go by XPath. */
export const openWebKit = async () => {
  const port = await freePort();
  const home = mkdtempSync(join(tmpdir(), "webkit-"));
  const env = { ...process.env, XDG_CACHE_HOME: home, XDG_CONFIG_HOME: home, XDG_DATA_HOME: home };
  const driver = spawn("WebKitWebDriver", [`--port=${port}`], { env, stdio: "ignore" });
  await once(driver, "spawn");
  onTestFinished(async () => {
    driver.kill();
    await once(driver, "exit");
    rmSync(home, { recursive: true, maxRetries: 10 });
  });

  const send = async (method: string, path: string, body?: object) => {
    const url = `http://127.0.0.1:${port}${path}`;
    const answer = await fetch(url, { method, body: JSON.stringify(body) });
    const { value } = await answer.json();
    if (!answer.ok) throw new Error(`${path} ${JSON.stringify(body)}: ${JSON.stringify(value)}`);
    return value;
  };
  await eventually(() => send("GET", "/status"));
  const { sessionId } = await send("POST", "/session", { capabilities: {} });
  onTestFinished(() => send("DELETE", `/session/${sessionId}`));

  const command = (path: string, body = {}) => send("POST", `/session/${sessionId}${path}`, body);
  const actOn = (xpath: string, action: string, body?: object) =>
    eventually(async () => {
      const element = await command("/element", { using: "xpath", value: xpath });
      await command(`/element/${Object.values(element)[0]}/${action}`, body);
    });
  const read = (expression: string) =>
    command("/execute/sync", { script: `return ${expression}`, args: [] });

  return {
    open: (url: string) => command("/url", { url }),
    reload: () => command("/refresh"),
    click: (xpath: string) => actOn(xpath, "click"),
    type: (xpath: string, text: string) => actOn(xpath, "value", { text }),
    read,
    words: () => read("document.body.innerText"),
  };
};
