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

const cardOf = (coach: Phone) => coach.page.getByRole("group", { name: "Athlete 01" });

const coachAndAthlete = async () => {
  const club = await openClub();
  const coach = await club.openPhone({ as: club.coach });
  const athlete = await club.openPhone({ as: club.athlete });
  await coach.sees("0 of 1 checked in");
  return { club, coach, athlete };
};

test("acceptance check 1: create a team", async () => {
  const club = await openClub({ athletes: 0 });
  const phone = await club.openPhone({ timezoneId: "America/Sao_Paulo" });
  await signUp(phone, "Coach 02", "coach02@example.test");
  await phone.tab("Create a team").click();
  await phone.field("Team name").fill("U18 Squad");
  await phone.field("Sport").fill("Football");
  await phone.button("Time zone: America/Sao Paulo").click();
  await phone.field("Search").fill("los angeles");
  await phone.text("America/Los Angeles").click();
  await phone.button("Create team").click();

  await phone.sees("No athletes yet");
  expect(await phone.button("Invite").count()).toBeGreaterThan(0);
  const teams = await club.server.context.db.selectFrom("teams").select("timezone").execute();
  expect(teams).toContainEqual({ timezone: "America/Los_Angeles" });
});

test("acceptance check 2: join as athlete", async () => {
  const club = await openClub({ athletes: 0 });
  const coach = await club.openPhone({ as: club.coach });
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

test("acceptance check 3: wellness total", async () => {
  const { coach, athlete } = await coachAndAthlete();
  await checkIn(athlete, [4, 3, 3, 4, 5]);
  expect(await total(athlete)).toBe("19 / 25");
  await cardOf(coach).getByText("19 / 25").waitFor({ timeout: 5_000 });
  await coach.sees("1 of 1 checked in");
});

test("acceptance check 4: low wellness flag", async () => {
  const { coach, athlete } = await coachAndAthlete();
  await checkIn(athlete, [2, 2, 3, 2, 2]);
  expect(await total(athlete)).toBe("11 / 25");
  const flag = cardOf(coach).getByText("Low wellness");
  await flag.waitFor({ timeout: 5_000 });

  await cardOf(coach).getByRole("button", { name: "Mark seen" }).click();
  await athlete.sees("Seen by staff");
  await athlete.button("Edit").tap();
  await checkIn(athlete, [3]);
  await athlete.sees("Sent to staff");
});

test("acceptance check 8: offline check-in", async () => {
  const { club, coach, athlete } = await coachAndAthlete();
  await athlete.goOffline();
  await checkIn(athlete, [4, 3, 3, 4, 5]);
  await athlete.sees("Saved offline");
  for (const tab of ["History", "Settings"]) {
    await athlete.tab(tab).click();
    await athlete.sees("Saved offline");
  }
  expect(await club.entries()).toEqual([]);

  await athlete.goOnline();
  await cardOf(coach).getByText("19 / 25").waitFor();
  await athlete.losesSightOf("Saved offline");
});
