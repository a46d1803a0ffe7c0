import { inviteLink } from "@athlete-monitor/domain/links";
import { expect, test } from "vitest";
import { PASSWORD } from "../../server/test/support/person";
import { accessFaults } from "../support/axe";
import { NEWCOMER, fillJoinForm, follow, inviteCode } from "../support/joining";
import { useClub } from "../support/useClub";
import type { Club } from "../support/world";

const openClub = useClub({ serviceWorkers: "block" });

const CHECK_IN = "How did you sleep?";

const invited = (club: Club, code: string) => club.openPhone({ path: inviteLink("", code) });

test("the form is there with no signal, and someone whose address is taken signs in from it and joins with one more tap", async () => {
  const club = await openClub({ serviceWorkers: "allow" });
  const user = await club.server.signUp();
  const phone = await invited(club, await inviteCode(club));
  await phone.sees(club.team.name);
  await phone.goOffline();
  await phone.page.reload();
  await phone.sees("Can't reach the server");
  await fillJoinForm(phone, user.email);
  await phone.goOnline();
  await phone.sees(club.team.name);
  await phone.losesSightOf("Can't reach the server");
  await phone.button("Join").click();
  await phone.sees("already has an account");
  expect(await accessFaults(phone.page)).toEqual([]);

  await phone.button("I already have an account").click();
  await phone.sees("your invite opens again");
  expect(await phone.field("E-mail").inputValue()).toBe(user.email);
  await phone.signIn(user);
  await phone.sees(`You are signed in as ${user.displayName}`);
  expect(await accessFaults(phone.page)).toEqual([]);
  await phone.button("Join").click();
  await phone.sees(CHECK_IN);
  expect(await phone.page.getByRole("dialog").count()).toBe(0);
});

test("a member's links are not used and say why, and after a removal only a new link joins again", async () => {
  const club = await openClub();
  const own = await inviteCode(club);
  const phone = await club.openPhone({ as: club.athlete });
  await follow(phone, inviteLink("", own));
  await phone.sees(CHECK_IN);
  await expect.poll(() => phone.page.url()).not.toContain(own);
  expect(await phone.page.getByRole("dialog").count()).toBe(0);

  const forStaff = await club.coach.ok("POST", "/invites", { role: "staff" });
  await follow(phone, inviteLink("", forStaff.code));
  await phone.sees("This invite is for staff");
  await phone.button("OK").click();

  const coach = await club.server.signUp();
  await coach.ok("POST", "/teams", { name: "Rowing Eight", sport: "Rowing", timezone: "UTC" });
  await follow(phone, inviteLink("", await inviteCode({ coach })));
  await phone.sees("This invite is for Rowing Eight");
  await phone.button("OK").click();

  await follow(phone, inviteLink("", "WRONG1"));
  await phone.sees("This invite no longer works");
  expect(phone.network.calls).not.toContain("POST /join");

  await phone.kill();
  const older = await inviteCode(club);
  await club.coach.ok("DELETE", `/members/${club.athlete.id}`);
  await follow(phone, inviteLink("", older));
  await phone.button("Join").click();
  await phone.sees("This code is from before you left the team");
  await follow(phone, inviteLink("", await inviteCode(club)));
  await phone.button("Join").click();
  await phone.sees(CHECK_IN);
});

test("a code that dies under the form makes no account, and a dead one shows no form", async () => {
  const club = await openClub();
  const code = await inviteCode(club);
  const phone = await invited(club, code);
  await fillJoinForm(phone);
  await (await club.server.signUp()).ok("POST", "/join", { code });
  await phone.button("Join").click();
  await phone.sees("Ask your coach for a new one");
  expect(await phone.field("Your name").inputValue()).toBe(NEWCOMER.name);
  const body = { email: NEWCOMER.email, password: PASSWORD };
  expect((await club.server.inject("POST", "/auth/login", { body })).status).toBe(401);

  await phone.page.reload();
  await phone.sees("If you have joined already, sign in");
  expect(await accessFaults(phone.page)).toEqual([]);
  await phone.button("Go to sign-in").click();
  await phone.sees("Daily check-ins");
  expect(phone.page.url()).not.toContain(code);
});

test("a mistyped code can be put right, the phone app gets it with its server, and an address goes as typed", async () => {
  const club = await openClub();
  const phone = await club.openPhone();
  await phone.button("Paste a link or code").click();
  await phone.field("Link or code").fill("wrong1");
  await phone.button("Continue").click();
  await phone.sees("Code not valid");
  expect(await phone.field("Link or code").inputValue()).toBe("wrong1");
  expect(await accessFaults(phone.page)).toEqual([]);
  const code = await inviteCode(club);
  await phone.field("Link or code").fill(code.toLowerCase());
  await phone.button("Continue").click();
  await phone.sees(club.team.name);

  await phone.page.evaluate("window.open = (url) => void (window.opened = url)");
  await phone.button("Open in the phone app").click();
  expect(await phone.page.evaluate("window.opened")).toBe(
    `athletemonitor://join?code=${code}&server=${encodeURIComponent(phone.network.url)}`,
  );

  await fillJoinForm(phone, "");
  expect(await phone.field("E-mail").evaluate((input) => input.inputMode)).toBe("email");
  await phone.field("E-mail").pressSequentially("user@müllerstraße.test");
  const answered = phone.page.waitForResponse("**/auth/signup");
  await phone.button("Join").click();
  expect((await (await answered).json()).user.email).toBe(
    `user@${new URL("https://müllerstraße.test").host}`,
  );
});
