import type { SessionSummary } from "@athlete-monitor/domain/api/sessions";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/list/row";
import { sessionTitle } from "../../../components/rating/sessionTitle";
import { useIsRatingDue } from "../../../state/athlete/useIsRatingDue";

interface SessionRowProps {
  session: SessionSummary;
  onPress: () => void;
}

export const SessionRow = ({ session, onPress }: SessionRowProps) => {
  const { t } = useTranslation();
  const isDue = useIsRatingDue();
  const { plannedMinutes, athletes, unrated, disputed } = session;
  const toDo = [
    disputed > 0 && t("sessions.toSettle", { count: disputed }),
    unrated > 0 && isDue(session) && t("workload.unrated", { count: unrated }),
  ].filter(Boolean);
  return (
    <Row
      isAlone
      title={sessionTitle(t, session)}
      detail={t("sessions.summary", { minutes: plannedMinutes, count: athletes })}
      value={toDo.length > 0 ? toDo.join(", ") : undefined}
      onPress={onPress}
    />
  );
};
