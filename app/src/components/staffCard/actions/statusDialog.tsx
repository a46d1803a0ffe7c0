import { TEXT_LIMITS } from "@athlete-monitor/domain/api/fields";
import { STATUSES, fitnessOn, isAbsence, isNotable } from "@athlete-monitor/domain/statuses";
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
import { StatusLine } from "./staffLines";
import { needsAssessing } from "./statusWords";
import type { CardDialogProps } from "./useCardAsRead";
import { useStatusForm } from "./useStatusForm";

export const StatusDialog = (props: CardDialogProps) => {
  const { t } = useTranslation();
  const styles = useCardActionsStyles();
  const chipStyles = useChipStyles();
  const today = useToday();
  const { card, outdated, form, values, hasTyped, choose, correct, removal } = useStatusForm(props);
  const { errors, isSubmitted } = form.formState;
  const setDay = (name: "from" | "until", date: string | null) => {
    form.setValue(name, date);
    // The last day follows a first day that has passed it.
    if (name === "from" && date && values.until && values.until < date)
      form.setValue("until", date);
    if (isSubmitted) void form.trigger();
  };
  const fitness = fitnessOn(card.statuses, today);
  const others = card.statuses.filter((period) => period !== fitness && isNotable(period));
  const available = { status: "available", from: today, until: null, note: null };

  return (
    <FormDialog
      title={t("availability.title", { name: card.displayName })}
      label={t(values.status === "away" ? "availability.saveAbsence" : "availability.save")}
      form={{ ...form, hasChanges: hasTyped }}
      conflict={outdated && t("availability.changed")}
      onClose={props.onClose}
    >
      <View style={styles.context}>
        <Text kind="quiet" style={styles.line}>
          {t("availability.asItStands")}
        </Text>
        {needsAssessing(card, today) ? (
          <Text kind="quiet" style={[styles.line, styles.lead]}>
            {t("availability.toBeAssessed")}
          </Text>
        ) : (
          <StatusLine period={fitness ?? available} date={today} />
        )}
        {others.map((period) => (
          <View key={period.from + period.status} style={styles.planned}>
            <View style={styles.grown}>
              <StatusLine period={period} date={today} />
            </View>
            {isAbsence(period) && (
              <View style={styles.buttons}>
                <SmallButton label={t("availability.correct")} onPress={() => correct(period)} />
                <SmallButton
                  label={t("availability.remove")}
                  isBusy={removal.isPending}
                  onPress={() => removal.mutate(period)}
                />
              </View>
            )}
          </View>
        ))}
      </View>
      <ErrorBanner error={removal.error} />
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
