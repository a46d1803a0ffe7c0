import type { OwnSession } from "@athlete-monitor/domain/api/ownSessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Button } from "../../../components/button/button";
import { ConfirmDialog } from "../../../components/confirm/confirmDialog";
import { DiscardGuard } from "../../../components/confirm/discardGuard";
import { Dialog } from "../../../components/dialog/dialog";
import { DialogFrame } from "../../../components/dialog/dialogFrame";
import { DateField } from "../../../components/form/dateField";
import { OwnSessionFields } from "../../../components/ownSession/ownSessionFields";
import { useOwnSessionName } from "../../../components/ownSession/ownSessionRow";
import {
  useOwnSessionForm,
  type OwnSessionValues,
} from "../../../components/ownSession/useOwnSessionForm";
import { FieldError } from "../../../components/textField/fieldError";
import { isForbidden } from "../../../helpers/failures";
import { queryClient } from "../../../state/network/queryClient";
import { useServerAction } from "../../../state/network/useServerData";
import { inBackground } from "../../../state/store";

interface OwnSessionDialogProps {
  athleteId: string;
  /** As it was last read. */
  session: OwnSession;
  /** One that is no longer listed has gone, or has only moved out of the range. */
  isListed: boolean;
  onClose: () => void;
}

/** Staff's correction sends only the fields that they touched. */
export const OwnSessionDialog = (props: OwnSessionDialogProps) => {
  const { athleteId, session, isListed, onClose } = props;
  const { t } = useTranslation();
  const name = useOwnSessionName()(session);
  const form = useOwnSessionForm(session);
  const [isRemoving, setIsRemoving] = useState(false);
  const params = { id: athleteId, sessionId: session.id };
  const correct = useServerAction((client, body: Partial<OwnSessionValues>) =>
    client.call("correctAthleteSession", { params, body }),
  );

  const save = () => {
    const checked = form.check();
    if (!checked) return;
    const touched = Object.entries(checked).filter(([field]) => field in form.touched);
    if (touched.length === 0) return onClose();
    correct.mutate(Object.fromEntries(touched), {
      onSuccess: onClose,
      onError: () => inBackground(queryClient.invalidateQueries()),
    });
  };

  if (isForbidden(correct.error) && !isListed) {
    return (
      <DialogFrame
        title={t("ownSessions.gone")}
        message={t("ownSessions.goneForStaff", { session: name })}
        closeLabel={t("common.ok")}
        onClose={onClose}
      />
    );
  }
  return (
    <>
      <Dialog title={t("ownSessions.athleteOne")} onClose={onClose}>
        <DiscardGuard hasChanges={form.hasChanges} />
        <DateField
          label={t("sessions.date")}
          value={form.values.date}
          error={form.errors.date}
          onChange={(date) => form.change({ date })}
        />
        <OwnSessionFields form={form} />
        <FieldError message={form.errors.rpe && t("rating.chooseEffort")} />
        <ErrorBanner error={correct.error} />
        <Button label={t("sessions.save")} isBusy={correct.isPending} onPress={save} />
        <Button
          kind="outlined"
          label={t("ownSessions.remove")}
          onPress={() => setIsRemoving(true)}
        />
      </Dialog>
      {isRemoving && (
        <ConfirmDialog
          title={t("ownSessions.removeTitle")}
          message={t("ownSessions.removeMessage", { session: name })}
          label={t("ownSessions.removeConfirm")}
          action={async (client) => {
            await client.call("deleteAthleteSession", { params });
            await queryClient.invalidateQueries();
            onClose();
          }}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
};
