import { earliestOwnDate } from "@athlete-monitor/domain/ownSessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { v4 as uuid } from "uuid";
import { SaveNotices } from "../../components/athletePrompts/saveNotices";
import { Banner } from "../../components/banner/banner";
import { Button } from "../../components/button/button";
import { EmptyState } from "../../components/emptyState/emptyState";
import { NotDownloaded } from "../../components/notLoaded/notDownloaded";
import { OwnSessionRow, useOwnSessionName } from "../../components/ownSession/ownSessionRow";
import { Page } from "../../components/page/page";
import { LoadRow } from "../../components/rating/loadRow";
import { useSessionName } from "../../components/rating/useSessionName";
import { Section } from "../../components/list/section";
import { Text } from "../../components/text/text";
import { hasValues } from "../../helpers/hasValues";
import type { ScreenProps } from "../../helpers/routes";
import { useRecords } from "../../state/athlete/useRecords";
import { useToday } from "../../state/team/useToday";
import { OwnSessionEditor, type Outcome } from "./components/ownSessionEditor";

/** The form, and after a save what now stands. */
const OwnSessionPage = ({ navigation, route }: ScreenProps<"OwnSession">) => {
  const { t } = useTranslation();
  const today = useToday();
  const ownNameOf = useOwnSessionName();
  const nameOf = useSessionName();
  const { ownSessions, loads, isDownloaded } = useRecords();
  // A new session has its id from the start, so that saving twice adds one.
  const [id] = useState(() => route.params?.id ?? uuid());
  const [outcome, setOutcome] = useState<Outcome>();
  const session = ownSessions.find((other) => other.id === id);
  const [wasThere, setWasThere] = useState(Boolean(route.params?.id));
  if (session && !wasThere) setWasThere(true);

  const title = t(wasThere ? "ownSessions.own" : "ownSessions.add");
  const isClosed = session && session.date < earliestOwnDate(today);
  if (!outcome && !isClosed && (session || !wasThere)) {
    return <OwnSessionEditor title={title} id={id} session={session} onDone={setOutcome} />;
  }

  const load = loads.find((other) => other.id === outcome?.loadId);
  const standing = load ?? session;
  const savedName = load ? nameOf(load) : session && ownNameOf(session);
  // "Saved" lasts only while those values are the ones that count.
  const isSaved = standing && outcome?.values && hasValues(standing, outcome.values);

  return (
    <Page
      title={title}
      hasBack
      footer={<Button label={t("ownSessions.done")} onPress={navigation.goBack} />}
    >
      {isSaved && <Banner icon="checkmark" title={t("rating.saved", { session: savedName })} />}
      <SaveNotices />
      {load && (
        <Section title={t("ownSessions.teams")}>
          <LoadRow title={nameOf(load)} load={load} />
        </Section>
      )}
      {session && (
        <>
          <OwnSessionRow
            isAlone
            session={session}
            onPress={isClosed ? undefined : () => setOutcome(undefined)}
          />
          <Text kind="quiet">{t(isClosed ? "ownSessions.closed" : "ownSessions.open")}</Text>
        </>
      )}
      {!standing &&
        (isDownloaded || outcome ? (
          <EmptyState title={t("ownSessions.gone")} detail={t("ownSessions.goneDetail")} />
        ) : (
          <NotDownloaded
            offline={{ title: t("lists.offline"), detail: t("lists.offlineDetail") }}
          />
        ))}
    </Page>
  );
};

export default OwnSessionPage;
