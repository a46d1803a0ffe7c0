import { expect, test } from "vitest";
import { planSession } from "../../server/test/support/records";
import { card, markButton, openAthlete, undoButton } from "../staff/screens";
import { answersOf, checkIn } from "../support/checkIn";
import type { Fate } from "../support/network";
import type { Phone } from "../support/phone";
import { openWindablePhone, windUntil, windUntilGone, windUntilShown } from "../support/timers";
import { useClub } from "../support/useClub";
import { MONDAY } from "../support/world";

const openClub = useClub({ serviceWorkers: "block" });

const UNREACHABLE = "Can't reach the server";
const FAULT = "The server has a problem";
const IN_PAIN = answersOf([4, 3, 3, 4, 5], { painArea: "Head" });

/** The stream stays up, so that no reconnection brings the screen up to date. */
const failCalls = ({ network }: Phone, fate: Fate, calls = /^(?!GET \/stream)/) => {
  network.fate = (call) => (calls.test(call) ? fate : "pass");
};
const heal = ({ network }: Phone) => network.become("pass");
const isLive = ({ network }: Phone) => expect.poll(() => network.heartbeats).toBeGreaterThan(0);

test("when a card's fetch hangs or fails, the dashboard says why, and catches up", async () => {
  const club = await openClub();
  const phone = await openWindablePhone(club, { as: club.coach });
  await phone.sees("0 of 1");
  const outages: [Fate, why: string, sleep: number][] = [
    ["hang", UNREACHABLE, 3],
    [{ status: 502 }, UNREACHABLE, 4],
    ["serverError", FAULT, 5],
  ];
  for (const [fate, why, sleep] of outages) {
    await windUntil(phone, () => phone.network.openStreams() > 0);
    failCalls(phone, fate);
    await club.athlete.ok("PUT", `/wellness/${MONDAY}`, { ...IN_PAIN, sleep });
    await windUntilShown(phone, why);
    await phone.sees("This screen may be out of date");

    heal(phone);
    await windUntilShown(phone, `${15 + sleep} / 25`);
    await windUntilGone(phone, why);
  }
  expect(await card(phone).textContent()).toContain("Head");
});

test("with a try hanging as the server returns, the next has left within 15 s", async () => {
  const club = await openClub();
  const phone = await openWindablePhone(club, { as: club.coach });
  await phone.sees("0 of 1");
  await isLive(phone);
  // Timed in the page, on a clock that moves only when wound, so that no machine's speed counts.
  await phone.context.clock.pauseAt(Date.now() + 20_000);
  await phone.page.evaluate(`{
    const send = fetch;
    window.tries = [];
    window.fetch = (url, request) => {
      if (/card$|dashboard/.test(url)) tries.push(performance.now());
      return send(url, request);
    };
  }`);
  failCalls(phone, "hang");
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, IN_PAIN);
  await windUntil(phone, () => phone.page.evaluate<boolean>("tries.length > 1"));
  expect(await phone.page.evaluate("tries[1] - tries[0]")).toBeLessThan(15_000);
});

test("every staff screen that opens on a failing server says so while it is open, and fills by itself", async () => {
  const club = await openClub();
  await planSession(club.coach, MONDAY, [club.athlete]);
  const phone = await openWindablePhone(club, { as: club.coach });
  await phone.sees("0 of 1");
  await isLive(phone);
  const back = () => phone.button("Back").click();
  const opensAndFills = async (open: () => Promise<unknown>, text?: string | RegExp) => {
    failCalls(phone, "serverError");
    await open();
    await phone.sees("This screen may be out of date");
    heal(phone);
    await windUntilGone(phone, FAULT);
    if (text) await phone.sees(text);
  };

  await opensAndFills(() => card(phone).getByRole("button").first().click(), "Generate insight");
  await phone.tab("Notes").click();
  await phone.sees(/No notes/);
  await back();
  await opensAndFills(() => phone.tab("Sessions").click(), /Training/);
  await opensAndFills(() => phone.tab("Planned").click(), "Nothing planned");
  failCalls(phone, "serverError", /^GET \/insights/);
  await phone.tab("Insights").click();
  await phone.sees("This screen may be out of date");
  await phone.tab("Dashboard").click();
  await phone.losesSightOf(FAULT);
  expect(await card(phone).isVisible()).toBe(true);
  await opensAndFills(() => phone.tab("Insights").click(), "No insights yet");
  await opensAndFills(() => phone.tab("Settings").click());
  await opensAndFills(() => phone.button(/^Roster/).click(), "Athlete 01");
});

