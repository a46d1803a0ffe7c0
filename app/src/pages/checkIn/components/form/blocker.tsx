import type { Pain } from "@athlete-monitor/domain/pain";
import type { TFunction } from "i18next";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../../../components/text/text";
import { FieldError } from "../../../../components/textField/fieldError";
import type { Draft } from "../../../../storage/formats/draft";
import { readDraft, type QuestionName } from "../../readDraft";
import { useDraft } from "../../useDraft";

const describe = (t: TFunction, blocker: QuestionName, hasHours: boolean) => {
  switch (blocker) {
    case "sleepHours":
      return t(hasHours ? "checkIn.fault" : "checkIn.gap", { name: t("checkIn.sleepHours") });
    case "earlierPain":
      return t("checkIn.gap", { name: t("pain.earlierName") });
    case "canTrain":
      return t("checkIn.gap", { name: t("canTrain.question") });
    case "painWords":
      return t("checkIn.fault", { name: t("pain.label") });
    case "comment":
      return t("checkIn.fault", { name: t("checkIn.comment") });
    default:
      return t("checkIn.gap", { name: t(`items.${blocker}.name`) });
  }
};

interface BlockerProps {
  earlierPain: Pain | undefined;
}

/** Says beside Submit what stops it, because the field itself may be scrolled out of view. */
export const Blocker = ({ earlierPain }: BlockerProps) => {
  const { t } = useTranslation();
  const message = useDraft(
    useCallback(
      (draft: Draft) => {
        const { blocker } = readDraft(draft, earlierPain);
        return blocker && describe(t, blocker, draft.sleepHours !== null);
      },
      [earlierPain, t],
    ),
  );
  // It never shrinks, or a page that is scrolled to its end would slide down with an answer.
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
    >
      {message ? <FieldError message={message} /> : <Text kind="quiet">{t("checkIn.ready")}</Text>}
    </View>
  );
};
