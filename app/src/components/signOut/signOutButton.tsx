import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { signOutWithQueue, type QueueChoice } from "../../state/account/signOutWithQueue";
import { useSignedIn } from "../../state/account/useSignedIn";
import type { Unsent } from "../../state/account/workspace";
import { ErrorBanner } from "../banner/errorBanner";
import { Button } from "../button/button";
import { Dialog } from "../dialog/dialog";

/** Tries to send what waits, and asks about whatever is left, a half-filled form too. */
export const SignOutButton = () => {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const [unsent, setUnsent] = useState<Unsent | null>(null);

  const leave = useMutation({
    mutationFn: (choice: QueueChoice) => signOutWithQueue(signedIn, choice),
    onSuccess: setUnsent,
  });
  const choose = (choice: QueueChoice) => ({
    isBusy: leave.isPending && leave.variables === choice,
    onPress: () => leave.mutate(choice),
  });
  const messageOf = ({ saves, hasForm }: Unsent) => {
    if (saves === 0) return t("signOut.formMessage");
    return hasForm ? `${t("signOut.message")} ${t("signOut.formToo")}` : t("signOut.message");
  };

  return (
    <>
      <Button
        kind="outlined"
        icon="log-out-outline"
        label={t("signOut.action")}
        {...choose("ask")}
      />
      {!unsent ? (
        <ErrorBanner error={leave.error} />
      ) : (
        <Dialog
          title={
            unsent.saves > 0 ? t("signOut.title", { count: unsent.saves }) : t("signOut.formTitle")
          }
          message={messageOf(unsent)}
          onClose={() => setUnsent(null)}
        >
          <ErrorBanner error={leave.error} />
          <Button label={t("signOut.keep")} {...choose("keep")} />
          <Button kind="outlined" label={t("signOut.discard")} {...choose("discard")} />
        </Dialog>
      )}
    </>
  );
};
