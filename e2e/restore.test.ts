import { expect, test } from "vitest";
import { planSession } from "../server/test/support/records";
import { takeSnapshot } from "../server/test/support/snapshot";
import { answer, answersOf, checkIn, markCard, sliderScores, total } from "./support/checkIn";
import { readDisk } from "./support/disk";
import type { Phone } from "./support/phone";
import { useClub } from "./support/useClub";
import { MONDAY, type Club } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });
const SCORES = [4, 3, 3, 4, 5];

/** Signed in, with a check-in that the server has. The backup is from just before it. */
const checkedInSinceBackup = async (club: Club) => {
  const phone = await club.openPhone({ as: club.athlete });
  const restore = await takeSnapshot(club.server);
  await checkIn(phone, SCORES);
  await phone.sees("Sent to staff");
  return { phone, restore };
};

const rate = async (phone: Phone) => {
  await phone.button("Rate").tap();
  await phone.page.getByRole("radio", { name: /^7/ }).tap();
  await phone.button(/^Save/).tap();
};

const loadsOf = async ({ athlete }: Club) => (await athlete.ok("GET", "/session-loads")).loads;

const deleteData = ({ athlete }: Club) =>
  athlete.ok("POST", "/deletion-requests", { scope: "my_data" });

test("a check-in that a restore lost is not called sent until it is sent again, and a rating with no session is shown as lost", async () => {
  const club = await openClub();
  const { phone, restore } = await checkedInSinceBackup(club);
  await markCard(club);
  await phone.sees("Seen by staff");

  phone.network.fate = (call) => (call.startsWith("PUT") ? { status: 502 } : "pass");
  await restore();
  await phone.wake();
  await phone.sees("Sending again");
  await phone.sees("Saved on this device");
  expect(await total(phone)).toBe("19 / 25");
  expect(await phone.text(/Sent to staff|Seen by staff/).count()).toBe(0);

  phone.network.become("pass");
  await phone.sees("Sent again");
  await phone.sees("The server had lost what you saved for Mon 9 Mar");
  await phone.sees("Sent to staff");
  expect(await club.entries()).toMatchObject([{ date: MONDAY, total: 19 }]);
  await phone.button("OK").tap();
  await phone.losesSightOf("Sent again");

  const restoreAgain = await takeSnapshot(club.server);
  await planSession(club.coach, MONDAY, [club.athlete]);
  await rate(phone);
  await expect.poll(() => loadsOf(club)).toMatchObject([{ rpe: 7 }]);
  await expect.poll(async () => JSON.stringify(await readDisk(phone))).toContain('pending\\":[]');
  await restoreAgain();
  await phone.restart();
  await phone.sees("Your rating for Mon 9 Mar could not be put back");
  await phone.sees("Effort 7, 90 min");
});

test("after a restore that ends the sign-in, a check-in and a rating are put back at the next", async () => {
  const club = await openClub();
  await planSession(club.coach, MONDAY, [club.athlete]);
  const restore = await takeSnapshot(club.server);
  const phone = await club.openPhone({ as: club.athlete });
  await checkIn(phone, SCORES);
  await rate(phone);
  await expect.poll(() => loadsOf(club)).toMatchObject([{ rpe: 7 }]);
  const before = { entries: await club.entries(), loads: await loadsOf(club) };

  await restore();
  await phone.wake();
  await phone.sees("Please sign in again");
  await phone.restart();
  await phone.signIn(club.athlete);
  await phone.sees("Sent again");
  expect({ entries: await club.entries(), loads: await loadsOf(club) }).toEqual(before);
});

test("a phone that was offline through a deletion and a restore sends nothing back, and drops its edit", async () => {
  const club = await openClub();
  const { phone, restore } = await checkedInSinceBackup(club);
  await phone.goOffline();
  await phone.button("Edit").tap();
  await answer(phone, [1]);
  await deleteData(club);
  await restore();

  await phone.goOnline();
  await expect.poll(() => sliderScores(phone)).toEqual([0, 0, 0, 0, 0]);
  await expect.poll(async () => JSON.stringify(await readDisk(phone))).not.toContain("sleepHours");
  expect(phone.network.count("PUT /wellness")).toBe(1);
  expect(await club.entries()).toEqual([]);
});

test("when a restore forgets a deletion, the phone sends nothing back, and says what the backup revived", async () => {
  const club = await openClub({ at: "2026-03-08T07:00:00Z" });
  await club.athlete.ok("PUT", "/wellness/2026-03-08", answersOf(SCORES));
  await club.travelTo(`${MONDAY}T07:00:00Z`);
  // Renews the tokens, so that the backup holds them.
  await Promise.all([club.entries(), loadsOf(club)]);
  const { phone, restore } = await checkedInSinceBackup(club);
  await deleteData(club);
  await phone.sees("How did you sleep?");
  await expect.poll(async () => JSON.stringify(await readDisk(phone))).not.toContain("sleepHours");

  await restore({ forgetsDeletions: true });
  await phone.wake();
  await phone.sees("Data that you deleted is back");
  expect(await club.entries()).toMatchObject([{ date: "2026-03-08" }]);
  await deleteData(club);
  await phone.losesSightOf("Data that you deleted is back");
});
