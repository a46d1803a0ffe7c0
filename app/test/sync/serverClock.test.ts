import { expect, test } from "vitest";
import { MONDAY, setUp } from "./setUp";

test("a phone that heard of a deletion by a clock weeks ahead checks in again after a new request", async () => {
  const { server, athlete, phone, save, totals, drained } = await setUp();
  const deletesAt = async (instant: string) => {
    server.setClock(instant);
    await athlete.ok("POST", "/deletion-requests", { scope: "my_data" });
    await phone.app.download();
    return phone.app.outbox().dataDeletedAt;
  };

  expect(await deletesAt("2026-03-30T07:00:00Z")).toContain("2026-03-30");
  expect(await deletesAt(`${MONDAY}T07:01:00Z`)).toContain(MONDAY);
  server.setClock(`${MONDAY}T07:02:00Z`);
  await save(3);
  await drained();
  expect(await totals()).toEqual({ [MONDAY]: 15 });
});
