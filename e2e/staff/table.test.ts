import { expect, test } from "vitest";
import { answers, cardOf } from "../../server/test/support/records";
import { accessFaults } from "../support/axe";
import type { Phone } from "../support/phone";
import { useClub } from "../support/useClub";
import { MONDAY } from "../support/world";
import { giveBadMonday } from "./badMonday";
import { LAPTOP, card, radio } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

const row = ({ page }: Phone, name: string) =>
  page.getByRole("row").filter({ has: page.getByRole("rowheader", { name }) });
const cells = (phone: Phone, name: string) => row(phone, name).getByRole("cell").allTextContents();
const header = ({ page }: Phone, name: string) => page.getByRole("columnheader", { name });
const order = async ({ page }: Phone) =>
  (await page.getByRole("rowheader").allTextContents()).map((name) => parseInt(name.slice(8)));

/** The names of the buttons in the table's cells that are less than 4 pt from another. */
const touchingButtons = ({ page }: Phone) =>
  page
    .getByRole("cell")
    .getByRole("button")
    .evaluateAll((buttons) => {
      const boxes = buttons.map((button) => button.getBoundingClientRect());
      return buttons
        .filter((_, index) => {
          const a = boxes[index];
          return boxes.some(
            (b) =>
              b !== a &&
              Math.max(a.left - b.right, b.left - a.right, a.top - b.bottom, b.top - a.bottom) < 4,
          );
        })
        .map((button) => button.ariaLabel ?? button.textContent);
    });

test("the table sorts by a column, marks and opens from a row, and steps to earlier days", async () => {
  const club = await openClub({ athletes: 4, at: "2026-03-08T07:00:00Z" });
  const [first, second, third] = club.athletes;
  await first.ok("PUT", "/wellness/2026-03-08", answers(17));
  await club.travelTo(`${MONDAY}T07:00:00Z`);
  await first.ok("PUT", `/wellness/${MONDAY}`, answers(20, { sleepHours: 9 }));
  await second.ok("PUT", `/wellness/${MONDAY}`, answers(20, { sleepHours: 6.5 }));
  await third.ok("PUT", `/wellness/${MONDAY}`, answers(20, { sleepHours: 8, soreness: 1 }));
  await club.coach.ok("PATCH", "/me", { displayName: "Marta Oliveira" });
  const phone = await club.openPhone({ as: club.coach, ...LAPTOP });
  await phone.sees("1 missing: Athlete 04");
  expect(await order(phone)).toEqual([3, 1, 2, 4]);
  expect((await cells(phone, "Athlete 03")).slice(0, 10).join()).toBe("17,,,07:00,4,4,1poor,4,4,8");

  for (const [direction, athletes] of [
    ["ascending", [2, 3, 1, 4]],
    ["descending", [1, 3, 2, 4]],
  ] as const) {
    await header(phone, "Hours").getByRole("button").click();
    await expect.poll(() => order(phone)).toEqual(athletes);
    expect(await header(phone, "Hours").getAttribute("aria-sort")).toBe(direction);
  }
  expect(await header(phone, "Flags").getAttribute("aria-sort")).toBeNull();

  await row(phone, "Athlete 03").getByRole("button", { name: "Mark seen" }).click();
  const isCut = (name: Element) =>
    name.scrollWidth > name.clientWidth || name.scrollHeight > name.clientHeight;
  expect(await row(phone, "Athlete 03").getByText("Marta Oliveira").evaluate(isCut)).toBe(false);
  expect((await cardOf(club.coach, third)).isNew).toBe(false);

  await phone.button("Day before").click();
  await phone.sees("1 of 4 checked in on 8 Mar");
  expect((await cells(phone, "Athlete 01"))[0]).toBe("17");
  await phone.button("Day after").click();
  await phone.sees("3 of 4 checked in today");
  expect(await phone.button("Day after").isDisabled()).toBe(true);

  await phone.button("Athlete 02").click();
  await phone.button("Log session").waitFor();
});

test("a bad Monday's flags fit a laptop beside the tabs, and axe finds nothing on the table or the cards", async () => {
  const club = await openClub({ athletes: 0 });
  const coach = await giveBadMonday(club);
  const phone = await club.openPhone({ as: coach, ...LAPTOP });
  await phone.sees("21 of 24 checked in today · 1 away");
  const table = (await phone.page.getByRole("table").boundingBox())!;
  const flagged = phone.page.getByRole("row").filter({ hasText: /Mark seen|Ongoing/ });
  const last = (await flagged.last().boundingBox())!;
  expect(last.y + last.height).toBeLessThanOrEqual(table.y + table.height);
  const tabs = (await phone.page.getByRole("navigation").boundingBox())!;
  expect(tabs.x + tabs.width).toBeLessThan(table.x);
  expect(await touchingButtons(phone)).toEqual([]);
  await phone.button("Mark seen").first().click();
  await phone.button("Undo").waitFor();

  await phone.page.setViewportSize({ width: 899, height: 900 });
  await card(phone, "Athlete 04").waitFor();
  await expect.poll(() => accessFaults(phone.page)).toEqual([]);
  await phone.page.setViewportSize({ width: 900, height: 900 });
  await phone.page.getByRole("table").waitFor();
  await expect.poll(() => accessFaults(phone.page)).toEqual([]);
  expect(await touchingButtons(phone)).toEqual([]);

  // access.test.ts inspects the cards in the light theme.
  await phone.tab("Settings").click();
  await radio(phone, "Light").click();
  await phone.tab("Dashboard").click();
  await phone.page.getByRole("table").waitFor();
  await expect.poll(() => accessFaults(phone.page)).toEqual([]);
});
