import { expect, test } from "vitest";
import { answers, cardOf } from "../../server/test/support/records";
import { accessFaults } from "../support/axe";
import type { Phone, PhoneOptions } from "../support/phone";
import { useClub } from "../support/useClub";
import { MONDAY } from "../support/world";
import { LAPTOP, card, checkbox, dialogButton, freeDialogButton, openAthlete } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

const KNEE = { painAreas: ["knee_left"] };
const TODAY = `/wellness/${MONDAY}`;
const PHYSIO = "See the physio at 08:30";

/** Athletes 01 and 02 are in pain, and 03 has not checked in. */
const openMorning = async (options: PhoneOptions = {}) => {
  const club = await openClub({ athletes: 3 });
  for (const athlete of club.athletes.slice(0, 2)) {
    await athlete.ok("PUT", TODAY, answers(20, KNEE));
  }
  const permissions = ["clipboard-read", "clipboard-write"];
  return { club, phone: await club.openPhone({ as: club.coach, permissions, ...options }) };
};

const dialog = ({ page }: Phone) => page.getByRole("dialog");
const start = (phone: Phone, name: string, athlete?: string) =>
  card(phone, athlete).getByRole("button", { name, exact: true }).click();
const save = async (phone: Phone, name: string) => {
  await freeDialogButton(phone, name).click();
  await dialog(phone).waitFor({ state: "detached" });
};
const day = (phone: Phone, name: string) => dialog(phone).getByLabel(name, { exact: true });
const copied = async (phone: Phone, name: string) => {
  await phone.button(name).click();
  await phone.button("Copied").waitFor();
  return phone.page.evaluate(() => navigator.clipboard.readText());
};

test("a reply stops at what has changed, marks the card, is offered again, and stays on its day", async () => {
  const { club, phone } = await openMorning();
  await start(phone, "Reply");
  await dialogButton(phone, "Send reply").click();
  await phone.sees("Fill this in");
  await phone.field("Your reply").fill("x".repeat(281));
  await phone.sees("Use at most 280 characters");
  await dialogButton(phone, "Cancel").click();
  await phone.sees("Leave without saving?");
  await phone.button("Cancel").last().click();
  await phone.field("Your reply").fill(PHYSIO);

  const physio = await club.server.join(club.coach, "Physio", "staff");
  const { version } = await cardOf(physio, club.athlete);
  await physio.ok("POST", `/athletes/${club.athlete.id}/seen`, { version, reply: "Rest today" });
  await card(phone).getByText("Physio replied").waitFor();
  await dialogButton(phone, "Send reply").click();
  await phone.sees("Not sent: there is a newer reply");
  await dialog(phone).getByText("Physio replied · Rest today").waitFor();

  await club.athlete.ok("PUT", TODAY, answers(20, { ...KNEE, comment: "It gave way" }));
  await freeDialogButton(phone, "Replace reply").click();
  await phone.sees("Not sent: this card has changed");
  expect(await dialog(phone).textContent()).toContain("It gave way");
  expect((await cardOf(physio, club.athlete)).entry.reply.text).toBe("Rest today");

  await phone.goOffline();
  await freeDialogButton(phone, "Replace reply").click();
  await dialog(phone).getByText("Can't reach the server").waitFor();
  await phone.goOnline();
  await save(phone, "Replace reply");
  expect((await cardOf(physio, club.athlete)).entry.reply.text).toBe(PHYSIO);
  await card(phone).getByText(`Coach replied · ${PHYSIO}`).waitFor();
  await card(phone).getByText("Seen by Coach").waitFor();

  await start(phone, "Reply", "Athlete 02");
  await dialogButton(phone, PHYSIO).click();
  expect(await accessFaults(phone.page)).toEqual([]);
  await save(phone, "Send reply");
  expect((await cardOf(club.coach, club.athletes[1])).entry.reply.text).toBe(PHYSIO);
  expect(await card(phone, "Athlete 03").getByRole("button", { name: "Reply" }).count()).toBe(0);

  await club.travelTo("2026-03-10T07:00:00Z");
  await club.athlete.ok("PUT", "/wellness/2026-03-10", answers(20));
  await phone.wake();
  await phone.sees("1 of 3 checked in today");
  await openAthlete(phone);
  const earlier = phone.page.getByRole("region", { name: "Earlier flags" });
  await earlier.getByText(`Coach replied · ${PHYSIO}`).waitFor();
  await phone.button("Reply").click();
  await phone.field("Your reply").fill("Good to hear");
  await freeDialogButton(phone, "Send reply").waitFor();
  await phone.field("Your reply").press("Enter");
  await phone.sees("Coach replied · Good to hear");
});

