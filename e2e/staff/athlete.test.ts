import { addDays } from "@athlete-monitor/domain/calendar";
import type { Locator } from "playwright-core";
import { expect, onTestFinished, test } from "vitest";
import { LEASE_MS } from "../../server/src/insights/leases";
import { createInsight } from "../../server/src/insights/store";
import { hangs, startModelServer, writes } from "../../server/test/support/modelServer";
import { answers, cardOf, logLoad, markCard } from "../../server/test/support/records";
import { WAIT_LIMIT_MS } from "../../server/test/support/waitLimit";
import { accessFaults } from "../support/axe";
import { SMALL_PHONE, type Phone } from "../support/phone";
import { openWindablePhone, windUntilShown } from "../support/timers";
import { useClub } from "../support/useClub";
import { MONDAY, type Club } from "../support/world";
import { card, dialogButton, openAthlete } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

const LAPTOP = { width: 1440, height: 900 };

const section = ({ page }: Phone, name: string) => page.getByRole("region", { name });
const chart = ({ page }: Phone, name: string) => page.getByRole("slider", { name });
const reading = (slider: Locator) => slider.getAttribute("aria-valuetext");

const checkInOn = async (club: Club, daysAgo: number, body: object) => {
  const date = addDays(MONDAY, -daysAgo);
  await club.travelTo(`${date}T07:00:00Z`);
  await club.athlete.ok("PUT", `/wellness/${date}`, body);
};

test("acceptance check 9: AI unavailable", async () => {
  const model = await startModelServer();
  onTestFinished(model.close);
  model.behave(hangs);
  const club = await openClub({
    env: { AI_URL: model.url, AI_MODEL: "stand-in", AI_TIMEOUT_MS: "1000" },
  });
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answers(11));
  const phone = await club.openPhone({ as: club.coach });
  const before = await card(phone).textContent();

  await openAthlete(phone);
  await phone.button("Generate insight").click();
  await phone.sees("Insight unavailable, try again later");
  await phone.button("Retry").waitFor();
  await phone.button("Back").click();
  expect(await card(phone).textContent()).toBe(before);

  model.behave(writes("A1 is worth a word today."));
  await phone.tab("Insights").click();
  await phone.button("Retry").click();
  await phone.sees("Athlete 01 is worth a word today.");
  await phone.sees("Advisory only, not medical advice. Written by AI");
  await phone.button("Athlete 01").first().click();
  await phone.button("Generate insight").waitFor();
});

test("a summary by rules says so and links each name, one whose server died fails, and the 21st is refused", async () => {
  const club = await openClub({ athletes: 2 });
  for (const athlete of club.athletes) await athlete.ok("PUT", `/wellness/${MONDAY}`, answers(11));
  const phone = await openWindablePhone(club, { as: club.coach });
  const link = (name: string) => phone.page.getByRole("link", { name });
  const pageOf = (name: string) => phone.page.getByRole("heading", { level: 1, name });
  await phone.tab("Insights").click();
  await phone.sees("No insights yet");
  await phone.button("Team summary").click();
  await phone.sees("Written by fixed rules");
  expect(await phone.page.getByText("Written by AI").count()).toBe(0);
  expect(await link("Athlete 01").getAttribute("href")).toBe(`/app/athletes/${club.athlete.id}`);
  await expect.poll(() => accessFaults(phone.page)).toEqual([]);

  await link("Athlete 02").tap();
  await pageOf("Athlete 02").waitFor();
  await phone.button("Back").click();
  await pageOf("Athlete 02").waitFor({ state: "hidden" });
  await link("Athlete 01").press("Enter");
  await pageOf("Athlete 01").waitFor();

  await phone.button("Back").click();
  // An insight whose server dies shows as failed, with no event and no tap.
  const { context, now, setClock } = club.server;
  const { team } = await club.coach.ok("GET", "/me");
  // Ahead of the clock, so that its lease outlasts a slow machine.
  const askedAt = now() + 5 * WAIT_LIMIT_MS;
  await context.transact((trx) =>
    createInsight(trx, { team, language: "en", source: "model" }, () => askedAt),
  );
  for (let asked = 2; asked < 20; asked += 1) {
    await club.coach.ok("POST", "/insights", { athleteId: club.athlete.id });
  }
  await phone.sees("Being written");
  setClock(new Date(askedAt + LEASE_MS).toISOString());
  await windUntilShown(phone, "Insight unavailable, try again later");

  await phone.button("Team summary").click();
  await phone.sees("The team has used its 20 insights for today");
});

