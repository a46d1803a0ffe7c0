import { byDisplayName } from "@athlete-monitor/domain/names";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { NoAthletes } from "../../../components/noAthletes/noAthletes";
import { NotLoaded } from "../../../components/notLoaded/notLoaded";
import { Page } from "../../../components/page/page";
import type { ScreenProps } from "../../../helpers/routes";
import { useServerData } from "../../../state/network/useServerData";
import { useLoggedSession } from "../useSessions";
import { SessionForm } from "./components/sessionForm";

const SessionFormPage = ({ navigation, route }: ScreenProps<"SessionForm">) => {
  const { sessionId, athleteId } = route.params ?? {};
  const { t } = useTranslation();
  const members = useServerData("members");
  const existing = useLoggedSession(sessionId);
  const title = t(sessionId ? "sessions.edit" : "sessions.new");
  const showSaved = useCallback(
    (savedId: string) =>
      sessionId ? navigation.goBack() : navigation.replace("Session", { sessionId: savedId }),
    [navigation, sessionId],
  );

  if (!members.data || (sessionId && !existing.data)) {
    return (
      <Page title={title} hasBack>
        <NotLoaded query={members.data ? existing : members} />
      </Page>
    );
  }

  // Former members stay in the sessions that they took part in.
  const present = existing.data?.loads ?? [];
  const presentIds = present.map((load) => load.athleteId);
  const others = members.data.members
    .filter(({ role, userId }) => role === "athlete" && !presentIds.includes(userId))
    .map(({ userId, displayName }) => ({ athleteId: userId, displayName }));
  const candidates = [...present, ...others].sort(byDisplayName);

  if (candidates.length === 0) {
    return (
      <Page title={title} hasBack>
        <NoAthletes />
      </Page>
    );
  }
  return (
    <SessionForm
      title={title}
      session={existing.data}
      candidates={candidates}
      athleteId={athleteId}
      onSaved={showSaved}
    />
  );
};

export default SessionFormPage;
