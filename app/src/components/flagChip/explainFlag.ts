import type { Flag } from "@athlete-monitor/domain/api/flags";
import type { TFunction } from "i18next";
import { describeLoadChange } from "../risk/describeLoadChange";

const causeOf = (t: TFunction, { kind, value, total, usual, painArea, checkedInLate }: Flag) => {
  switch (kind) {
    case "pain_reported":
      return painArea;
    case "high_acwr":
      return describeLoadChange(t, value);
    case "missing_checkin":
      return checkedInLate && t("flags.checkedInLate");
    case "low_wellness":
    case "wellness_drop":
      return usual === null ? String(total ?? value) : t("flags.usually", { total, usual });
  }
};

/** Why a flag stands, such as "Left knee, 3 days" or "11, usually 18, edited, now 19". */
export const explainFlag = (t: TFunction, flag: Flag & { days?: number }): string => {
  const { kind, editedTo, days = 1 } = flag;
  const edit = kind === "pain_reported" ? "flags.painTakenBack" : "flags.edited";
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
