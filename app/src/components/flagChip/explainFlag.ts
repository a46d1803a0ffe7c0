import type { Flag } from "@athlete-monitor/domain/api/flags";
import { ruleOf } from "@athlete-monitor/domain/flags/kinds";
import type { TFunction } from "i18next";
import { describeLoadChange } from "../risk/describeLoadChange";

const causeOf = (t: TFunction, { kind, value, total, usual, painArea, checkedInLate }: Flag) => {
  if (ruleOf(kind)?.raisedBy === "ratio") return describeLoadChange(t, value);
  if (total !== null) return usual === null ? String(total) : t("flags.usually", { total, usual });
  return checkedInLate ? t("flags.checkedInLate") : painArea;
};

/** Why a flag stands, such as "Left knee, 3 days" or "11, usually 18, edited, now 19". */
export const explainFlag = (t: TFunction, flag: Flag & { days?: number }): string => {
  const { total, editedTo, days = 1 } = flag;
  const edit = total === null ? "flags.painTakenBack" : "flags.edited";
  return [
    causeOf(t, flag),
    days > 1 && !flag.checkedInLate && t("flags.days", { days }),
    editedTo !== null && t(edit, { total: editedTo }),
    flag.syncedLate && t("flags.syncedLate"),
    flag.status === "resolved" && t("flags.resolved"),
  ]
    .filter(Boolean)
    .join(", ");
};
