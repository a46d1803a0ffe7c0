import type { NamedGroup } from "@athlete-monitor/domain/api/groups";
import type { Insight } from "@athlete-monitor/domain/api/insights";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ErrorBanner } from "../../../components/banner/errorBanner";
import { Button } from "../../../components/button/button";
import { Touchable } from "../../../components/button/touchable";
import { Card } from "../../../components/card/card";
import { Icon } from "../../../components/icon/icon";
import { InsightBody } from "../../../components/insight/insightBody";
import { useAskForInsight } from "../../../components/insight/useAskForInsight";
import { Text } from "../../../components/text/text";
import { useInsightsStyles } from "../insightsPageStyles";

interface InsightCardProps {
  insight: Insight;
  groups: NamedGroup[];
  /** No newer insight has the same subject. Only then is a failure worth another try. */
  isLatest: boolean;
  onAsked: () => void;
}

export const InsightCard = ({ insight, groups, isLatest, onAsked }: InsightCardProps) => {
  const { athleteId, athleteName, groupName, status } = insight;
  const { t } = useTranslation();
  const styles = useInsightsStyles();
  const navigation = useNavigation();
  const ask = useAskForInsight();
  const groupId = groups.find(({ name }) => name === groupName)?.id;
  const hasSubject = groupName === null || groupId !== undefined;
  return (
    <Card>
      {athleteId ? (
        <Touchable
          onPress={() => navigation.navigate("Athlete", { athleteId })}
          style={styles.link}
        >
          <Text kind="title" style={styles.name}>
            {athleteName}
          </Text>
          <Icon name="chevron-forward" />
        </Touchable>
      ) : (
        <Text kind="title">{groupName ?? t("insights.wholeTeam")}</Text>
      )}
      <InsightBody insight={insight} />
      <ErrorBanner error={ask.error} />
      {status === "failed" && isLatest && hasSubject && (
        <Button
          kind="outlined"
          label={t("common.retry")}
          isBusy={ask.isPending}
          onPress={() => ask.mutate(athleteId ?? { groupId }, { onSuccess: onAsked })}
        />
      )}
    </Card>
  );
};
