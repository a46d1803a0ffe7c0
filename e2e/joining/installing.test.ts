import { inviteLink, signInLink } from "@athlete-monitor/domain/links";
import { expect, test } from "vitest";
import { accessFaults } from "../support/axe";
import { checkIn } from "../support/checkIn";
import { fillJoinForm, follow, inviteCode } from "../support/joining";
import type { Phone } from "../support/phone";
import { useClub } from "../support/useClub";
import type { Club } from "../support/world";

const openClub = useClub({ serviceWorkers: "block" });

const IPHONE =
  "Mozilla/5.0 (iPhone; CPU iPhone OS 18_6 like Mac OS X) AppleWebKit/605.1.15 " +
  "(KHTML, like Gecko) Version/26.0 Mobile/15E148 Safari/604.1";

/** Chromium, with what a page can see of an iPhone. Each has storage of its own, as there. */
const openIphone = (club: Club, place: "tab" | "installed", link = "/app/") => {
  const { pathname, hash } = new URL(link, club.server.url);
  return club.openPhone({
    userAgent: IPHONE,
    permissions: ["clipboard-read", "clipboard-write"],
    path: pathname + hash,
    prepare: (context) =>
      context.addInitScript(
        place === "tab"
          ? "navigator.standalone = false; delete window.Notification"
          : "navigator.standalone = true",
      ),
  });
};

/** Where the installed app would start, by the browser's own reading of the page's manifest. */
const startAddress = async ({ context, page }: Phone) => {
  const devTools = await context.newCDPSession(page);
  const { manifest, errors } = await devTools.send("Page.getAppManifest");
  expect(errors).toEqual([]);
  return manifest.startUrl!;
};

const copied = async (phone: Phone, button: string) => {
  await phone.button(button).click();
  await phone.button("Copied").waitFor();
  return phone.page.evaluate(() => navigator.clipboard.readText());
};

const paste = async (phone: Phone, text: string) => {
  await phone.button("Paste a link or code").click();
  await phone.field("Link or code").fill(text);
  await phone.button("Continue").click();
};

const join = async (phone: Phone) => {
  await fillJoinForm(phone);
  await phone.button("Join").tap();
  await phone.sees("How did you sleep?");
};

test("an iPhone's tab says to install first, and the installed app starts on the invite, once", async () => {
  const club = await openClub({ athletes: 0 });
  const tab = await openIphone(club, "tab", inviteLink("", await inviteCode(club)));
  await tab.sees(club.team.name);
  await tab.sees("Add to Home Screen");
  expect(await tab.page.getByRole("textbox").count()).toBe(0);
  expect(await accessFaults(tab.page)).toEqual([]);

  // WebKit keeps the first manifest that it finds, so the page must arrive with none.
  expect(await (await fetch(`${club.server.url}/app/`)).text()).not.toContain("manifest");
  const manifest = tab.page.locator("link[rel=manifest]");
  expect(await manifest.getAttribute("crossorigin")).toBe("use-credentials");

  const start = await startAddress(tab);
  const installed = await openIphone(club, "installed", start);
  await installed.sees(club.team.name);
  await join(installed);
  expect((await club.coach.ok("GET", "/dashboard")).cards).toHaveLength(1);

  const previews = installed.network.count("POST /join/preview");
  await follow(installed, start);
  await installed.sees("How did you sleep?");
  await installed.tab("Settings").tap();
  await installed.button("Sign out").tap();
  await installed.sees("Daily check-ins");
  await follow(installed, start);
  await installed.sees("Daily check-ins");
  expect(installed.network.count("POST /join/preview")).toBe(previews);
});

test("an installed app that starts without the invite takes it pasted, and a sign-in link too", async () => {
  const club = await openClub();
  const tab = await openIphone(club, "tab", inviteLink("", await inviteCode(club)));
  const installed = await openIphone(club, "installed");
  await paste(installed, await copied(tab, "Copy the invite"));
  await installed.sees(club.team.name);
  await join(installed);

  const { code } = await club.coach.ok("POST", `/members/${club.athlete.id}/sign-in-code`);
  await follow(tab, signInLink("", code));
  await installed.tab("Settings").tap();
  await installed.button("Sign out").tap();
  await paste(installed, await copied(tab, "Copy the link"));
  await installed.button("Sign in here").click();
  await installed.sees("How did you sleep?");
});

test("someone who will not install joins in the tab, whose Settings say how to get reminders", async () => {
  const club = await openClub({ athletes: 0 });
  const tab = await openIphone(club, "tab");
  await tab.tab("Create account").tap();
  await tab.sees("Add to Home Screen");
  expect(await tab.page.getByRole("textbox").count()).toBe(0);

  await follow(tab, inviteLink("", await inviteCode(club)));
  await tab.button("Continue in the browser").tap();
  await join(tab);
  await tab.tab("Settings").tap();
  await tab.sees("notifications work only in the app on the Home Screen");
  await tab.sees("Add to Home Screen");
  expect(await tab.text("this device's settings").count()).toBe(0);
});

test("Chrome's install prompt waits for a first check-in, and stays in Settings", async () => {
  const club = await openClub({ serviceWorkers: "allow" });
  const phone = await club.openPhone({ as: club.athlete, permissions: ["notifications"] });
  const offerPrompt = () =>
    phone.page.evaluate(`!dispatchEvent(Object.assign(
      new Event("beforeinstallprompt", { cancelable: true }),
      { prompt: async () => void (window.prompts = (window.prompts ?? 0) + 1) },
    ))`);
  expect(await offerPrompt(), "Chrome's own bar is held back").toBe(true);
  await checkIn(phone, [4, 4, 4, 4, 4]);
  await phone.button("Install").tap();
  await phone.losesSightOf("Put the app on your home screen?");

  await offerPrompt();
  await phone.tab("Settings").tap();
  await phone.button("Install the app").tap();
  await phone.losesSightOf("Install the app");
  expect(await phone.page.evaluate("window.prompts")).toBe(2);
});
