import { expect, test } from "vitest";
import {
  answer,
  answersOf,
  checkIn,
  places,
  sliderScores,
  tapScore,
  total,
} from "./support/checkIn";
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
  await touch.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
};

const isOnTop = (locator) =>
  locator.evaluate((element) => {
    const { left, width, top, bottom } = element.getBoundingClientRect();
    return [top + 4, bottom - 4].every((y) =>
      element.contains(document.elementFromPoint(left + width / 2, y)),
    );
  });

test("a usual morning is seven taps with no scrolling, and no banner flashes", async () => {
  const { club, phone } = await athletePhone();
  const { page } = phone;
  expect(await sliderScores(phone)).toEqual([0, 0, 0, 0, 0]);
  expect(await phone.field("Hours slept").inputValue()).toBe("");
  await page.evaluate(`new MutationObserver(() => {
      window.sawBanner ||= /Saved offline|Unsent/.test(document.body.textContent);
    }).observe(document.body, { childList: true, subtree: true })`);

  const overflow = await phone.text(/^Only you/).evaluate((line) => {
    const scroller = line.closest("[tabindex='0']")!;
    return scroller.scrollHeight - scroller.clientHeight;
  });
  expect(overflow).toBe(0);
  expect(await isOnTop(phone.button("I'd like to talk"))).toBe(true);

  // All places are taken first: nothing may scroll or move between the taps.
  const before = await places(phone);
  const targets = [
    ...(await page.getByTestId(/-track$/).all()),
    phone.button("7 hours"),
    phone.button("Submit"),
  ];
  const boxes = await Promise.all(targets.map((target) => target.boundingBox()));
  expect(boxes).toHaveLength(7);
  for (const [index, box] of boxes.entries()) {
    const { x, y, width, height } = box!;
    expect(height).toBeGreaterThanOrEqual(44);
    expect(await places(phone)).toEqual(before);
    await page.touchscreen.tap(x + (index < 5 ? (index + 0.5) / 5 : 0.5) * width, y + height / 2);
  }

  await phone.sees("Sent to staff");
  expect(await total(phone)).toBe("15 / 25");
  expect(await club.entries()).toMatchObject([
    { date: MONDAY, ...answersOf([1, 2, 3, 4, 5], { sleepHours: 7, canTrain: null }) },
  ]);
  expect(await page.evaluate("window.sawBanner")).toBe(false);
});

test.each(["en-GB", "pt-BR"])(
  "on the smallest phone, no word in %s moves a slider or cuts its question short",
  async (locale) => {
    const { phone } = await athletePhone({ locale, viewport: SMALL_PHONE });
    await sliderScores(phone);
    const sliders = phone.page.getByRole("slider");
    const measure = () =>
      sliders.evaluateAll((all) =>
        all.map((slider) => {
          const question = slider.querySelector("[dir]")!;
          return {
            height: slider.clientHeight,
            cutOff: question.scrollWidth - question.clientWidth,
          };
        }),
      );
    const before = await measure();
    expect(before.map(({ cutOff }) => cutOff)).toEqual([0, 0, 0, 0, 0]);
    for (const score of [1, 2, 3, 4, 5]) {
      await answer(phone, Array(5).fill(score));
      expect(await measure()).toEqual(before);
    }
  },
);

test("a sideways drag moves the thumb, and an upward one scrolls without answering", async () => {
  const { phone } = await athletePhone({ viewport: SMALL_PHONE });
  const track = phone.page.getByTestId("soreness-track");
  const { x, y, width } = (await track.boundingBox())!;
  await swipe(phone, [x + 30, y + 20], [x + width * 0.72, y + 26]);
  await expect.poll(() => sliderScores(phone)).toEqual([0, 0, 4, 0, 0]);

  await swipe(phone, [x + 30, y + 20], [x + 36, y - 130]);
  await expect.poll(async () => (await track.boundingBox())!.y).toBeLessThan(y - 50);
  expect(await sliderScores(phone)).toEqual([0, 0, 4, 0, 0]);
});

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

