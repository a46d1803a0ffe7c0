import { expect, test } from "vitest";
import { answers, cardOf, markCard } from "../../server/test/support/records";
import { accessFaults } from "../support/axe";
import type { Phone } from "../support/phone";
import { useClub } from "../support/useClub";
import { MONDAY } from "../support/world";
import {
  LAPTOP,
  card,
  cardNames,
  freeDialogButton,
  markButton,
  openAthlete,
  undoButton,
} from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

const KNEE = { painAreas: ["knee_left"] };
const HEAD = { painAreas: ["head"] };
const TODAY = `/wellness/${MONDAY}`;

/** Athletes 01 and 02 are in pain, and 03 is fine. */
const openMorning = async (first: object = KNEE) => {
  const club = await openClub({ athletes: 3 });
  for (const [index, said] of [first, KNEE, {}].entries()) {
    await club.athletes[index].ok("PUT", TODAY, answers(20, said));
  }
  const phone = await club.openPhone({ as: club.coach });
  await markButton(phone).tap({ trial: true });
  const { x, y, width, height } = (await markButton(phone).boundingBox())!;
  const news = () =>
    Promise.all(club.athletes.map(async (athlete) => (await cardOf(club.coach, athlete)).isNew));
  // At the right, which is where Undo appears.
  return { club, phone, news, thumb: { x: x + width - 24, y: y + height / 2 } };
};

/**
 * Presses what is under each thumb `gapMs` after the next tap, or after `text` appears. It is timed
 * in the page, where a busy machine cannot stretch the gap. Gives a way to await what it pressed.
 */
const pressAfter = async (
  { page }: Phone,
  thumbs: { x: number; y: number }[],
  gapMs: number,
  text?: string,
) => {
  await page.evaluate(`void (window.pressed = new Promise((resolve) => {
    const text = ${JSON.stringify(text ?? null)};
    const press = () => setTimeout(() => resolve(${JSON.stringify(thumbs)}.map(({ x, y }) => {
      const target = document.elementFromPoint(x, y);
      const name = target.closest("[role=group]").ariaLabel + ": " + target.closest("button")?.textContent;
      target.click();
      return name;
    }).join()), ${gapMs});
    if (text === null) return addEventListener("click", press, { once: true, capture: true });
    new MutationObserver((_, observer) => {
      if (!document.body.textContent.includes(text)) return;
      observer.disconnect();
      press();
    }).observe(document, { subtree: true, childList: true, characterData: true });
  }))`);
  return () => page.evaluate<string>("window.pressed");
};

const writes = ({ network }: Phone) => network.calls.filter((call) => call.endsWith("/seen"));

test("a card is marked once by a double tap, Undo takes back a mark or a talk, and news then rises above it", async () => {
  const { club, phone, news, thumb } = await openMorning({
    ...KNEE,
    wantsToTalk: true,
    comment: "Fell",
  });
  await markCard(await club.server.join(club.coach, "Physio", "staff"), club.athlete);
  await card(phone).getByText("Seen by Physio").waitFor();
  expect(await card(phone).textContent()).not.toMatch(/Fell|New/);
  await card(phone).getByRole("img", { name: "Left a comment" }).waitFor();
  expect(await news()).toEqual([false, true, false]);

  await undoButton(phone).tap();
  await card(phone).getByText("“Fell”").waitFor();
  expect(await news()).toEqual([true, true, false]);

  // The mark takes a line off the card.
  await markButton(phone).tap({ trial: true });
  const writesBefore = writes(phone).length;
  const next = await markButton(phone, "Athlete 02").boundingBox();
  const pressed = await pressAfter(phone, [thumb], 300);
  await phone.page.touchscreen.tap(thumb.x, thumb.y);
  expect(await pressed()).toMatch(/^Athlete 01: (Undo|Mark seen)$/);

  await undoButton(phone).waitFor();
  expect(await markButton(phone, "Athlete 02").boundingBox()).toEqual(next);
  await undoButton(phone).tap({ trial: true });
  expect(writes(phone)).toHaveLength(writesBefore + 1);
  expect(await news()).toEqual([false, true, false]);

  await card(phone).getByText("Wants to talk · Ongoing").waitFor();
  await card(phone).getByRole("button", { name: "We talked", exact: true }).tap();
  await card(phone)
    .getByText(/Coach talked with them · 07:0\d/)
    .waitFor();
  expect(await card(phone).textContent()).not.toContain("Wants to talk");
  await card(phone).getByRole("button", { name: "Undo We talked" }).tap();
  await card(phone).getByText("Wants to talk").waitFor();

  // The order holds while a hand is on the list.
  await phone.page.evaluate(`window.hand = setInterval(() => document.querySelector("[role=group]")
    .dispatchEvent(new PointerEvent("pointermove", { bubbles: true })), 100)`);
  await club.athletes[2].ok("PUT", TODAY, answers(20, HEAD));
  await card(phone, "Athlete 03").getByText("Head").waitFor();
  expect(await cardNames(phone)).toEqual(["Athlete 01", "Athlete 02", "Athlete 03"]);

  await phone.page.evaluate("clearInterval(window.hand)");
  await expect.poll(() => cardNames(phone)).toEqual(["Athlete 03", "Athlete 02", "Athlete 01"]);
});

