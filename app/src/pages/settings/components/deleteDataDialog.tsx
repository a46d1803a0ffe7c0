import { useState } from "react";
import { useTranslation } from "react-i18next";
import { hasClosedAccountAtom } from "../../../components/accountClosed/accountClosedBanner";
import { ConfirmDialog } from "../../../components/confirm/confirmDialog";
import { CheckRow } from "../../../components/list/checkRow";
import { Text } from "../../../components/text/text";
import { signOut } from "../../../state/session";
import { inBackground, store } from "../../../state/store";
import { useSession } from "../../../state/useSession";

interface DeleteDataDialogProps {
  onReceived: () => void;
  onClose: () => void;
}

export const DeleteDataDialog = ({ onReceived, onClose }: DeleteDataDialogProps) => {
  const { t } = useTranslation();
  const session = useSession();
  const [closeAccount, setCloseAccount] = useState(false);

  const request = async () => {
    const { client, sync, draft, downloadRecords } = session;
    await client.call("requestDeletion", { body: { scope: "my_data", closeAccount } });
    if (closeAccount) store.set(hasClosedAccountAtom, true);
    else onReceived();
    draft.set(null);
    await Promise.all([sync.discardQueue(), sync.discardRecords()]);
    if (closeAccount) await signOut(session);
    else if (downloadRecords) inBackground(downloadRecords());
  };

  return (
    <ConfirmDialog
      title={t("deletion.confirmTitle")}
      message={t("deletion.message")}
      label={t("deletion.confirm")}
      action={request}
      onClose={onClose}
    >
      {session.me.role === "owner" ? (
        <Text kind="quiet">{t("deletion.ownerNote")}</Text>
      ) : (
        <CheckRow
          title={t("deletion.closeAccount")}
          detail={t("deletion.closeDetail")}
          isChecked={closeAccount}
          onChange={setCloseAccount}
        />
      )}
    </ConfirmDialog>
  );
};
