import type { Pain } from "./pain";

/** What an athlete can say of a pain that has not gone since their last check-in. Best first. */
export const PAIN_CHANGES = ["better", "same", "worse"] as const;

/** The key of the pain that the athlete put in their own words. Every other key is an area. */
export const OWN_WORDS = "words";

/** An app may be sent a newer server's values. */
export type PainChanges = Record<string, string>;

const severity = (change: string | undefined) =>
  PAIN_CHANGES.findIndex((known) => known === change);

/**
 * The worst that any of `given` says of each part of `pain`, or undefined if they say nothing.
 * Keys follow the order of the pain's parts, so that equal answers are equal as JSON.
 */
export const worstChanges = (
  { painAreas, painWords }: Pain,
  given: readonly (PainChanges | undefined)[],
): PainChanges | undefined => {
  const entries = [...painAreas, ...(painWords === null ? [] : [OWN_WORDS])].flatMap((key) => {
    const [worst] = given
      .flatMap((changes) => changes?.[key] ?? [])
      .sort((a, b) => severity(b) - severity(a));
    return worst ? [[key, worst] as const] : [];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
};

/** Whether `after` calls a pain worse that `before` did not. */
export const addsWorse = (before: PainChanges = {}, after: PainChanges = {}): boolean =>
  Object.entries(after).some(([key, change]) => change === "worse" && before[key] !== "worse");
