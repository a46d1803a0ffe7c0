import type { Link } from "@athlete-monitor/domain/links";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { linkToPhoneApp } from "../../device/links";
import { inBackground } from "../../state/store";
import { Button } from "../button/button";

interface PhoneAppButtonProps {
  link: Omit<Link, "serverUrl">;
  kind: "outlined" | "plain";
}

/** Nothing in the phone app itself. */
export const PhoneAppButton = ({ link, kind }: PhoneAppButtonProps) => {
  const { t } = useTranslation();
  const url = linkToPhoneApp(link);
  if (!url) return null;
  return (
    <Button
      kind={kind}
      label={t("link.inApp")}
      onPress={() => inBackground(Linking.openURL(url))}
    />
  );
};
