import { readFileSync } from "node:fs";
import { IMPORT_LIMITS } from "@athlete-monitor/domain/api/imports";
import { expect, test } from "vitest";
import { accessFaults } from "../support/axe";
import type { Phone } from "../support/phone";
import { useClub } from "../support/useClub";
import { LAPTOP, choose, dialogButton, openSetting, radio } from "./screens";

const openClub = useClub({ serviceWorkers: "block" });

const MESSY = [
  "Date;Name;Sleep quality;Fatigue;Soreness;Stress;Q7",
  "02/03/2026;athlete  01;4;4;1;3;4 - Good",
  "03/03/2026;Athlete 01;3;3;2;3;3",
  "02/03/2026;Joao Silvaa;5;4;5;4;4",
  "02/03/2026;<b>Guest</b>;3;3;3;3;3",
].join("\r\n");
const FIVES = ["Slept very well", "Fully fresh", "Very relaxed", "Very good mood"];

const chooseFile = async (phone: Phone, name: string, buffer: Buffer) => {
  const opening = phone.page.waitForEvent("filechooser");
  await phone.button(/^Choose (a CSV|another) file$/).click();
  await (await opening).setFiles({ name, buffer, mimeType: "text/csv" });
};

test("a messy file is settled, previewed, imported once despite lost replies, and undone", async () => {
  const club = await openClub({ athletes: 2 });
  const joao = club.athletes[1];
  await joao.ok("PATCH", "/me", { displayName: "João Silva" });
  const phone = await club.openPhone({ as: club.coach, ...LAPTOP });
  const { network, page } = phone;
  await openSetting(phone, "Import history");

  await chooseFile(phone, "huge.csv", Buffer.alloc(IMPORT_LIMITS.bytes + 1));
  await phone.sees("larger than 10 MB");
  expect(network.count("POST /imports")).toBe(0);
  await chooseFile(phone, "season.xlsx", Buffer.from("PK\x03\x04\x14\0\x06\0[Content_Types].xml"));
  await phone.sees("This is a workbook");

  await chooseFile(phone, "season.csv", Buffer.from(MESSY));
  await phone.sees("A column that is needed was not found");
  await choose(phone, "Mood", "Q7");
  await phone.sees("Answer 6 more questions first");
  await phone.button("<b>Guest</b> · 1 row: Leave out").waitFor();
  await phone.button("Joao Silvaa · 1 row: Leave out").waitFor();
  await phone.button(/^Is it João Silva/).click();
  await radio(phone, "3 Feb · Month first").waitFor();
  await radio(phone, "2 Mar · Day first").click();
  for (const five of FIVES) await radio(phone, five).click();
  expect(await phone.button("Preview").isDisabled()).toBe(true);
  await radio(phone, "Not sore at all").click();
  await phone.button("Preview").click();
  await phone.sees(/Muscle soreness\s1 \(Very sore\) · Stress\s3/);

  await radio(phone, "Very sore").click();
  expect(await phone.button("Import").count()).toBe(0);
  await phone.button("Preview").click();
  await phone.sees(/Muscle soreness\s5 \(Not at all\) · Stress\s3/);
  await phone.sees("João Silva · Mon 2 Mar · Row 4");
  await expect.poll(() => accessFaults(page)).toEqual([]);
  const saving = page.waitForEvent("download");
  await phone.button("Save the list of all skipped rows").click();
  expect(readFileSync(await (await saving).path(), "utf8")).toMatch(/^Not on the roster.*\n5\b/);
  await phone.wake();
  expect(network.count("POST /imports")).toBe(5);

  network.fate = (call) => (call === "POST /imports" ? "loseReply" : "pass");
  await phone.button("Import").dblclick();
  await phone.sees("The import was not confirmed");
  network.become("pass");
  await phone.button("Import").click();
  await page.getByRole("alert").getByText("3 check-ins · 2 Mar to 3 Mar").waitFor();
  expect((await club.coach.ok("GET", "/imports")).imports).toHaveLength(1);
  expect(await club.entries(joao.id)).toMatchObject([{ date: "2026-03-02", soreness: 1 }]);
  await expect.poll(() => accessFaults(page)).toEqual([]);

  await phone.button("Undo").click();
  await phone.sees("changed in the app since then stays");
  await dialogButton(phone, "Undo import").click();
  await phone.sees("Undone");
  await phone.losesSightOf(/^Imported$/);
  expect(await club.entries()).toEqual([]);
});
