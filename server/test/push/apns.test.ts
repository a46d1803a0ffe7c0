import { expect, test } from "vitest";
import { scratchPath } from "../ops/scratch";
import { planSession } from "../support/records";
import { registerDevice, startClub } from "./club";
import { startApns } from "./standIns";

/** An iPhone whose athlete has a session to rate. */
const start = async ({ hasKey = true } = {}) => {
  const apple = await startApns();
  const account = {
    APNS_KEY: scratchPath(apple.key),
    APNS_KEY_ID: apple.keyId,
    APNS_TEAM_ID: apple.teamId,
    APNS_TOPIC: apple.topic,
  };
  const club = await startClub({ env: { APNS_HOST: apple.host, ...(hasKey && account) } });
  const phone = apple.register();
  await registerDevice(club.athlete, phone.address, { schedulesLocally: true });
  await planSession(club.coach, "2026-03-09", [club.athlete]);
  const pushAllMorning = async () => {
    for (const at of ["06:10", "06:20", "08:00"]) await club.server.pushAt(`2026-03-09T${at}:00Z`);
  };
  return { ...club, apple, phone, pushAllMorning };
};

test("an iPhone gets the rating prompt, and no reminder on top of its own", async () => {
  const { phone, pushAllMorning } = await start();
  await pushAllMorning();
  const alert = { title: "Rate today's session", body: "How hard was it?" };
  expect(phone.inbox).toEqual([
    {
      payload: { aps: { alert, sound: "default" } },
      id: "rating",
      expiresAt: "2026-03-10T00:00:00.000Z",
    },
  ]);
});

test("without a key nothing is sent, and the phone stays known for when there is one", async () => {
  const { server, apple, pushAllMorning } = await start({ hasKey: false });
  await pushAllMorning();
  expect([apple.connections(), await server.countDevices()]).toEqual([0, 1]);
});

test.each([
  [410, "Unregistered", { received: 0, devices: 0 }],
  [400, "BadDeviceToken", { received: 0, devices: 0 }],
  [403, "InvalidProviderToken", { received: 0, devices: 1 }],
  [403, "ExpiredProviderToken", { received: 1, devices: 1 }],
  [429, "TooManyRequests", { received: 1, devices: 1 }],
  [500, "InternalServerError", { received: 1, devices: 1 }],
  [503, "ServiceUnavailable", { received: 1, devices: 1 }],
])("after %i %s: %o", async (status, reason, expected) => {
  const { server, phone, pushAllMorning } = await start();
  phone.refusals.push([status, reason]);
  await pushAllMorning();
  expect({ received: phone.inbox.length, devices: await server.countDevices() }).toEqual(expected);
});

test("a prompt is sent once APNs can be reached again", async () => {
  const { server, apple, phone, pushAllMorning } = await start();
  await apple.stop();
  await server.pushAt("2026-03-09T06:01:00Z");
  await apple.resume();
  await pushAllMorning();
  expect(phone.inbox).toHaveLength(1);
});

test.each(["refuse the stream", "lose the answer"])(
  "told to %s, APNs delivers once",
  async (fault) => {
    const { phone, pushAllMorning } = await start();
    phone.refusals.push(fault);
    await pushAllMorning();
    expect([phone.refusals, phone.inbox.length]).toEqual([[], 1]);
  },
);

test("a squad of 25 is prompted in one go, over a new connection that allows one stream", async () => {
  const { server, apple } = await start();
  const names = Array.from({ length: 25 }, (_, index) => `Athlete ${index + 11}`);
  const { coach, athletes } = await server.createTeam("Europe/London", names);
  const phones = athletes.map(() => apple.register());
  for (const [index, athlete] of athletes.entries()) {
    await registerDevice(athlete, phones[index].address, { schedulesLocally: true });
  }
  await planSession(coach, "2026-03-09", athletes);
  await server.pushAt("2026-03-09T06:10:00Z");
  expect(phones.map(({ inbox }) => inbox.length)).toEqual(Array(25).fill(1));
});
