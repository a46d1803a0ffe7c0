// A check-in is first reviewed against an athlete's latest flags alone. These tell from the result
// whether it can have changed older flags too.
import type { CalendarDate } from "../calendar";
import { isFromEntry } from "./kinds";
import { isSamePart } from "./runs";
import { partsOf, type FlagState } from "./state";

/** Whether a review has resolved, reopened or withdrawn a flag that an entry raised. */
export const endsAFlag = (before: readonly FlagState[], after: readonly FlagState[]): boolean => {
  const resolvedAts = new Map(after.map((flag) => [flag.date + flag.kind, flag.resolvedAt]));
  return before.some(
    ({ date, kind, resolvedAt }) =>
      isFromEntry(kind) && resolvedAts.get(date + kind) !== resolvedAt,
  );
};

/** The pain of `date`, if it leaves out a part of an earlier pain that is still unresolved. */
export const narrowedPain = (flags: readonly FlagState[], date: CalendarDate) => {
  const pains = flags.filter((flag) => flag.kind === "pain_reported" && flag.resolvedAt === null);
  const latest = pains.find((flag) => flag.date === date);
  const named = latest ? partsOf(latest) : [];
  const isLeftOut = (part: string) => !named.some((other) => isSamePart(part, other));
  return pains.some((flag) => partsOf(flag).some(isLeftOut)) ? latest : undefined;
};
