import type { ReactNode } from "react";
import { Banner } from "../banner/banner";
import { ErrorBanner } from "../banner/errorBanner";
import { Button } from "../button/button";
import { DiscardGuard } from "../confirm/discardGuard";
import { Dialog } from "../dialog/dialog";
import { Unsaved } from "../dialog/unsaved";

interface FormDialogProps {
  title: string;
  message?: string;
  label: string;
  closeLabel?: string;
  form: {
    failure: unknown;
    isBusy: boolean;
    submit: () => void;
    /** Whether the dialog asks before it closes. Without this, it asks if any field has changed. */
    hasChanges?: boolean;
    formState?: { isDirty: boolean };
  };
  /** What someone else changed, which held back the last save. */
  conflict?: string;
  onClose: () => void;
  children: ReactNode;
}

export const FormDialog = (props: FormDialogProps) => {
  const { label, form, conflict, children, ...dialog } = props;
  return (
    <Dialog {...dialog}>
      {children}
      {conflict && <Banner icon="alert-circle-outline" title={conflict} />}
      <ErrorBanner error={form.failure} />
      <Button label={label} isBusy={form.isBusy} onPress={form.submit} />
      {/* The guard needs a screen, which a dialog over the whole app has not. */}
      {form.hasChanges === undefined ? (
        form.formState?.isDirty && <Unsaved />
      ) : (
        <DiscardGuard hasChanges={form.hasChanges} />
      )}
    </Dialog>
  );
};
