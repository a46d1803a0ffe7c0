import { inviteLink } from "@athlete-monitor/domain/links";
import type { Locator } from "playwright-core";
import { expect, test } from "vitest";
import { dialogButton, openSetting } from "../staff/screens";
import { fillJoinForm, inviteCode, NEWCOMER } from "../support/joining";
import type { Fate } from "../support/network";
import type { Phone } from "../support/phone";
import { useClub } from "../support/useClub";

// The server's tests repeat every write over HTTP. These are the cases in which the screen has a part.

const openClub = useClub({ serviceWorkers: "block" });

const UNREACHABLE = "Check your connection";

/** Loses the reply to the first try of the write, which the app must then repeat by itself. */
const loseFirstReply = ({ network }: Phone, write: string) => {
  network.fate = (call) =>
    call.startsWith(write) && network.count(write) === 1 ? "loseReply" : "pass";
};

/** The signal goes once the server has the write, and is back as the user taps again. */
const tapAgainAfterOutage = async (phone: Phone, button: Locator, write: string, reply: Fate) => {
  let stage: "before" | "outage" | "tapAgain" | "after" = "before";
  phone.network.fate = (call) => {
    if (stage === "before" && call.startsWith(write)) {
      stage = "outage";
      phone.network.silenceStreams();
      return reply;
    }
    if (stage === "tapAgain" && call.startsWith(write)) stage = "after";
    // A tap may read the configuration before it writes.
    const passes = stage === "before" || stage === "after" || call === "GET /config";
    return passes ? "pass" : "cut";
  };
  await button.click();
  await phone.sees(UNREACHABLE);
  await button.and(phone.page.locator(":not([aria-busy=true])")).waitFor();
  stage = "tapAgain";
  await button.click();
};

const expectRepeatedWithNoError = async (phone: Phone, write: string) => {
  await expect.poll(() => phone.network.count(write)).toBeGreaterThan(1);
  await phone.losesSightOf(UNREACHABLE);
  const refusal = phone.text(/no longer have|already (used|has|in a)|is kept for you/);
  expect(await refusal.allTextContents()).toEqual([]);
};

test("a sign-up by invite that is tapped again after an outage makes one member, who gets in", async () => {
  const club = await openClub({ athletes: 0 });
  const phone = await club.openPhone({ path: inviteLink("", await inviteCode(club)) });
  await fillJoinForm(phone);
  await tapAgainAfterOutage(phone, phone.button("Join"), "POST /auth/signup", "loseReply");

  await phone.sees("How did you sleep?");
  await expectRepeatedWithNoError(phone, "POST /auth/signup");
  const { members } = await club.coach.ok("GET", "/members");
  expect(members.map(({ displayName }) => displayName).sort()).toEqual([NEWCOMER.name, "Coach"]);
});

test("a new team opens on a second tap if the signal went before /me, and is deleted with no reply", async () => {
  const club = await openClub({ athletes: 0 });
  const owner = await club.server.signUp();
  const phone = await club.openPhone({ as: owner });
  await phone.tab("Create a team").click();
  await phone.field("Team name").fill("Seniors");
  await phone.field("Sport").fill("Rugby");
  await tapAgainAfterOutage(phone, phone.button("Create team"), "POST /teams", "pass");

  await phone.tab("Dashboard").waitFor();
  await expectRepeatedWithNoError(phone, "POST /teams");
  expect(await owner.ok("GET", "/me")).toMatchObject({ team: { name: "Seniors" } });

  await openSetting(phone, "Delete team");
  await phone.field("Team name").fill("Seniors");
  loseFirstReply(phone, "DELETE /teams/");
  await dialogButton(phone, "Delete team").click();
  await phone.tab("Create a team").waitFor();
  await expectRepeatedWithNoError(phone, "DELETE /teams/");
  expect(await owner.ok("GET", "/me")).toMatchObject({ team: null });
});

test("an athlete changes name, address and password and leaves, and the last two succeed with their replies lost", async () => {
  const club = await openClub();
  const { password: old } = club.athlete;
  const email = "right@example.test";
  const password = "another long password";
  const phone = await club.openPhone({ as: club.athlete });
  await openSetting(phone, /^Athlete 01/);
  await club.coach.ok("PUT", `/members/${club.athlete.id}/name`, { displayName: "Athlete 50" });
  await expect.poll(() => phone.field("Name").inputValue()).toBe("Athlete 50");
  await phone.field("Name").fill(" Athlete 99 ");
  await dialogButton(phone, "Save").click();
  await phone.button(/^Athlete 99/).waitFor();

  await phone.button("Change e-mail address").click();
  await phone.field("New e-mail").fill(email);
  await phone.field("Current password").fill(old);
  await dialogButton(phone, "Save").click();
  await phone.button(/right@example.test/).waitFor();

  await phone.button("Change password").click();
  await phone.field("Current password").fill("not the password");
  await phone.field("New password").fill(password);
  await dialogButton(phone, "Save").click();
  await phone.sees("That is not your current password");
  phone.network.calls.length = 0;
  await phone.field("Current password").fill(old);
  loseFirstReply(phone, "POST /me/password");
  await dialogButton(phone, "Save").click();
  await phone.sees("Password changed");
  await expectRepeatedWithNoError(phone, "POST /me/password");
  const signIn = await club.server.inject("POST", "/auth/login", { body: { email, password } });
  expect(signIn.body.user.displayName).toBe("Athlete 99");

  await openSetting(phone, "Leave team");
  const leave = dialogButton(phone, "Leave team");
  await tapAgainAfterOutage(phone, leave, "DELETE /members/", "loseReply");

  await phone.sees("Join a team");
  await expectRepeatedWithNoError(phone, "DELETE /members/");
  const me = await club.server.inject("GET", "/me", { token: signIn.body.accessToken });
  expect(me.body).toMatchObject({ team: null });
});
