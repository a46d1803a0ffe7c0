import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { isolate } from "../helpers/direction";
import { preferences } from "../state/preferences";
import { inBackground, store } from "../state/store";
import enAccount from "./en/account.json";
import enCheckIn from "./en/checkIn.json";
import enCommon from "./en/common.json";
import enOwnSessions from "./en/ownSessions.json";
import enRefusals from "./en/refusals.json";
import enSessions from "./en/sessions.json";
import enStaff from "./en/staff.json";
import enTeam from "./en/team.json";
import enExports from "./en/exports.json";
import enGroups from "./en/groups.json";
import enImports from "./en/imports.json";
import enSeason from "./en/season.json";
import enWeeks from "./en/weeks.json";
import ptAccount from "./pt/account.json";
import ptCheckIn from "./pt/checkIn.json";
import ptCommon from "./pt/common.json";
import ptOwnSessions from "./pt/ownSessions.json";
import ptRefusals from "./pt/refusals.json";
import ptSessions from "./pt/sessions.json";
import ptStaff from "./pt/staff.json";
import ptTeam from "./pt/team.json";
import ptExports from "./pt/exports.json";
import ptGroups from "./pt/groups.json";
import ptImports from "./pt/imports.json";
import ptSeason from "./pt/season.json";
import ptWeeks from "./pt/weeks.json";

const en = {
  ...enAccount,
  ...enCheckIn,
  ...enCommon,
  ...enOwnSessions,
  ...enRefusals,
  ...enSessions,
  ...enStaff,
  ...enTeam,
  ...enExports,
  ...enGroups,
  ...enImports,
  ...enSeason,
  ...enWeeks,
};
// Its type makes a missing translation a compile error.
const pt: typeof en = {
  ...ptAccount,
  ...ptCheckIn,
  ...ptCommon,
  ...ptOwnSessions,
  ...ptRefusals,
  ...ptSessions,
  ...ptStaff,
  ...ptTeam,
  ...ptExports,
  ...ptGroups,
  ...ptImports,
  ...ptSeason,
  ...ptWeeks,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

inBackground(
  i18next.use(initReactI18next).init({
    lng: preferences.get().language,
    resources: { en: { translation: en }, pt: { translation: pt } },
    initAsync: false,
    // In place of escaping for HTML, which React needs none of.
    interpolation: { escape: isolate },
  }),
);

store.sub(preferences.atom, () => {
  const { language } = preferences.get();
  if (language !== i18next.language) inBackground(i18next.changeLanguage(language));
});