test("Submit with a gap points to it and saves nothing", async () => {
  const { phone } = await athletePhone({ viewport: SMALL_PHONE });
  await answer(phone, [3, 3, 3, 3]);
  await phone.page.getByRole("slider").first().scrollIntoViewIfNeeded();
  await phone.button("Submit").tap();

  await phone.sees("Still to answer: Mood");
  const mood = phone.page.getByRole("slider", { name: "How is your mood?" });
  await expect.poll(() => isOnTop(mood)).toBe(true);
  expect(await mood.evaluate((slider) => slider === document.activeElement)).toBe(true);
  expect(phone.network.count("PUT")).toBe(0);
});

test("last night's hours are not filled in, and Submit waits for today's", async () => {
  const club = await openClub({ at: "2026-03-08T07:00:00Z" });
  await club.athlete.ok("PUT", "/wellness/2026-03-08", answersOf([3, 3, 3, 3, 3]));
  await club.travelTo(`${MONDAY}T07:00:00Z`);
  const phone = await club.openPhone({ as: club.athlete, viewport: SMALL_PHONE });
  await answer(phone, [3, 3, 3, 3]);
  await phone.button("Submit").tap();
  await tapScore(phone.page, 4, 3);
  await phone.button("Submit").tap();
  await phone.sees("Still to answer: Hours slept");
  await expect.poll(() => isOnTop(phone.button("10 hours"))).toBe(true);
  expect(phone.network.count("PUT")).toBe(0);

  const before = await places(phone);
  await phone.button("10 hours").tap();
  await phone.sees("Everything is answered");
  expect(await places(phone)).toEqual(before);
  await checkIn(phone, []);
  await expect.poll(club.entries).toMatchObject([{ sleepHours: 8 }, { sleepHours: 10 }]);
});

test("the comment counts code points, keeps what is too long, and stays above the keyboard", async () => {
  const { club, phone } = await athletePhone();
  await answer(phone, [3, 3, 3, 3, 3]);
  await phone.button("Comment").tap();
  // What a keyboard does to the page.
  await phone.page.setViewportSize({ width: 390, height: 460 });
  await phone.field("Comment").fill("😴".repeat(281));
  await phone.sees("281/280");
  await phone.sees("Use at most 280 characters");
  await expect.poll(() => isOnTop(phone.field("Comment"))).toBe(true);
  expect(await isOnTop(phone.button("Submit"))).toBe(true);
  await phone.button("Submit").tap();
  await phone.sees("Check this: Comment");

  await phone.field("Comment").fill("😴".repeat(280));
  await phone.button("Submit").tap();
  await expect.poll(club.entries).toMatchObject([{ comment: "😴".repeat(280) }]);
});

test("7,5 typed in Portuguese, reopened and saved again is 7.5 each time", async () => {
  const { club, phone } = await athletePhone({ locale: "pt-BR" });
  await phone.field("Horas de sono").fill("7,5");
  await checkIn(phone, [3, 3, 3, 3, 3]);
  await expect.poll(club.entries).toMatchObject([{ sleepHours: 7.5 }]);

  await phone.button("Editar").tap();
  expect(await phone.field("Horas de sono").inputValue()).toBe("7,5");
  await checkIn(phone, [4]);
  await expect.poll(club.entries).toMatchObject([{ sleepHours: 7.5, total: 16 }]);
});

