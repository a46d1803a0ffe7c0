import { useTranslation } from "react-i18next";
import { Button } from "../button/button";
import { Dialog } from "../dialog/dialog";

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

/** The question before something unsaved is lost. Either answer closes it. */
export const DiscardDialog = ({ onDiscard, onClose }: DiscardDialogProps) => {
  const { t } = useTranslation();
  const discard = () => {
    onClose();
    onDiscard();
  };
  return (
    <Dialog title={t("unsaved.title")} message={t("unsaved.message")} onClose={onClose}>
      <Button label={t("unsaved.discard")} onPress={discard} />
    </Dialog>
  );
};
