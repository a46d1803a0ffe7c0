import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/list/row";
import { Section } from "../../../components/list/section";
import { localFiles } from "../../../device/localFiles";
import { useSignedIn } from "../../../state/account/useSignedIn";

export const ImportSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { serverUrl } = useSignedIn();
  return (
    <Section title={t("imports.section")}>
      {localFiles ? (
        <Row title={t("imports.title")} onPress={() => navigation.navigate("Import")} />
      ) : (
        <Row title={t("imports.title")} detail={t("imports.inBrowser", { address: serverUrl })} />
      )}
    </Section>
  );
};
