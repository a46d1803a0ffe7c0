import type { Insight } from "@athlete-monitor/domain/api/insights";
import { useAtomValue } from "jotai";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { FlatList } from "react-native";
import { ErrorBanner } from "../../components/banner/errorBanner";
import { Button } from "../../components/button/button";
import { EmptyState } from "../../components/emptyState/emptyState";
import { useAskForInsight } from "../../components/insight/useAskForInsight";
import { useInsights } from "../../components/insight/useInsights";
import { PageList } from "../../components/list/pageList";
import { NotLoaded } from "../../components/notLoaded/notLoaded";
import { Page } from "../../components/page/page";
import { Text } from "../../components/text/text";
import { useSignedIn } from "../../state/account/useSignedIn";
import { useChosenGroup } from "../../state/dashboard/chosenGroup";
import { useLiveDashboard } from "../../state/dashboard/useLiveDashboard";
import { useToday } from "../../state/team/useToday";
import { InsightCard } from "./components/insightCard";

const InsightsPage = () => {
  const { t } = useTranslation();
  const query = useInsights();
  const ask = useAskForInsight();
  const list = useRef<FlatList<Insight>>(null);
  const insights = query.data?.insights;
  const kept = useAtomValue(useSignedIn().lastDashboard.atom);
  const groups = (useLiveDashboard(useToday()).data ?? kept)?.dashboard.groups ?? [];
  const group = useChosenGroup(groups);
  const latestOn = (athleteId: string | null, groupName: string | null) =>
    insights?.find((one) => one.athleteId === athleteId && one.groupName === groupName);
  const showNewest = () => list.current?.scrollToOffset({ offset: 0 });

  const footer = (
    <>
      <ErrorBanner error={ask.error} />
      {groups.length > 0 && (
        <Text kind="quiet">
          {group ? t("insights.coversGroup", { group: group.name }) : t("insights.coversTeam")}
        </Text>
      )}
      <Button
        label={t("insights.team")}
        isBusy={ask.isPending || latestOn(null, group?.name ?? null)?.status === "pending"}
        onPress={() => ask.mutate({ groupId: group?.id }, { onSuccess: showNewest })}
      />
    </>
  );
  return (
    <Page title={t("tabs.insights")} isList footer={footer}>
      <PageList
        ref={list}
        data={insights}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          insights ? (
            <EmptyState title={t("insights.empty")} detail={t("insights.emptyDetail")} />
          ) : (
            <NotLoaded query={query} />
          )
        }
        renderItem={({ item }) => (
          <InsightCard
            insight={item}
            groups={groups}
            isLatest={item === latestOn(item.athleteId, item.groupName)}
            onAsked={showNewest}
          />
        )}
      />
    </Page>
  );
};

export default InsightsPage;
