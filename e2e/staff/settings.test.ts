import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { answers, logLoad } from "../../server/test/support/records";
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

test("export downloads the team's records in the app's language, after the token has expired too", async () => {
  const club = await openClub();
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answers(19, { sleepHours: 7.5 }));
  await logLoad(club.coach, club.athlete, MONDAY, 630);
  const phone = await club.openPhone({ as: club.coach });
  await phone.tab("Settings").click();
  await club.travelTo(`${MONDAY}T09:00:00Z`);
  expect(await download(phone, "Check-ins, load and flags")).toMatch(/Athlete 01.*,7\.5,/);
  expect(await download(phone, "Session ratings")).toMatch(/Athlete 01.*,630/);
  await radio(phone, "Português").click();
  expect(await download(phone, "Check-ins, carga e alertas")).toMatch(/Athlete 01.*;7,5;/);
});

test("the roster changes a role and removes a member, who loses access at once", async () => {
  const club = await openClub({ serviceWorkers: "allow", athletes: 2 });
  const member = await club.openPhone({ as: club.athlete });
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
  await dialogButton(coach, "Remove from team").click();
  await coach.button(/^Athlete 01\s*Staff until/).waitFor();
  await member.sees("Join a team");
  await member.goOffline();
  await member.restart();
  await member.sees("Join a team");
  expect(await member.page.getByText("Athlete 02").count()).toBe(0);
});

test("only the owner deletes the team, by typing its name", async () => {
  const club = await openClub();
  const staff = await club.openPhone({ as: await club.server.join(club.coach, "Staff", "staff") });
  await staff.tab("Settings").click();
  await staff.button("Roster").waitFor();
  expect(await staff.button("Delete team").count()).toBe(0);

  club.server.context.settings.NEW_TEAMS = "off";
  const owner = await club.openPhone({ as: club.coach });
  await openSetting(owner, "Delete team");
  await owner.sees("you cannot create another");
  const name = owner.field("Team name");
  await name.fill("U17 Squad");
  await dialogButton(owner, "Delete team").click();
  await owner.sees("That is not the team's name");
  await name.fill(" u18 squad ");
  await dialogButton(owner, "Delete team").click();
  await owner.sees("You are no longer in U18 Squad");
  await staff.sees("You are no longer in U18 Squad");
});

test("a name, an address and a password are changed, with a wrong password shown beside its field", async () => {
  const club = await openClub();
  const phone = await club.openPhone({ as: club.athlete });
  await openSetting(phone, /^Athlete 01/);
  await phone.field("Name").fill(" Athlete 99 ");
  await dialogButton(phone, "Save").click();
  await phone.button(/^Athlete 99/).waitFor();

  await phone.button("Change e-mail address").click();
  await phone.field("New e-mail").fill("right@example.test");
  await phone.field("Current password").fill(club.athlete.password);
  await dialogButton(phone, "Save").click();
  await phone.button(/right@example.test/).waitFor();

  await phone.button("Change password").click();
  await phone.field("Current password").fill("not the password");
  await phone.field("New password").fill("another long password");
  await dialogButton(phone, "Save").click();
  await phone.sees("That is not your current password");
  await phone.field("Current password").fill(club.athlete.password);
  await dialogButton(phone, "Save").click();
  await phone.sees("Password changed");

  const body = { email: "right@example.test", password: "another long password" };
  const answer = await club.server.inject("POST", "/auth/login", { body });
  expect(answer.body.user.displayName).toBe("Athlete 99");
});
