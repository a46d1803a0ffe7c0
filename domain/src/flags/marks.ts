import { isResolvedByMark } from "./kinds";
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
  resolvedAt: isResolvedByMark(flag.kind) ? null : flag.resolvedAt,
});

/** New again, because what was marked has got worse. If it has resolved, its time on the card starts anew. */
export const reopened = (flag: FlagState, now: number): FlagState =>
  flag.acknowledgedAt === null
    ? flag
    : unmarked({ ...withTracking(flag, { isNews: true }), resolvedAt: flag.resolvedAt && now });
