import fc from "fast-check";
import { expect, test } from "vitest";
import * as z from "zod";
import { profileBody } from "../src/api/accounts";
import { readEmail } from "../src/emails";
import { inviteLink, phoneAppLink, readLink, signInLink, type Link } from "../src/links";
import { readLinkOrCode } from "../src/pastedLinks";
import { plainCode } from "../src/typed";

test.each([
  ["user@müller.test", "user@xn--mller-kva.test"],
  [" USER@MU\u0308LLER.test ", "user@xn--mller-kva.test"],
  ["user@XN--MLLER-KVA.test", "user@xn--mller-kva.test"],
  ["ｕｓｅｒ＠ｍüｌｌｅｒ。ｔｅｓｔ", "user@xn--mller-kva.test"],
  ["\u200euser@straße.test", "user@xn--strae-oqa.test"],
  ["CAFE\u0301@example.test", "café@example.test"],
  ["почта@пример.рф", "почта@xn--e1afmkfd.xn--p1ai"],
  ["it’s@example.test", "it's@example.test"],
  ["a=b&c/d+e!@example.test", "a=b&c/d+e!@example.test"],
])("%j is the address %j", (typed, address) => {
  expect(readEmail(typed)).toBe(address);
  expect(readEmail(address)).toBe(address);
});

test.each([
  "user",
  "user@example",
  "@example.test",
  "a@b@example.test",
  "a..b@example.test",
  "a b@example.test",
  "a,b@example.test",
  "<a>@example.test",
  "a\r\nbcc@example.test",
  "a@exam ple.test",
  "a@example..test",
  "a\ud800@example.test",
])("%j is no address", (typed) => expect(readEmail(typed)).toBeNull());

test("each address that 0.1.0 could store is its own spelling, so none is lost and no two collide", () => {
  const stored = fc
    .stringMatching(/^[a-z0-9_'+.-]{1,12}@((xn--)?[a-z0-9-]{1,8}\.){1,3}[a-z]{2,5}$/)
    .filter((address) => z.email().safeParse(address).success);
  fc.assert(
    fc.property(stored, (address) => void expect(readEmail(address)).toBe(address)),
    { numRuns: 2000 },
  );
});

test.each([
  ["ａｃｅ－３４７", "ACE347"],
  ["\u0410\u0421\u0415 \u041a\u041c\u0420", "ACEKMP"],
  ["\u0430\u0441\u0435\u0445\u0443\u0437", "ACEXY3"],
  ["\u0391\u03f9\u0397\u039d\u03a4\u03a7", "ACHNTX"],
  ["\u200fhjk–٣٤٩", "HJK349"],
])("%j is the code %s", (typed, code) => expect(plainCode(typed)).toBe(code));

test.each(["\u200b", "\u3164 \u3164", "\u2800", "\ufe0f\u0301", "\u202e\u00ad", "\u115f\u1160"])(
  "the name %j is refused",
  (displayName) => expect(profileBody.safeParse({ displayName }).success).toBe(false),
);

test.each(["7", "選手", "⚽", "ب\u200cب"])("the name %j is kept as it is", (displayName) =>
  expect(profileBody.parse({ displayName })).toEqual({ displayName }),
);

const serverUrl = "https://club.example:8443";
const invite: Link = { kind: "invite", secret: "ACE347", serverUrl };
const signIn: Link = { kind: "signIn", secret: "a-b_".repeat(10) + "abc", serverUrl };

test("each link reads back, from inside a message too", () => {
  expect(readLink(`Join us (${inviteLink(serverUrl, invite.secret)}).`)).toEqual(invite);
  expect(readLink(`Open\n\n${signInLink(serverUrl, signIn.secret)}\n`)).toEqual(signIn);
  expect(readLink(phoneAppLink(invite))).toEqual(invite);
  expect(readLink(phoneAppLink(signIn))).toEqual(signIn);
});

test.each([
  [" ace-347 ", "invite", "ACE347"],
  ["\u0410CE3-4679-ace3-4679", "signIn", "ACE34679ACE34679"],
  [signIn.secret, "signIn", signIn.secret],
])("%j alone is a code for %s", (pasted, kind, secret) =>
  expect(readLinkOrCode(pasted)).toEqual({ kind, secret, serverUrl: null }),
);

test.each(["", "ACE34", `${serverUrl}/app/join`, "athletemonitor://join?code=%E0%A4%A"])(
  "%j is neither link nor code",
  (pasted) => expect(readLinkOrCode(pasted)).toBeNull(),
);

test("a pasted link that a mail service has wrapped leads to the club's server", () => {
  const link = "https://club.example/app/#sign-in=abc-DEF_1";
  const wrap = (inner: string) => `https://mail.example/app/?url=${encodeURIComponent(inner)}&d=1%`;
  for (const pasted of [wrap(link), wrap(wrap(link)), `Sign in: ${wrap(link)} today`]) {
    expect(readLinkOrCode(pasted)).toEqual(readLinkOrCode(link));
  }
  expect(readLinkOrCode(wrap("https://club.example/other"))).toBeNull();
});
