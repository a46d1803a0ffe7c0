import { expect, test } from "vitest";
import { readDisk } from "./support/disk";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

const END = "POST /auth/end-sign-in";

const signOutOffline = async () => {
  const club = await openClub({ athletes: 2 });
  const phone = await club.openPhone({ as: club.athlete });
  const { accessToken, refreshToken } = JSON.parse((await readDisk(phone)).tokens);
  await phone.tab("Settings").click();
  await phone.goOffline();
  await phone.button("Sign out").click();
  await phone.field("E-mail").waitFor();

  const stored = JSON.stringify(await readDisk(phone));
  for (const secret of [accessToken, refreshToken]) expect(stored).not.toContain(secret);
  const signIns = club.server.context.db.selectFrom("signIns").select("id");
  // One is the test's own.
  const isEnded = async () =>
    (await signIns.where("userId", "=", club.athlete.id).execute()).length === 1;
  expect(await isEnded()).toBe(false);
  const untold = async () => JSON.parse((await readDisk(phone)).signOuts).data;
  return { club, phone, isEnded, untold };
};

test("a sign-out with no signal ends on the server at a later launch, when the access token has expired", async () => {
  const { club, phone, isEnded } = await signOutOffline();
  await phone.kill();
  await club.travelTo(`${MONDAY}T19:00:00Z`);
  await phone.goOnline();
  await phone.launch();
  await expect.poll(isEnded).toBe(true);
});

test("it outlasts a failure and a lost reply, and leaves the next user signed in", async () => {
  const { club, phone, isEnded, untold } = await signOutOffline();
  const fates = ["serverError", "loseReply"] as const;
  let tries = 0;
  phone.network.fate = (call) => (call === END ? (fates[tries++] ?? "pass") : "pass");
  await phone.context.setOffline(false);
  // The signal's return alone makes the first try.
  await expect.poll(() => tries).toBeGreaterThan(0);
  await phone.signIn(club.athletes[1]);
  await expect.poll(() => phone.wake().then(untold)).toEqual([]);
  expect(await isEnded()).toBe(true);
  await phone.restart();
  await phone.sees("How did you sleep?");
});
