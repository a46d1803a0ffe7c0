import { expect, test } from "vitest";
import { answers } from "../../server/test/support/records";
import { accessFaults } from "../support/axe";
import { checkIn } from "../support/checkIn";
import { SMALL_PHONE } from "../support/phone";
import { useClub } from "../support/useClub";
import { MONDAY } from "../support/world";
import { card, checkbox, dialogButton, openMember, openSetting } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

const CLIPBOARD = { permissions: ["clipboard-read", "clipboard-write"] };

test("two taps give the squad's link, which is shared and cancelled, and a code ends with its maker's removal", async () => {
  const club = await openClub();
  const phone = await club.openPhone({ as: club.coach, ...CLIPBOARD });
  await phone.button("Invite").click();
  await phone.button("Create code").click();
  const code = (await phone.page.getByTestId("invite-code").textContent())!;
  const link = `${phone.network.url}/app/join#code=${code}`;
  await phone.sees(link);
  await (await club.server.signUp()).ok("POST", "/join", { code });
  await phone.sees(/^199$/);
  expect(await accessFaults(phone.page)).toEqual([]);

  await phone.button("All codes").click();
  await phone.sees("Live codes");
  expect(await accessFaults(phone.page)).toEqual([]);
  await phone.button(new RegExp(code)).click();
  await phone.button("Share").click();
  await phone.sees("Copied");
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toContain(link);

  await phone.button("Cancel this code").click();
  await dialogButton(phone, "Cancel this code").click();
  await phone.sees(`${code} no longer works`);
  expect((await (await club.server.signUp()).call("POST", "/join", { code })).status).toBe(400);
  await phone.button("All codes").click();
  await phone.losesSightOf("Live codes");

  const staff = await club.server.join(club.coach, "Staff 01", "staff");
  const theirs = await staff.ok("POST", "/invites", { role: "athlete", maxUses: 30 });
  await phone.button(/by Staff 01/).click();
  await phone.sees("Places left");
  await club.coach.ok("DELETE", `/members/${staff.id}`);
  await phone.sees(`${theirs.code} no longer works`);
});

test("a sign-in code is shown until it expires or is replaced, and the next one signs the athlete in", async () => {
  const club = await openClub();
  const phone = await club.openPhone({ as: club.coach, viewport: SMALL_PHONE, ...CLIPBOARD });
  await openMember(phone, "Athlete 01", "Sign-in code");
  await dialogButton(phone, "Create sign-in code").click();
  await phone.page.getByRole("img", { name: "QR code of the sign-in link" }).waitFor();
  expect(await accessFaults(phone.page)).toEqual([]);
  await club.travelTo(`${MONDAY}T07:30:00Z`);
  await phone.sees("That code has expired");

  await dialogButton(phone, "Create sign-in code").click();
  await phone.page.getByTestId("sign-in-code").waitFor();
  await club.coach.ok("POST", `/members/${club.athlete.id}/sign-in-code`);
  await phone.sees("That code no longer works");
  await phone.sees("A code made by Coach works until");
  await dialogButton(phone, "Cancel this code").click();
  await phone.losesSightOf("A code made by Coach works until");

  await dialogButton(phone, "Create sign-in code").click();
  const token = await phone.page.getByTestId("sign-in-code").textContent();
  await dialogButton(phone, "Share").click();
  await phone.sees("Copied");
  const shared = await phone.page.evaluate(() => navigator.clipboard.readText());
  expect(shared).toContain(`/app/#sign-in=${token}`);
  const { body } = await club.server.inject("POST", "/auth/magic-link/redeem", { body: { token } });
  expect(body.user.id).toBe(club.athlete.id);
});

test("namesakes keep their tags until a rename, which stops at a colleague's and keeps what was typed", async () => {
  const club = await openClub();
  await club.server.join(club.coach, "Athlete 01");
  const tagged = `Athlete 01 #${club.athlete.id.slice(0, 4).toUpperCase()}`;
  const phone = await club.openPhone({ as: club.coach });
  await card(phone, tagged).waitFor();
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answers(20));
  await phone.sees("1 of 2 checked in");
  expect(await card(phone, tagged).count()).toBe(1);

  await openMember(phone, tagged, "Rename");
  expect(await phone.field("Name").inputValue()).toBe("Athlete 01");
  await phone.field("Name").fill("Athlete 02");
  await club.coach.ok("PUT", `/members/${club.athlete.id}/name`, { displayName: "Athlete 50" });
  await dialogButton(phone, "Save").click();
  await phone.sees("changed the name to Athlete 50");
  expect(await accessFaults(phone.page)).toEqual([]);
  await dialogButton(phone, "Save").click();
  await phone.button(/^Athlete 02/).waitFor();
  await phone.losesSightOf("#");
});

test("an athlete is asked before leaving loses a save, which a failed attempt keeps", async () => {
  const club = await openClub();
  const phone = await club.openPhone({ as: club.athlete });
  phone.network.fate = (call) => (/^(PUT \/wellness|DELETE)/.test(call) ? "cut" : "pass");
  await checkIn(phone, [3, 3, 3, 3, 3]);
  await openSetting(phone, "Leave team");
  await dialogButton(phone, "Leave team").click();
  await phone.sees("1 save has not been sent");
  expect(await accessFaults(phone.page)).toEqual([]);
  await dialogButton(phone, "Discard and leave").click();
  await phone.page.getByRole("dialog").getByText("Check your connection").waitFor();

  phone.network.become("pass");
  await dialogButton(phone, "Discard and leave").click();
  await phone.sees("Join a team");
  await phone.losesSightOf("may have removed you");
  expect(await club.entries()).toHaveLength(1);
});

test("an owner hands the team over, only then can the heir delete it by name, and the former owner closes their account", async () => {
  const club = await openClub();
  const staff = await club.server.join(club.coach, "Staff 01", "staff");
  club.server.context.settings.NEW_TEAMS = "off";
  const heir = await club.openPhone({ as: staff });
  await heir.tab("Settings").click();
  await heir.button("Roster").waitFor();
  expect(await heir.button("Delete team").count()).toBe(0);

  const owner = await club.openPhone({ as: club.coach });
  await openMember(owner, "Staff 01", "Hand over the team");
  await owner.sees("Staff 01 becomes the owner of U18 Squad");
  await dialogButton(owner, "Hand over the team").click();
  await owner.sees("You have handed the team to Staff 01");
  expect(await accessFaults(owner.page)).toEqual([]);
  await owner.tab("Settings").click();
  await owner.button("Leave team").waitFor();

  // A new role starts the app at its first screen.
  await card(heir).waitFor();
  await heir.tab("Settings").click();
  await heir.button("Delete team").waitFor();
  expect(await heir.button("Leave team").count()).toBe(0);
  await heir.button("Delete team").click();
  await heir.sees("you cannot create another");
  const name = heir.field("Team name");
  await name.fill("U17 Squad");
  await dialogButton(heir, "Delete team").click();
  await heir.sees("That is not the team's name");
  await name.fill(" u18 squad ");
  await dialogButton(heir, "Delete team").click();
  await heir.sees("You are no longer in U18 Squad");
  await owner.sees("You are no longer in U18 Squad");

  await owner.button("Settings").click();
  await owner.button("Request deletion of my data").click();
  await checkbox(owner, "Close my account too").click();
  await dialogButton(owner, "Delete my data").click();
  await owner.sees("Deletion request received");
});
