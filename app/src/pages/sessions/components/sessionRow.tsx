import { useTranslation } from "react-i18next";
import { Row } from "../../../components/list/row";
import { sessionTitle } from "../../../components/rating/sessionTitle";
import { useIsRatingDue } from "../../../state/athlete/useIsRatingDue";
import type { ListedSession } from "../useSessionList";

interface SessionRowProps {
  session: ListedSession;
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
  const summary = t("sessions.summary", { minutes: plannedMinutes, count: athletes });
  return (
    <Row
      isAlone
      title={sessionTitle(t, session)}
      detail={session.isWaiting ? `${summary}\n${t("sync.savedOffline")}` : summary}
      value={toDo.length > 0 ? toDo.join(", ") : undefined}
      onPress={onPress}
    />
  );
};
