import { useState, type ReactNode } from "react";
import { Banner } from "../banner/banner";
import { ErrorBanner } from "../banner/errorBanner";
import { Button } from "../button/button";
import { DiscardDialog } from "../confirm/discardDialog";
import { DiscardGuard } from "../confirm/discardGuard";
import { Dialog } from "../dialog/dialog";

interface FormDialogProps {
  title: string;
  message?: string;
  label: string;
  closeLabel?: string;
  /** With `hasChanges`, the dialog asks before it closes. */
  form: { failure: unknown; isBusy: boolean; submit: () => void; hasChanges?: boolean };
  /** What someone else changed, which held back the last save. */
  conflict?: string;
  onClose: () => void;
  children: ReactNode;
}

export const FormDialog = (props: FormDialogProps) => {
  const { label, form, conflict, onClose, children, ...dialog } = props;
  const { hasChanges = false } = form;
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Dialog {...dialog} onClose={hasChanges ? () => setIsAsking(true) : onClose}>
      {children}
      {conflict && <Banner icon="alert-circle-outline" title={conflict} />}
      <ErrorBanner error={form.failure} />
      <Button label={label} isBusy={form.isBusy} onPress={form.submit} />
      {/* The guard needs a screen, which a dialog over the whole app has not. */}
      {form.hasChanges !== undefined && <DiscardGuard hasChanges={hasChanges} />}
      {isAsking && <DiscardDialog onDiscard={onClose} onClose={() => setIsAsking(false)} />}
    </Dialog>
  );
};
