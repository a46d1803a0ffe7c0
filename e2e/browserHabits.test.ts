import { expect, test } from "vitest";
import { answers } from "../server/test/support/records";
import { card, dialogButton, openSetting } from "./staff/screens";
import type { Phone } from "./support/phone";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

const HEBREW_NAME = "דוד לוי";

const dialog = ({ page }: Phone, name?: string) => page.getByRole("dialog", { name });

/** Presses Back, and waits until the app has undone the step. */
const backIsUndone = ({ page }: Phone) =>
  page.evaluate(`new Promise((resolve) => {
    const { key } = navigation.currentEntry;
    navigation.addEventListener("currententrychange", () => {
      if (navigation.currentEntry.key === key) resolve();
    });
    history.back();
  })`);

const openReply = async (name = "Coach") => {
  const club = await openClub();
  await club.coach.ok("PATCH", "/me", { displayName: name });
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answers(20, { painAreas: ["knee_left"] }));
  const phone = await club.openPhone({ as: club.coach });
  await card(phone).getByRole("button", { name: "Reply" }).click();
  return phone;
};

test("Back and Escape close the top dialog only, and ask first about what was typed", async () => {
  const phone = await openReply();
  const reply = phone.field("Your reply");
  await reply.fill("Rest");
  // An input method's Escape, as Chromium and as Safari report it.
  for (const composing of [{ isComposing: true }, { keyCode: 229 }]) {
    await reply.dispatchEvent("keydown", { key: "Escape", ...composing });
    await reply.pressSequentially(" now");
    expect(await phone.text("Leave without saving?").count()).toBe(0);
  }

  // On the first screen, from which Back would leave the app.
  await backIsUndone(phone);
  await dialog(phone, "Leave without saving?").waitFor();
  await backIsUndone(phone);
  await phone.losesSightOf("Leave without saving?");
  expect(await reply.inputValue()).toContain("Rest");
  await reply.press("Escape");
  await dialogButton(phone, "Discard and leave").click();

  await openSetting(phone, "Change password");
  await phone.field("Current password").fill("half of it");
  await backIsUndone(phone);
  await dialogButton(phone, "Discard and leave").click();
  await phone.button("Roster").click();
  await phone.button(/^Athlete 01/).click();
  await dialog(phone).waitFor();
  await backIsUndone(phone);
  await dialog(phone).waitFor({ state: "detached" });
  expect(phone.page.url()).toMatch(/\/roster$/);

  // With nothing open, each Back is one screen, and the last leaves the app.
  await phone.page.goBack();
  await phone.button("Change password").waitFor();
  await phone.page.goBack();
  await card(phone).waitFor();
  await phone.page.evaluate("history.back()");
  await phone.page.waitForURL("about:blank");
});

test("a right-to-left name turns no sentence, and a refused Copy shows its text", async () => {
  const phone = await openReply(HEBREW_NAME);
  await phone.field("Your reply").fill("Rest today.");
  await dialogButton(phone, "Send reply").click();
  const line = card(phone).getByText(`${HEBREW_NAME} replied · Rest today.`, { exact: true });
  const lefts = await line.evaluate((element) => {
    const texts = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const found = [];
    while (texts.nextNode()) {
      const range = new Range();
      range.selectNode(texts.currentNode);
      found.push(range.getBoundingClientRect().left);
    }
    return found;
  });
  expect(lefts.length).toBeGreaterThan(1);
  expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));

  await phone.page.evaluate(`navigator.clipboard.writeText = () =>
    Promise.reject(new DOMException("Write permission denied", "NotAllowedError")); 0`);
  await phone.button("Copy availability").click();
  expect(await phone.field("Text to copy").inputValue()).toContain("Available");
  await dialogButton(phone, "OK").click();
  expect(await phone.text(/Copied|permission denied/).count()).toBe(0);
});

test("no keyboard covers the comment, a failed duty leaves the screens working, and a failed start says so", async () => {
  const club = await openClub();
  const phone = await club.openPhone({ as: club.athlete, viewport: { width: 844, height: 390 } });
  await phone.button(/comment/i).click();
  const comment = phone.field(/^Comment/);
  await comment.fill("My knee");
  await phone.page.setViewportSize({ width: 844, height: 150 });
  const isUncovered = () =>
    comment.evaluate((field) => {
      const { left, top, bottom } = field.getBoundingClientRect();
      return [top + 2, bottom - 2].every((y) => document.elementFromPoint(left + 20, y) === field);
    });
  await expect.poll(isUncovered).toBe(true);

  await phone.page.setViewportSize({ width: 844, height: 390 });
  await phone.button("Submit").waitFor();
  await phone.tab("History").waitFor();

  await phone.context.addInitScript(`window.BroadcastChannel = new Proxy(BroadcastChannel, {
    construct(target, [name]) {
      if (name === "reminder-opened") throw new Error("No channel here");
      return new target(name);
    },
  })`);
  await phone.page.reload();
  await phone.sees("No channel here");
  await phone.sees("How did you sleep?");

  await phone.page.route("**/*.js", (route) => route.abort());
  await phone.page.reload();
  const shown = await phone.page.evaluate(() => {
    for (const animation of document.getAnimations()) animation.finish();
    const { content, visibility } = getComputedStyle(document.getElementById("root")!, "::before");
    return visibility === "visible" && content;
  });
  expect(shown).toContain("Athlete Monitor has not started");
});
