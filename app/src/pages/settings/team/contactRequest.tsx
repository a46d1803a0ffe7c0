import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components/banner/banner";
import { useTeam } from "../../../state/useSignedIn";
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
          detail={t("contactLine.askDetail")}
          actions={[{ label: t("contactLine.write"), onPress: () => setIsWriting(true) }]}
        />
      )}
      {isWriting && <ContactDialog onClose={() => setIsWriting(false)} />}
    </>
  );
};
