import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/emptyState/emptyState";
import { NotLoaded } from "../../../components/notLoaded/notLoaded";
import { Page } from "../../../components/page/page";
import type { useTeamSession } from "../../../state/team/useTeamSession";

interface NoSessionProps {
  title: string;
  found: ReturnType<typeof useTeamSession>;
}

/** The page for a session that has not loaded, or is no longer there. */
export const NoSession = ({ title, found }: NoSessionProps) => {
  const { t } = useTranslation();
  return (
    <Page title={title} hasBack>
      {found.session === null ? (
        <EmptyState title={t("sessions.gone")} detail={t("sessions.goneDetail")} />
      ) : (
        <NotLoaded query={found.query} />
      )}
    </Page>
  );
};