test("the charts show the usual, and a day's value for a tap or a key but not for a swipe", async () => {
  const club = await openClub({ at: `${addDays(MONDAY, -28)}T07:00:00Z` });
  // The first is not drawn, and without it there are too few for a usual.
  for (const daysAgo of [28, 27, 6, 5, 4, 3, 2]) await checkInOn(club, daysAgo, answers(20));
  await checkInOn(club, 0, answers(11, { sleepHours: 4.5 }));
  for (const daysAgo of [1, 2, 3, 4, 5, 6]) {
    await logLoad(club.coach, club.athlete, addDays(MONDAY, -daysAgo), 500);
  }
  const phone = await club.openPhone({ as: club.coach });
  await openAthlete(phone);
  await phone.tab("Wellness").click();
  const total = chart(phone, "Wellness total. Usual 20");
  await total.getByText("Usual 20").waitFor();
  expect(await reading(total)).toBe("Mon 9 Mar: 11");
  expect(await reading(chart(phone, "Hours slept. Usual 8"))).toBe("Mon 9 Mar: 4.5");

  const before = await total.boundingBox();
  await total.tap({ position: { x: 24, y: 80 } });
  await total.getByText(/^Tue 10 Feb:\s*20$/).waitFor();
  expect(await reading(chart(phone, "Mood. Usual 4"))).toBe("Tue 10 Feb: 4");
  await total.press("ArrowRight");
  await expect.poll(() => reading(total)).toBe("Wed 11 Feb: none");
  expect(await total.boundingBox()).toEqual(before);
  await total.press("End");
  await expect.poll(() => reading(total)).toBe("Mon 9 Mar: 11");

  // A swipe that starts on a chart scrolls the page and picks no day.
  const fatigue = chart(phone, "Fatigue");
  await fatigue.tap({ trial: true });
  const { x, y } = (await fatigue.boundingBox())!;
  const devTools = await phone.context.newCDPSession(phone.page);
  const finger = (type: "touchStart" | "touchMove", up: number) =>
    devTools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [{ x: x + 100, y: y + 60 - up }],
    });
  await finger("touchStart", 0);
  for (let up = 20; up <= 200; up += 20) await finger("touchMove", up);
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expect.poll(async () => (await fatigue.boundingBox())?.y).toBeLessThan(y - 100);
  expect(await reading(fatigue)).toMatch(/^Mon 9 Mar: /);

  // Daily load has its own scale under the weekly lines, and all three are read out.
  await phone.tab("Load").click();
  const load = chart(phone, "Load by week and day");
  await load.press("ArrowLeft");
  await expect
    .poll(() => reading(load))
    .toBe("Sun 8 Mar: Acute, last 7 days 3,000; Chronic, weekly average 750; Daily load 500");
  const bars = await load.locator("path[d*=V]").last().boundingBox();
  expect(bars?.height).toBeGreaterThan(60);
  await phone.sees("The ratio needs 21 days");

  // A spell is listed from its true first day, and read out with each of its days.
  const out = { status: "out", from: "2026-02-05", until: "2026-02-20", note: "Scan" };
  await club.coach.ok("PUT", `/athletes/${club.athlete.id}/status`, out);
  await section(phone, "Pain, illness").getByText("5 Feb to 20 Feb · 16 days").waitFor();
  await section(phone, "Pain, illness").getByText("Scan").waitFor();
  await load.press("Home");
  await expect.poll(() => reading(load)).toMatch(/^Tue 10 Feb: .*; Out$/);

  // A range that fails to load leaves the last one on screen, under its own name.
  phone.network.fate = (call) => (call.includes("/metrics") ? { status: 502 } : "pass");
  await phone.page.getByText("1 year").click();
  await phone.sees("Not loaded. Still showing 4 weeks.");
  await section(phone, "Pain, illness and status, 4 weeks").waitFor();
  phone.network.fate = () => "pass";
  await phone.sees("10 Mar 2025 to 9 Mar");
  await load.press("Home");
  await expect.poll(() => reading(load)).toMatch(/^Mon,? 10 Mar 2025: /);
  expect(await load.locator("svg *").count()).toBeLessThan(60);
});

