import { useState, type ReactNode } from "react";
import { Banner } from "../banner/banner";
import { ErrorBanner } from "../banner/errorBanner";
import { Button } from "../button/button";
import { DiscardDialog } from "../confirm/discardDialog";
import { DiscardGuard } from "../confirm/discardGuard";
import { Dialog } from "../dialog/dialog";

interface CardFormProps {
  title: string;
  label: string;
  form: { failure: unknown; isBusy: boolean; submit: () => void };
  /** Why the last save was held back. */
  conflict: string | undefined;
  hasTyped: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of a card's dialogs, which asks before typed words are lost. */
export const CardForm = (props: CardFormProps) => {
  const { title, label, form, conflict, hasTyped, onClose, children } = props;
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Dialog title={title} onClose={hasTyped ? () => setIsAsking(true) : onClose}>
      {children}
      {conflict && <Banner icon="alert-circle-outline" title={conflict} />}
      <ErrorBanner error={form.failure} />
      <Button label={label} isBusy={form.isBusy} onPress={form.submit} />
      <DiscardGuard hasChanges={hasTyped} />
      {isAsking && <DiscardDialog onDiscard={onClose} onClose={() => setIsAsking(false)} />}
    </Dialog>
  );
};
