import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { loginPageAtom } from "../../state/network/connection";
import { inBackground } from "../../state/store";

/** Offered while the network wants a login. Its page opens in a new tab, so no form is lost. */
export const useLoginAction = () => {
  const { t } = useTranslation();
  const loginPage = useAtomValue(loginPageAtom);
  if (!loginPage) return null;
  const onPress = () => inBackground(Linking.openURL(loginPage));
  return { label: t("sync.logIn"), icon: "log-in-outline" as const, onPress };
};
