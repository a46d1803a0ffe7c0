import { expect, test } from "vitest";
import { cardOf } from "../server/test/support/records";
import { answer, answersOf, checkIn, markCard, places } from "./support/checkIn";
import { readDisk } from "./support/disk";
import { type Phone, type PhoneOptions } from "./support/phone";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });
const FINE = [4, 4, 4, 4, 4];

const athletePhone = async (options: PhoneOptions = {}) => {
  const club = await openClub();
  return { club, phone: await club.openPhone({ as: club.athlete, ...options }) };
};

/** Monday morning, for an athlete whose last check-in was on `date`. */
const morningAfter = async (date: string, pain: object, options: PhoneOptions = {}) => {
  const club = await openClub({ at: `${date}T07:00:00Z` });
  await club.athlete.ok("PUT", `/wellness/${date}`, answersOf(FINE, pain));
  await club.travelTo(`${MONDAY}T07:00:00Z`);
  const phone = await club.openPhone({ as: club.athlete, ...options });
  return { phone, today: async () => (await club.entries())[1] };
};

const tap = async (phone: Phone, ...names: string[]) => {
  for (const name of names) await phone.button(name).tap();
};

test("no tap on pain erases or moves anything, and words added offline are not seen by an earlier mark", async () => {
  const { club, phone } = await athletePhone();
  await answer(phone, FINE);
  await tap(phone, "Pain");
  await phone.field("In your own words").fill("Since the match");
  await tap(phone, "Left knee");
  await phone.button("Left calf").evaluate((chip) => chip.scrollIntoView({ block: "center" }));
  const before = await places(phone);
  await tap(phone, "Right knee", "Left calf", "Right ankle", "Left calf");
  expect(await places(phone)).toEqual(before);

  await tap(phone, "Head", "Submit");
  await phone.sees("Still to answer: Can you train?");
  expect(phone.network.count("PUT")).toBe(0);
  await tap(phone, "With limits", "Submit");
  await phone.sees("Left knee, Right knee, Right ankle, Head; Since the match");
  await expect.poll(club.entries).toMatchObject([
    {
      painAreas: ["knee_left", "knee_right", "ankle_right", "head"],
      painWords: "Since the match",
      canTrain: "limited",
    },
  ]);

  await phone.sees("Sent to staff");
  await phone.goOffline();
  await tap(phone, "Edit");
  await phone.field("In your own words").fill("now vomiting");
  await checkIn(phone, []);
  await club.travelTo(`${MONDAY}T07:30:00Z`);
  await markCard(club);

  // The mark reaches the phone before its queue gets through.
  phone.network.fate = (call) => (call.startsWith("PUT") ? { status: 503 } : "pass");
  await phone.context.setOffline(false);
  await expect.poll(async () => JSON.stringify(await readDisk(phone))).toContain('seen\\":true');
  await phone.sees("Saved on this device");
  expect(await phone.text("Seen by staff").count()).toBe(0);

  phone.network.become("pass");
  await phone.wake();
  await phone.sees("Sent to staff");
  expect(await phone.text("Seen by staff").count()).toBe(0);
  expect(await cardOf(club.coach, club.athlete)).toMatchObject({
    isNew: true,
    entry: { painArea: "Left knee, Right knee, Right ankle, Head; now vomiting", seen: false },
  });
  await markCard(club);
  await phone.sees("Seen by staff");
  await phone.tab("History").tap();
  await phone.button(/now vomiting · Seen by staff/).waitFor();
});

test("illness and a request to talk are a tap each, offline, on the result, in History and in Not sent", async () => {
  const { club, phone } = await athletePhone();
  // Until the first download, the banner has more to say and is taller.
  await expect
    .poll(async () => Object.values(await readDisk(phone)).join())
    .toContain('"isDownloaded":true');
  await phone.goOffline();
  await phone.wake();
  await phone.sees("Can't reach the server");
  await answer(phone, FINE);
  const before = await places(phone);
  await tap(phone, "I feel ill", "I'd like to talk");
  expect(await places(phone)).toEqual(expect.arrayContaining(before));
  await tap(phone, "No");
  await checkIn(phone, []);
  const said = /I feel illYesCan you train\?NoI'd like to talkYes/;
  await phone.sees(said);
  await phone.tab("History").tap();
  await phone.button(/I feel ill · I'd like to talk · Waiting to be sent/).tap();
  await phone.sees(said);

  await club.travelTo("2026-04-09T07:00:00Z");
  await phone.goOnline();
  await phone.page
    .getByRole("status")
    .filter({ hasText: "Not sent" })
    .getByText(said)
    .first()
    .waitFor();
  expect(await club.entries()).toEqual([]);
});

test("each part of the last entry's pain, however long ago, needs one of four answers", async () => {
  const pain = { painAreas: ["hamstring_left", "head"], painWords: "Joelho esquerdo" };
  const { phone, today } = await morningAfter("2026-01-20", pain);
  await answer(phone, FINE);
  await tap(phone, "Same: Left hamstring", "Worse: Left knee", "With limits", "Submit");
  await phone.sees("Still to answer: How is the pain now?");
  expect(phone.network.count("PUT")).toBe(0);

  await phone.button("Gone: Head").tap({ trial: true });
  const before = await places(phone);
  await tap(phone, "Better: Head", "Gone: Head", "Better: Left hamstring");
  expect(await places(phone)).toEqual(before);
  await checkIn(phone, []);
  await expect.poll(today).toMatchObject({
    painAreas: ["hamstring_left", "knee_left"],
    painWords: null,
    painChanges: { hamstring_left: "better", knee_left: "worse" },
  });
  await phone.tab("History").tap();
  await phone.button(/Mon 9 Mar.*Left hamstring \(better\), Left knee \(worse\)/).tap();
  await phone.sees("Pain goneHead");
});
