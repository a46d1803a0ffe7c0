import type { Flag, FlagKind } from "@athlete-monitor/domain/api/flags";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeError } from "../../helpers/describeError";
import { useServerAction } from "../../state/useServerData";
import { useHasLargeText, useTheme } from "../../themes/useTheme";
import { Touchable } from "../button/touchable";
import { Icon } from "../icon/icon";
import type { Tone } from "../risk/riskStyles";
import { RiskWord } from "../risk/riskWord";
import { Text } from "../text/text";
import { FieldError } from "../textField/fieldError";
import { explainFlag } from "./explainFlag";
import { useFlagChipStyles } from "./flagChipStyles";

const TONES: Record<FlagKind, Tone> = {
  pain_reported: "red",
  high_acwr: "red",
  low_wellness: "red",
  wellness_drop: "amber",
  missing_checkin: "neutral",
};

interface FlagChipProps {
  /** With `days`, it stands for the earlier days too, and a tap acknowledges them all. */
  flag: Flag & { days?: number };
  /** Its date in words, where that does not go without saying. */
  day?: string;
  onAcknowledge?: (flagId: string) => void;
}

/** A flag, why it was raised, and one tap to tell the athlete that it has been seen. */
export const FlagChip = ({ flag, day, onAcknowledge }: FlagChipProps) => {
  const { t } = useTranslation();
  const styles = useFlagChipStyles();
  const theme = useTheme();
  const chip = [styles.chip, useHasLargeText() && styles.stacked];
  const { mutate, error, isPending } = useServerAction((client) =>
    client.call("acknowledgeFlag", {
      params: { id: flag.id },
      body: { withEarlier: flag.days !== undefined },
    }),
  );

  const isSeen = flag.acknowledgedAt !== null;
  const isQuiet = isSeen || flag.checkedInLate;
  const name = t(`flags.kinds.${flag.kind}`);
  const reason = explainFlag(t, flag);
  const words = (
    <View style={styles.words}>
      <Text kind="quiet">
        <RiskWord tone={flag.status === "resolved" ? "neutral" : TONES[flag.kind]}>{name}</RiskWord>
        {day && ` · ${day}`}
      </Text>
      {reason !== "" && (
        <Text kind="quiet" style={!isQuiet && styles.reason}>
          {reason}
        </Text>
      )}
    </View>
  );

  if (isQuiet) {
    return (
      <View accessible style={chip}>
        {words}
        {isSeen && (
          <View style={styles.mark}>
            <Icon name="checkmark" size={16} color={theme.quiet} />
            <Text kind="quiet">{t("flags.seen")}</Text>
          </View>
        )}
      </View>
    );
  }

  const acknowledge = () => {
    onAcknowledge?.(flag.id);
    mutate();
  };
  return (
    <>
      <Touchable disabled={isPending} onPress={acknowledge} style={[chip, styles.unseen]}>
        {words}
        <Text style={styles.action}>{t("flags.acknowledge")}</Text>
      </Touchable>
      <FieldError message={error ? describeError(t, error) : undefined} />
    </>
  );
};
