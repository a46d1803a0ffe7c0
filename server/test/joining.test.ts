import { SQUAD_CODE_MAX_USES } from "@athlete-monitor/domain/api/teams";
import { expect, test } from "vitest";
import { WRONG_CODES_PER_NETWORK } from "../src/teams/invitePreview";
import { PASSWORD } from "./support/person";
import { useServer } from "./support/useServer";

const server = useServer("2026-03-09T07:00:00Z");

const from = (remoteAddress: string) => async (url: string, payload: object) => {
  const response = await server.app.inject({ method: "POST", url, payload, remoteAddress });
  return { status: response.statusCode, body: response.json() };
};
const post = from("192.0.2.1");

let accounts = 0;
const account = (more: object = {}) => ({
  email: `joiner${++accounts}@example.test`,
  password: PASSWORD,
  displayName: "Athlete 01",
  ...more,
});

const invite = async (maxUses = 1) => {
  const { coach, team } = await server.createTeam();
  const { code } = await coach.ok("POST", "/invites", { role: "athlete", maxUses });
  return { coach, team, code: code as string };
};

const statusesOf = async (calls: Promise<{ status: number }>[]) =>
  (await Promise.all(calls)).map(({ status }) => status);
const times = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));

test("a code names its team without being used, and signs up and joins in one call", async () => {
  const { team, code } = await invite();
  const preview = await post("/join/preview", { code: code.toLowerCase() });
  expect(preview.body).toEqual({ team: { id: team.id, name: team.name }, role: "athlete" });

  const { body } = await post("/auth/signup", account({ code }));
  const me = await server.inject("GET", "/me", { token: body.accessToken });
  expect(me.body).toMatchObject({ role: "athlete", team: { id: team.id } });
  const used = await post("/join/preview", { code });
  expect(used).toEqual(await post("/join/preview", { code: "WRONG" }));
  expect(used.body.error.code).toBe("invalid_code");
});

test("a wrong, blank or expired code makes no account", async () => {
  const { code: expired } = await invite();
  server.setClock("2026-03-16T08:00:00Z");
  const newcomer = account();
  for (const code of ["WRONG", "-", expired]) {
    const { body } = await post("/auth/signup", { ...newcomer, code });
    expect(body.error).toMatchObject({ code: "invalid_code", field: "code" });
  }
  expect((await post("/auth/signup", newcomer)).status).toBe(200);
});

test("a taken address leaves the code unused, and of two who race for it one gets no account", async () => {
  const { coach, code } = await invite();
  expect((await post("/auth/signup", account({ email: coach.email, code }))).status).toBe(409);
  const racers = [account({ code }), account({ code })];
  const statuses = await statusesOf(racers.map((racer) => post("/auth/signup", racer)));
  expect([...statuses].sort()).toEqual([200, 400]);
  expect((await post("/auth/login", racers[statuses.indexOf(400)]!)).status).toBe(401);
});

test("200 sign up from one address, 25 at a time, past typos and an old link", async () => {
  const wifi = from("192.0.2.2");
  const { coach, code } = await invite(SQUAD_CODE_MAX_USES);
  await Promise.all(times(30, (index) => wifi("/join/preview", { code: `TYPO${index}` })));
  for (let joined = 0; joined < SQUAD_CODE_MAX_USES; joined += 25) {
    await Promise.all(times(25, () => wifi("/join/preview", { code: "OLD" })));
    const statuses = await statusesOf(times(25, () => wifi("/auth/signup", account({ code }))));
    expect(new Set(statuses)).toEqual(new Set([200]));
  }
  expect((await coach.ok("GET", "/members")).members).toHaveLength(SQUAD_CODE_MAX_USES + 1);
});

test("guessing stops for an hour on its network, but not the squad's own link or another network", async () => {
  const [squad, other] = [await invite(5), await invite()];
  const wifi = from("2001:db8::1");
  await wifi("/join/preview", { code: squad.code });
  const guesses = times(WRONG_CODES_PER_NETWORK + 5, (index) =>
    from(`2001:db8::2:${index}`)(
      index % 2 ? "/join/preview" : "/auth/signup",
      account({ code: `GUESS${index}` }),
    ),
  );
  expect((await statusesOf(guesses)).filter((status) => status === 429)).toHaveLength(5);

  expect((await wifi("/join/preview", { code: other.code })).status).toBe(429);
  expect((await wifi("/auth/signup", account({ code: other.code }))).status).toBe(429);
  expect((await wifi("/auth/signup", account({ code: squad.code }))).status).toBe(200);
  expect((await from("192.0.2.3")("/join/preview", { code: other.code })).status).toBe(200);
  server.setClock("2026-03-09T08:10:00Z");
  expect((await wifi("/join/preview", { code: other.code })).status).toBe(200);
});

test("an address is one account in every spelling", async () => {
  await post("/auth/signup", account({ email: "café@müller.test" }));
  for (const email of ["CAFE\u0301@MU\u0308LLER.TEST", "café@xn--mller-kva.test"]) {
    expect((await post("/auth/login", account({ email }))).status).toBe(200);
    expect((await post("/auth/signup", account({ email }))).status).toBe(409);
  }
});

test("an account that Chromium respelt is found, until the true spelling has its own", async () => {
  const logIn = async (email: string) => (await post("/auth/login", account({ email }))).body.user;
  const { body: respelt } = await post("/auth/signup", account({ email: "a@strasse.test" }));
  expect(await logIn("a@straße.test")).toEqual(respelt.user);
  const { body: own } = await post("/auth/signup", account({ email: "a@straße.test" }));
  expect(await logIn("a@straße.test")).toEqual(own.user);
  expect(await logIn("a@strasse.test")).toEqual(respelt.user);
  expect((await post("/auth/login", account({ email: "a@xn--999999999.test" }))).status).toBe(401);
});

test("an invisible name is refused by its field", async () => {
  const { body } = await post("/auth/signup", account({ displayName: "\u3164" }));
  expect(body.error).toMatchObject({ code: "invalid_request", field: "displayName" });
});
