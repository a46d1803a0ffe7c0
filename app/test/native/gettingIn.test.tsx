// The ways into the phone app, which no server has served, and so has to be told of one.
import { USUAL_WEEK } from "@athlete-monitor/domain/teamWeek";
import { ATHLETE, NOTHING_STORED, SERVER, TOKENS, launch } from "./launch";

const AT = "2026-03-09T07:00:00Z";
const SERVER_PART = `server=${encodeURIComponent(SERVER)}`;
const team = { ...ATHLETE.team, ...USUAL_WEEK, weeks: [], breaks: [], contact: null };
const ME = { ...ATHLETE, team, dataDeletedAt: null, teamErasedAt: null };
const signsIn = () => jest.fn(() => ({ ...TOKENS, user: ATHLETE.user }));

/** A new install, opened by a link that launches it ("cold") or that finds it running ("warm"). */
const openBy = async (start: string, link: string, routes) => {
  const options = { stored: NOTHING_STORED, routes: { "GET /me": () => ME, ...routes } };
  if (start === "cold") return launch(AT, { ...options, link });
  const app = await launch(AT, options);
  await app.screen.findByLabelText("Server address");
  await app.openLink(link);
  return app;
};

test("Sign-in asks for the server, and sends nothing to a plain-HTTP address", async () => {
  const { screen, fire } = await launch(AT, { stored: NOTHING_STORED });
  await fire.changeText(
    await screen.findByLabelText("Server address"),
    "http://monitor.example.test",
  );
  await fire.changeText(screen.getByLabelText("E-mail"), "athlete01@example.test");
  await fire.changeText(screen.getByLabelText("Password"), "a long test password");
  await fire.press(screen.getByRole("button", { name: "Sign in" }));
  expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();

  await fire.changeText(screen.getByLabelText("Server address"), "Monitor.Example.test/app/");
  await fire.press(screen.getByRole("button", { name: "Sign in" }));
  expect(await screen.findByText(/Can't reach the server/)).toBeOnTheScreen();
  expect(fetch).toHaveBeenCalledWith(`${SERVER}/auth/login`, expect.anything());
});

test("tokens are only in the keychain, last through a kill, and go at sign-out", async () => {
  const routes = { "POST /auth/login": signsIn(), "GET /me": () => ME };
  const { screen, fire, kill } = await launch(AT, { stored: NOTHING_STORED, routes });
  await fire.changeText(await screen.findByLabelText("Server address"), "monitor.example.test");
  await fire.changeText(screen.getByLabelText("E-mail"), ATHLETE.user.email);
  await fire.changeText(screen.getByLabelText("Password"), "a long test password");
  await fire.press(screen.getByRole("button", { name: "Sign in" }));
  await screen.findAllByRole("adjustable");
  const keychain = require("react-native-keychain");
  expect(keychain.setGenericPassword).toHaveBeenLastCalledWith(
    expect.anything(),
    expect.stringContaining(TOKENS.refreshToken),
    expect.objectContaining({ accessible: "AccessibleAfterFirstUnlockThisDeviceOnly" }),
  );
  const stored = await kill();
  expect(JSON.stringify(stored.disk)).not.toMatch(/-token|test password/);

  const logOut = jest.fn(() => ({ ok: true }));
  const next = await launch(AT, { stored, routes: { "POST /auth/logout": logOut } });
  await next.fire.press(await next.screen.findByText("Settings"));
  await next.fire.press(await next.screen.findByRole("button", { name: "Sign out" }));
  expect(await next.screen.findByLabelText("Server address")).toHaveDisplayValue(SERVER);
  expect(logOut.mock.lastCall[1].authorization).toBe(`Bearer ${TOKENS.accessToken}`);
  expect((await next.kill()).keychain ?? "").not.toContain("-token");
});

test("tokens that a removed app left in the keychain sign nobody in", async () => {
  const { keychain } = await (await launch(AT)).kill();
  const { screen } = await launch(AT, { stored: { disk: {}, keychain } });
  expect(await screen.findByLabelText("Server address")).toHaveDisplayValue("");
});

test.each(["cold", "warm"])(
  "a %s sign-in link names its server, and waits for a tap",
  async (start) => {
    const redeem = signsIn();
    const link = `athletemonitor://sign-in?token=a-mailed-secret&${SERVER_PART}`;
    const { screen, fire } = await openBy(start, link, { "POST /auth/magic-link/redeem": redeem });
    expect(await screen.findByText(`It signs you in at ${SERVER}.`)).toBeOnTheScreen();
    expect(redeem).not.toHaveBeenCalled();
    await fire.press(screen.getByRole("button", { name: "Sign in here" }));
    expect(await screen.findAllByRole("adjustable")).toHaveLength(5);
    expect(redeem.mock.calls.map(([body]) => body.token)).toEqual(["a-mailed-secret"]);
  },
);

test("a sign-in link for a plain-HTTP server cannot be used", async () => {
  const link =
    "athletemonitor://sign-in?token=a-mailed-secret&server=http%3A%2F%2Fclub.example.test";
  const { screen } = await openBy("cold", link, {});
  expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Sign in here" })).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
});

test.each(["cold", "warm"])(
  "a %s invite asks for no server, and leads to the check-in",
  async (start) => {
    const signUp = signsIn();
    const { screen, fire } = await openBy(
      start,
      `athletemonitor://join?code=K7M2QX&${SERVER_PART}`,
      {
        "POST /join/preview": () => ({ team, role: "athlete" }),
        "POST /auth/signup": signUp,
      },
    );
    expect(await screen.findByRole("heading", { name: "U18 Squad" })).toBeOnTheScreen();
    expect(screen.getByText(`On the server ${SERVER}`)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Server address")).toBeNull();
    const { displayName, email } = ATHLETE.user;
    await fire.changeText(screen.getByLabelText("Your name"), displayName);
    await fire.changeText(screen.getByLabelText("E-mail"), email);
    await fire.changeText(screen.getByLabelText("Password"), "a long test password");
    await fire.press(screen.getByRole("button", { name: "Join" }));
    expect(await screen.findAllByRole("adjustable")).toHaveLength(5);
    expect(signUp.mock.calls.map(([body]) => body)).toMatchObject([
      { displayName, email, code: "K7M2QX" },
    ]);
  },
);
