import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { waitAtMost } from "../../helpers/waitAtMost";
import { signOut } from "../../state/session";
import { store } from "../../state/store";
import { useSession } from "../../state/useSession";
import { ErrorBanner } from "../banner/errorBanner";
import { Button } from "../button/button";
import { Dialog } from "../dialog/dialog";

const LAST_TRY_MS = 3_000;

/** Tries to send what waits, and asks about whatever is left. */
export const SignOutButton = () => {
  const { t } = useTranslation();
  const session = useSession();
  const [unsent, setUnsent] = useState(0);

  const leave = useMutation({
    mutationFn: async (choice: "ask" | "keep" | "discard") => {
      if (choice === "ask") {
        await waitAtMost(session.sync.startRound(), LAST_TRY_MS);
        const { pending, setbacks } = store.get(session.sync.outboxAtom);
        const count = pending.length + setbacks.filter(({ kind }) => kind === "refused").length;
        if (count > 0) return setUnsent(count);
      }
      if (choice !== "keep") await session.sync.discardQueue();
      await signOut(session);
    },
  });
  const choose = (choice: "ask" | "keep" | "discard") => ({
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
