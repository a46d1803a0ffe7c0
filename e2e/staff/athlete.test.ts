import { expect, onTestFinished, test } from "vitest";
import { LEASE_MS } from "../../server/src/insights/leases";
import { createInsight } from "../../server/src/insights/store";
import { hangs, startModelServer, writes } from "../../server/test/support/modelServer";
import { answers, logLoad } from "../../server/test/support/records";
import { useClub } from "../support/useClub";
import { MONDAY } from "../support/world";
import { card, dialogButton, openAthlete } from "./screens";

const openClub = useClub();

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

test("an insight shows as being written until the model answers", async () => {
  const model = await startModelServer();
  onTestFinished(model.close);
  model.behave(hangs);
  const club = await openClub({ env: { AI_URL: model.url, AI_MODEL: "stand-in" } });
  const phone = await club.openPhone({ as: club.coach });
  await phone.tab("Insights").click();
  await phone.button("Team summary").click();
  await phone.sees("Being written");
  await expect.poll(() => model.requests).toHaveLength(1);
  model.release();
  await phone.sees("Athlete 01 is worth a word");
});

test("an insight whose server died shows as failed, with no event and no tap", async () => {
  const club = await openClub();
  const { context, now, setClock } = club.server;
  const { team } = await club.coach.ok("GET", "/me");
  await context.transact((trx) =>
    createInsight(trx, { team, language: "en", source: "model" }, now),
  );
  const phone = await club.openPhone({ as: club.coach });
  await phone.tab("Insights").click();
  await phone.sees("Being written");
  setClock(new Date(now() + LEASE_MS).toISOString());
  await phone.sees("Insight unavailable, try again later");
});

test("with no model a team summary is labelled as rules, and the 21st is refused", async () => {
  const club = await openClub();
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answers(11));
  const phone = await club.openPhone({ as: club.coach });
  await phone.tab("Insights").click();
  await phone.sees("No insights yet");
  await phone.button("Team summary").click();
  await phone.sees("Written by fixed rules");
  expect(await phone.page.getByText("Written by AI").count()).toBe(0);

  for (let asked = 1; asked < 20; asked += 1) {
    await club.coach.ok("POST", "/insights", { athleteId: club.athlete.id });
  }
  await phone.button("Team summary").click();
  await phone.sees("The team has used its 20 insights for today");
});

test("an athlete's charts cover 28 days, with gaps, in words too", async () => {
  const club = await openClub();
  await club.athlete.ok("PUT", `/wellness/${MONDAY}`, answers(20, { comment: "Exam week" }));
  await logLoad(club.coach, club.athlete, "2026-03-08", 500);
  const phone = await club.openPhone({ as: club.coach });
  await openAthlete(phone);
  await phone.sees("Exam week");
  const spoken = (name: RegExp) => phone.page.getByRole("img", { name }).getAttribute("aria-label");

  await phone.tab("Wellness").click();
  expect(await spoken(/^Wellness total/)).toMatch(/: 10 Feb \D+, .*, 8 Mar \D+, 9 Mar 20$/);
  expect(await spoken(/^Mood/)).toMatch(/9 Mar 4$/);
  await phone.tab("Load").click();
  expect(await spoken(/^Daily load/)).toMatch(/7 Mar 0, 8 Mar 500, 9 Mar 0$/);
  await phone.sees("The ratio needs 21 days");
});

test("a note survives other views, a failed save and Back, and can be deleted", async () => {
  const club = await openClub();
  const phone = await club.openPhone({ as: club.coach });
  await openAthlete(phone);
  await phone.tab("Notes").click();
  await phone.field("New note").fill("Bike only this week");
  await phone.tab("Load").click();
  await phone.button("Back").click();
  await dialogButton(phone, "Cancel").click();
  await phone.tab("Notes").click();

  phone.network.fate = (call) => (call.startsWith("POST") ? { status: 502 } : "pass");
  await phone.button("Save note").click();
  await phone.sees("Check your connection");
  phone.network.become("pass");
  await phone.button("Save note").click();
  await expect.poll(() => phone.field("New note").inputValue()).toBe("");
  const { notes } = await club.coach.ok("GET", `/athletes/${club.athlete.id}/notes`);
  expect(notes).toMatchObject([{ text: "Bike only this week" }]);

  await phone.button("Delete note").click();
  await dialogButton(phone, "Delete note").click();
  await phone.sees("No notes yet.");
});
