import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../button/button";

export const AddSessionButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="outlined"
      icon="add"
      label={t("ownSessions.add")}
      onPress={() => navigation.navigate("OwnSession")}
    />
  );
};
