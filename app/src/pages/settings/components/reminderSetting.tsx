import { isStaff } from "@athlete-monitor/domain/roles";
import { weekOn } from "@athlete-monitor/domain/teamWeek";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { canNotify, installPromptAtom, needsHomeScreen } from "../../../device/install";
import { askForPermission, permissionAtom } from "../../../state/notifications/permission";
import { inBackground } from "../../../state/store";
import { useSignedIn, useTeam } from "../../../state/account/useSignedIn";
import { useToday } from "../../../state/team/useToday";
import { Button } from "../../../components/button/button";
import { Card } from "../../../components/card/card";
import { HomeScreenSteps } from "../../../components/install/homeScreenSteps";
import { Heading, Text } from "../../../components/text/text";

const AthleteNotifications = () => {
  const { t } = useTranslation();
  const team = useTeam();
  const time = weekOn(team, useToday()).reminderTime;
  return (
    <>
      <Text kind="quiet">{t("notifications.athlete", { time })}</Text>
      {team.reminderTime !== time && (
        <Text kind="quiet">{t("notifications.newTime", { time: team.reminderTime })}</Text>
      )}
    </>
  );
};

export const ReminderSetting = () => {
  const { t } = useTranslation();
  const { role } = useSignedIn().me;
  const permission = useAtomValue(permissionAtom);
  const installPrompt = useAtomValue(installPromptAtom);
  if (!permission) return null;
  const whyNone = needsHomeScreen ? "needsHomeScreen" : "unsupported";
  return (
    <>
      <Heading>{t("notifications.title")}</Heading>
      <Card>
        <Text>{t(`notifications.${canNotify ? permission : whyNone}`)}</Text>
        {isStaff(role) ? (
          <Text kind="quiet">{t("notifications.staff")}</Text>
        ) : (
          <AthleteNotifications />
        )}
        {permission === "undecided" && (
          <Button kind="outlined" label={t("notifications.turnOn")} onPress={askForPermission} />
        )}
      </Card>
      {needsHomeScreen && <HomeScreenSteps lastStep={t("install.thenSignIn")} />}
      {installPrompt && (
        <Button
          kind="outlined"
          icon="download-outline"
          label={t("install.settings")}
          onPress={() => inBackground(installPrompt.show())}
        />
      )}
    </>
  );
};
