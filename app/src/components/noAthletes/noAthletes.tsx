import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button } from "../button/button";
import { EmptyState } from "../emptyState/emptyState";

export const NoAthletes = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState title={t("dashboard.empty")} detail={t("dashboard.emptyDetail")}>
      <Button label={t("invite.title")} onPress={() => navigation.navigate("Invite")} />
    </EmptyState>
  );
};
