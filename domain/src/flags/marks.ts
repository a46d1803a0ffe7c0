import { FLAG_RULES } from "./kinds";
import { UNMARKED, withCourse, type FlagState } from "./state";

const isResolvedByMark = ({ kind }: FlagState) => FLAG_RULES[kind].resolvedBy === "mark";

export const marked = (flag: FlagState, userId: string, now: number): FlagState =>
  flag.acknowledgedAt !== null
    ? flag
    : {
        ...withCourse(flag, { markedValue: flag.value }),
        acknowledgedAt: now,
        acknowledgedBy: userId,
        resolvedAt: isResolvedByMark(flag) ? now : flag.resolvedAt,
      };

/** As it was before its mark. */
export const unmarked = (flag: FlagState): FlagState => ({
  ...withCourse(flag, { markedValue: undefined, isReopened: flag.course.isNews || undefined }),
  ...UNMARKED,
  resolvedAt: isResolvedByMark(flag) ? null : flag.resolvedAt,
});

/** New again, because what was marked has got worse. If it has resolved, its time on the card starts anew. */
export const reopened = (flag: FlagState, now: number): FlagState =>
  flag.acknowledgedAt === null
    ? flag
    : unmarked({ ...withCourse(flag, { isNews: true }), resolvedAt: flag.resolvedAt && now });