test("sleep hours step by a half, take 7h30, and name the range when they are wrong", async () => {
  const { phone } = await athletePhone();
  const hours = phone.field("Hours slept");
  await phone.button("Increase: Hours slept").tap();
  expect(await hours.inputValue()).toBe("7.5");
  await phone.button("6 hours").tap();
  await phone.button("Increase: Hours slept").tap();
  expect(await hours.inputValue()).toBe("6.5");
  expect(await phone.button("6 hours").getAttribute("aria-pressed")).toBe("false");
  await hours.fill("7h20");
  await phone.button("Increase: Hours slept").tap();
  expect(await hours.inputValue()).toBe("7.5");
  await phone.button("Decrease: Hours slept").tap();
  expect(await hours.inputValue()).toBe("7");

  await hours.fill("15");
  await answer(phone, [3, 3, 3, 3, 3]);
  await phone.button("Submit").tap();
  await phone.sees("Enter 0 to 14 hours");
  expect(await sliderScores(phone)).toEqual([3, 3, 3, 3, 3]);
});

test("a half-filled form survives the app being killed", async () => {
  const { phone } = await athletePhone();
  await answer(phone, [2, 5]);
  await phone.button("Comment").tap();
  for (const name of ["6 hours", "I feel ill", "I'd like to talk", "Pain", "Left ankle", "No"]) {
    await phone.button(name).tap();
  }
  await phone.field("In your own words").fill("Swollen");
  await phone.field("Comment").fill("Half a thou");
  // Shown in a second tab means that it has reached the disk.
  const witness = await phone.openTab();
  await expect.poll(() => witness.getByLabel("Comment").inputValue()).toBe("Half a thou");
  await witness.close();
  await phone.restart();
  expect(await sliderScores(phone)).toEqual([2, 5, 0, 0, 0]);
  expect(await phone.field("Comment").inputValue()).toBe("Half a thou");
  expect(await phone.field("In your own words").inputValue()).toBe("Swollen");
  expect(await phone.page.getByRole("button", { pressed: true }).count()).toBe(5);
});

test("Edit reopens the saved answers, and cancelling it changes nothing", async () => {
  const { club, phone } = await athletePhone();
  await checkIn(phone, [4, 3, 3, 4, 5]);
  await phone.sees("You can edit until midnight.");
  await phone.button("Edit").tap();
  expect(await sliderScores(phone)).toEqual([4, 3, 3, 4, 5]);
  await answer(phone, [1]);
  await phone.button("Cancel the edit").tap();
  await phone.sees("Sent to staff");
  expect(await total(phone)).toBe("19 / 25");
  expect(await club.entries()).toMatchObject([{ total: 19 }]);
});

test("the result compares with the athlete's usual, and the sparkline reads out its gaps", async () => {
  const club = await openClub({ at: "2026-02-28T07:00:00Z" });
  for (const date of ["02-28", "03-01", "03-02", "03-03", "03-04", "03-06", "03-08"]) {
    await club.travelTo(`2026-${date}T07:00:00Z`);
    await club.athlete.ok("PUT", `/wellness/2026-${date}`, answersOf([4, 4, 4, 3, 3]));
  }
  await club.travelTo(`${MONDAY}T07:00:00Z`);
  const phone = await club.openPhone({ as: club.athlete });
  await checkIn(phone, [2, 2, 3, 2, 2]);

  await phone.sees("7 below your usual 18");
  expect(
    await phone.page.getByRole("img", { name: /^Last 7 days/ }).getAttribute("aria-label"),
  ).toBe("Last 7 days: Tue 18, Wed 18, Thu none, Fri 18, Sat none, Sun 18, Mon 11");
  await phone.button("See 28 days").tap();
  await phone.sees("8 of 10");
});

test("the reminder is offered after the first check-in, and a banner stands in once it is refused", async () => {
  const { club, phone } = await athletePhone();
  await sliderScores(phone);
  expect(await phone.text("Get a reminder").count()).toBe(0);
  await checkIn(phone, [3, 3, 3, 3, 3]);
  await phone.button("No thanks").tap();

  await club.travelTo("2026-03-10T07:30:00Z");
  await phone.wake();
  await sliderScores(phone);
  expect(await phone.text("Today's check-in is waiting").count()).toBe(0);
  await club.travelTo("2026-03-10T08:00:00Z");
  await phone.wake();
  await phone.sees("Today's check-in is waiting");
});
