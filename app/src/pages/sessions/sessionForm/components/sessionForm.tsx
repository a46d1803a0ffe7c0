import { SESSION_TYPES, type PitchSide, type Session } from "@athlete-monitor/domain/api/sessions";
import { useEffect } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../../components/banner/banner";
import { ErrorBanner } from "../../../../components/banner/errorBanner";
import { Button } from "../../../../components/button/button";
import { Card } from "../../../../components/card/card";
import { DiscardGuard } from "../../../../components/confirm/discardGuard";
import { DateField } from "../../../../components/form/dateField";
import { TimeField } from "../../../../components/form/timeField";
import { Page } from "../../../../components/page/page";
import { MinutesField } from "../../../../components/rating/minutesField";
import { Select } from "../../../../components/select/select";
import { Text } from "../../../../components/text/text";
import { FieldError } from "../../../../components/textField/fieldError";
import { useFormats } from "../../../../locales/useFormats";
import { sessionTypeWord } from "../../../../locales/wordFor";
import { useToday } from "../../../../state/team/useToday";
import { someNames } from "../../someNames";
import type { Plan } from "../plan";
import { squadOn } from "../squadOn";
import { usePlanForm } from "../usePlanForm";
import { AthletePicker, type Candidate } from "./athletePicker";
import { FarDateDialog } from "./farDateDialog";
import { MoveDialog } from "./moveDialog";

const NAMED_FAULTS = ["date", "startTime", "plannedMinutes"] as const;

interface SessionFormProps {
  title: string;
  /** The session to correct. */
  session: Session | undefined;
  /** What a new session starts from. */
  newPlan: Plan;
  copy: PitchSide;
  candidates: Candidate[];
  onSaved: (sessionId: string) => void;
}

export const SessionForm = ({
  title,
  session,
  newPlan,
  copy,
  candidates,
  onSaved,
}: SessionFormProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const candidateIds = candidates.map((candidate) => candidate.athleteId);
  const plan = usePlanForm({ session, newPlan, candidateIds });
  const { control, formState, submit, failure, isBusy } = plan.form;
  const date = useController({ control, name: "date" }).field;
  const type = useController({ control, name: "type" }).field;
  const minutes = useController({ control, name: "plannedMinutes" }).field;
  const athletes = useController({ control, name: "athleteIds" }).field;
  const squad = squadOn(copy, candidates, date.value, useToday());
  const { errors } = formState;
  const types = [...new Set([...SESSION_TYPES, session?.type ?? type.value])];

  // After a render, so that the guard below has been lifted.
  const { savedId } = plan;
  useEffect(() => {
    if (savedId) onSaved(savedId);
  }, [savedId, onSaved]);

  const dropped = (session?.loads ?? []).filter(
    (load) => load.status === "rated" && !plan.chosen.includes(load.athleteId),
  );
  const athletesError = errors.athleteIds?.message;
  // Save is pinned, so the field at fault may be far out of view.
  const faults = NAMED_FAULTS.filter((name) => errors[name]).map((name) => t(`sessions.${name}`));

  const footer = (
    <>
      {dropped.length > 0 && (
        <Banner
          icon="trash-outline"
          title={t("sessions.dropsRatings", { names: someNames(dropped) })}
        />
      )}
      <ErrorBanner error={failure} />
      {faults.length > 0 && (
        <FieldError message={t("sessions.checkFields", { names: faults.join(", ") })} />
      )}
      <FieldError message={athletesError && `${t("sessions.athletes")}: ${athletesError}`} />
      <Button label={t("sessions.save")} isBusy={isBusy} onPress={submit} />
    </>
  );

  return (
    <Page title={title} hasBack footer={footer}>
      <DiscardGuard hasChanges={plan.hasChanges} />
      <DateField
        label={t("sessions.date")}
        value={date.value}
        error={errors.date?.message}
        onChange={date.onChange}
      />
      <TimeField
        control={control}
        name="startTime"
        label={t("sessions.startTime")}
        hint={t("sessions.startTimeHint")}
      />
      <Select
        label={t("sessions.type")}
        options={types.map((value) => ({ value, label: sessionTypeWord(t, value) }))}
        value={type.value}
        onChange={type.onChange}
      />
      <Card>
        <MinutesField
          label={t("sessions.plannedMinutes")}
          text={minutes.value}
          error={errors.plannedMinutes?.message}
          onChange={minutes.onChange}
        />
      </Card>
      {!squad.areStatusesKnown && (
        <Text kind="quiet">{t("sessions.statusesUnknown", { day: formats.day(copy.from) })}</Text>
      )}
      <AthletePicker
        athletes={squad.athletes}
        groups={copy.groups}
        date={squad.date}
        chosen={plan.chosen}
        onChange={athletes.onChange}
      />
      {plan.moveQuestion && (
        <MoveDialog
          question={plan.moveQuestion}
          onChoose={plan.answerMove}
          onClose={plan.rejectMove}
        />
      )}
      {plan.farDate && (
        <FarDateDialog
          date={plan.farDate}
          onConfirm={plan.confirmFarDate}
          onClose={plan.rejectFarDate}
        />
      )}
    </Page>
  );
};
