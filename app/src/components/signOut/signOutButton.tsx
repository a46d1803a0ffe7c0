import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { signOutWithQueue, type QueueChoice } from "../../state/signOutWithQueue";
import { useSignedIn } from "../../state/useSignedIn";
import { ErrorBanner } from "../banner/errorBanner";
import { Button } from "../button/button";
import { Dialog } from "../dialog/dialog";

/** Tries to send what waits, and asks about whatever is left. */
export const SignOutButton = () => {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const [unsent, setUnsent] = useState(0);

  const leave = useMutation({
    mutationFn: (choice: QueueChoice) => signOutWithQueue(signedIn, choice),
    onSuccess: setUnsent,
  });
  const choose = (choice: QueueChoice) => ({
    isBusy: leave.isPending && leave.variables === choice,
    onPress: () => leave.mutate(choice),
  });

  return (
    <>
      <Button
        kind="outlined"
        icon="log-out-outline"
        label={t("signOut.action")}
        {...choose("ask")}
      />
      {unsent === 0 ? (
        <ErrorBanner error={leave.error} />
      ) : (
        <Dialog
          title={t("signOut.title", { count: unsent })}
          message={t("signOut.message")}
          onClose={() => setUnsent(0)}
        >
          <ErrorBanner error={leave.error} />
          <Button label={t("signOut.keep")} {...choose("keep")} />
          <Button kind="outlined" label={t("signOut.discard")} {...choose("discard")} />
        </Dialog>
      )}
    </>
  );
};
