import { LANGUAGES } from "@athlete-monitor/domain/languages";
import { isStaff } from "@athlete-monitor/domain/roles";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { CheckList } from "../../components/list/checkList";
import { Page } from "../../components/page/page";
import { ReminderSetting } from "./components/reminderSetting";
import { SignOutButton } from "../../components/signOut/signOutButton";
import { THEME_NAMES, changePreferences, preferences } from "../../state/preferences";
import { useSignedIn } from "../../state/account/useSignedIn";
import { DeletionSection } from "./components/deletionSection";
import { ExportSection } from "./components/exportSection";
import { ProfileSection } from "./components/profileSection";
import { ImportSection } from "./import/importSection";
import { BreaksSection } from "./team/breaksSection";
import { ContactRequest } from "./team/contactRequest";
import { TeamSection } from "./team/teamSection";
import { WeekSection } from "./team/weekSection";

const SettingsPage = () => {
  const { t } = useTranslation();
  const { team, role } = useSignedIn().me;
  const chosen = useAtomValue(preferences.atom);
  return (
    <Page title={t("tabs.settings")} hasBack={!team}>
      {isStaff(role) && <ContactRequest />}
      <ProfileSection />
      {role && <TeamSection role={role} />}
      {isStaff(role) && <WeekSection />}
      {isStaff(role) && <BreaksSection />}
      {team && <ReminderSetting />}
      {isStaff(role) && <ExportSection />}
      {isStaff(role) && <ImportSection />}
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
