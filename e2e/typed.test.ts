import { expect, test } from "vitest";
import { planSession } from "../server/test/support/records";
import { dialogButton, openSetting, radio } from "./staff/screens";
import { checkIn } from "./support/checkIn";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

test("hours and minutes are read in any script's digits, and never as another number", async () => {
  const club = await openClub();
  await planSession(club.coach, MONDAY, club.athletes);
  const phone = await club.openPhone({ as: club.athlete });
  await phone.field("Hours slept").fill("٧");
  await checkIn(phone, [3, 3, 3, 3, 3]);
  await expect.poll(club.entries).toMatchObject([{ sleepHours: 7 }]);

  await phone.button("Rate").click();
  await radio(phone, /^5/).click();
  for (const [typed, fault] of [
    ["1,000", "Must be 600 or less"],
    ["0x10", "Enter a whole number"],
  ]) {
    await phone.field("Minutes").fill(typed);
    await phone.button("Save rating").click();
    await phone.sees(fault);
  }
  await phone.field("Minutes").fill("٧٥");
  await phone.button("Save rating").click();
  await expect
    .poll(() => club.athlete.ok("GET", "/session-loads"))
    .toMatchObject({ loads: [{ minutes: 75 }] });
});

test("a straight apostrophe confirms a team name with a curly one", async () => {
  const club = await openClub({ athletes: 0 });
  const owner = await club.server.signUp("Coach 02");
  await owner.ok("POST", "/teams", { name: "St Mary’s", sport: "Netball", timezone: "UTC" });
  const phone = await club.openPhone({ as: owner });
  await openSetting(phone, "Delete team");
  await phone.field("Team name").fill("St Mary's");
  await dialogButton(phone, "Delete team").click();
  await expect.poll(() => owner.ok("GET", "/me")).toMatchObject({ team: null });
});
