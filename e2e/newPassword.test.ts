import { expect, test } from "vitest";
import { issueLink } from "../server/src/magicLink/links";
import { dialogButton } from "./staff/screens";
import { accessFaults } from "./support/axe";
import { sliderScores } from "./support/checkIn";
import { follow, followInOpenTab } from "./support/joining";
import { SMALL_PHONE, type Phone, type PhoneOptions } from "./support/phone";
import { useClub } from "./support/useClub";
import { MONDAY, type Club } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

const NEW_PASSWORD = "another long password";

const mailedToken = ({ server, athlete }: Club) =>
  server.context.transact((trx) => issueLink(trx, athlete.email, server.now()));
const coachsCode = async ({ coach, athlete }: Club) =>
  (await coach.ok("POST", `/members/${athlete.id}/sign-in-code`)).code;

const linkTo = (token: string) => `/app/#sign-in=${token}`;

const spend = async (phone: Phone, token: string) => {
  await follow(phone, linkTo(token));
  await phone.button("Sign in here").click();
};

const spendOnNewPhone = async (club: Club, token: string, options?: PhoneOptions) => {
  const phone = await club.openPhone({ ...options, path: linkTo(token) });
  await phone.button("Sign in here").click();
  return phone;
};

const expectPasswordSet = async ({ server, athlete: { email } }: Club, phone: Phone) => {
  await phone.sees("Password changed");
  await dialogButton(phone, "OK").click();
  const body = { email, password: NEW_PASSWORD };
  expect((await server.inject("POST", "/auth/login", { body })).status).toBe(200);
  expect(await sliderScores(phone)).toHaveLength(5);
};

const setPassword = async (club: Club, phone: Phone) => {
  await phone.field("New password").fill(NEW_PASSWORD);
  await dialogButton(phone, "Save").click();
  await expectPasswordSet(club, phone);
};

test("a first link says that the password is gone, and asks at each launch until there is one", async () => {
  const club = await openClub();
  const phone = await spendOnNewPhone(club, await mailedToken(club));
  await phone.sees("removed your old password");
  expect(await accessFaults(phone.page)).toEqual([]);
  await dialogButton(phone, "Not now").click();
  await phone.losesSightOf("Choose a new password");

  await club.travelTo(`${MONDAY}T11:00:00Z`);
  await phone.restart();
  await phone.sees("removed your old password");
  await setPassword(club, phone);
});

test("a code's maker is named after a later link, a reload and a failed fetch, in a form that names the account", async () => {
  const club = await openClub();
  const body = { token: await coachsCode(club) };
  await club.server.inject("POST", "/auth/magic-link/redeem", { body });
  const phone = await spendOnNewPhone(club, await mailedToken(club), {
    viewport: SMALL_PHONE,
    colorScheme: "dark",
  });
  await phone.sees("A sign-in code made by Coach opened this account");
  const account = phone.page.getByRole("dialog").locator("input[autocomplete=username]");
  expect(await account.inputValue()).toBe(club.athlete.email);

  // The question that the link left must not hide a later code's.
  await spend(phone, await coachsCode(club));
  await phone.sees("You signed in with a code made by Coach");
  expect(await accessFaults(phone.page)).toEqual([]);

  const read = "GET /me/password-reset";
  const nextRead = phone.network.count(read) + 1;
  phone.network.fate = (call) =>
    call === read && phone.network.count(read) === nextRead ? "serverError" : "pass";
  await phone.restart();
  await phone.sees("a code made by Coach");
  await setPassword(club, phone);
});

test("a link used while signed in offers a new password, and says when its 15 minutes are over", async () => {
  const club = await openClub();
  const phone = await club.openPhone({ as: club.athlete });
  await followInOpenTab(phone, linkTo(await mailedToken(club)));
  await phone.button("Sign in here").click();
  await phone.sees("You signed in with a link");
  await phone.field("New password").fill(NEW_PASSWORD);
  await club.travelTo(`${MONDAY}T07:30:00Z`);
  await phone.wake();
  await dialogButton(phone, "Save").click();
  await phone.sees("Your current password is needed now");
  expect(await accessFaults(phone.page)).toEqual([]);
  await phone.field("Current password").fill(club.athlete.password);
  await dialogButton(phone, "Save").click();
  await phone.sees("Password changed");
  expect(await accessFaults(phone.page)).toEqual([]);
  await expectPasswordSet(club, phone);
});
