import { useTranslation } from "react-i18next";
import { Button } from "../button/button";
import { DialogFrame } from "../dialog/dialogFrame";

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
    <DialogFrame title={t("unsaved.title")} message={t("unsaved.message")} onClose={onClose}>
      <Button label={t("unsaved.discard")} onPress={discard} />
    </DialogFrame>
  );
};
