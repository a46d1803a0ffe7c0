import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner/banner";
import { Row } from "../../../components/list/row";
import { Section } from "../../../components/list/section";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { NameDialog } from "./nameDialog";
import { PasswordDialog } from "./passwordDialog";

export const ProfileSection = () => {
  const { t } = useTranslation();
  const { user } = useSignedIn().me;
  const [dialog, setDialog] = useState<"name" | "password">();
  const [hasNewPassword, setHasNewPassword] = useState(false);
  const close = () => setDialog(undefined);
  return (
    <>
      <Section title={t("settings.profile")}>
        <Row
          title={user.displayName}
          detail={user.email}
          icon="create-outline"
          onPress={() => setDialog("name")}
        />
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
      {dialog === "password" && (
        <PasswordDialog onChanged={() => setHasNewPassword(true)} onClose={close} />
      )}
    </>
  );
};
