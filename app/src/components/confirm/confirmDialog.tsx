import type { ReactNode } from "react";
import type { Client } from "../../api/client";
import { useServerAction } from "../../state/network/useServerData";
import { ErrorBanner } from "../banner/errorBanner";
import { Button } from "../button/button";
import { Dialog } from "../dialog/dialog";

interface ConfirmDialogProps {
  title: string;
  /** What the action will change or remove. */
  message: string;
  label: string;
  closeLabel?: string;
  action: (client: Client) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before a change on the server, and stays open with the reason if that fails. */
export const ConfirmDialog = ({ label, action, children, ...dialog }: ConfirmDialogProps) => {
  const { mutate, error, isPending } = useServerAction(action);
  return (
    <Dialog {...dialog}>
      {children}
      <ErrorBanner error={error} />
      <Button
        label={label}
        isBusy={isPending}
        onPress={() => mutate(undefined, { onSuccess: dialog.onClose })}
      />
    </Dialog>
  );
};
