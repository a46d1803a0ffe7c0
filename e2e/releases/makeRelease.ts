// Usage, once for each release, after a build and server/test/ops/makeRelease.ts:
//   npx tsx e2e/releases/makeRelease.ts [folder of the built web app]
// Uses the app as an athlete and a coach, and keeps all that it stored for later releases to open.
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { version } from "../../package.json";
import { distDir } from "../../scripts/lib/build.js";
import { checkbox, choose, openSetting, radio } from "../staff/screens";
import { answer, checkIn } from "../support/checkIn";
import { readDisk } from "../support/disk";
import { openPhone, type Phone } from "../support/phone";
import { launchBrowser } from "../support/world";
import { FIXTURE_ADDRESS, moveServer, serveRelease } from "./release";

const webRoot = process.argv[2] ?? join(distDir, "web");
const { server, coach, athlete, close } = await serveRelease(version, webRoot);
const browser = await launchBrowser();

const capture = async (phone: Phone, { refreshToken }: { refreshToken: string }) => {
  const text = moveServer(
    JSON.stringify(await readDisk(phone)),
    phone.network.url,
    FIXTURE_ADDRESS,
  );
  const clock = await phone.page.evaluate<string>("new Date().toISOString()");
  await phone.close();
  const disk = Object.fromEntries(
    Object.entries<string>(JSON.parse(text)).map(([key, value]) => [key, JSON.parse(value)]),
  );
  // This run's sign-in is only in the copy. The release's database holds this one.
  disk.tokens.refreshToken = refreshToken;
  return { clock, disk };
};

const coachPhone = await openPhone(browser, server.url, {
  as: coach,
  clock: "2026-03-09T13:00:00Z",
});
await coachPhone.sees("2 of 3 checked in");
await choose(coachPhone, "Group", "U16");
await coachPhone.sees("1 of 2 checked in");
while (!Object.keys(await readDisk(coachPhone)).some((key) => key.endsWith("/pitchSide")));
await coachPhone.goOffline();
await coachPhone.restart();
await coachPhone.sees("1 of 2 checked in");

// At the pitch, with no signal: a session for the group, and its first rating.
await coachPhone.tab("Sessions").tap();
await coachPhone.button("New session").tap();
await choose(coachPhone, "Type", "Match");
await coachPhone.field("Planned minutes").fill("70");
await checkbox(coachPhone, "U16").tap();
await coachPhone.button("Save session").tap();
await coachPhone.button("Rate everyone").tap();
await coachPhone.button(/^6, /).tap();
await coachPhone.sees("Saved for Athlete 01: Effort 6, 70 min");
const coachStorage = await capture(coachPhone, coach);

// This phone's clock is two days behind, so that it needs its offset to know the date.
const phone = await openPhone(browser, server.url, { as: athlete, clock: "2026-03-07T13:00:00Z" });
const travelOffline = async (clock: string) => {
  await phone.goOffline();
  await phone.setClock(clock);
  await phone.restart();
};
await phone.sees("Today's total");
await phone.tab("Settings").tap();
await radio(phone, "Light").tap();

// A check-in from too long ago, which the server refuses.
await travelOffline("2026-01-31T13:00:00Z");
await phone.tab("Check-in").tap();
await checkIn(phone, [1, 2, 3, 4, 5]);
await phone.setClock("2026-03-07T13:00:00Z");
await phone.goOnline();
await phone.sees("Not sent: Mon 2 Feb");

// The next evening, with no signal: a rating, an own session, a check-in, and an unfinished edit.
await travelOffline("2026-03-08T19:00:00Z");
await phone.button("Rate").tap();
await radio(phone, /^7/).tap();
await phone.button("Save rating").tap();
await phone.sees("Nothing to rate");
await phone.restart();
await openSetting(phone, "Add a session");
await phone.field("Minutes").fill("45");
await radio(phone, /^4/).tap();
await phone.button("Save session").tap();
await phone.button("Done").waitFor();
await phone.restart();
await phone.button("Gone: Left knee").tap();
await phone.button(/^Gone: .Desde/).tap();
await phone.button("Comment").tap();
await phone.field("Comment").fill("Dormi mal 😴");
await checkIn(phone, [4, 3, 3, 4, 5]);
await phone.button("Edit").tap();
await answer(phone, [2]);
await phone.field("Comment").fill("Half a thought");
while (!JSON.stringify(await readDisk(phone)).includes("Half a thought"));
const athleteStorage = await capture(phone, athlete);

// Fails when the file exists: what a published release stored is never made again.
writeFileSync(
  new URL(`${version}.json`, import.meta.url),
  `${JSON.stringify({ at: "2026-03-10T19:05:00Z", athlete: athleteStorage, coach: coachStorage })}\n`,
  { flag: "wx" },
);
await browser.close();
await close();
