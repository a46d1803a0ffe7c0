import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions, type GestureResponderEvent } from "react-native";
import { Touchable } from "../../../../components/button/touchable";
import { Icon } from "../../../../components/icon/icon";
import { Text } from "../../../../components/text/text";
import { useFontScale } from "../../../../themes/useTheme";
import { useRateEveryoneStyles } from "../rateEveryoneStyles";

const EFFORT_ROWS = [
  [0, 1, 2, 3],
  [4, 5, 6, 7],
  [8, 9, 10],
] as const;
/** From one release to the next. Nobody reads a new name and chooses an effort in less. */
const DOUBLE_TAP_MS = 450;
/** From this size a key has room for its effort's words. */
const ROOMY = { width: 380, height: 700 };
/** The keys are pinned, so larger text would push the name off a small screen. */
const MOST_TEXT_SCALE = 1.3;

export type PadKey = number | "minutes" | "absent" | "previous" | "skip" | "done";

interface PadProps {
  /** What a tap on an effort saves with it. */
  minutes: number;
  isAtEnd: boolean;
  canRate: boolean;
  canGoBack: boolean;
  onKey: (key: PadKey) => void;
}

/** The keys of Rate everyone. They are pinned below the banners, so that nothing moves them. */
export const Pad = memo(function Pad({ minutes, isAtEnd, canRate, canGoBack, onKey }: PadProps) {
  const { t } = useTranslation();
  const styles = useRateEveryoneStyles();
  const { width, height } = useWindowDimensions();
  const scale = useFontScale();
  const isRoomy = width / scale >= ROOMY.width && height / scale >= ROOMY.height;
  const actedAt = useRef(-Infinity);

  // The app's own guard covers only the spot of the first tap. Here every key acts on the next name.
  const press =
    (key: PadKey) =>
    ({ timeStamp }: GestureResponderEvent) => {
      if (Math.abs(timeStamp - actedAt.current) < DOUBLE_TAP_MS) return;
      actedAt.current = timeStamp;
      onKey(key);
    };

  const effortKey = (effort: (typeof EFFORT_ROWS)[number][number]) => {
    const word = t(`rating.efforts.${effort}`);
    return (
      <Touchable
        key={effort}
        aria-label={t("rateEveryone.effort", { effort, word })}
        disabled={!canRate}
        onPress={press(effort)}
        style={[styles.key, isRoomy ? styles.roomyEffort : styles.effort]}
      >
        <Text kind="large" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {effort}
        </Text>
        {isRoomy && (
          <Text kind="caption" style={styles.centred}>
            {word}
          </Text>
        )}
      </Touchable>
    );
  };

  const minutesKey = (
    <Touchable
      aria-label={t("rateEveryone.changeMinutes", { minutes })}
      disabled={!canRate}
      onPress={press("minutes")}
      style={[styles.key, styles.outlined]}
    >
      <Icon name="time-outline" size={18} />
      <Text kind="quiet" maxFontSizeMultiplier={MOST_TEXT_SCALE} style={styles.label}>
        {t("rateEveryone.minutes", { minutes })}
      </Text>
    </Touchable>
  );

  const wordKey = (key: Exclude<PadKey, number | "minutes">, isEnabled: boolean) => {
    const look = { previous: styles.plain, skip: styles.plain, absent: styles.wide };
    return (
      <Touchable
        key={key}
        disabled={!isEnabled}
        onPress={press(key)}
        style={[styles.key, key === "done" ? [styles.wide, styles.filled] : look[key]]}
      >
        <Text
          kind="quiet"
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          style={[styles.label, key === "done" && styles.onFilled]}
        >
          {t(key === "absent" ? "rating.skipped" : `rateEveryone.${key}`)}
        </Text>
      </Touchable>
    );
  };

  return (
    <View style={styles.pad}>
      {!isAtEnd &&
        EFFORT_ROWS.map((row) => (
          <View key={row[0]} style={styles.keys}>
            {row.map(effortKey)}
            {row === EFFORT_ROWS.at(-1) && minutesKey}
          </View>
        ))}
      <View style={styles.keys}>
        {wordKey("previous", canGoBack)}
        {isAtEnd ? wordKey("done", true) : [wordKey("absent", canRate), wordKey("skip", true)]}
      </View>
    </View>
  );
});
