import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { byDisplayName } from "@athlete-monitor/domain/names";
import { useMutation } from "@tanstack/react-query";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSpokenOnIos } from "../../../components/banner/useSpokenOnIos";
import { SmallButton } from "../../../components/button/smallButton";
import { Text } from "../../../components/text/text";
import { FieldError } from "../../../components/textField/fieldError";
import { describeError } from "../../../helpers/describeError";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { useDashboardStyles } from "../dashboardPageStyles";
import { CopyButton } from "./copyButton";

interface ChasingProps {
  groupId: string | undefined;
  missing: AthleteCard[];
  /** A reminder is only for today's check-in. */
  canRemind: boolean;
  isDense: boolean;
  /** More buttons for the same row. */
  children: ReactNode;
}

const describeReminder = (t: TFunction, reached: number, unreached: number) =>
  [
    t(reached > 0 ? "chasing.reminded" : "chasing.nobodyReminded", { count: reached }),
    unreached > 0 && t("chasing.unreached", { count: unreached }),
  ]
    .filter(Boolean)
    .join(" ");

/** "Remind" and "Copy names" while anyone is missing, and what came of the reminder. */
export const Chasing = ({ groupId, missing, canRemind, isDense, children }: ChasingProps) => {
  const { t } = useTranslation();
  const styles = useDashboardStyles();
  const { client } = useSignedIn();
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: () => client.call("remind", { query: { group: groupId } }),
  });
  const hasMissing = missing.length > 0;
  const outcome =
    data &&
    describeReminder(t, data.missing - data.withoutNotifications, data.withoutNotifications);
  useSpokenOnIos(outcome);
  const names = () =>
    [...missing]
      .sort(byDisplayName)
      .map(({ displayName }) => displayName)
      .join(", ");
  return (
    <>
      <View style={styles.buttons}>
        {hasMissing && canRemind && (
          <SmallButton
            label={t("chasing.remind")}
            isDense={isDense}
            isBusy={isPending}
            onPress={mutate}
          />
        )}
        {hasMissing && <CopyButton label={t("chasing.copy")} text={names} isDense={isDense} />}
        {children}
      </View>
      <View style={styles.ownLine}>
        {hasMissing && outcome && (
          <Text kind="quiet" role="status" aria-live="polite">
            {outcome}
          </Text>
        )}
        {hasMissing && error && <FieldError message={describeError(t, error)} />}
      </View>
    </>
  );
};
