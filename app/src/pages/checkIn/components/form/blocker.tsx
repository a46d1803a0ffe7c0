import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { FieldError } from "../../../../components/textField/fieldError";
import { readDraft } from "../../../../state/draft";
import type { Draft } from "../../../../storage/formats/draft";
import { useDraft } from "../../useDraft";

const FIELD_LABELS: Record<string, "checkIn.sleepHours" | "pain.label" | "checkIn.comment"> = {
  sleepHours: "checkIn.sleepHours",
  painArea: "pain.label",
  comment: "checkIn.comment",
};

const firstFaultyField = (draft: Draft) => String(readDraft(draft, null).error?.issues[0]?.path[0]);

/** Says beside Submit what stops it, because the field itself may be scrolled out of sight. */
export const Blocker = () => {
  const { t } = useTranslation();
  const field = useDraft(firstFaultyField);
  const gap = WELLNESS_ITEMS.find((item) => item === field);
  const label = FIELD_LABELS[field];
  if (gap) return <FieldError message={t("checkIn.gap", { name: t(`items.${gap}.name`) })} />;
  return <FieldError message={label && t("checkIn.fault", { name: t(label) })} />;
};
