import { expect, test } from "vitest";
import { accessFaults } from "../support/axe";
import { SMALL_PHONE, type Phone } from "../support/phone";
import { useClub } from "../support/useClub";
import type { Club } from "../support/world";
import { checkbox, choose, dialogButton, openSetting } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

const teamOf = async ({ coach }: Club) => (await coach.ok("GET", "/me")).team;

const changeElsewhere = ({ coach, team }: Club, change: object) =>
  coach.ok("PATCH", `/teams/${team.id}`, change);

const save = async (phone: Phone) => {
  await dialogButton(phone, "Save").click();
  await dialogButton(phone, "Save").waitFor({ state: "detached" });
};

test("times are read as typed, start tomorrow, and reach an athlete's phone at once", async () => {
  const club = await openClub();
  const athlete = await club.openPhone({ as: club.athlete });
  await athlete.tab("Settings").click();
  await athlete.sees("A reminder at 08:00");
  expect(await athlete.button(/Days off|U18 Squad/).count()).toBe(0);

  const coach = await club.openPhone({ as: club.coach });
  await openSetting(coach, /Reminder and cut-off/);
  await coach.sees("A change starts tomorrow.");
  await coach.field("Reminder").fill("half six");
  await dialogButton(coach, "Save").click();
  await coach.sees("Enter a time such as");

  await coach.field("Reminder").fill("7.30");
  await coach.field("Cut-off").fill(" 7h15 ");
  await dialogButton(coach, "Save").click();
  await coach.sees("The reminder must be before the cut-off");
  expect(await coach.field("Reminder").getAttribute("aria-invalid")).toBe("true");
  expect(await coach.field("Cut-off").inputValue()).toBe("07:15");
  expect(await accessFaults(coach.page)).toEqual([]);

  await coach.field("Reminder").fill("6h30");
  await save(coach);
  await coach.sees("06:30 · 07:15");
  await coach.sees("Starts tomorrow (today: 08:00 · 12:00)");
  await athlete.sees("From tomorrow the reminder is at 06:30.");

  await club.travelTo("2026-03-10T05:00:00Z");
  await Promise.all([coach.wake(), athlete.wake()]);
  await coach.losesSightOf("Starts tomorrow");
  await athlete.sees("A reminder at 06:30");
});

test("a form left open undoes no colleague's change, heard of or not", async () => {
  const club = await openClub();
  const coach = await club.openPhone({ as: club.coach });
  await openSetting(coach, /U18 Squad/);
  await coach.field("Team name").fill(" U19 Squad ");
  await choose(coach, "Time zone", "Africa/Accra");
  await changeElsewhere(club, { name: "Theirs", sport: "Futsal" });
  await expect.poll(() => coach.field("Sport").inputValue()).toBe("Futsal");
  await save(coach);
  await coach.sees("Futsal · Africa/Accra");

  await expect.poll(() => coach.network.heartbeats).toBeGreaterThan(0);
  coach.network.silenceStreams();
  await coach.button(/Days off/).click();
  await checkbox(coach, "Sunday").click();
  await changeElsewhere(club, { daysOff: [3] });
  await save(coach);
  await coach.sees("Wed, Sun");

  await coach.button(/Reminder and cut-off/).click();
  await coach.field("Reminder").fill("10");
  await changeElsewhere(club, { cutOffTime: "09:00" });
  await dialogButton(coach, "Save").click();
  await coach.sees("The reminder must be before the cut-off");
  await expect.poll(() => coach.field("Cut-off").inputValue()).toBe("09:00");
  await coach.field("Reminder").fill("7");
  await save(coach);
  expect(await teamOf(club)).toMatchObject({
    name: "U19 Squad",
    daysOff: [3, 7],
    reminderTime: "07:00",
    cutOffTime: "09:00",
  });
});

test("a break is checked, added beside a colleague's, and removed", async () => {
  const club = await openClub();
  const coach = await club.openPhone({ as: club.coach, viewport: SMALL_PHONE });
  await openSetting(coach, "Add a break");
  const [first, last] = [coach.page.getByLabel("First day"), coach.page.getByLabel("Last day")];
  await first.fill("2026-04-03");
  expect(await last.inputValue()).toBe("2026-04-03");
  await dialogButton(coach, "Cancel").click();
  await coach.page
    .getByRole("dialog", { name: "Leave without saving?" })
    .getByRole("button", { name: "Cancel" })
    .click();
  await last.fill("2026-04-01");
  await dialogButton(coach, "Save").click();
  await coach.sees("The last day is before the first day");
  expect(await accessFaults(coach.page)).toEqual([]);

  await first.fill("2026-03-30");
  await coach.losesSightOf("The last day is before the first day");
  await last.fill("2027-04-03");
  await dialogButton(coach, "Save").click();
  await coach.page
    .getByRole("dialog", { name: "A break of 370 days?" })
    .getByRole("button", { name: "Cancel" })
    .click();
  await last.fill("2026-04-01");
  const theirs = { from: "2026-05-01", to: "2026-05-01" };
  await changeElsewhere(club, { addBreak: theirs });
  await save(coach);
  await coach.sees("1 day");
  await coach.button(/30 Mar – 1 Apr.*3 days/).click();
  await dialogButton(coach, "Remove break").click();
  await coach.losesSightOf("30 Mar");
  expect((await teamOf(club)).breaks).toEqual([theirs]);
});

test("Settings asks for the contact line until it is written, and a lost answer costs nothing", async () => {
  const club = await openClub();
  const coach = await club.openPhone({ as: club.coach });
  await coach.tab("Settings").click();
  await coach.sees("Who can your athletes talk to?");
  await coach.sees("When an athlete asks to talk");
  expect(await accessFaults(coach.page)).toEqual([]);

  await coach.button("Write it").click();
  await coach.field("Whom to contact").fill("x".repeat(281));
  await dialogButton(coach, "Save").click();
  await coach.sees("Use at most 280 characters");
  await dialogButton(coach, "Cancel").click();
  await coach.sees("Leave without saving?");
  await coach.button("Cancel").last().click();
  await coach.field("Whom to contact").fill(" <b>Physio</b>, room 2 ");
  await save(coach);
  await coach.losesSightOf("Who can your athletes talk to?");

  await coach.button(/Someone to talk to.*<b>Physio<\/b>/).click();
  await coach.field("Whom to contact").fill("The doctor");
  await coach.page.route("**/teams/*", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await dialogButton(coach, "Save").click();
  await coach.page.getByRole("dialog").getByText("Can't reach the server").waitFor();
  await coach.page.unroute("**/teams/*");
  await coach.field("Whom to contact").fill("<b>Physio</b>, room 2");
  await save(coach);
  expect((await teamOf(club)).contact).toBe("<b>Physio</b>, room 2");

  await coach.button(/Someone to talk to/).click();
  await coach.field("Whom to contact").fill(" ");
  await save(coach);
  await coach.sees("Who can your athletes talk to?");
});
