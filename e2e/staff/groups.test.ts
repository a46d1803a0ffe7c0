import { expect, test } from "vitest";
import { makeGroup } from "../../server/test/support/records";
import { accessFaults } from "../support/axe";
import { useClub } from "../support/useClub";
import type { Club } from "../support/world";
import { checkbox, choose, dialogButton, openSetting } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

const storedGroups = async ({ coach }: Club) => (await coach.ok("GET", "/groups")).groups;

test("a group is made once whatever fails, keeps a colleague's changes, and takes in joiners", async () => {
  const club = await openClub({ athletes: 3 });
  const [first, second, third] = club.athletes.map(({ id }) => id);
  const phone = await club.openPhone({ as: club.coach });
  await openSetting(phone, "Roster");
  await phone.button(/^New group/).click();
  await phone.field("Group name").fill("U61");
  await phone.button("Athlete 01").click();
  await phone.button("Athlete 02").click();
  await expect.poll(() => accessFaults(phone.page)).toEqual([]);

  const save = phone.button(/^Save with/).and(phone.page.locator(":not([aria-busy=true])"));
  phone.network.fate = (call) => (call === "POST /groups" ? "loseReply" : "pass");
  await save.click();
  await expect.poll(() => storedGroups(club)).toMatchObject([{ name: "U61" }]);
  await save.waitFor();
  await phone.field("Group name").fill("U16");
  phone.network.fate = (call) => (call.startsWith("PATCH /groups") ? "serverError" : "pass");
  await save.click();
  await expect.poll(() => phone.network.count("PATCH /groups")).toBe(1);
  await save.waitFor();
  phone.network.become("pass");
  await save.click();
  await phone.button(/^Athlete 01.*U16/).waitFor();
  const made = await storedGroups(club);
  expect(made).toMatchObject([{ name: "U16", athleteIds: [first, second].sort() }]);

  await phone.button(/^U16/).click();
  await phone.button("Athlete 02").click();
  phone.network.silenceStreams();
  const change = { name: "Under 16", addAthleteIds: [third] };
  await club.coach.ok("PATCH", `/groups/${made[0].id}`, change);
  await save.click();
  await phone.button(/^Under 16/).waitFor();
  expect(await storedGroups(club)).toMatchObject([{ athleteIds: [first, third].sort() }]);

  await phone.button("Invite").click();
  await choose(phone, "Put them in a group", "Under 16");
  await phone.button("Create code").click();
  await phone.sees(/Whoever joins is put in .?Under 16/);
  await phone.button("All codes").click();
  await phone.button(/^The whole squad · Under 16/).waitFor();
  await phone.button("Back").click();

  await phone.button(/^Under 16/).click();
  await phone.button("Delete group").click();
  await phone.sees("Its athletes stay in the team");
  await dialogButton(phone, "Cancel").click();
  await phone.button("Athlete 02").click();
  await club.coach.ok("DELETE", `/groups/${made[0].id}`);
  await save.click();
  await phone.sees("This group has been deleted");
  await phone.button("Delete group").click();
  await dialogButton(phone, "Delete group").click();
  await phone.sees("For a club with several squads");
});

test("a session takes a group in one tap, without those who are out or away on its date", async () => {
  const club = await openClub({ athletes: 4, at: "2026-03-05T07:00:00Z" });
  const [, wasOut, away] = club.athletes;
  await makeGroup(club.coach, "U16", club.athletes.slice(0, 3));
  await club.coach.ok("PUT", `/athletes/${wasOut!.id}/status`, {
    status: "out",
    from: "2026-03-03",
    until: "2026-03-04",
  });
  await club.coach.ok("PUT", `/athletes/${away!.id}/status`, { status: "away" });
  const phone = await club.openPhone({ as: club.coach });
  const ticked = () => phone.page.getByRole("checkbox", { name: /^Athlete/, checked: true });
  const tickedNames = async () => (await ticked().allInnerTexts()).map((text) => text.slice(0, 10));
  await phone.tab("Sessions").click();
  await phone.button("New session").click();

  await checkbox(phone, "Everyone").click();
  await expect.poll(tickedNames).toEqual(["Athlete 01", "Athlete 02", "Athlete 04"]);
  await checkbox(phone, "Athlete 03 Away").click();
  await phone.sees("4 of 4 chosen");
  await checkbox(phone, "Everyone").click();

  await phone.page.getByLabel("Date", { exact: true }).fill("2026-02-25");
  await phone.sees(/Who was out or away before Thu,? 26 Feb is not shown/);
  await phone.page.getByLabel("Date", { exact: true }).fill("2026-03-04");
  await checkbox(phone, "Athlete 02 Out until").waitFor();
  await checkbox(phone, "U16").click();
  await expect.poll(tickedNames).toEqual(["Athlete 01", "Athlete 03"]);
  await phone.button("Save session").click();
  await phone.sees("Not rated");
  await expect
    .poll(() => club.coach.ok("GET", "/sessions"))
    .toMatchObject({ sessions: [{ date: "2026-03-04" }] });
});