test("a status is set from a row, and availability is copied without its note", async () => {
  const { club, phone } = await openMorning(LAPTOP);
  const row = phone.page.getByRole("row", { name: "Athlete 01" });
  await row.getByRole("button", { name: "Status" }).click();
  await dialogButton(phone, "Out").click();
  await phone.field("Note (optional)").fill("Hamstring");
  await checkbox(phone, "Set a last day").click();
  await day(phone, "Last day").fill("2026-03-08");
  await dialogButton(phone, "Save status").click();
  await dialog(phone)
    .getByRole("alert")
    .getByText(/before/)
    .waitFor();
  await day(phone, "Last day").fill("2026-03-13");
  expect(await accessFaults(phone.page)).toEqual([]);

  await club.coach.ok("PUT", `/athletes/${club.athlete.id}/status`, { status: "modified" });
  await dialogButton(phone, "Save status").click();
  await phone.sees("Not saved: the status has just changed");
  await save(phone, "Save status");
  await row.getByText(/Out until Fri,? 13 Mar · Hamstring/).waitFor();
  await club.athletes[2].ok("PUT", TODAY, answers(20, { ill: true, canTrain: "no" }));
  await phone.sees("Feels ill");
  expect((await copied(phone, "Copy availability")).replaceAll(",", "").split("\n")).toEqual([
    "Availability Mon 9 Mar",
    "Available 1 · To be assessed 1 · Out 1",
    "Athlete 03: To be assessed",
    "Athlete 01: Out until Fri 13 Mar",
  ]);

  await row.getByRole("button", { name: "Status" }).click();
  await dialogButton(phone, "Available").click();
  await save(phone, "Save status");
  await row.getByText("Hamstring").waitFor({ state: "detached" });
});

test("the missing are chased, a trip is planned, moved and removed, and nobody away or on a break is missing", async () => {
  const { club, phone } = await openMorning();
  expect(await copied(phone, "Copy names")).toBe("Athlete 03");
  await phone.button("Remind").click();
  await phone.sees("Nobody was reminded. 1 has no notifications.");

  await start(phone, "Status", "Athlete 03");
  await dialogButton(phone, "Away").click();
  await day(phone, "First day").fill("2026-03-16");
  await save(phone, "Save absence");
  await phone.sees(/Away from Mon,? 16 Mar/);
  await start(phone, "Status", "Athlete 03");
  await dialogButton(phone, "Change").click();
  await day(phone, "First day").fill("2026-03-18");
  await save(phone, "Save absence");
  await phone.losesSightOf("16 Mar");
  await phone.sees(/Away from Wed,? 18 Mar/);
  await phone.sees("1 missing: Athlete 03");
  await start(phone, "Status", "Athlete 03");
  await save(phone, "Remove");
  await phone.losesSightOf("Away from");

  await start(phone, "Status", "Athlete 03");
  await dialogButton(phone, "Away").click();
  await save(phone, "Save absence");
  await phone.sees("2 of 2 checked in today · 1 away");
  expect(await phone.page.getByRole("main").textContent()).not.toContain("missing");
  await openAthlete(phone, "Athlete 03");
  await phone.sees("Away: no check-in is expected today.");

  await phone.button("Back").click();
  const addBreak = { from: MONDAY, to: "2026-03-10" };
  await club.coach.ok("PATCH", `/teams/${club.team.id}`, { addBreak });
  await phone.sees("Break · 2 checked in today");
});
