import { FLAG_RULES, isMessage, isResolvedByMark } from "./kinds";
import { UNMARKED, withTracking, type FlagState } from "./state";

export const marked = (flag: FlagState, userId: string, now: number): FlagState =>
  flag.acknowledgedAt !== null
    ? flag
    : {
        ...withTracking(flag, { markedValue: flag.value }),
        acknowledgedAt: now,
        acknowledgedBy: userId,
        resolvedAt: isResolvedByMark(flag.kind) ? now : flag.resolvedAt,
      };

/** The flag as it was before its mark. */
export const unmarked = (flag: FlagState): FlagState => ({
  ...withTracking(flag, { markedValue: undefined, isReopened: flag.tracking.isNews || undefined }),
  ...UNMARKED,
  resolvedAt: isMessage(flag.kind) && !flag.tracking.isTalkedAbout ? null : flag.resolvedAt,
});

/** A request that has been talked about is settled, and a flag in its kind's gap stays quiet. */
const canBeNewAgain = ({ kind, tracking }: FlagState) =>
  !tracking.isTalkedAbout && (FLAG_RULES[kind].newsGapDays === undefined || tracking.isNews);

/** New again, because what was marked has got worse. If it has resolved, its time on the card starts anew. */
export const reopened = (flag: FlagState, now: number): FlagState =>
  flag.acknowledgedAt === null || !canBeNewAgain(flag)
    ? flag
    : unmarked({ ...withTracking(flag, { isNews: true }), resolvedAt: flag.resolvedAt && now });

/** A request to talk, once staff have talked with the athlete. Its mark is left as it was. */
export const talkedAbout = (flag: FlagState, now: number): FlagState => ({
  ...withTracking(flag, { isTalkedAbout: true }),
  resolvedAt: now,
});

/** The request as it was before the talk. */
export const untalked = (flag: FlagState): FlagState => ({
  ...withTracking(flag, { isTalkedAbout: undefined }),
  resolvedAt: null,
});
