import { addDays } from "@athlete-monitor/domain/calendar";
import { expect, test } from "vitest";
import { cardOf, planSession } from "../server/test/support/records";
import { answer, answersOf, checkIn, places, sliderScores, total } from "./support/checkIn";
import { isInSight } from "./support/inSight";
import { SMALL_PHONE, type Phone } from "./support/phone";
import { useClub } from "./support/useClub";
import { MONDAY } from "./support/world";

const openClub = useClub({ serviceWorkers: "block" });

const athletePhone = async (options = {}) => {
  const club = await openClub();
  return { club, phone: await club.openPhone({ as: club.athlete, ...options }) };
};

/** A real finger, so that the browser decides between a drag and a scroll. */
const swipe = async ({ page, context }: Phone, from: number[], to: number[]) => {
  const touch = await context.newCDPSession(page);
  for (let step = 0; step <= 10; step += 1) {
    const [x, y] = from.map((start, axis) => start + ((to[axis]! - start) * step) / 10);
    const type = step === 0 ? "touchStart" : "touchMove";
    await touch.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x: x!, y: y! }] });
  }
  // The finger rests before it lifts, so that the page does not fling on.
  await touch.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
    timestamp: Date.now() / 1000 + 0.5,
  });
};

/** Gives every slider each score in turn, ending on 3. No word may move one or cut its question short. */
const expectEveryWordFits = async ({ page }: Phone) => {
  const sliders = page.getByRole("slider");
  const measure = () =>
    sliders.evaluateAll((all) =>
      all.map((slider) => {
        const question = slider.querySelector("[dir]")!;
        return { height: slider.clientHeight, cutOff: question.scrollWidth - question.clientWidth };
      }),
    );
  const before = await measure();
  expect(before.map(({ cutOff }) => cutOff)).toEqual([0, 0, 0, 0, 0]);
  for (const score of [1, 2, 4, 5, 3]) {
    for (const slider of await sliders.all()) await slider.press(String(score));
    await expect.poll(() => sliderScores({ page })).toEqual(Array(5).fill(score));
    expect(await measure()).toEqual(before);
  }
};

