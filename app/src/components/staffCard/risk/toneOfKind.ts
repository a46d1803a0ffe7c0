import { ruleOf } from "@athlete-monitor/domain/flags/kinds";
import type { Tone } from "./riskStyles";

/** A newer server's kind has no colour, since nobody here knows how grave it is. */
export const toneOfKind = (kind: string): Tone => {
  const rule = ruleOf(kind);
  if (!rule || rule.isQuiet) return "neutral";
  return rule.severity === "act" ? "red" : "amber";
};
