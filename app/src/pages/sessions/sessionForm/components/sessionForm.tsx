import {
  SESSION_TYPES,
  sessionBody,
  type Session,
  type SessionType,
} from "@athlete-monitor/domain/api/sessions";
import { useEffect } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../../components/banner/banner";
import { ErrorBanner } from "../../../../components/banner/errorBanner";
import { Button } from "../../../../components/button/button";
import { Card } from "../../../../components/card/card";
import { DiscardGuard } from "../../../../components/confirm/discardGuard";
import { useCheckedForm } from "../../../../components/form/useCheckedForm";
import { Page } from "../../../../components/page/page";
import { MinutesField, typedMinutes } from "../../../../components/rating/minutesField";
import { Select } from "../../../../components/select/select";
import { FieldError } from "../../../../components/textField/fieldError";
import { useToday } from "../../../../state/useToday";
import { useSaveSession } from "../useSaveSession";
import { AthletePicker, type Candidate } from "./athletePicker";
import { DateField } from "./dateField";

const schema = sessionBody.extend({ plannedMinutes: typedMinutes });
const USUAL_MINUTES = 60;
const NAMES_SHOWN = 3;

interface SessionFormProps {
  title: string;
  /** The session to correct. */
  session: Session | undefined;
  initialType: SessionType;
  candidates: Candidate[];
  athleteIds: string[];
  onSaved: (sessionId: string) => void;
}

export const SessionForm = ({
  title,
  session,
  initialType,
  candidates,
  athleteIds,
  onSaved,
}: SessionFormProps) => {
  const { t } = useTranslation();
  const today = useToday();
  const saving = useSaveSession(session?.id);
  // Someone who leaves the team while the form is open would have the whole save refused.
  const stillListed = (ids: string[]) =>
    ids.filter((id) => candidates.some(({ athleteId }) => athleteId === id));
  const { control, formState, submit, failure, isBusy } = useCheckedForm({
    schema,
    defaultValues: {
      date: session?.date ?? today,
      type: initialType,
      plannedMinutes: String(session?.plannedMinutes ?? USUAL_MINUTES),
      athleteIds: stillListed(athleteIds),
    },
    save: (plan) => saving.mutateAsync({ ...plan, athleteIds: stillListed(plan.athleteIds) }),
  });
  const date = useController({ control, name: "date" }).field;
  const type = useController({ control, name: "type" }).field;
  const minutes = useController({ control, name: "plannedMinutes" }).field;
  const athletes = useController({ control, name: "athleteIds" }).field;
  const { errors, isDirty } = formState;

  // After a render, so that the guard below has been lifted.
  const savedId = saving.data?.id;
  useEffect(() => {
    if (savedId) onSaved(savedId);
  }, [savedId, onSaved]);

  const dropped = (session?.loads ?? [])
    .filter(({ status, athleteId }) => status === "rated" && !athletes.value.includes(athleteId))
    .map(({ displayName }) => displayName);
  const unnamed = dropped.length - NAMES_SHOWN;
  const names = dropped.slice(0, NAMES_SHOWN).join(", ") + (unnamed > 0 ? ` +${unnamed}` : "");
  const athletesError = errors.athleteIds?.message;
  // Save is pinned, so the field at fault may be far out of sight.
  const faults = [
    errors.date && t("sessions.date"),
    errors.plannedMinutes && t("sessions.plannedMinutes"),
  ].filter(Boolean);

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
      <DiscardGuard hasChanges={isDirty && !savedId} />
      <DateField
        label={t("sessions.date")}
        value={date.value}
        error={errors.date?.message}
        onChange={date.onChange}
      />
      <Select
        label={t("sessions.type")}
        options={SESSION_TYPES.map((value) => ({ value, label: t(`sessionTypes.${value}`) }))}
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
      <AthletePicker
        candidates={candidates}
        chosen={stillListed(athletes.value)}
        onChange={athletes.onChange}
      />
    </Page>
  );
};
