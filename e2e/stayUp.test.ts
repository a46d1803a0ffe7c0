import { sql } from "kysely";
import { expect, test } from "vitest";
import { answers } from "../server/test/support/records";
import { openAthlete } from "./staff/screens";
import { checkIn } from "./support/checkIn";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

test("a closed server offers neither an account without an invite nor a new team", async () => {
  const club = await openClub();
  const teamless = await club.server.signUp();
  const { code } = await club.coach.ok("POST", "/invites", { role: "athlete" });
  club.server.context.settings.NEW_TEAMS = "off";

  const phone = await club.openPhone({ as: teamless });
  await phone.sees("This server takes no new teams");
  expect(await phone.tab("Create a team").count()).toBe(0);

  await phone.button("Settings").click();
  await phone.button("Sign out").click();
  await phone.tab("Create account").click();
  await phone.sees("This server takes new accounts by invite only");
  expect(await phone.page.getByLabel("Password").count()).toBe(0);
  await phone.page.getByLabel("Link or code").fill(code);
  await phone.button("Continue").click();
  await phone.sees("U18 Squad");
});

test("a full disk that outlasts the access tokens signs nobody out and loses no save", async () => {
  const club = await openClub({ athletes: 2, env: { LOG_LEVEL: "silent" } });
  const { db } = club.server.context;
  await club.athletes[1]!.ok("PUT", `/wellness/${MONDAY}`, answers(20));
  const coach = await club.openPhone({ as: club.coach });
  const athlete = await club.openPhone({ as: club.athlete });
  await coach.sees("1 of 2");

  // SQLite's limit on pages would still let a refresh fit into a page that has room.
  await sql`pragma query_only = on`.execute(db);
  await club.travelTo(`${MONDAY}T09:00:00Z`);
  await coach.restart();
  await coach.sees("The server has a problem");
  await coach.sees("This screen may be out of date");
  await coach.sees("1 of 2");
  await coach.sees(/Last updated Mon,? 9 Mar, 07:0\d/);
  await checkIn(athlete, [4, 3, 3, 4, 5]);
  await athlete.sees("The server has a problem");
  await athlete.sees("Your save is kept on this device");

  await sql`pragma query_only = off`.execute(db);
  await athlete.wake();
  await coach.sees("2 of 2");
  await coach.losesSightOf("The server has a problem");
  expect(await club.entries()).toMatchObject([{ total: 19 }]);
});

test("older notes come a page at a time", async () => {
  const club = await openClub();
  for (let number = 10; number < 35; number++) {
    club.server.setClock(`${MONDAY}T07:${number}:00Z`);
    await club.coach.ok("POST", `/athletes/${club.athlete.id}/notes`, { text: `Note ${number}` });
  }
  const phone = await club.openPhone({ as: club.coach });
  await openAthlete(phone);
  await phone.tab("Notes").click();
  await phone.sees("Note 34");
  expect(await phone.button("Delete note").count()).toBe(20);
  await phone.button("Show older notes").click();
  await phone.sees("Note 10");
  expect(await phone.button("Show older notes").count()).toBe(0);
});
