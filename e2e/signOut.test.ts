import { expect, test } from "vitest";
import { readDisk } from "./support/disk";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

const END = "POST /auth/end-sign-in";

test("a sign-out with no signal ends on the server through a failure, a launch and a lost reply, and leaves the next user signed in", async () => {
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

  phone.network.fate = (call) => (call === END ? "serverError" : "pass");
  const triesOffline = phone.network.count(END);
  await phone.context.setOffline(false);
  // The signal's return alone makes the first try.
  await expect.poll(() => phone.network.count(END)).toBeGreaterThan(triesOffline);
  await phone.kill();
  expect(await isEnded()).toBe(false);

  // By now the access token has expired.
  await club.travelTo(`${MONDAY}T19:00:00Z`);
  phone.network.fate = (call) => (call === END ? "loseReply" : "pass");
  await phone.launch();
  await expect.poll(isEnded).toBe(true);

  await phone.signIn(club.athletes[1]);
  phone.network.become("pass");
  await expect.poll(() => phone.wake().then(untold)).toEqual([]);
  await phone.restart();
  await phone.sees("How did you sleep?");
});
