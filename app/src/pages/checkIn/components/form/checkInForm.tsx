import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { WELLNESS_ITEMS, wellnessTotal } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { RatingsBanner } from "../../../../components/athletePrompts/ratingsBanner";
import { DueBanner } from "../../../../components/athletePrompts/reminderBanners";
import { SetbackList } from "../../../../components/athletePrompts/setbackList";
import { ErrorBanner } from "../../../../components/banner/errorBanner";
import { Card } from "../../../../components/card/card";
import { Page } from "../../../../components/page/page";
import { Text } from "../../../../components/text/text";
import { FieldError } from "../../../../components/textField/fieldError";
import { describeIssues } from "../../../../helpers/describeError";
import { useFormats } from "../../../../helpers/useFormats";
import { readDraft, sleepHoursOf } from "../../../../state/draft";
import { ScoreSlider } from "../scoreSlider/scoreSlider";
import { Extras } from "./extras";
import { useFormStyles } from "./formStyles";
import { LeftOverBanner } from "./leftOverBanner";
import { SleepHours } from "./sleepHours";
import { SubmitRow } from "./submitRow";
import { useCheckInForm } from "./useCheckInForm";

const FIELD_LABELS = {
  sleepHours: "checkIn.sleepHours",
  painArea: "pain.label",
  comment: "checkIn.comment",
} as const;

interface CheckInFormProps {
  today: CalendarDate;
  isEdit: boolean;
}

export const CheckInForm = ({ today, isEdit }: CheckInFormProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useFormStyles();
  const form = useCheckInForm(today);
  const { draft, lastSleepHours, hasTriedSubmit, pointer } = form;

  const errors = describeIssues(t, readDraft(draft, lastSleepHours).error, { ...draft });
  const firstGap = WELLNESS_ITEMS.find((item) => errors[item]);
  // Beside Submit too, because the field itself may be scrolled out of sight.
  const faultyField = Object.entries(FIELD_LABELS).find(([field]) => errors[field])?.[1];
  const blocker = firstGap
    ? t("checkIn.gap", { name: t(`items.${firstGap}.name`) })
    : faultyField && t("checkIn.fault", { name: t(faultyField) });

  return (
    <Page
      title={t("tabs.checkIn")}
      note={formats.day(today)}
      action={
        isEdit ? { icon: "close", label: t("checkIn.cancelEdit"), onPress: form.cancel } : undefined
      }
      footer={
        <>
          <ErrorBanner error={form.failure} />
          <FieldError message={hasTriedSubmit ? blocker : undefined} />
          <SubmitRow
            total={wellnessTotal(draft.scores)}
            label={t(isEdit ? "checkIn.saveEdit" : "checkIn.submit")}
            onSubmit={form.submit}
          />
        </>
      }
    >
      <SetbackList />
      {form.leftOver ? (
        <LeftOverBanner leftOver={form.leftOver} today={today} onChange={form.change} />
      ) : (
        <DueBanner />
      )}
      <Card style={styles.sliderCard}>
        {WELLNESS_ITEMS.map((item) => (
          <ScoreSlider
            key={item}
            item={item}
            score={draft.scores[item]}
            isMissed={hasTriedSubmit && draft.scores[item] === undefined}
            pointedAt={pointer?.item === item ? pointer.count : undefined}
            onChange={form.setScore}
          />
        ))}
      </Card>
      <SleepHours
        hours={sleepHoursOf(draft, lastSleepHours)}
        hasError={hasTriedSubmit && errors.sleepHours !== undefined}
        onChange={(sleepHours) => form.change({ sleepHours })}
      />
      <Extras draft={draft} errors={errors} onChange={form.change} />
      <Text kind="caption" style={styles.audience}>
        {t("checkIn.audience")}
      </Text>
      <RatingsBanner />
    </Page>
  );
};
