import { SESSION_TYPES, type Session } from "@athlete-monitor/domain/api/sessions";
import { useEffect } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../../components/banner/banner";
import { ErrorBanner } from "../../../../components/banner/errorBanner";
import { Button } from "../../../../components/button/button";
import { Card } from "../../../../components/card/card";
import { DiscardGuard } from "../../../../components/confirm/discardGuard";
import { Loading } from "../../../../components/emptyState/loading";
import { TimeField } from "../../../../components/form/timeField";
import { Page } from "../../../../components/page/page";
import { MinutesField } from "../../../../components/rating/minutesField";
import { Select } from "../../../../components/select/select";
import { Text } from "../../../../components/text/text";
import { FieldError } from "../../../../components/textField/fieldError";
import { sessionTypeWord } from "../../../../locales/wordFor";
import { usePlanForm } from "../usePlanForm";
import { useSquadOn } from "../useSquadOn";
import { AthletePicker, type Candidate } from "./athletePicker";
import { DateField } from "../../../../components/form/dateField";
import { FarDateDialog } from "./farDateDialog";

const NAMES_SHOWN = 3;
const NAMED_FAULTS = ["date", "startTime", "plannedMinutes"] as const;

interface SessionFormProps {
  title: string;
  /** The session to correct. */
  session: Session | undefined;
  candidates: Candidate[];
  /** Who is ticked in a new session. */
  athleteId: string | undefined;
  onSaved: (sessionId: string) => void;
}

export const SessionForm = ({
  title,
  session,
  candidates,
  athleteId,
  onSaved,
}: SessionFormProps) => {
  const { t } = useTranslation();
  const candidateIds = candidates.map((candidate) => candidate.athleteId);
  const plan = usePlanForm({ session, athleteId, candidateIds });
  const { control, formState, submit, failure, isBusy } = plan.form;
  const date = useController({ control, name: "date" }).field;
  const type = useController({ control, name: "type" }).field;
  const minutes = useController({ control, name: "plannedMinutes" }).field;
  const athletes = useController({ control, name: "athleteIds" }).field;
  const squad = useSquadOn(date.value, candidates);
  const { errors } = formState;
  const types = [...new Set([...SESSION_TYPES, session?.type ?? type.value])];

  // After a render, so that the guard below has been lifted.
  const { savedId } = plan;
  useEffect(() => {
    if (savedId) onSaved(savedId);
  }, [savedId, onSaved]);

  const dropped = (session?.loads ?? [])
    .filter((load) => load.status === "rated" && !plan.chosen.includes(load.athleteId))
    .map(({ displayName }) => displayName);
  const unnamed = dropped.length - NAMES_SHOWN;
  const names = dropped.slice(0, NAMES_SHOWN).join(", ") + (unnamed > 0 ? ` +${unnamed}` : "");
  const athletesError = errors.athleteIds?.message;
  // Save is pinned, so the field at fault may be far out of view.
  const faults = NAMED_FAULTS.filter((name) => errors[name]).map((name) => t(`sessions.${name}`));

  const footer = (
    <>
      {dropped.length > 0 && (
        <Banner icon="trash-outline" title={t("sessions.dropsRatings", { names })} />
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
      {squad.hasFailed && <Text kind="quiet">{t("sessions.statusesUnknown")}</Text>}
      {squad.isLoading ? (
        <Loading />
      ) : (
        <AthletePicker
          athletes={squad.athletes}
          groups={squad.groups}
          date={squad.date}
          chosen={plan.chosen}
          onChange={athletes.onChange}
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
