import type { PasswordReset } from "@athlete-monitor/domain/api/accounts";
import { LINK_MINUTES } from "@athlete-monitor/domain/signInCodes";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../components/dialog/dialog";
import { keepTrying } from "../../state/network/recovery";
import { useSignedIn } from "../../state/account/useSignedIn";
import { PasswordDialog } from "./components/passwordDialog";
import { useLastCodeText } from "./useLastCodeText";

/** After a link or a sign-in code: says what it did to the account, and asks for a new password. */
const NewPasswordPrompt = () => {
  const { t } = useTranslation();
  const { client } = useSignedIn();
  const [reset, setReset] = useState<PasswordReset>();
  const [isChanged, setIsChanged] = useState(false);
  const [isAsking, setIsAsking] = useState(true);
  const lastCode = useLastCodeText(reset);

  const isKnown = reset !== undefined;
  useEffect(() => {
    if (isKnown) return;
    const read = keepTrying(async () => setReset(await client.call("passwordReset")), {
      isOnScreen: false,
    });
    read.run();
    return read.stop;
  }, [client, isKnown]);

  if (isChanged) {
    return (
      <Dialog
        title={t("settings.passwordChanged")}
        closeLabel={t("common.ok")}
        onClose={() => setIsChanged(false)}
      />
    );
  }
  if (!reset?.reason || !isAsking) return null;

  const explain = ({ reason, madeBy }: PasswordReset) => {
    if (madeBy) return t("newPassword.code", { name: madeBy });
    if (reason === "no_password")
      return [t("newPassword.noPassword"), lastCode].filter(Boolean).join(" ");
    return t("newPassword.link", { minutes: LINK_MINUTES });
  };
  return (
    <PasswordDialog
      words={{
        title: t("newPassword.title"),
        message: explain(reset),
        closeLabel: t("newPassword.notNow"),
      }}
      onChanged={() => setIsChanged(true)}
      onClose={() => setIsAsking(false)}
    />
  );
};

export default NewPasswordPrompt;
