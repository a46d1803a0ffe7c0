import type { Flag } from "@athlete-monitor/domain/api/flags";
import { FLAG_KINDS, isAbsence, ruleOf } from "@athlete-monitor/domain/flags/kinds";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeError } from "../../helpers/describeError";
import { wordFor } from "../../locales/wordFor";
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

const toneOf = ({ kind, status }: Flag): Tone => {
  const rule = ruleOf(kind);
  if (!rule || isAbsence(kind) || status === "resolved") return "neutral";
  return rule.severity === "act" ? "red" : "amber";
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
  const name = wordFor(FLAG_KINDS, flag.kind, (kind) => t(`flags.kinds.${kind}`));
  const reason = explainFlag(t, flag);
  const words = (
    <View style={styles.words}>
      <Text kind="quiet">
        <RiskWord tone={toneOf(flag)}>{name}</RiskWord>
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
