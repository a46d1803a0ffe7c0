import { useTranslation } from "react-i18next";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Button } from "../../../components/button/button";
import { Card } from "../../../components/card/card";
import { InsightBody } from "../../../components/insight/insightBody";
import { useAskForInsight } from "../../../components/insight/useAskForInsight";
import { useInsights } from "../../../components/insight/useInsights";
import { NotLoaded } from "../../../components/notLoaded/notLoaded";
import { Heading, Text } from "../../../components/text/text";

interface LatestInsightProps {
  athleteId: string;
  /** False for someone who has left the team. */
  canAsk: boolean;
}

export const LatestInsight = ({ athleteId, canAsk }: LatestInsightProps) => {
  const { t } = useTranslation();
  const query = useInsights(athleteId);
  const ask = useAskForInsight();
  const latest = query.data?.insights[0];
  return (
    <Card>
      <Heading>{t("insights.latest")}</Heading>
      {!query.data && <NotLoaded query={query} />}
      {query.data && !latest && <Text kind="quiet">{t("insights.none")}</Text>}
      {latest && <InsightBody insight={latest} openAthleteId={athleteId} />}
      <ErrorBanner error={ask.error} />
      {canAsk && latest?.status !== "pending" && (
        <Button
          kind="outlined"
          label={t(latest?.status === "failed" ? "common.retry" : "insights.generate")}
          isBusy={ask.isPending}
          onPress={() => ask.mutate(athleteId)}
        />
      )}
    </Card>
  );
};
