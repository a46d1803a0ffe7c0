import { expect, onTestFinished, test } from "vitest";
import { answers, planSession } from "../server/test/support/records";
import { card, dialogButton, openAthlete, radio } from "./staff/screens";
import { checkIn } from "./support/checkIn";
import type { Phone } from "./support/phone";
import { useClub } from "./support/useClub";
import { MONDAY, type Club } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

const UNREACHABLE = /reach|offline|signal/i;

/** Passes the real server's answers to these paths through `change`, headers and status intact. */
const alterAnswers = (phone: Phone, paths: RegExp, change: (json: string) => string) =>
  phone.context.route(
    ({ pathname }) => paths.test(pathname),
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: change(await response.text()) });
    },
  );

/** Gives each named field a value that this release has never heard of, wherever it occurs. */
const withValues = (values: Record<string, string>) => (json: string) =>
  JSON.stringify(JSON.parse(json), (field, value) => values[field] ?? value);

const reshaped = (json: string) => `{"reshaped":${json}}`;

const openPhone = async (club: Club) => {
  const phone = await club.openPhone();
  // A poll can be on its way through a route when the test ends.
  onTestFinished(() => phone.context.unrouteAll({ behavior: "ignoreErrors" }));
  return phone;
};

test("staff screens show values that the app does not know, and a session's unknown type is not sent back", async () => {
  const club = await openClub();
  await planSession(club.coach, MONDAY, club.athletes);
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answers(10));
  await club.coach.ok("POST", "/insights", { team: true });
  await club.coach.ok("POST", "/deletion-requests", { scope: "my_data" });
  const phone = await openPhone(club);
  const values = { kind: "travel_strain", status: "under_review", riskBand: "very_high" };
  await alterAnswers(phone, /^\/dashboard|\/(metrics|card)$/, withValues(values));
  await alterAnswers(phone, /^\/insights/, withValues({ severity: "urgent", source: "physio" }));
  await alterAnswers(phone, /^\/deletion/, withValues({ scope: "one_season", status: "on_hold" }));
  await alterAnswers(
    phone,
    /^\/(sessions|pitch-side)/,
    withValues({ type: "pool_recovery", status: "excused" }),
  );
  await phone.signIn(club.coach);

  await card(phone).getByText("Travel strain").waitFor();
  expect(await card(phone).textContent()).toContain("ACWR Very high");
  await openAthlete(phone);
  await phone.sees("Travel strain");
  expect(await phone.text("Update the app").count()).toBe(0);
  await phone.button("Back").click();
  await phone.tab("Insights").click();
  await phone.sees("Urgent");
  await phone.sees("Physio");
  await phone.tab("Settings").click();
  await phone.sees("One season");
  await phone.sees("On hold");
  expect(await phone.text("Update the app").count()).toBe(0);

  await phone.tab("Sessions").click();
  await phone.button(/^Pool recovery/).click();
  await phone.button(/Athlete 01.*Excused/).click();
  await radio(phone, /^7/).click();
  await dialogButton(phone, "Save rating").click();
  await phone.page.getByRole("dialog").waitFor({ state: "detached" });
  await expect
    .poll(() => club.athlete.ok("GET", "/session-loads"))
    .toMatchObject({ loads: [{ rpe: 7 }] });

  await phone.button("Correct session").click();
  await phone.button("Type: Pool recovery").waitFor();
  await phone.field("Planned minutes").fill("45");
  await phone.button("Save session").click();
  await expect
    .poll(() => club.coach.ok("GET", "/sessions"))
    .toMatchObject({ sessions: [{ type: "training", plannedMinutes: 45 }] });
});

test("an athlete rates a session of an unknown type, which the phone keeps through a restart", async () => {
  const club = await openClub({ serviceWorkers: "allow" });
  await planSession(club.coach, MONDAY, club.athletes);
  const phone = await openPhone(club);
  await alterAnswers(phone, /^\/session-loads$/, withValues({ type: "pool_recovery" }));
  await phone.signIn(club.athlete);
  await phone.button("Rate").waitFor();
  await phone.goOffline();
  await phone.context.unrouteAll({ behavior: "ignoreErrors" });
  await phone.restart();

  await phone.button("Rate").click();
  await radio(phone, /^7/).click();
  await phone.button("Save rating").click();
  await phone.sees(/Saved: Pool recovery, Mon/);
  await phone.goOnline();
  await phone.losesSightOf("Saved offline");
  expect((await club.athlete.ok("GET", "/session-loads")).loads).toMatchObject([{ rpe: 7 }]);
});

test("an answer that cannot be understood asks for an update, at sign-in too, until one can be", async () => {
  const club = await openClub();
  const phone = await openPhone(club);
  await alterAnswers(phone, /^\/auth\/login/, reshaped);
  await phone.field("E-mail").fill(club.coach.email);
  await phone.field("Password").fill(club.coach.password);
  await phone.button("Sign in").click();
  await phone.sees("Update the app");
  expect(await phone.text(UNREACHABLE).count()).toBe(0);

  await phone.context.unrouteAll({ behavior: "wait" });
  await alterAnswers(phone, /^\/dashboard/, reshaped);
  await phone.signIn(club.coach);

  await phone.sees("Update the app. This version cannot read the server's answer.");
  // The other calls are understood, and must not take the banner away.
  await phone.tab("Sessions").click();
  await phone.sees("No sessions yet");
  await phone.sees("The server is newer than this app.");
  expect(await phone.text(UNREACHABLE).count()).toBe(0);

  await phone.context.unrouteAll({ behavior: "wait" });
  await phone.tab("Dashboard").click();
  await card(phone).waitFor();
  await phone.losesSightOf("Update the app");
});

test("a check-in whose answer cannot be understood stays on the phone and says why", async () => {
  const club = await openClub();
  const phone = await openPhone(club);
  await alterAnswers(phone, /^\/wellness|\/metrics$/, reshaped);
  await phone.signIn(club.athlete);
  await phone.tab("History").click();
  await phone.sees("This version cannot read the server's answer.");

  await phone.tab("Check-in").click();
  await checkIn(phone, [4, 4, 4, 4, 4]);
  await phone.sees("Your save is kept on this device until then.");
  await phone.restart();
  await phone.sees("Your save is kept on this device until then.");
  expect(await phone.text(UNREACHABLE).count()).toBe(0);

  await phone.context.unrouteAll({ behavior: "wait" });
  await phone.wake();
  await phone.losesSightOf("Update the app");
  expect(await club.entries()).toMatchObject([{ total: 20 }]);
});
