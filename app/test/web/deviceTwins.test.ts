import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { buildSync } from "esbuild";
import { expect, test } from "vitest";
import { withBrowser } from "./browser";

const [script] = buildSync({
  stdin: {
    resolveDir: fileURLToPath(new URL("../../src/device", import.meta.url)),
    loader: "tsx",
    contents: `
      import { useState } from "react";
      import { createRoot } from "react-dom/client";
      import { DatePicker } from "./datePicker";
      export * from "./appearance";
      export * from "./files";
      export * from "./links";
      export * from "./locale";
      export * from "./reminders";
      export * from "./share";
      const Form = () => {
        const [date, setDate] = useState("2026-03-08");
        return <><DatePicker value={date} onChange={setDate} label="Date" /><output>{date}</output></>;
      };
      createRoot(document.querySelector("main")).render(<Form />);`,
  },
  bundle: true,
  write: false,
  globalName: "device",
  jsx: "automatic",
  alias: { "react-native": "react-native-web" },
  resolveExtensions: [".web.tsx", ".web.ts", ".tsx", ".ts", ".js"],
}).outputFiles;

const ANSWERS = {
  "/app/": [
    "text/html",
    '<meta name="theme-color"><main></main><script src="/device.js"></script>',
  ],
  "/device.js": ["text/javascript; charset=utf-8", script.text],
  "/export.csv": ["text/csv; charset=utf-8", "\uFEFFname\r\nJoão\r\n"],
};

const openBrowser = withBrowser();
const open = async (options = {}, path = "/app/") => {
  const opened = await openBrowser((request, response) => {
    const [type, body] = ANSWERS[request.url] ?? ["text/html", "Log in to the hotel's Wi-Fi"];
    const isRefused = request.url === "/export.csv" && request.headers.authorization !== "Bearer t";
    response.writeHead(isRefused ? 401 : 200, { "content-type": type }).end(body);
  }, options);
  await opened.page.goto(path);
  return opened;
};

test("a sign-in link is heard once and leaves the address bar, in an open tab too", async () => {
  const { page, origin } = await open({}, "/app/#sign-in=first");
  expect(page.url()).toBe(`${origin}/app/`);
  await page.evaluate("heard = []; device.onSignInLink(({ token }) => heard.push(token))");
  await page.goto("/app/#sign-in=second");
  await expect.poll(() => page.evaluate("heard")).toEqual(["first", "second"]);
  expect(await page.evaluate("location.hash")).toBe("");
  expect(await page.evaluate("device.linkToPhoneApp({ kind: 'signIn', secret: 'abc' })")).toBe(
    `athletemonitor://sign-in?token=abc&server=${encodeURIComponent(origin)}`,
  );
});

test("a CSV file is saved byte for byte, and any other answer is an error", async () => {
  const { page } = await open();
  const save = (url, accessToken) =>
    page.evaluate(
      `device.saveDownload(${JSON.stringify({ url, accessToken, fileName: "team.csv" })})`,
    );
  const [download] = await Promise.all([page.waitForEvent("download"), save("/export.csv", "t")]);
  expect(download.suggestedFilename()).toBe("team.csv");
  expect(readFileSync(await download.path(), "utf8")).toBe(ANSWERS["/export.csv"][1]);

  await expect(save("/export.csv", "expired")).rejects.toThrow("could not be reached");
  await expect(save("/portal", "t")).rejects.toThrow("could not be reached");
});

test.each([
  ["undefined", "copied", "Code"],
  ["async () => {}", "shared", "before"],
  ["() => Promise.reject(new DOMException('', 'AbortError'))", "dismissed", "before"],
  ["() => Promise.reject(new DOMException('', 'NotAllowedError'))", "copied", "Code"],
])("with navigator.share = %s, text is %s", async (share, outcome, clipboard) => {
  const { page } = await open({ permissions: ["clipboard-read", "clipboard-write"] });
  await page.evaluate(`navigator.share = ${share}; navigator.clipboard.writeText("before")`);
  expect(await page.evaluate("device.shareText('Code')")).toBe(outcome);
  expect(await page.evaluate("navigator.clipboard.readText()")).toBe(clipboard);
});

test("a date can be typed digit by digit, and an unfinished one never reaches the form", async () => {
  const { page } = await open({ locale: "en-US", timezoneId: "Pacific/Kiritimati" });
  const field = page.getByLabel("Date");
  await field.pressSequentially("10252027");
  expect(await page.locator("output").innerText()).toBe("2027-10-25");

  await field.clear();
  await field.blur();
  expect(await field.inputValue()).toBe("2027-10-25");
});

test("zone, language and notification permission are the browser's", async () => {
  const { page } = await open({
    locale: "pt-BR",
    timezoneId: "America/Santiago",
    permissions: ["notifications"],
  });
  expect(await page.evaluate("[device.deviceTimeZone(), device.deviceLanguage()]")).toEqual([
    "America/Santiago",
    "pt-BR",
  ]);
  expect(await page.evaluate("device.notificationPermission()")).toBe("granted");
  await page.evaluate("delete window.Notification");
  expect(await page.evaluate("device.requestNotificationPermission()")).toBe("denied");
});

test("the page takes the app's language and theme", async () => {
  const { page } = await open();
  const light = { isDark: false, language: "pt", pageColor: "#FFFFFF", barColor: "#EAEFF5" };
  await page.evaluate(`device.applyAppearance(${JSON.stringify(light)})`);
  expect(await page.getAttribute("html", "lang")).toBe("pt");
  expect(await page.getAttribute("html", "style")).toMatch(/color-scheme: light.*#FFFFFF/);
  expect(await page.getAttribute("meta[name=theme-color]", "content")).toBe("#EAEFF5");
});
