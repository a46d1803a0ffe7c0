import { readFile } from "node:fs/promises";
import { addDays } from "@athlete-monitor/domain/calendar";
import { expect, test } from "vitest";
import { answers, logLoad, makeGroup } from "../../server/test/support/records";
import { accessFaults } from "../support/axe";
import type { Phone } from "../support/phone";
import { useClub } from "../support/useClub";
import { MONDAY } from "../support/world";
import { LAPTOP, card, cardNames, choose } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

const FIRST_MONDAY = addDays(MONDAY, -28);
/** The load and the total of each whole week, for the first four athletes. */
const WEEKS = [
  [
    [600, 20],
    [600, 20],
    [600, 20],
    [660, 20],
  ],
  [
    [400, 19],
    [400, 19],
    [400, 19],
    [800, 19],
  ],
  [
    [500, 21],
    [500, 21],
    [500, 19],
    [300, 15],
  ],
  [
    [200, 22],
    [200, 22],
    [200, 22],
    [900, 12],
  ],
];

const names = ({ page }: Phone) => page.getByRole("rowheader").allTextContents();

test("on a Monday, a coach finds who in their group is overloaded and who slid, and exports 12 weeks", async () => {
  const club = await openClub({ athletes: 44, at: `${FIRST_MONDAY}T07:00:00Z` });
  const { coach, athletes } = club;
  for (const week of [0, 1, 2, 3]) {
    const date = addDays(FIRST_MONDAY, week * 7);
    await club.travelTo(`${date}T07:00:00Z`);
    for (const [index, weeks] of WEEKS.entries()) {
      const [load, total] = weeks[week];
      await logLoad(coach, athletes[index], date, load);
      await athletes[index].ok("PUT", `/wellness/${date}`, answers(total));
    }
  }
  await club.travelTo(`${MONDAY}T07:00:00Z`);
  await athletes[0].ok("PUT", `/wellness/${MONDAY}`, answers(20));
  await athletes[2].ok("PATCH", "/me", { displayName: "João <b>" });
  const under17 = await makeGroup(coach, "U17", athletes.slice(0, 3));
  await makeGroup(coach, "U19", athletes.slice(2, 20));
  await makeGroup(coach, "U15", athletes.slice(20));

  const phone = await club.openPhone({ as: coach });
  await phone.sees("1 of 44 checked in today");
  await choose(phone, "Group", "U17");
  await phone.sees("2 missing: Athlete 02, João <b>");
  await phone.context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await phone.button("Copy names").click();
  await expect
    .poll(() => phone.page.evaluate("navigator.clipboard.readText()"))
    .toBe("Athlete 02, João <b>");
  await phone.button("Remind").click();
  await phone.sees("2 have no notifications.");
  await phone.button("Search names").click();
  await phone.page.getByRole("searchbox").fill("JOAO");
  await expect.poll(() => cardNames(phone)).toEqual(["João <b>"]);
  await phone.sees("1 of 3 checked in today");

  // Another group's request to talk is shown through the filter, from Weeks too, and the group is not lost.
  await phone.tab("Weeks").click();
  await expect.poll(() => names(phone)).toEqual(["U17", "João <b>Load down"]);
  await athletes[43].ok("PUT", `/wellness/${MONDAY}`, answers(15, { wantsToTalk: true }));
  await phone.button("Open").click();
  await card(phone, "Athlete 44").waitFor();
  expect((await cardNames(phone))[0]).toBe("Athlete 44");
  await phone.restart();
  await phone.sees("1 of 3 checked in today");

  await phone.tab("Insights").click();
  await phone.sees("It will cover U17");
  await phone.button("Team summary").click();
  await phone.page.getByText("U17", { exact: true }).filter({ visible: true }).waitFor();
  await phone.tab("Dashboard").click();

  // A phone shows one measure at a time, with the worst on top.
  await phone.tab("Weeks").click();
  await expect
    .poll(() => names(phone))
    .toEqual(["U17", "Athlete 02Load up", "Athlete 01", "João <b>Load down"]);
  const cells = (index: number) => phone.page.getByRole("row").nth(index).getByRole("cell");
  expect((await cells(2).allTextContents()).join(" ")).toBe("400 400 400 ▲800 – +100%");
  await phone.button("Wellness").click();
  await expect.poll(async () => (await names(phone))[1]).toBe("João <b>Wellness down");
  await expect.poll(() => accessFaults(phone.page)).toEqual([]);

  await phone.page.setViewportSize(LAPTOP.viewport);
  await phone.button("Load 2 Mar").click();
  await expect.poll(async () => (await names(phone))[1]).toBe("Athlete 02Load up");
  await phone.button("Load 9 Mar so far").waitFor();
  await phone.button("Week before").click();
  await phone.sees("2 Feb – 8 Mar");
  await phone.button("Week after").click();
  await phone.sees("9 Feb – 9 Mar");

  // With its group deleted, the device shows the whole team. Paper has the rows out of sight too.
  await coach.ok("DELETE", `/groups/${under17}`);
  await phone.page.getByRole("rowheader", { name: "Whole team" }).waitFor();
  await phone.page.evaluate("addEventListener('beforeprint', () => (window.wasPrinted = true))");
  await phone.button("Print").click();
  await phone.page.waitForFunction("window.wasPrinted");
  await phone.page.emulateMedia({ media: "print" });
  expect(await names(phone)).toEqual(expect.arrayContaining(["João <b>", "Athlete 44"]));
  expect(await phone.page.locator("tbody tr").count()).toBe(45);
  expect(await phone.page.locator("thead").innerText()).toContain("9 Feb 2026 – 9 Mar 2026");
  expect(await phone.page.getByRole("button").or(phone.page.getByRole("tab")).count()).toBe(0);
  await phone.page.emulateMedia({ media: "screen" });

  await makeGroup(coach, "U17", athletes.slice(0, 3));
  await choose(phone, "Group", "U17");
  await phone.page.getByRole("cell", { name: "+100%" }).click();
  await phone.button("Log session").waitFor();
  await phone.page.getByRole("heading", { name: "Athlete 02" }).waitFor();
  await phone.button("12 weeks").click();
  await phone.sees("Pain, illness and status, 12 weeks");
  await phone.button("Export").click();
  const [file] = await Promise.all([
    phone.page.waitForEvent("download"),
    phone.button("Session ratings").click(),
  ]);
  expect(file.suggestedFilename()).toContain(`athlete-02-from-2025-12-16-to-${MONDAY}`);
  const [, ...rows] = (await readFile(await file.path(), "utf8")).trim().split("\n");
  expect(rows.map((row) => row.split(",").filter((_, column) => [1, 7].includes(column)))).toEqual(
    ["400", "400", "400", "800"].map((load) => ["Athlete 02", load]),
  );
});
