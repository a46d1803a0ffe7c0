import { TEXT_LIMITS } from "@athlete-monitor/domain/api/fields";
import { STATUSES, periodOn } from "@athlete-monitor/domain/statuses";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useToday } from "../../../state/team/useToday";
import { ErrorBanner } from "../../banner/errorBanner";
import { SmallButton } from "../../button/smallButton";
import { Chip } from "../../chip/chip";
import { useChipStyles } from "../../chip/chipStyles";
import { DateField } from "../../form/dateField";
import { FormDialog } from "../../form/formDialog";
import { FormField } from "../../form/formField";
import { CheckRow } from "../../list/checkRow";
import { Text } from "../../text/text";
import { useCardActionsStyles } from "./cardActionsStyles";
import { StatusLine, notablePeriods } from "./staffLines";
import type { CardDialogProps } from "./useCardAsRead";
import { useStatusForm } from "./useStatusForm";

export const StatusDialog = (props: CardDialogProps) => {
  const { t } = useTranslation();
  const styles = useCardActionsStyles();
  const chipStyles = useChipStyles();
  const today = useToday();
  const { card, outdated, form, values, hasTyped, choose, callOff } = useStatusForm(props);
  const { errors, isSubmitted } = form.formState;
  const setDay = (name: "from" | "until", date: string | null) => {
    form.setValue(name, date);
    if (isSubmitted) void form.trigger();
  };
  const inForce = periodOn(card.statuses, today) ?? {
    status: card.status,
    from: today,
    until: null,
    note: null,
  };

  return (
    <FormDialog
      title={t("availability.title", { name: card.displayName })}
      label={t("availability.save")}
      form={{ ...form, hasChanges: hasTyped }}
      conflict={outdated && t("availability.changed")}
      onClose={props.onClose}
    >
      <View style={styles.context}>
        <Text kind="quiet" style={styles.line}>
          {t("availability.asItStands")}
        </Text>
        <StatusLine period={inForce} date={today} />
        {notablePeriods(card)
          .filter(({ from }) => from > today)
          .map((period) => (
            <View key={period.from} style={styles.planned}>
              <View style={styles.grown}>
                <StatusLine period={period} date={today} />
              </View>
              <SmallButton
                label={t("availability.callOff")}
                isBusy={callOff.isPending}
                onPress={() => callOff.mutate(period)}
              />
            </View>
          ))}
      </View>
      <ErrorBanner error={callOff.error} />
      <View style={chipStyles.row}>
        {STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`availability.statuses.${status}`)}
            isSelected={status === values.status}
            style={styles.choice}
            onPress={() => choose(status)}
          />
        ))}
      </View>
      {values.status === "away" && (
        <DateField
          label={t("availability.firstDay")}
          value={values.from}
          error={errors.from?.message}
          onChange={(date) => setDay("from", date)}
        />
      )}
      {values.status !== "available" && (
        <CheckRow
          title={t("availability.hasLastDay")}
          isChecked={values.until !== null}
          onChange={(hasLastDay) => setDay("until", hasLastDay ? values.from : null)}
        />
      )}
      {values.until !== null && (
        <DateField
          label={t("availability.lastDay")}
          value={values.until}
          error={errors.until?.message}
          onChange={(date) => setDay("until", date)}
        />
      )}
      <FormField
        multiline
        control={form.control}
        name="note"
        label={t("availability.note")}
        hint={t("availability.audience")}
        limit={TEXT_LIMITS.statusNote}
      />
    </FormDialog>
  );
};