const WORDS = {
  "en-GB": {
    tiles: ["Pain", "I feel ill", "I'd like to talk", "Comment"],
    taps: ["7 hours", "Submit"],
    waiting: "1 session to rate",
    sent: "Sent to staff",
    edit: "Edit",
  },
  "pt-BR": {
    tiles: ["Dor", "Estou doente", "Quero conversar", "Comentar"],
    taps: ["7 horas", "Enviar"],
    waiting: "1 sessão para avaliar",
    sent: "Enviado à comissão",
    edit: "Editar",
  },
};
const SCORES = [1, 2, 4, 3, 5];
const SCREENS = [
  { viewport: { width: 360, height: 740 }, insets: { top: 0, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

test.each([
  ["en-GB", SCREENS],
  ["pt-BR", SCREENS.toReversed()],
] as const)(
  "in %s the whole form shows above a banner, a morning is seven taps, and the result needs no scroll",
  async (locale, screens) => {
    const words = WORDS[locale];
    const sunday = addDays(MONDAY, -1);
    const club = await openClub({ at: `${sunday}T07:00:00Z` });
    const { coach, athlete } = club;
    await athlete.ok("PUT", `/wellness/${sunday}`, answersOf([4, 4, 4, 4, 4]));
    const { version } = await cardOf(coach, athlete);
    await coach.ok("POST", `/athletes/${athlete.id}/seen`, { version });
    await coach.ok("PUT", `/athletes/${athlete.id}/status`, {
      status: "modified",
      note: "No sprints. ".repeat(9),
    });
    await planSession(coach, sunday, [athlete]);
    await club.travelTo(`${MONDAY}T07:00:00Z`);
    const phone = await club.openPhone({ as: athlete, locale, viewport: screens[0]!.viewport });
    const { page } = phone;
    const devTools = await phone.context.newCDPSession(page);

    let topAtStart = 0;
    for (const { viewport, insets } of screens) {
      await page.setViewportSize(viewport);
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
      // The app reads the insets as it starts.
      if (insets.top !== topAtStart) await page.reload();
      topAtStart = insets.top;
      await phone.sees(words.waiting);
      await expect
        .poll(async () => (await page.getByRole("banner").boundingBox())!.height)
        .toBe(52 + insets.top);
      for (const name of words.tiles)
        await expect.poll(() => isInSight(phone.button(name)), name).toBe(true);
    }
    expect(await sliderScores(phone)).toEqual([0, 0, 0, 0, 0]);
    await phone.sees("– / 25");
    await page.evaluate(`new MutationObserver(() => {
      window.sawBanner ||= /offline|Unsent|não enviadas/.test(document.body.textContent);
    }).observe(document.body, { childList: true, subtree: true })`);

    // All places are taken first: nothing may scroll or move between the taps.
    const before = await places(phone);
    const targets = [...(await page.getByTestId(/-track$/).all()), ...words.taps.map(phone.button)];
    const boxes = await Promise.all(targets.map((target) => target.boundingBox()));
    expect(boxes).toHaveLength(7);
    for (const [index, box] of boxes.entries()) {
      const { x, y, width, height } = box!;
      expect(height).toBeGreaterThanOrEqual(44);
      expect(await places(phone)).toEqual(before);
      const across = index < 5 ? (SCORES[index]! - 0.5) / 5 : 0.5;
      await page.touchscreen.tap(x + across * width, y + height / 2);
    }

    await phone.sees(words.sent);
    expect((await club.entries())[1]).toMatchObject(
      answersOf(SCORES, { date: MONDAY, sleepHours: 7, canTrain: null }),
    );
    expect(await page.evaluate("window.sawBanner")).toBe(false);
    await phone.sees(/yesterday's check-in|check-in de ontem/);
    await phone.sees(/Get a reminder|Quer um lembrete/);
    // The total, the sparkline and the training days.
    const pictures = await page.getByRole("main").getByRole("img", { name: /./ }).all();
    expect(pictures).toHaveLength(3);
    for (const part of [...pictures, phone.button(words.edit)]) {
      await expect.poll(() => isInSight(part)).toBe(true);
    }
    expect(await total(phone)).toBe("15 / 25");
  },
);

test("the check-in can be done by keyboard alone, and each slider speaks its value", async () => {
  const { club, phone } = await athletePhone();
  const { keyboard } = phone.page;
  const focused = phone.page.locator(":focus");
  const tabTo = async (matches: string) => {
    for (let presses = 0; presses < 25; presses += 1) {
      await keyboard.press("Tab");
      if (await focused.and(phone.page.locator(matches)).count()) return;
    }
    throw new Error(`Tab never reached ${matches}`);
  };
  await sliderScores(phone);

  const spoken = [];
  for (const keys of [
    ["End"],
    ["ArrowRight", "ArrowRight"],
    ["2"],
    ["Home", "ArrowLeft"],
    ["ArrowUp"],
  ]) {
    await tabTo("[role=slider]");
    for (const key of keys) await keyboard.press(key);
    spoken.push(await focused.getAttribute("aria-valuetext"));
  }
  expect(spoken[1]).toBe("Fatigue, 4 of 5, fresh");
  for (const label of ["9 hours", "Pain", "Right knee", "With limits", "Submit"]) {
    await tabTo(`button[aria-label="${label}"], button:has-text("${label}")`);
    await keyboard.press("Enter");
  }

  await phone.sees("Sent to staff");
  expect(await club.entries()).toMatchObject([
    answersOf([5, 4, 2, 1, 3], { sleepHours: 9, painAreas: ["knee_right"], canTrain: "limited" }),
  ]);
});

test("on the smallest phone a drag answers, a scroll does not, every word fits, and Submit points to each gap", async () => {
  const club = await openClub({ at: "2026-03-08T07:00:00Z" });
  await club.athlete.ok("PUT", "/wellness/2026-03-08", answersOf([3, 3, 3, 3, 3]));
  await club.travelTo(`${MONDAY}T07:00:00Z`);
  const phone = await club.openPhone({ as: club.athlete, viewport: SMALL_PHONE });
  const track = phone.page.getByTestId("soreness-track");
  const { x, y, width } = (await track.boundingBox())!;
  await swipe(phone, [x + 30, y + 20], [x + width * 0.72, y + 26]);
  await expect.poll(() => sliderScores(phone)).toEqual([0, 0, 4, 0, 0]);
  await swipe(phone, [x + 30, y + 20], [x + 36, y - 130]);
  await expect.poll(async () => (await track.boundingBox())!.y).toBeLessThan(y - 50);
  expect(await sliderScores(phone)).toEqual([0, 0, 4, 0, 0]);

  await phone.button("Submit").click();
  await phone.sees("Still to answer: Sleep quality");
  const first = phone.page.getByRole("slider", { name: "How did you sleep?" });
  await expect.poll(() => isInSight(first.getByTestId("sleep-track"))).toBe(true);
  expect(await first.evaluate((slider) => slider === document.activeElement)).toBe(true);

  await expectEveryWordFits(phone);

  // Last night's hours are not filled in.
  await phone.button("Submit").tap();
  await phone.sees("Still to answer: Hours slept");
  await expect.poll(() => isInSight(phone.button("10 hours"))).toBe(true);
  expect(phone.network.count("PUT")).toBe(0);

  const before = await places(phone);
  await phone.button("10 hours").tap();
  await phone.sees("Everything is answered");
  expect(await places(phone)).toEqual(before);
  await checkIn(phone, []);
  await expect.poll(club.entries).toMatchObject([{ sleepHours: 8 }, { sleepHours: 10 }]);
});

test("in Portuguese every word fits, and hours step by a half, take 7h20, 7,5 and ٧, name their range, and come back in an edit", async () => {
  const { club, phone } = await athletePhone({ locale: "pt-BR", viewport: SMALL_PHONE });
  const hours = phone.field("Horas de sono");
  await hours.waitFor();
  await expectEveryWordFits(phone);

  const [less, more] = await phone.page.getByRole("button", { name: /: Horas de sono$/ }).all();
  await more!.tap();
  expect(await hours.inputValue()).toBe("7,5");
  await phone.button("6 horas").tap();
  await more!.tap();
  expect(await hours.inputValue()).toBe("6,5");
  expect(await phone.button("6 horas").getAttribute("aria-pressed")).toBe("false");
  await hours.fill("7h20");
  await less!.tap();
  expect(await hours.inputValue()).toBe("7");
  await hours.fill("٧");
  await less!.tap();
  expect(await hours.inputValue()).toBe("6,5");

  await hours.fill("15");
  await phone.button("Enviar").tap();
  await phone.sees("Digite de 0 a 14 horas");
  await hours.fill("7,5");
  await checkIn(phone, []);
  await phone.sees("7,5 h");
  await phone.sees("Você pode editar até a meia-noite.");

  await phone.button("Editar").tap();
  await answer(phone, [1]);
  await phone.button("Cancelar a edição").tap();
  await phone.button("Editar").tap();
  expect(await sliderScores(phone)).toEqual([3, 3, 3, 3, 3]);
  expect(await hours.inputValue()).toBe("7,5");
  await checkIn(phone, [4]);
  await expect.poll(club.entries).toMatchObject([{ sleepHours: 7.5, total: 16 }]);
});

test("a half-filled form survives a kill, and its comment counts code points above the keyboard", async () => {
  const { club, phone } = await athletePhone();
  await answer(phone, [2, 5]);
  await phone.button("Comment").tap();
  for (const name of ["6 hours", "I feel ill", "I'd like to talk", "Pain", "Left ankle", "No"]) {
    await phone.button(name).tap();
  }
  await phone.field("In your own words").fill("Swollen");
  await phone.field("Comment").fill("Half a thou");
  await phone.restart();
  expect(await sliderScores(phone)).toEqual([2, 5, 0, 0, 0]);
  expect(await phone.field("Comment").inputValue()).toBe("Half a thou");
  expect(await phone.field("In your own words").inputValue()).toBe("Swollen");
  expect(await phone.page.getByRole("button", { pressed: true }).count()).toBe(5);

  await answer(phone, [3, 3, 3, 3, 3]);
  // What a keyboard does to the page.
  await phone.page.setViewportSize({ width: 390, height: 460 });
  await phone.field("Comment").fill("😴".repeat(281));
  await phone.sees("281/280");
  await phone.sees("Use at most 280 characters");
  await expect.poll(() => isInSight(phone.field("Comment"))).toBe(true);
  expect(await isInSight(phone.button("Submit"))).toBe(true);
  await phone.button("Submit").tap();
  await phone.sees("Check this: Comment");

  await phone.field("Comment").fill("😴".repeat(280));
  await phone.button("Submit").tap();
  await expect.poll(club.entries).toMatchObject([{ comment: "😴".repeat(280) }]);
});