test("a card that has just moved or changed is not marked unseen, by a tap or by a second Enter", async () => {
  const { club, phone, news, thumb } = await openMorning();
  // The second thumb is on the next card's button, where the first card's is about to be pushed.
  const { x, y, height } = (await markButton(phone, "Athlete 02").boundingBox())!;
  const pressed = await pressAfter(phone, [thumb, { x: x + 24, y: y + height / 2 }], 200, "Head");
  await club.athletes[2].ok("PUT", TODAY, answers(20, HEAD));
  expect(await pressed()).toBe("Athlete 03: Mark seen,Athlete 01: Mark seen");

  await markButton(phone, "Athlete 03").tap({ trial: true });
  expect(writes(phone)).toEqual([]);
  expect(await news()).toEqual([true, true, true]);

  const pressedAgain = await pressAfter(phone, [thumb], 200, "Cannot train");
  await club.athletes[2].ok("PUT", TODAY, answers(20, { ...HEAD, canTrain: "no" }));
  expect(await pressedAgain()).toBe("Athlete 03: Mark seen");
  await markButton(phone, "Athlete 03").tap({ trial: true });
  expect(writes(phone)).toEqual([]);

  await card(phone, "Athlete 03").getByRole("button", { name: "Reply" }).tap();
  await phone.field("Your reply").fill("Rest today");
  await club.athletes[2].ok("PUT", TODAY, answers(20, { painAreas: ["neck"], wantsToTalk: true }));
  // Timed in the page, where a busy machine cannot stretch the gap.
  await phone.page.evaluate(`void (window.pressed = new Promise((resolve) => {
    const enter = new KeyboardEvent("keydown", { key: "Enter", bubbles: true });
    new MutationObserver((_, observer) => {
      if (!document.body.textContent.includes("Not sent")) return;
      observer.disconnect();
      setTimeout(() => resolve(document.querySelector("textarea").dispatchEvent(enter)), 150);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  }))`);
  await phone.field("Your reply").press("Enter");
  await phone.page.evaluate("window.pressed");
  await freeDialogButton(phone, "Send reply").waitFor();
  expect(writes(phone)).toHaveLength(1);
  expect(await news()).toEqual([true, true, true]);
  await phone.page.getByRole("dialog").getByText("Before an edit: Head, Cannot train").waitFor();

  await freeDialogButton(phone, "Send reply").tap();
  await card(phone, "Athlete 03").getByText("Seen by Coach").waitFor();
});

test("a mark that never arrived says so, one with no reply reads as done, and one of an old version is refused", async () => {
  const { club, phone, news } = await openMorning();
  phone.network.fate = (call) => (call.endsWith("/seen") ? "cut" : "pass");
  await markButton(phone, "Athlete 02").tap();
  await card(phone, "Athlete 02").getByText("Can't reach the server").waitFor();

  phone.network.fate = (call) => (call.endsWith("/seen") ? "loseReply" : "pass");
  await markButton(phone, "Athlete 02").tap();
  await card(phone, "Athlete 02").getByText("Seen by Coach").waitFor();
  await expect.poll(() => card(phone, "Athlete 02").getByRole("alert").count()).toBe(0);

  phone.network.become("pass");
  await expect.poll(() => phone.network.heartbeats).toBeGreaterThan(0);
  await markButton(phone).tap({ trial: true });
  phone.network.silenceStreams();
  await club.athlete.ok("PUT", TODAY, answers(20, { ...KNEE, painWords: "It gave way" }));
  await markButton(phone).tap();
  await card(phone).getByText("Not marked: this card has changed").waitFor();
  expect(await card(phone).textContent()).toContain("“It gave way”");
  expect(await news()).toEqual([true, false, false]);

  await markButton(phone).tap();
  await card(phone).getByText("Seen by Coach").waitFor();
  await phone.losesSightOf("Not marked");
});

test("what cannot wait has a banner wherever its card is out of sight, until it is marked", async () => {
  const club = await openClub({ athletes: 8 });
  const phone = await club.openPhone({ as: club.coach, hasTouch: false });
  const banner = "A check-in needs you";
  const openTheCard = async () => {
    await phone.sees(banner);
    await phone.button("Open").click();
    await phone.losesSightOf(banner);
    await expect
      .poll(() =>
        phone.text("Wants to talk").evaluate((line) => {
          const { x, y, height } = line.getBoundingClientRect();
          return line.contains(document.elementFromPoint(x + 2, y + height / 2));
        }),
      )
      .toBe(true);
  };
  await phone.tab("Sessions").click();
  await club.athletes[7].ok("PUT", TODAY, answers(10, { wantsToTalk: true, mood: 1 }));
  await phone.sees(banner);
  expect(await accessFaults(phone.page)).toEqual([]);
  await phone.button("Open").click();
  await openAthlete(phone, "Athlete 08");
  const today = phone.page.getByRole("region", { name: "Today's check-in" });
  expect(await today.textContent()).toMatch(/\/ 25 low.*· 1 \(poor\)/);
  await phone.losesSightOf(banner);

  await phone.button("Back").click();
  await phone.page.setViewportSize({ ...LAPTOP.viewport, height: 360 });
  await phone.page.getByRole("table").waitFor();
  await phone.button("No check-in").click();
  await openTheCard();
  await phone.button("Day before").click();
  await openTheCard();
  await phone.page.getByRole("table").evaluate((table) => (table.scrollTop = 200));
  await openTheCard();

  await phone.tab("Sessions").click();
  await phone.sees(banner);
  await markCard(club.coach, club.athletes[7]);
  await phone.losesSightOf(banner);
});
