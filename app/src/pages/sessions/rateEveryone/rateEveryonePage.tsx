import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/emptyState/emptyState";
import { Page } from "../../../components/page/page";
import type { ScreenProps } from "../../../helpers/routes";
import { useToday } from "../../../state/team/useToday";
import { useTeamSession } from "../../../state/team/useTeamSession";
import { NoSession } from "../components/noSession";
import { WalkThrough } from "./components/walkThrough";

const RateEveryonePage = ({ route }: ScreenProps<"RateEveryone">) => {
  const { t } = useTranslation();
  const today = useToday();
  const found = useTeamSession(route.params.sessionId);
  const title = t("rateEveryone.title");

  if (!found.session) return <NoSession title={title} found={found} />;
  if (found.session.date > today) {
    return (
      <Page title={title} hasBack>
        <EmptyState title={t("refusals.session_in_future")} detail={t("sessions.notYet")} />
      </Page>
    );
  }
  return <WalkThrough session={found.session} />;
};

export default RateEveryonePage;
