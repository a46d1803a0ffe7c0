import { LANGUAGES } from "@athlete-monitor/domain/languages";
import { isStaff } from "@athlete-monitor/domain/roles";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { CheckList } from "../../components/list/checkList";
import { Row } from "../../components/list/row";
import { Section } from "../../components/list/section";
import { Page } from "../../components/page/page";
import { ReminderSetting } from "../../components/reminderSetting/reminderSetting";
import { SignOutButton } from "../../components/signOut/signOutButton";
import { THEME_NAMES, changePreferences, preferences } from "../../state/preferences";
import { useSignedIn } from "../../state/useSignedIn";
import { DeletionSection } from "./components/deletionSection";
import { ExportSection } from "./components/exportSection";
import { ProfileSection } from "./components/profileSection";

const SettingsPage = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { team, role } = useSignedIn().me;
  const chosen = useAtomValue(preferences.atom);
  return (
    <Page title={t("tabs.settings")} hasBack={!team}>
      <ProfileSection />
      {team && role && (
        <Section title={t("settings.team")}>
          <Row
            title={team.name}
            detail={`${team.sport} · ${team.timezone}`}
            value={t(`roles.${role}`)}
          />
          {isStaff(role) ? (
            <Row title={t("roster.title")} onPress={() => navigation.navigate("Roster")} />
          ) : (
            <Row title={t("settings.ratings")} onPress={() => navigation.navigate("RateSession")} />
          )}
        </Section>
      )}
      {role === "athlete" && <ReminderSetting />}
      {isStaff(role) && <ExportSection />}
      <CheckList
        title={t("settings.theme")}
        options={THEME_NAMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={chosen.theme}
        onChange={(theme) => changePreferences({ theme })}
      />
      <CheckList
        title={t("settings.language")}
        footnote={t("settings.translation")}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={chosen.language}
        onChange={(language) => changePreferences({ language })}
      />
      <DeletionSection />
      <SignOutButton />
    </Page>
  );
};

export default SettingsPage;
