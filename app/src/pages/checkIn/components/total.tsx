import { TOTAL_RANGE } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../../components/text/text";

interface TotalProps {
  /** Undefined on a blank form. */
  total: number | undefined;
  kind: "hero" | "large";
}

/** "19 / 25", spoken as one phrase. */
export const Total = ({ total, kind }: TotalProps) => {
  const { t } = useTranslation();
  const { max } = TOTAL_RANGE;
  const spoken =
    total === undefined ? t("checkIn.noTotal") : t("checkIn.spokenTotal", { total, max });
  return (
    <View accessible role="img" aria-label={spoken}>
      <Text kind={kind} maxFontSizeMultiplier={1.5}>
        {total ?? "–"}
        <Text kind="quiet">{` / ${max}`}</Text>
      </Text>
    </View>
  );
};
