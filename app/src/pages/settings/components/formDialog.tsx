import { useState, type ReactNode } from "react";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Button } from "../../../components/button/button";
import { DiscardDialog } from "../../../components/confirm/discardDialog";
import { Dialog } from "../../../components/dialog/dialog";

interface FormDialogProps {
  title: string;
  message?: string;
  label: string;
  /** With `hasChanges`, the dialog asks before it closes. */
  form: { failure: unknown; isBusy: boolean; submit: () => void; hasChanges?: boolean };
  onClose: () => void;
  children: ReactNode;
}

export const FormDialog = ({ label, form, onClose, children, ...dialog }: FormDialogProps) => {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Dialog {...dialog} onClose={form.hasChanges ? () => setIsAsking(true) : onClose}>
      {children}
      <ErrorBanner error={form.failure} />
      <Button label={label} isBusy={form.isBusy} onPress={form.submit} />
      {isAsking && <DiscardDialog onDiscard={onClose} onClose={() => setIsAsking(false)} />}
    </Dialog>
  );
};
