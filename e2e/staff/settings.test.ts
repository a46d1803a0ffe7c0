import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { answers, logLoad, makeGroup } from "../../server/test/support/records";
import { accessFaults } from "../support/axe";
import type { Phone } from "../support/phone";
import { useClub } from "../support/useClub";
import { MONDAY } from "../support/world";
import { card, dialogButton, openAthlete, openSetting, radio } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

const download = async (phone: Phone, row: string) => {
  const [file] = await Promise.all([
    phone.page.waitForEvent("download"),
    phone.button(row).click(),
  ]);
  return readFile(await file.path(), "utf8");
};

test("acceptance check 11: deletion request", async () => {
  const club = await openClub();
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answers(11, { painArea: "Left knee" }));
  await logLoad(club.coach, club.athlete, "2026-03-08", 500);
  const coach = await club.openPhone({ as: club.coach });
  await coach.sees("Left knee");

  const athlete = await club.openPhone({ as: club.athlete });
  await athlete.sees("Today's total");
  await openSetting(athlete, "Request deletion of my data");
  await dialogButton(athlete, "Delete my data").click();
  await athlete.sees("Deletion request received");
  await athlete.sees(/^done$/);

  await card(coach).getByText("missing").waitFor();
  expect(await card(coach).textContent()).toMatch(/Load yesterday 0Status$/);
  await openAthlete(coach);
  await coach.sees("No check-in yet today.");
  await coach.page.getByRole("region", { name: "Earlier flags" }).getByText("None.").waitFor();
  await athlete.tab("History").click();
  await athlete.sees("No check-ins yet");
});

test("a former member's records are on their page, and in an export in the app's language after the token has expired", async () => {
  const club = await openClub();
  await club.athlete.ok(
    "PUT",
    `/wellness/${MONDAY}`,
    answers(11, { sleepHours: 7.5, painArea: "Left knee" }),
  );
  await logLoad(club.coach, club.athlete, MONDAY, 630);
  await club.coach.ok("DELETE", `/members/${club.athlete.id}`);
  await club.travelTo("2026-05-11T07:00:00Z");
  const phone = await club.openPhone({ as: club.coach });
  await openSetting(phone, "Roster");
  await phone.sees("Former members");
  expect(await accessFaults(phone.page)).toEqual([]);
  await phone.button(/^Athlete 01\s*Athlete until 9 Mar/).click();
  await phone.sees("four weeks up to 9 Mar");
  await phone.sees("Left knee");
  expect(await phone.button(/Log session|Generate insight|Status/).count()).toBe(0);

  await phone.button("Back").click();
  await phone.losesSightOf("four weeks up to 9 Mar");
  await phone.button("Back").click();
  await club.travelTo("2026-05-11T09:00:00Z");
  await phone.button("Export records").click();
  expect(await phone.button("Staff notes").count()).toBe(0);
  expect(await download(phone, "Check-ins, load and flags")).toMatch(/Athlete 01.*,7\.5,/);
  expect(await download(phone, "Session ratings")).toMatch(/Athlete 01.*,630/);
  await dialogButton(phone, "Close").click();
  await radio(phone, "Português").click();
  await phone.button("Exportar registros").click();
  expect(await download(phone, "Check-ins, carga e alertas")).toMatch(/Athlete 01.*;7,5;/);
});

test("an export is limited to a group or an athlete, and to two dates", async () => {
  const club = await openClub({ athletes: 2 });
  for (const one of club.athletes) await one.ok("PUT", `/wellness/${MONDAY}`, answers(15));
  await makeGroup(club.coach, "Sub-17 / Avançado", [club.athletes[1]]);
  await club.coach.ok("POST", `/athletes/${club.athlete.id}/notes`, { text: "Rang home" });
  const phone = await club.openPhone({ as: club.coach });
  const { page } = phone;
  const fileNames: string[] = [];
  page.on("download", (file) => fileNames.push(file.suggestedFilename()));
  const choose = async (whose: string) => {
    await phone.button(/^Whose records/).click();
    await page.getByRole("dialog").getByText(whose).click();
  };
  await openSetting(phone, "Export records");
  await choose("Sub-17");
  const ofGroup = await download(phone, "Check-ins, load and flags");
  expect(ofGroup.match(/Athlete \d+/g)).toEqual(["Athlete 02"]);

  await choose("Athlete 01");
  await page.getByRole("checkbox", { name: "Only between two dates" }).click();
  await page.getByLabel("First day").fill("2026-03-10");
  await page.getByRole("dialog").getByRole("alert").waitFor();
  await page.getByLabel("First day").fill("2026-03-02");
  expect(await download(phone, "Staff notes")).toContain("Rang home");
  expect(fileNames).toEqual([
    `athlete-monitor-days-sub-17-avancado-${MONDAY}.csv`,
    `athlete-monitor-notes-athlete-01-from-2026-03-02-to-${MONDAY}.csv`,
  ]);
});

test("the roster changes a role and removes a member, who loses access at once", async () => {
  const club = await openClub({ athletes: 2 });
  const member = await club.openPhone({ as: club.athlete, serviceWorkers: "allow" });
  const coach = await club.openPhone({ as: club.coach });
  await openSetting(coach, "Roster");
  await coach.button(/^Athlete 01/).click();
  expect(await coach.button(/^Coach/).count()).toBe(0);
  await dialogButton(coach, "Make staff").click();
  await coach.sees("Athlete 01 will see every athlete's records");
  await coach.sees("taken out of planned sessions");
  await dialogButton(coach, "Make staff").click();
  await card(member, "Athlete 02").waitFor();

  await coach.button(/^Athlete 01\s*Staff/).click();
  await dialogButton(coach, "Remove from team").click();
  await coach.sees("Athlete 01 loses access at once");
  await coach.sees("codes that they made stop working");
  await dialogButton(coach, "Remove from team").click();
  await coach.button(/^Athlete 01\s*Staff until/).waitFor();
  await member.sees("Join a team");
  await member.goOffline();
  await member.restart();
  await member.sees("Join a team");
  expect(await member.page.getByText("Athlete 02").count()).toBe(0);
});
