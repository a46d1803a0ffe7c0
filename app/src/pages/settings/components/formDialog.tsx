import type { ReactNode } from "react";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Button } from "../../../components/button/button";
import { Dialog } from "../../../components/dialog/dialog";

interface FormDialogProps {
  title: string;
  message?: string;
  label: string;
  form: { failure: unknown; isBusy: boolean; submit: () => void };
  onClose: () => void;
  children: ReactNode;
}

export const FormDialog = ({ label, form, children, ...dialog }: FormDialogProps) => (
  <Dialog {...dialog}>
    {children}
    <ErrorBanner error={form.failure} />
    <Button label={label} isBusy={form.isBusy} onPress={form.submit} />
  </Dialog>
);
