import { expect, test } from "vitest";
import { PASSWORD } from "../../server/test/support/person";
import { checkIn } from "../support/checkIn";
import { NEWCOMER, scan } from "../support/joining";
import { useClub } from "../support/useClub";

const openClub = useClub({ serviceWorkers: "block" });

const COUNT_EFFORT = `{
  window.effort = { taps: 0, fields: new Set() };
  addEventListener("pointerdown", () => (effort.taps += 1), true);
  addEventListener("input", ({ target }) => effort.fields.add(target.ariaLabel), true);
}`;

test("from the coach's QR code, 3 fields and 2 taps join, and 7 more send a check-in", async () => {
  const club = await openClub({ athletes: 0 });
  const coach = await club.openPhone({ as: club.coach });
  await coach.button(/^Invite/).click();
  await coach.button("Create code").click();
  const link = (await scan(coach.page.getByRole("img", { name: /QR/ })))!;
  const [, code] = /\/app\/join#code=(\w{6})$/.exec(link)!;
  expect(new URL(link).origin).toBe(coach.network.url);

  const seenByLogs: string[] = [];
  const { pathname, hash } = new URL(link);
  const phone = await club.openPhone({
    path: pathname + hash,
    prepare: (context) => {
      context.on("request", (request) => seenByLogs.push(`${request.headers().referer}`));
      return context.addInitScript(COUNT_EFFORT);
    },
  });
  await phone.page.getByRole("heading", { name: club.team.name }).waitFor();
  expect(await phone.page.getByRole("textbox").count()).toBe(3);

  // One tap opens the keyboard, whose Next key leads through the fields.
  await phone.field("Your name").tap();
  const typed = {
    "Your name": `${NEWCOMER.name}\n`,
    "E-mail": `${NEWCOMER.email}\n`,
    Password: PASSWORD,
  };
  for (const [label, keys] of Object.entries(typed)) {
    await phone.field(label).and(phone.page.locator(":focus")).waitFor();
    await phone.page.keyboard.type(keys);
  }
  await phone.button("Join").tap();
  await phone.sees("How did you sleep?");
  const effort = () => phone.page.evaluate("({ taps: effort.taps, fields: [...effort.fields] })");
  const fields = ["Your name", "E-mail", "Password"];
  expect(await effort()).toEqual({ taps: 2, fields });

  await checkIn(phone, [4, 4, 4, 4, 4]);
  await phone.sees("Sent to staff");
  expect(await effort()).toEqual({ taps: 9, fields });
  const { cards } = await club.coach.ok("GET", "/dashboard");
  expect(cards).toMatchObject([{ displayName: NEWCOMER.name, entry: { total: 20 } }]);
  expect([...phone.network.calls, ...seenByLogs, phone.page.url()].join()).not.toContain(code);
});
