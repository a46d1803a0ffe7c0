import { expect, test } from "vitest";
import { storeImportedDays } from "../../../server/test/support/importedDays";
import { painBefore } from "../../src/state/athlete/earlierPain";
import { MONDAY, TUESDAY, setUp } from "./setUp";
import { answers } from "./simulatedPhone";

test("after a long break, imported days do not hide the last pain from the form", async () => {
  const { server, athlete, phone } = await setUp();
  await athlete.ok("PUT", `/wellness/${MONDAY}`, { ...answers(3), painAreas: ["knee_left"] });
  await storeImportedDays(server, athlete, [TUESDAY, "2026-04-19"], 20);
  server.setClock("2026-04-20T07:00:00Z");
  await phone.app.download();
  await phone.app.download();
  const { entries } = phone.app.records();
  expect(entries.at(-1)).toMatchObject({ isImported: true, sleepHours: null });
  expect(painBefore(entries, "2026-04-20")).toMatchObject({ painAreas: ["knee_left"] });
});

test("a check-in that still waits takes the place of an imported day, with no notice", async () => {
  const { server, athlete, phone, save, drained, totals } = await setUp();
  const updatedAt = Date.parse(`${MONDAY}T23:00:00Z`);
  await storeImportedDays(server, athlete, [MONDAY], 20, { updatedAt });
  await phone.app.download();
  phone.setNetwork("lostRequest");
  await save(2);
  const shown = () => phone.app.records().entries.map((one) => [one.total, one.isImported]);
  expect(shown()).toEqual([[10, undefined]]);

  phone.setNetwork("pass");
  await phone.app.sync.startRound();
  await drained();
  expect(shown()).toEqual([[10, undefined]]);
  expect([await totals(), phone.app.outbox().notices]).toEqual([{ [MONDAY]: 10 }, []]);
});
