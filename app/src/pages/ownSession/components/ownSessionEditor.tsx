import type { OwnSession } from "@athlete-monitor/domain/api/ownSessions";
import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import { datesBetween } from "@athlete-monitor/domain/calendar";
import { earliestOwnDate } from "@athlete-monitor/domain/ownSessions";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Button } from "../../../components/button/button";
import { Card } from "../../../components/card/card";
import { DiscardGuard } from "../../../components/confirm/discardGuard";
import { Dialog } from "../../../components/dialog/dialog";
import { OwnSessionFields } from "../../../components/ownSession/ownSessionFields";
import { useOwnSessionName } from "../../../components/ownSession/ownSessionRow";
import {
  useOwnSessionForm,
  type OwnSessionValues,
} from "../../../components/ownSession/useOwnSessionForm";
import { Page } from "../../../components/page/page";
import { Select } from "../../../components/select/select";
import { FieldError } from "../../../components/textField/fieldError";
import { useFormats } from "../../../locales/useFormats";
import { useSignedIn, useTeam } from "../../../state/account/useSignedIn";
import { useRecords } from "../../../state/athlete/useRecords";
import { useToday } from "../../../state/team/useToday";
import { SameSessionDialog, sessionsLike } from "./sameSessionDialog";

/** The commonest own session, which then needs only its effort. */
const USUAL = { type: "gym", minutes: 60, rpe: null };

/** What was saved, with a `loadId` if it went to a session of the team. A removal has neither. */
export interface Outcome {
  values?: Partial<OwnSessionValues>;
  loadId?: string;
}

interface OwnSessionEditorProps {
  title: string;
  id: string;
  /** As it now stands, unless it is new. */
  session: OwnSession | undefined;
  onDone: (outcome: Outcome) => void;
}

export const OwnSessionEditor = ({ title, id, session, onDone }: OwnSessionEditorProps) => {
  const { t } = useTranslation();
  const { sync } = useSignedIn();
  const team = useTeam();
  const today = useToday();
  const formats = useFormats();
  const nameOf = useOwnSessionName();
  const records = useRecords();
  // A form that is open over midnight stays on its day.
  const [openedOn] = useState(today);
  const form = useOwnSessionForm(session ?? { ...USUAL, date: openedOn });
  const [question, setQuestion] = useState<"same" | "remove">();
  const write = useMutation({
    mutationFn: (action: () => Promise<Outcome>) => action(),
    onMutate: () => setQuestion(undefined),
    onSuccess: onDone,
  });

  const saveAsOwn = (values: OwnSessionValues) =>
    write.mutate(async () => {
      await sync.saveOwnSession(team, id, values, session?.updatedAt ?? null);
      return { values };
    });
  const saveAsRating = (load: OwnLoad, { rpe, minutes }: OwnSessionValues) =>
    write.mutate(async () => {
      await sync.saveRating(team, load, { rpe, minutes });
      if (session) await sync.removeOwnSession(team, session);
      return { values: { rpe, minutes }, loadId: load.id };
    });
  const remove = (removed: OwnSession) =>
    write.mutate(async () => {
      await sync.removeOwnSession(team, removed);
      return {};
    });

  const { date, type } = form.values;
  const alike = sessionsLike(records, { id, date, type });
  const isMoved = date !== session?.date || type !== session.type;
  const isTooOld = date < earliestOwnDate(today);
  const save = () => {
    const values = form.check();
    if (!values || isTooOld) return;
    if (session && !form.hasChanges) onDone({ values });
    else if (isMoved && Object.values(alike).flat().length > 0) setQuestion("same");
    else saveAsOwn(values);
  };

  const days = datesBetween(earliestOwnDate(today), today)
    .reverse()
    .map((value) => ({ value, label: value === today ? t("sessions.today") : formats.day(value) }));
  // Save is pinned, so the field at fault may be out of view.
  const fault =
    (isTooOld && t("ownSessions.tooOld")) ||
    (form.errors.minutes && t("sessions.checkFields", { names: t("rating.minutes") })) ||
    (form.errors.rpe && t("rating.chooseEffort"));
  const footer = (
    <>
      <ErrorBanner error={write.error} />
      <FieldError message={fault} />
      <Button label={t("sessions.save")} isBusy={write.isPending} onPress={save} />
    </>
  );
  const { checked } = form;
  const closeQuestion = () => setQuestion(undefined);

  return (
    <Page
      title={title}
      hasBack
      footer={footer}
      action={
        session && {
          icon: "trash-outline",
          label: t("ownSessions.remove"),
          onPress: () => setQuestion("remove"),
        }
      }
    >
      <DiscardGuard hasChanges={form.hasChanges} />
      <Select
        label={t("ownSessions.day")}
        options={days}
        value={date}
        onChange={(chosen) => form.change({ date: chosen })}
      />
      <Card>
        <OwnSessionFields form={form} />
      </Card>
      {question === "same" && checked && (
        <SameSessionDialog
          {...alike}
          values={checked}
          onRate={(load) => saveAsRating(load, checked)}
          onAdd={() => saveAsOwn(checked)}
          onClose={closeQuestion}
        />
      )}
      {question === "remove" && session && (
        <Dialog
          title={t("ownSessions.removeTitle")}
          message={t("ownSessions.removeMessage", { session: nameOf(session) })}
          onClose={closeQuestion}
        >
          <Button label={t("ownSessions.removeConfirm")} onPress={() => remove(session)} />
        </Dialog>
      )}
    </Page>
  );
};