test("the page says each thing once, before a mark and after it, and has pain older than 28 days", async () => {
  const club = await openClub({ athletes: 2, at: "2026-02-02T07:00:00Z" });
  const [, longHurt] = club.athletes;
  await longHurt.ok("PUT", "/wellness/2026-02-02", answers(20, { painAreas: ["knee_left"] }));
  await checkInOn(club, 2, answers(9, { comment: "Exam week" }));
  await markCard(club.coach, club.athlete);
  await checkInOn(club, 1, answers(20, { painAreas: ["head"] }));
  const concerns = { ill: true, canTrain: "no", wantsToTalk: true, comment: "Sore throat" };
  await checkInOn(club, 0, answers(20, concerns));
  const phone = await club.openPhone({ as: club.coach, viewport: LAPTOP });
  await phone.button("Athlete 01").click();
  const [today, earlier] = [section(phone, "Today's check-in"), section(phone, "Earlier flags")];
  const things = [/to talk/gi, /\bill/gi, /train/gi, /Sore throat/g, /Exam week/g];
  const expectEachOnce = async (...more: RegExp[]) => {
    const text = `${await today.innerText()}\n${await earlier.innerText()}`;
    for (const thing of [...things, ...more]) {
      expect(text.match(thing), `${thing} in ${text}`).toHaveLength(1);
    }
  };
  await expectEachOnce(/Head/g);
  expect(await earlier.innerText()).toMatch(/Sat 7 Mar\sLow wellness · 9.*Exam week/s);

  await today.getByRole("button", { name: "Mark seen" }).click();
  await today.getByText("Seen by Coach").waitFor();
  await today.getByText("Head").waitFor({ state: "hidden" });
  await expectEachOnce();
  // Pain that has gone is a spell, and no earlier flag as well.
  await section(phone, "Pain, illness").getByText("Pain · Head").waitFor();
  expect(await earlier.innerText()).not.toContain("Head");

  await phone.button("Back").click();
  await phone.button("Athlete 02").click();
  await today.getByText(/Mon 2 Feb.*Left knee/).waitFor();
  await today.getByRole("button", { name: "Mark seen" }).click();
  await today.getByText("Seen by Coach").waitFor();
  expect(await cardOf(club.coach, longHurt)).toMatchObject({ isNew: false });
  await today.getByText("Left knee").waitFor();
  // The silent weeks are one line of the card, and not a line a day below it.
  await today.getByText(/No check-in.*34 days/).waitFor();
  await earlier.getByText("None.").waitFor();
});

test("a laptop shows every view side by side, and a note survives resizing, Back and a failed save", async () => {
  const club = await openClub();
  await checkInOn(club, 0, answers(11, { painAreas: ["knee_left"] }));
  const phone = await club.openPhone({ as: club.coach });
  await openAthlete(phone);
  await phone.tab("Notes").click();
  await phone.field("New note").fill("Bike only");

  await phone.page.setViewportSize(LAPTOP);
  await chart(phone, "Load by week and day").waitFor();
  const answersBox = (await section(phone, "Today's check-in").boundingBox())!;
  const chartBox = (await chart(phone, "Wellness total").boundingBox())!;
  expect(chartBox.x).toBeGreaterThan(answersBox.x + answersBox.width);
  expect(chartBox.y).toBeLessThan(answersBox.y + answersBox.height);
  expect(await phone.field("New note").inputValue()).toBe("Bike only");
  await expect.poll(() => accessFaults(phone.page)).toEqual([]);

  await phone.page.setViewportSize(SMALL_PHONE);
  await phone.tab("Notes").waitFor();
  expect(await phone.field("New note").inputValue()).toBe("Bike only");

  await phone.tab("Load").click();
  await phone.button("Back").click();
  await dialogButton(phone, "Cancel").click();
  await phone.tab("Notes").click();

  phone.network.fate = (call) => (call.startsWith("POST") ? { status: 502 } : "pass");
  await phone.button("Save note").click();
  await phone.sees("Check your connection");
  // The next try arrives but its reply is lost, so the app repeats it by itself.
  const save = `POST /athletes/${club.athlete.id}/notes`;
  const nextTry = phone.network.count(save) + 1;
  phone.network.fate = (call) =>
    call === save && phone.network.count(save) === nextTry ? "loseReply" : "pass";
  await phone.button("Save note").click();
  await expect.poll(() => phone.field("New note").inputValue()).toBe("");
  expect(phone.network.count(save)).toBeGreaterThan(nextTry);
  await phone.losesSightOf("Check your connection");
  const { notes } = await club.coach.ok("GET", `/athletes/${club.athlete.id}/notes`);
  expect(notes).toMatchObject([{ text: "Bike only" }]);

  await phone.button("Delete note").click();
  await dialogButton(phone, "Delete note").click();
  await phone.sees("No notes yet.");
});
