import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { byDisplayName } from "@athlete-monitor/domain/names";
import { useMutation } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SmallButton } from "../../../components/button/smallButton";
import { Text } from "../../../components/text/text";
import { FieldError } from "../../../components/textField/fieldError";
import { describeError } from "../../../helpers/describeError";
import { useSignedIn } from "../../../state/useSignedIn";
import { useDashboardStyles } from "../dashboardPageStyles";
import { CopyButton } from "./copyButton";

/** More than fit the line on any screen. The "No check-in" filter lists them all. */
const MOST_NAMES = 60;

interface MissingLineProps {
  missing: AthleteCard[];
  /** A reminder is only for today's check-in. */
  canRemind: boolean;
  isDense: boolean;
}

const isSame = (a: MissingLineProps, b: MissingLineProps) =>
  a.canRemind === b.canRemind &&
  a.isDense === b.isDense &&
  a.missing.length === b.missing.length &&
  a.missing.every((card, index) => card === b.missing[index]);

const describeReminder = (t: TFunction, reached: number, unreached: number) =>
  [
    t(reached > 0 ? "chasing.reminded" : "chasing.nobodyReminded", { count: reached }),
    unreached > 0 && t("chasing.unreached", { count: unreached }),
  ]
    .filter(Boolean)
    .join(" ");

export const MissingLine = memo(({ missing, canRemind, isDense }: MissingLineProps) => {
  const { t } = useTranslation();
  const styles = useDashboardStyles();
  const { client } = useSignedIn();
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: () => client.call("remind"),
  });
  if (missing.length === 0) return null;
  const names = [...missing].sort(byDisplayName).map(({ displayName }) => displayName);
  return (
    <>
      <View style={styles.withButtons}>
        <Text kind="quiet" numberOfLines={2} style={styles.beforeButtons}>
          <Text kind="quiet" style={styles.missingCount}>
            {t("dashboard.missingCount", { count: missing.length })}
          </Text>
          {` ${names.slice(0, MOST_NAMES).join(", ")}${names.length > MOST_NAMES ? "…" : ""}`}
        </Text>
        <View style={styles.buttons}>
          {canRemind && (
            <SmallButton
              label={t("chasing.remind")}
              isDense={isDense}
              isBusy={isPending}
              onPress={mutate}
            />
          )}
          <CopyButton label={t("chasing.copy")} text={() => names.join(", ")} isDense={isDense} />
        </View>
      </View>
      {data && (
        <Text kind="quiet" role="status" aria-live="polite">
          {describeReminder(t, data.missing - data.withoutNotifications, data.withoutNotifications)}
        </Text>
      )}
      <FieldError message={error ? describeError(t, error) : undefined} />
    </>
  );
}, isSame);
