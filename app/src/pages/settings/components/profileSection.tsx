import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner/banner";
import { Row } from "../../../components/list/row";
import { Section } from "../../../components/list/section";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { useServerData } from "../../../state/network/useServerData";
import { useLastCodeText } from "../useLastCodeText";
import { EmailDialog } from "./emailDialog";
import { NameDialog } from "./nameDialog";
import { PasswordDialog } from "./passwordDialog";

export const ProfileSection = () => {
  const { t } = useTranslation();
  const { user } = useSignedIn().me;
  const [dialog, setDialog] = useState<"name" | "email" | "password">();
  const [hasNewPassword, setHasNewPassword] = useState(false);
  const lastCode = useLastCodeText(useServerData("passwordReset").data);
  const close = () => setDialog(undefined);
  return (
    <>
      <Section title={t("settings.profile")} footnote={lastCode}>
        <Row
          title={user.displayName}
          detail={user.email}
          icon="create-outline"
          onPress={() => setDialog("name")}
        />
        <Row title={t("settings.email")} onPress={() => setDialog("email")} />
        <Row title={t("settings.password")} onPress={() => setDialog("password")} />
      </Section>
      {hasNewPassword && (
        <Banner
          icon="checkmark"
          title={t("settings.passwordChanged")}
          actions={[{ label: t("common.ok"), onPress: () => setHasNewPassword(false) }]}
        />
      )}
      {dialog === "name" && <NameDialog onClose={close} />}
      {dialog === "email" && <EmailDialog onClose={close} />}
      {dialog === "password" && (
        <PasswordDialog onChanged={() => setHasNewPassword(true)} onClose={close} />
      )}
    </>
  );
};
