import { expect, test } from "vitest";
import { checkIn, total } from "./support/checkIn";
import type { Phone } from "./support/phone";
import { useClub } from "./support/useClub";

const openClub = useClub({ serviceWorkers: "block" });

const signUp = async (phone: Phone, name: string, email: string) => {
  await phone.tab("Create account").click();
  await phone.field("E-mail").fill(email);
  await phone.field("Password").fill("a long test password");
  await phone.field("Your name").fill(name);
  await phone.button("Create account").click();
};

test("acceptance checks 1 and 2: create a team, and join as athlete", async () => {
  const club = await openClub({ athletes: 0 });
  const coach = await club.openPhone({ timezoneId: "America/Sao_Paulo" });
  await signUp(coach, "Coach 02", "coach02@example.test");
  await coach.tab("Create a team").click();
  await coach.field("Team name").fill("U18 Squad");
  await coach.field("Sport").fill("Football");
  await coach.button("Time zone: America/Sao Paulo").click();
  await coach.field("Search").fill("los angeles");
  await coach.text("America/Los Angeles").click();
  await coach.button("Create team").click();

  await coach.sees("No athletes yet");
  expect(await coach.button("Invite").count()).toBeGreaterThan(0);
  const teams = await club.server.context.db.selectFrom("teams").select("timezone").execute();
  expect(teams).toContainEqual({ timezone: "America/Los_Angeles" });

  await coach.button("Invite").first().click();
  await coach.button("Create code").click();
  const code = (await coach.page.getByTestId("invite-code").textContent())!;

  const athlete = await club.openPhone();
  await signUp(athlete, "Athlete 01", " Athlete01@Example.test ");
  await athlete.field("Invite code").fill("WRONG1");
  await athlete.button("Join").click();
  await athlete.sees("Code not valid");
  await athlete.field("Invite code").fill(` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
  await athlete.button("Join").click();

  await athlete.tab("Check-in").waitFor();
  expect(await athlete.tab("Dashboard").count()).toBe(0);
});

test("acceptance checks 3, 4 and 8: wellness total, low wellness flag, and offline check-in", async () => {
  const club = await openClub({ athletes: 3 });
  const coach = await club.openPhone({ as: club.coach });
  const cardOf = (name: string) => coach.page.getByRole("group", { name });
  await coach.sees("0 of 3 checked in");

  const well = await club.openPhone({ as: club.athletes[0] });
  await checkIn(well, [4, 3, 3, 4, 5]);
  expect(await total(well)).toBe("19 / 25");
  await cardOf("Athlete 01").getByText("19 / 25").waitFor({ timeout: 5_000 });
  await coach.sees("1 of 3 checked in");

  const low = await club.openPhone({ as: club.athletes[1] });
  await checkIn(low, [2, 2, 3, 2, 2]);
  expect(await total(low)).toBe("11 / 25");
  await cardOf("Athlete 02").getByText("Low wellness").waitFor({ timeout: 5_000 });
  await cardOf("Athlete 02").getByRole("button", { name: "Mark seen" }).click();
  await low.sees("Seen by staff");
  await low.button("Edit").tap();
  await checkIn(low, [3]);
  await low.sees("Sent to staff");

  const offline = await club.openPhone({ as: club.athletes[2] });
  await offline.goOffline();
  await checkIn(offline, [4, 3, 3, 4, 5]);
  await offline.sees("Saved offline");
  for (const tab of ["History", "Settings"]) {
    await offline.tab(tab).click();
    await offline.sees("Saved offline");
  }
  expect(await club.entries(club.athletes[2].id)).toEqual([]);
  await offline.goOnline();
  await cardOf("Athlete 03").getByText("19 / 25").waitFor();
  await offline.losesSightOf("Saved offline");
});
