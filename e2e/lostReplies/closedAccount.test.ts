import { expect, test } from "vitest";
import { dialogButton, openSetting, checkbox } from "../staff/screens";
import { checkIn } from "../support/checkIn";
import { readDisk } from "../support/disk";
import { useClub } from "../support/useClub";

const openClub = useClub({ serviceWorkers: "block" });

/** An athlete with an unsent check-in asks to close the account, and then the signal goes. */
const askInVain = async (request: "loseReply" | "cut") => {
  const club = await openClub();
  const phone = await club.openPhone({ as: club.athlete });
  let hasAsked = false;
  phone.network.fate = (call) => {
    if (call.startsWith("GET /app/")) return "pass";
    if (hasAsked || call.startsWith("PUT")) return "cut";
    hasAsked = call === "POST /deletion-requests";
    return hasAsked ? request : "pass";
  };
  await checkIn(phone, [3, 3, 3, 3, 3]);
  await openSetting(phone, "Request deletion of my data");
  await checkbox(phone, "Close my account too").click();
  await dialogButton(phone, "Delete my data").click();
  await phone.sees("Check your connection");
  const stored = async () => JSON.stringify(await readDisk(phone));
  expect(await stored()).toContain("sleepHours");
  return { club, phone, stored };
};

test.for(["stays open", "is restarted"])(
  "an account closed with no reply gives its receipt and wipes the phone, when the app %s",
  async (app) => {
    const { phone, stored } = await askInVain("loseReply");
    if (app === "is restarted") await phone.restart();
    phone.network.become("pass");
    await phone.wake();
    await phone.sees("your account closed");
    expect(await phone.text("Anything not yet sent").count()).toBe(0);
    await expect.poll(stored).not.toMatch(/sleepHours|Athlete 01|accessToken/);
  },
);

test("a request that never arrived closes nothing, when the sign-in then ends for another reason", async () => {
  const { club, phone, stored } = await askInVain("cut");
  const { password } = club.athlete;
  await club.athlete.ok("POST", "/me/password", {
    currentPassword: password,
    newPassword: `${password}!`,
  });
  phone.network.become("pass");
  await phone.wake();
  await phone.sees("Please sign in again");
  expect(await phone.text("Deletion request received").count()).toBe(0);
  expect(await stored()).toContain("sleepHours");
  expect((await club.athlete.ok("GET", "/deletion-requests")).requests).toEqual([]);
});
