import Sqlite from "better-sqlite3";
import { expect, test } from "vitest";
import { PASSWORD, Person } from "../support/person";
import { waitUntil } from "../support/waitUntil";
import { emptyDatabase, foundTeam } from "./command";
import { backUp, restoreInto, serve, type Server } from "./inProcess";

const CLOSURE = { scope: "my_data", closeAccount: true };

const enter = async ({ inject }: Server, path: "signup" | "login", name: string) => {
  const body = { email: `${name}@example.test`, password: PASSWORD, displayName: name };
  return new Person(inject, (await inject("POST", `/auth/${path}`, { body })).body);
};

const handOver = async (owner: Person, heir: Person) => {
  if (!(await heir.ok("GET", "/me")).team) {
    await heir.ok("POST", "/join", await owner.ok("POST", "/invites", { role: "staff" }));
  }
  const { team } = await owner.ok("GET", "/me");
  await owner.ok("PUT", `/teams/${team.id}/owner`, { userId: heir.id });
};

const start = async () => {
  const server = await serve();
  const { coach, athletes } = await foundTeam(server, 1);
  /** Gives the restored server once it has finished every request that it was to reapply. */
  const restore = async (file: string, later: string) => {
    const elsewhere = await emptyDatabase();
    const { stderr } = await restoreInto(elsewhere, file, later);
    const restored = await serve(elsewhere);
    // Requests are carried out in order, so this one is done last.
    const last = await enter(restored, "signup", "last");
    await last.ok("POST", "/deletion-requests", { scope: "my_data" });
    await waitUntil(
      async () => (await last.ok("GET", "/deletion-requests")).requests[0].status === "done",
    );
    expect((await restored.as(coach).call("GET", "/me")).status).toBe(401);
    const teamOfAthlete = (await restored.as(athletes[0]!).ok("GET", "/me")).team?.name;
    return { restored, stderr, teamOfAthlete };
  };
  return { server, coach, restore };
};

const standingOf = async (server: Server, name: string) => {
  const { role, team } = await (await enter(server, "login", name)).ok("GET", "/me");
  return `${role} of ${team?.name}`;
};

test("a former owner's closure, reapplied to a backup in which they own the team, passes it on", async () => {
  const { server, coach, restore } = await start();
  const beforeHeirJoined = await backUp(server);
  const heir = await enter(server, "signup", "heir");
  await heir.ok("POST", "/join", await coach.ok("POST", "/invites", { role: "staff" }));
  const withHeirAsStaff = await backUp(server);
  await handOver(coach, heir);
  await coach.ok("POST", "/deletion-requests", CLOSURE);
  const later = await backUp(server);

  for (const file of [beforeHeirJoined, withHeirAsStaff]) {
    const { restored, stderr, teamOfAthlete } = await restore(file, later);
    expect([stderr, teamOfAthlete]).toEqual(["", "U18 Squad"]);
    expect(await standingOf(restored, "heir")).toBe("owner of U18 Squad");
  }

  const damaged = await backUp(server);
  new Sqlite(damaged).exec(`alter table memberships rename column role to lost`).close();
  expect(await restore(withHeirAsStaff, damaged)).toMatchObject({
    stderr: expect.stringMatching(/rosters in .* cannot be read[^]*left with no owner.*: 1/),
    teamOfAthlete: "U18 Squad",
  });

  await heir.ok("POST", "/deletion-requests", { scope: "team", confirmName: "U18 Squad" });
  expect(await restore(withHeirAsStaff, await backUp(server))).toMatchObject({
    stderr: "",
    teamOfAthlete: undefined,
  });
});

test("an heir who owns another team in the backup passes that one on too", async () => {
  const { server, coach, restore } = await start();
  const heir = await enter(server, "signup", "heir");
  await heir.ok("POST", "/teams", { name: "Seniors", sport: "Football", timezone: "UTC" });
  const file = await backUp(server);
  await handOver(heir, await enter(server, "signup", "deputy"));
  await heir.ok("DELETE", `/members/${heir.id}`);
  await handOver(coach, heir);
  await coach.ok("POST", "/deletion-requests", CLOSURE);

  const { restored } = await restore(file, await backUp(server));
  expect(await standingOf(restored, "heir")).toBe("owner of U18 Squad");
  expect(await standingOf(restored, "deputy")).toBe("owner of Seniors");
});
