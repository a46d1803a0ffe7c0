import { TEXT_LIMITS } from "@athlete-monitor/domain/api/fields";
import { labelsIn, withNames } from "@athlete-monitor/domain/insights";
import { summaryByRules } from "@athlete-monitor/domain/insightsSummary";
import { LANGUAGES } from "@athlete-monitor/domain/languages";
import { describe, expect, test } from "vitest";
import { MAX_REPLY_TOKENS } from "../../src/insights/modelClient";
import { buildPrompt } from "../../src/insights/prompt";
import { worstAthlete, worstSquad } from "./worstCase";

const CHAT_TEMPLATE_TOKENS = 100;

/** Close to the least thrifty tokenizers: one for each digit and mark, and for every six letters of a word. */
const countTokens = (text: string) => text.match(/ ?[a-z]{1,6}|[^]/gi)!.length;

describe.each([
  ["an athlete", worstAthlete],
  ["a squad of 40", worstSquad(40)],
  ["a squad of 200", worstSquad(200)],
])("at its longest, for %s", (_, facts) => {
  test.each(LANGUAGES)("the %s prompt and its reply fit 4,096 tokens", (language) => {
    const { system, user, labels } = buildPrompt(facts, language);
    expect(
      countTokens(system + user) + CHAT_TEMPLATE_TOKENS + MAX_REPLY_TOKENS,
    ).toBeLessThanOrEqual(4096);
    expect(labelsIn(user)).toEqual(labels);
    expect(labels).toHaveLength(facts.about === "team" ? 40 : 1);
  });

  test.each(LANGUAGES)("the %s summary by rules fits with the longest names", (language) => {
    const text = summaryByRules(facts, language);
    const names = new Map(
      labelsIn(text).map((label) => [
        label,
        { athleteId: label, displayName: "n".repeat(TEXT_LIMITS.displayName) },
      ]),
    );
    expect(names.size).toBeGreaterThan(0);
    expect(
      withNames(text, names)
        .map((part) => part.text)
        .join("").length,
    ).toBeLessThanOrEqual(TEXT_LIMITS.insight);
  });
});

test("those left out of a summary are counted", () => {
  const text = summaryByRules(worstSquad(200), "en");
  expect(text).toContain(`And ${200 - labelsIn(text).length} more on the dashboard.`);
});
