import { expect, test } from "vitest";
import { createJobs } from "../server/src/jobs/jobs";
import { openAthlete } from "./staff/screens";
import { checkIn } from "./support/checkIn";
import { readDisk } from "./support/disk";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub();

test("a closed server offers neither an account without an invite nor a new team", async () => {
  const club = await openClub();
  const teamless = await club.server.signUp();
  const { code } = await club.coach.ok("POST", "/invites", { role: "athlete" });
  club.server.context.settings.NEW_TEAMS = "off";

  const stranger = await club.openPhone();
  await stranger.tab("Create account").click();
  await stranger.sees("This server takes new accounts by invite only");
  expect(await stranger.page.getByLabel("Password").count()).toBe(0);
  await stranger.page.getByLabel("Link or code").fill(code);
  await stranger.button("Continue").click();
  await stranger.sees("U18 Squad");

  const phone = await club.openPhone({ as: teamless });
  await phone.sees("This server takes no new teams");
  expect(await phone.tab("Create a team").count()).toBe(0);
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

test("a phone that heard of a deletion by a clock a year ahead forgets that time", async () => {
  const club = await openClub({ env: { LOG_LEVEL: "silent" } });
  const { context, app } = club.server;
  const jobs = createJobs(context, app.log);
  await jobs.run("clock");
  await club.travelTo("2027-03-09T07:00:00Z");
  const { email, password } = club.athlete;
  const signIn = await club.server.inject("POST", "/auth/login", { body: { email, password } });
  const request = { token: signIn.body.accessToken, body: { scope: "my_data" } };
  await club.server.inject("POST", "/deletion-requests", request);
  const phone = await club.openPhone({ as: club.athlete });
  const outbox = async () =>
    Object.entries(await readDisk(phone)).find(([key]) => key.includes("outbox/"))?.[1];
  await expect.poll(outbox).toContain('"dataDeletedAt":"2027-03-09');

  await club.travelTo(`${MONDAY}T07:01:00Z`);
  await jobs.run("clock");
  await phone.wake();
  await expect.poll(outbox).toContain(`"dataDeletedAt":"${MONDAY}`);
  await checkIn(phone, [4, 3, 3, 4, 5]);
  await expect.poll(() => club.entries()).toMatchObject([{ total: 19 }]);
  await jobs.stop();
});
