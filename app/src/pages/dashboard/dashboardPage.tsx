import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CardDialog, type CardTask } from "../../components/staffCard/actions/cardDialog";
import { NoAthletes } from "../../components/noAthletes/noAthletes";
import { NotLoaded } from "../../components/notLoaded/notLoaded";
import { Page } from "../../components/page/page";
import { useTeam } from "../../state/account/useSignedIn";
import { freshStartsAtom } from "../../state/dashboard/freshStart";
import { useToday } from "../../state/team/useToday";
import { useIsWide } from "../../themes/useTheme";
import { Views } from "./components/views";
import { useDashboard } from "./useDashboard";

const DashboardPage = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const today = useToday();
  const { query, shown, isCurrent } = useDashboard(today);
  const isTable = useIsWide();
  const freshStarts = useAtomValue(freshStartsAtom);
  const [task, setTask] = useState<CardTask>();
  const header = { title: useTeam().name, date: today, isWide: true, isFullWidth: isTable };
  const invite = { label: t("invite.title"), onPress: () => navigation.navigate("Invite") };
  const hasSquad = shown !== null && shown.dashboard.rosterSize > 0;

  return (
    <>
      {hasSquad ? (
        <Page {...header} isList action={{ icon: "person-add-outline", ...invite }}>
          <Views
            key={freshStarts}
            latest={shown.dashboard}
            isTable={isTable}
            today={today}
            staleSince={isCurrent ? null : shown.updatedAt}
            onStart={setTask}
          />
        </Page>
      ) : (
        <Page {...header}>{shown ? <NoAthletes /> : <NotLoaded query={query} />}</Page>
      )}
      {/* Outside the squad, which midnight takes away for a moment. */}
      {task && <CardDialog {...task} onClose={() => setTask(undefined)} />}
    </>
  );
};

export default DashboardPage;
