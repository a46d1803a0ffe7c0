import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "../../../../components/button/touchable";
import { useChipStyles } from "../../../../components/chip/chipStyles";
import { switchedOn } from "../../../../components/chip/switchedOn";
import { Text } from "../../../../components/text/text";
import { quickTap } from "../../../../device/quickTap";
import { allowNextTap } from "../../../../helpers/secondTap";
import { useDraftEditor } from "../../useDraft";
import { useFormStyles } from "./formStyles";

interface WholeHourProps {
  hours: number;
  isSelected: boolean;
}

export const WholeHour = memo(({ hours, isSelected }: WholeHourProps) => {
  const { t } = useTranslation();
  const styles = useFormStyles();
  const chipStyles = useChipStyles();
  const { change } = useDraftEditor();
  const choose = () => {
    allowNextTap();
    change({ sleepHours: hours });
  };
  return (
    <Touchable
      aria-label={t("checkIn.wholeHours", { hours })}
      {...switchedOn(isSelected)}
      {...quickTap(choose)}
      style={styles.hour}
    >
      <View style={[styles.hourFace, isSelected && chipStyles.selected]}>
        <Text
          kind="strong"
          maxFontSizeMultiplier={1.5}
          style={isSelected && chipStyles.selectedLabel}
        >
          {hours}
        </Text>
      </View>
    </Touchable>
  );
});
