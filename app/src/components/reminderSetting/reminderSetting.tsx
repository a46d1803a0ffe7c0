import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { askForPermission, permissionAtom } from "../../state/notifications";
import { Button } from "../button/button";
import { Card } from "../card/card";
import { Heading, Text } from "../text/text";

export const ReminderSetting = () => {
  const { t } = useTranslation();
  const permission = useAtomValue(permissionAtom);
  if (!permission) return null;
  return (
    <>
      <Heading>{t("reminder.setting")}</Heading>
      <Card>
        <Text>{t(`reminder.${permission}`)}</Text>
        {permission === "undecided" && (
          <Button kind="outlined" label={t("reminder.accept")} onPress={askForPermission} />
        )}
      </Card>
    </>
  );
};
