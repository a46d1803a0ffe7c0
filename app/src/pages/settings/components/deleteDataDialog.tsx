import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../../components/confirm/confirmDialog";
import { CheckRow } from "../../../components/list/checkRow";
import { Text } from "../../../components/text/text";
import { deleteOwnData } from "../../../state/account/deleteOwnData";
import { useSignedIn } from "../../../state/account/useSignedIn";

interface DeleteDataDialogProps {
  onReceived: () => void;
  onClose: () => void;
}

export const DeleteDataDialog = ({ onReceived, onClose }: DeleteDataDialogProps) => {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const [closeAccount, setCloseAccount] = useState(false);

  return (
    <ConfirmDialog
      title={t("deletion.confirmTitle")}
      message={t("deletion.message")}
      label={t("deletion.confirm")}
      action={() => deleteOwnData(signedIn, { closeAccount, onReceived })}
      onClose={onClose}
    >
      {signedIn.me.role === "owner" ? (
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
