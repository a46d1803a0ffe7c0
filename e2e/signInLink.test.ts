import { expect, onTestFinished, test } from "vitest";
import { startMailServer } from "../server/test/support/mailServer";
import { sliderScores } from "./support/checkIn";
import { followInOpenTab } from "./support/joining";
import { useClub } from "./support/useClub";

const openClub = useClub({ serviceWorkers: "block" });

test("a link by e-mail signs in once, and only after a tap", async () => {
  const mail = await startMailServer();
  onTestFinished(mail.close);
  const club = await openClub({ env: { SMTP_URL: mail.url, MAIL_FROM: "monitor@example.test" } });
  const phone = await club.openPhone();
  await phone.button("Forgot your password?").click();
  await phone.button("E-mail me a sign-in link").waitFor();
  await phone.field("E-mail").fill(club.athlete.email);
  await phone.button("E-mail me a sign-in link").click();
  await phone.sees("Check your e-mail");

  const { pathname, hash } = new URL((await mail.waitForMail(club.athlete.email)).link);
  phone.page = await phone.openTab(pathname + hash);
  await phone.sees("Sign in with this link?");
  expect(phone.page.url()).not.toContain(hash);
  expect(phone.network.count("POST /auth/magic-link/redeem")).toBe(0);
  await phone.button("Sign in here").click();
  await phone.button("Not now").click();
  expect(await sliderScores(phone)).toHaveLength(5);

  await followInOpenTab(phone, hash);
  await phone.button("Sign in here").click();
  await phone.sees("This link has expired or was already used");
});

test("without a mail server the app says to ask the coach, and takes the coach's code", async () => {
  const club = await openClub();
  const phone = await club.openPhone();
  await phone.button("Forgot your password?").click();
  await phone.sees("Ask your coach for a sign-in code");
  expect(await phone.field("E-mail").count()).toBe(0);

  const { code } = await club.coach.ok("POST", `/members/${club.athlete.id}/sign-in-code`);
  await phone.field("Link or code").fill(code.slice(0, -1));
  await phone.button("Continue").click();
  await phone.sees("This is not a whole link or code");
  await phone.field("Link or code").fill(code.toLowerCase());
  await phone.button("Continue").click();
  await phone.button("Sign in here").click();
  await phone.sees("How did you sleep?");
});