test("on a failing server a newcomer learns of their team and checks in before the first download, and the server is blamed", async () => {
  const club = await openClub();
  const newcomer = await club.server.signUp("Newcomer");
  const phone = await openWindablePhone(club, { as: newcomer });
  failCalls(phone, "serverError");
  const { code } = await club.coach.ok("POST", "/invites", { role: "athlete" });
  await newcomer.ok("POST", "/join", { code });
  await phone.wake();
  await phone.sees(FAULT);
  // With no team there is no stream, so only a new try can tell them who they are now.
  failCalls(phone, "serverError", /^PUT|metrics/);
  await windUntilShown(phone, "How did you sleep");
  await isLive(phone);
  await phone.sees("Your check-ins have not loaded");
  await checkIn(phone, [4, 3, 3, 4, 5]);
  failCalls(phone, "serverError", /^PUT/);
  await windUntilShown(phone, "Your save is kept on this device");
  await phone.sees(FAULT);
  expect(await phone.text(/signal|offline/).count()).toBe(0);
  await windUntil(phone, () => phone.network.count("PUT") >= 6);

  // A stream that reconnects starts a round too, so none may.
  failCalls(phone, { status: 502 }, /^GET \/stream/);
  await windUntilShown(phone, "Sent to staff");
  expect(await club.entries(newcomer.id)).toMatchObject([{ total: 19 }]);
  await windUntilGone(phone, FAULT);
});

test("a new device whose first download hangs, and then fails, says what it lacks", async () => {
  const club = await openClub({ at: `${MONDAY}T09:00:00Z` });
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answersOf([4, 3, 3, 4, 5]));
  const phone = await openWindablePhone(club);
  failCalls(phone, "hang", /metrics/);
  await phone.signIn(club.athlete);
  await windUntilShown(phone, "Today may be answered already");
  await phone.tab("History").click();
  await windUntilShown(phone, "Your history has not loaded yet");
  failCalls(phone, "serverError", /metrics/);
  await windUntilShown(phone, "This could not be loaded");
  await phone.page.goto(`${phone.network.url}/app/rate`);
  await windUntilShown(phone, "This could not be loaded");
  await phone.button("Back").click();
  await windUntilShown(phone, "Your check-ins have not loaded");
  await phone.sees("Today may be answered already");

  heal(phone);
  await windUntilShown(phone, "Sent to staff");
  await windUntilGone(phone, "have not loaded");
});

test("the error of an action that was not done outlasts the outage, until it is tried again or dismissed", async () => {
  const club = await openClub();
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, IN_PAIN);
  const phone = await openWindablePhone(club, { as: club.coach });
  await isLive(phone);
  const failsAndStays = async (fate: Fate, act: () => Promise<void>, text: string) => {
    failCalls(phone, fate);
    await act();
    await phone.sees(text);
    heal(phone);
    await phone.context.clock.runFor(21_000);
    // The fetches' own error goes with no tap, which shows that the app knows the server is back.
    await windUntilGone(phone, "This screen may be out of date");
    await phone.context.clock.runFor(21_000);
    expect(await phone.text(text).isVisible()).toBe(true);
  };

  await markButton(phone).waitFor();
  await failsAndStays({ status: 502 }, () => markButton(phone).click(), "Check your connection");
  await markButton(phone).click();
  await undoButton(phone).waitFor();
  expect(await phone.text("Check your connection").count()).toBe(0);

  await openAthlete(phone);
  await phone.button("Generate insight").waitFor();
  const ask = () => phone.button("Generate insight").click();
  await failsAndStays("serverError", ask, "The server had a problem");
  await phone.button("Dismiss").click();
  await phone.losesSightOf("The server had a problem");
  await failsAndStays("serverError", ask, "The server had a problem");
});

test("an export that fails says why in Portuguese, and comes by itself unless it is cancelled", async () => {
  const club = await openClub();
  const phone = await openWindablePhone(club, { as: club.coach, locale: "pt-BR" });
  const files: string[] = [];
  phone.page.on("download", (file) => files.push(file.suggestedFilename()));
  await phone.tab("Ajustes").click();
  await phone.button("Exportar registros").click();
  failCalls(phone, "serverError", /export/);
  await phone.button("Check-ins, carga e alertas").click();
  await phone.button("Cancelar").click();
  await phone.losesSightOf("Aguardando a exportação");
  heal(phone);
  // A try that was still due would bring its file before the others.
  await phone.context.clock.runFor(5_000);

  const outages: [Fate, why: string][] = [
    ["hang", "Sem conexão com o servidor"],
    ["stallReply", "Sem conexão com o servidor"],
    ["loseReply", "Sem conexão com o servidor"],
    ["serverError", "O servidor está com um problema"],
  ];
  for (const [fate, why] of outages) {
    failCalls(phone, fate, /export/);
    await phone.button("Notas das sessões").click();
    await windUntilShown(phone, "Aguardando a exportação");
    await phone.sees(why);
    expect(await phone.page.getByRole("progressbar").count()).toBe(0);

    heal(phone);
    await windUntil(phone, () => files.length > 0);
    await phone.losesSightOf("Aguardando a exportação");
    expect(files.splice(0)).toEqual([`athlete-monitor-sessions-${MONDAY}.csv`]);
  }
});
