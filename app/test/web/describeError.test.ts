import { createInstance } from "i18next";
import { expect, test } from "vitest";
import { describeError } from "../../src/helpers/describeError";
import { Refusal } from "../../src/helpers/failures";
import translation from "../../src/locales/en/refusals.json";

test("a limit is worded with the server's own wait, and with the quicker way in", async () => {
  const t = await createInstance().init({ lng: "en", resources: { en: { translation } } });
  const wordsFor = (reason: string) => {
    const wait = { reason, minutes: 14 };
    return describeError(t, new Refusal(429, { code: "too_many_attempts", message: "", wait }));
  };
  expect(wordsFor("links")).toMatch(/Use the last one.* 14 min/);
  expect(wordsFor("passwords")).toMatch(/14 min.*Forgot your password/);
  expect(wordsFor("a newer server's")).toBe("Too many tries. Try again in 14 min.");
});
