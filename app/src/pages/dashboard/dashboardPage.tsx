import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { NoAthletes } from "../../components/noAthletes/noAthletes";
import { NotLoaded } from "../../components/notLoaded/notLoaded";
import { Page } from "../../components/page/page";
import { useTeam } from "../../state/useSignedIn";
import { useToday } from "../../state/useToday";
import { Squad } from "./components/squad";
import { useIsTable } from "./components/table/useTableLayout";
import { useDashboard } from "./useDashboard";

const DashboardPage = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const today = useToday();
  const { query, shown, isCurrent } = useDashboard(today);
  const isTable = useIsTable();
  const header = { title: useTeam().name, date: today, isWide: true, isFullWidth: isTable };
  const invite = { label: t("invite.title"), onPress: () => navigation.navigate("Invite") };

  if (!shown) {
    return (
      <Page {...header}>
        <NotLoaded query={query} />
      </Page>
    );
  }
  if (shown.dashboard.rosterSize === 0) {
    return (
      <Page {...header}>
        <NoAthletes />
      </Page>
    );
  }
  return (
    <Page {...header} isList action={{ icon: "person-add-outline", ...invite }}>
      <Squad
        latest={shown.dashboard}
        isTable={isTable}
        today={today}
        staleSince={isCurrent ? null : shown.updatedAt}
      />
    </Page>
  );
};

export default DashboardPage;
