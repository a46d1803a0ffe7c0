import type { Session } from "@athlete-monitor/domain/api/sessions";
import { useAtomValue } from "jotai";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { NoAthletes } from "../../../components/noAthletes/noAthletes";
import { NotDownloaded } from "../../../components/notLoaded/notDownloaded";
import { Page } from "../../../components/page/page";
import type { ScreenProps } from "../../../helpers/routes";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { useTeamSession } from "../../../state/team/useTeamSession";
import { useToday } from "../../../state/team/useToday";
import { NoSession } from "../components/noSession";
import { SessionForm } from "./components/sessionForm";
import { copiedPlan, usualPlan } from "./plan";
import { candidatesOf } from "./squadOn";

interface FormProps extends ScreenProps<"SessionForm"> {
  title: string;
  /** The session that is corrected or copied. */
  source?: Session;
}

const FormWithSquad = ({ navigation, route, title, source }: FormProps) => {
  const { sessionId, athleteId } = route.params ?? {};
  const { t } = useTranslation();
  const today = useToday();
  const copy = useAtomValue(useSignedIn().sync.pitchSideAtom);
  const showSaved = useCallback(
    (savedId: string) =>
      sessionId ? navigation.goBack() : navigation.replace("Session", { sessionId: savedId }),
    [navigation, sessionId],
  );

  const session = sessionId ? source : undefined;
  const candidates = copy ? candidatesOf(copy, session?.loads ?? []) : [];
  if (!copy || candidates.length === 0) {
    const offline = { title: t("lists.offline"), detail: t("lists.offlineDetail") };
    return (
      <Page title={title} hasBack>
        {copy ? <NoAthletes /> : <NotDownloaded offline={offline} />}
      </Page>
    );
  }
  return (
    <SessionForm
      title={title}
      session={session}
      newPlan={source ? copiedPlan(source, today) : usualPlan(today, athleteId)}
      copy={copy}
      candidates={candidates}
      onSaved={showSaved}
    />
  );
};

const FormFromSession = ({ sourceId, ...form }: FormProps & { sourceId: string }) => {
  const found = useTeamSession(sourceId);
  if (!found.session) return <NoSession title={form.title} found={found} />;
  return <FormWithSquad {...form} source={found.session} />;
};

const SessionFormPage = (screen: ScreenProps<"SessionForm">) => {
  const { sessionId, copyOf } = screen.route.params ?? {};
  const { t } = useTranslation();
  const sourceId = sessionId ?? copyOf;
  if (!sourceId) return <FormWithSquad {...screen} title={t("sessions.new")} />;
  const title = t(sessionId ? "sessions.edit" : "sessions.copy");
  return <FormFromSession {...screen} title={title} sourceId={sourceId} />;
};

export default SessionFormPage;
