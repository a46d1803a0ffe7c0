import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner/banner";
import { Text } from "../../../components/text/text";
import { useTeam } from "../../../state/account/useSignedIn";
import { ContactDialog } from "./contactDialog";

/** Asks staff for the contact line until it is written. */
export const ContactRequest = () => {
  const { t } = useTranslation();
  const { contact } = useTeam();
  const [isWriting, setIsWriting] = useState(false);
  return (
    <>
      {contact === null && (
        <Banner
          icon="create-outline"
          title={t("contactLine.ask")}
          actions={[{ label: t("contactLine.write"), onPress: () => setIsWriting(true) }]}
        >
          <Text kind="quiet">{t("contactLine.askDetail")}</Text>
        </Banner>
      )}
      {isWriting && <ContactDialog onClose={() => setIsWriting(false)} />}
    </>
  );
};
