import type { Insight } from "@athlete-monitor/domain/api/insights";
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
import { InsightCard } from "./components/insightCard";

const InsightsPage = () => {
  const { t } = useTranslation();
  const query = useInsights();
  const ask = useAskForInsight();
  const list = useRef<FlatList<Insight>>(null);
  const insights = query.data?.insights;
  const latestOn = (subject: string | null) =>
    insights?.find(({ athleteId }) => athleteId === subject);
  const showNewest = () => list.current?.scrollToOffset({ offset: 0 });

  const footer = (
    <>
      <ErrorBanner error={ask.error} />
      <Button
        label={t("insights.team")}
        isBusy={ask.isPending || latestOn(null)?.status === "pending"}
        onPress={() => ask.mutate(null, { onSuccess: showNewest })}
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
            isLatest={item === latestOn(item.athleteId)}
            onAsked={showNewest}
          />
        )}
      />
    </Page>
  );
};

export default InsightsPage;
