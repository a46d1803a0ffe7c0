import { addDays } from "@athlete-monitor/domain/calendar";
import { expect, test } from "vitest";
import { answers, logLoad, planSession } from "../../server/test/support/records";
import { accessFaults } from "../support/axe";
import type { Phone } from "../support/phone";
import { useClub } from "../support/useClub";
import { MONDAY } from "../support/world";
import { dialogButton, openSetting, radio } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

/** A club whose screens show every risk colour. */
const openBusyClub = async () => {
  const club = await openClub({ athletes: 3, at: "2026-03-01T07:00:00Z" });
  for (let daysAgo = 8; daysAgo >= 0; daysAgo -= 1) {
    const date = addDays(MONDAY, -daysAgo);
    await club.travelTo(`${date}T07:00:00Z`);
    const today = answers(11, { painArea: "Left knee", comment: "Exam week" });
    await club.athlete.ok("PUT", `/wellness/${date}`, daysAgo === 0 ? today : answers(20));
  }
  for (const [index, thisWeek] of [1000, 500, 300].entries()) {
    await logLoad(club.coach, club.athletes[index], addDays(MONDAY, -22), 900);
    await logLoad(club.coach, club.athletes[index], MONDAY, thisWeek);
  }
  await planSession(club.coach, MONDAY, club.athletes);
  await club.coach.ok("POST", "/insights", { athleteId: club.athlete.id });
  await club.coach.ok("POST", `/athletes/${club.athlete.id}/notes`, { text: "Bike only" });
  return club;
};

const inspector = (phone: Phone) => async (text: string | RegExp) => {
  await phone.sees(text);
  // A pressed control is dimmed for a moment, and a screen slides in.
  await expect.poll(() => accessFaults(phone.page), { message: String(text) }).toEqual([]);
};

// The dark theme is the default, and is inspected in the tests of each screen.
test("axe finds nothing on the staff screens in the light theme", async () => {
  const club = await openBusyClub();
  const phone = await club.openPhone({ as: club.coach });
  const inspect = inspector(phone);
  const press = (name: string | RegExp) => phone.button(name).first().click();
  const step = async (name: string | RegExp, text: string | RegExp) => {
    await press(name);
    await inspect(text);
  };

  await phone.tab("Settings").click();
  await radio(phone, "Light").click();
  await inspect("Export as CSV");
  for (const row of ["Change password", "Delete team"]) {
    await step(row, "Cancel");
    await press("Cancel");
  }
  await step("Roster", "Coach (you)");
  await step(/^Athlete 01/, "Make staff");
  await press("Cancel");
  await step("Invite", "Who is the code for?");
  await step("Create code", "Valid until");
  await press("Back");
  await phone.losesSightOf("Valid until");
  await press("Back");

  await phone.tab("Insights").click();
  await inspect("Advisory only");
  await phone.tab("Sessions").click();
  await inspect("3 unrated");
  await step(/3 athletes/, "Not rated");
  await step(/^Athlete 01/, "How hard");
  await press("Cancel");
  await step("Correct session", "Start time");
  await press("Back");
  await phone.losesSightOf("Start time");
  await press("Back");

  await phone.tab("Dashboard").click();
  await step("Mark seen", "Seen by Coach");
  await step(/^Athlete 01/, "Advisory only");
  for (const [view, text] of [
    ["Wellness", "Wellness total"],
    ["Load", "ACWR trend"],
    ["Notes", "Bike only"],
  ]) {
    await phone.tab(view).click();
    await inspect(text);
  }
});

test("axe finds nothing on an athlete's other screens in the light theme", async () => {
  const club = await openBusyClub();
  const phone = await club.openPhone({ as: club.athlete });
  const inspect = inspector(phone);
  await phone.tab("Settings").click();
  await radio(phone, "Light").click();
  await inspect("My session ratings");
  await phone.button("Request deletion of my data").click();
  await inspect("Close my account too");
  await dialogButton(phone, "Cancel").click();
  await openSetting(phone, "My session ratings");
  await radio(phone, /^7/).click();
  await inspect("Recent ratings");
});
