import { CALLS } from "@athlete-monitor/domain/api/calls";
import { describe, expect, onTestFinished, test } from "vitest";
import { startMailServer } from "../../server/test/support/mailServer";
import type { Fate } from "../support/network";
import { useClub } from "../support/useClub";
import { WAYS, type Way } from "./ways";

const openClub = useClub();

const UNREACHABLE = "Check your connection";

test("every write of the API has a way to be made here, or a reason why not", () => {
  const writes = Object.entries(CALLS).filter(([, { method }]) => method !== "GET");
  expect(Object.keys(WAYS).sort()).toEqual(writes.map(([name]) => name).sort());
});

const start = async (name: string, { prepare }: Way) => {
  const mail = await startMailServer();
  onTestFinished(mail.close);
  const club = await openClub({ env: { SMTP_URL: mail.url, MAIL_FROM: "monitor@example.test" } });
  const { phone, button, success } = await prepare(club, mail);
  const { method, path } = CALLS[name];
  const pattern = new RegExp(`^${method} ${path.replace(/:\w+/g, "[^/]+")}(\\?|$)`);
  const isWrite = (call: string) => pattern.test(call);
  // The server keeps an answer for each key with which it has done a write.
  const done = async () =>
    (await club.server.context.db.selectFrom("answeredWrites").selectAll().execute()).length;
  const doneBefore = await done();

  return {
    phone,
    button,
    isWrite,
    expectOneSuccess: async () => {
      await success.waitFor();
      await phone.losesSightOf(UNREACHABLE);
      expect(
        await phone
          .text(/no longer have|already (used|has|in a)|is kept for you/)
          .allTextContents(),
      ).toEqual([]);
      await expect.poll(() => phone.network.calls.filter(isWrite).length).toBeGreaterThan(1);
      expect((await done()) - doneBefore).toBe(1);
    },
  };
};

/** The signal goes once the server has the write, and is back as the user taps again. */
const tapAgainAfterOutage = async (name: string, way: Way, reply: Fate) => {
  const { phone, button, isWrite, expectOneSuccess } = await start(name, way);
  let stage: "before" | "outage" | "tapAgain" | "after" = "before";
  phone.network.fate = (call) => {
    if (stage === "before" && isWrite(call)) {
      stage = "outage";
      phone.network.silenceStreams();
      return reply;
    }
    if (stage === "tapAgain" && isWrite(call)) stage = "after";
    // A tap may read this before it writes.
    const passes = stage === "before" || stage === "after" || call === "GET /config";
    return passes ? "pass" : "cut";
  };
  await button.click();
  await phone.sees(UNREACHABLE);
  await button.and(phone.page.locator(":not([aria-busy=true])")).waitFor();
  stage = "tapAgain";
  await button.click();
  await expectOneSuccess();
};

const ways = Object.entries(WAYS).flatMap(([name, given]) =>
  typeof given === "string" ? [] : [given].flat().map((way) => [name, way] as const),
);

describe.for(ways)("%s happens once and reads as a success", ([name, way]) => {
  test("with no tap, when one reply is lost", async () => {
    const { phone, button, isWrite, expectOneSuccess } = await start(name, way);
    const isFirst = () => phone.network.calls.filter(isWrite).length === 1;
    phone.network.fate = (call) => (isWrite(call) && isFirst() ? "loseReply" : "pass");
    await button.click();
    await expectOneSuccess();
  });

  if (!way.needsNoAnswer) {
    test("when the signal goes with the reply, and the user taps again", () =>
      tapAgainAfterOutage(name, way, "loseReply"));
  }
  if (way.needsMe) {
    test("when the signal goes after the reply, and the user taps again", () =>
      tapAgainAfterOutage(name, way, "pass"));
  }
});
