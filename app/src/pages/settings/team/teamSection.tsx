import { isStaff, type Role } from "@athlete-monitor/domain/roles";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/list/row";
import { Section } from "../../../components/list/section";
import { useTeam } from "../../../state/account/useSignedIn";
import { ContactDialog } from "./contactDialog";
import { LeaveDialog } from "./leaveDialog";
import { TeamDialog } from "./teamDialog";

interface TeamSectionProps {
  role: Role;
}

export const TeamSection = ({ role }: TeamSectionProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, sport, timezone, contact } = useTeam();
  const [dialog, setDialog] = useState<"team" | "contact" | "leave">();
  const close = () => setDialog(undefined);
  const team = { title: name, detail: `${sport} · ${timezone}`, value: t(`roles.${role}`) };

  return (
    <>
      <Section title={t("settings.team")}>
        {isStaff(role) ? (
          <>
            <Row {...team} icon="create-outline" onPress={() => setDialog("team")} />
            <Row title={t("roster.title")} onPress={() => navigation.navigate("Roster")} />
            <Row
              title={t("contactLine.title")}
              detail={contact ?? t("contactLine.none")}
              icon="create-outline"
              onPress={() => setDialog("contact")}
            />
          </>
        ) : (
          <>
            <Row {...team} />
            {contact && <Row title={t("contactLine.title")} detail={contact} />}
            <Row title={t("settings.ratings")} onPress={() => navigation.navigate("RateSession")} />
            <Row title={t("ownSessions.add")} onPress={() => navigation.navigate("OwnSession")} />
          </>
        )}
        {role !== "owner" && <Row title={t("leaving.action")} onPress={() => setDialog("leave")} />}
      </Section>
      {dialog === "team" && <TeamDialog onClose={close} />}
      {dialog === "contact" && <ContactDialog onClose={close} />}
      {dialog === "leave" && <LeaveDialog onClose={close} />}
    </>
  );
};
