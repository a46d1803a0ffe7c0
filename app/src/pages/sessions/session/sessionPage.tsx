import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isReachableAtom } from "../../../api/connectionStatus";
import { Button } from "../../../components/button/button";
import { Card } from "../../../components/card/card";
import { Fact } from "../../../components/card/fact";
import { ConfirmDialog } from "../../../components/confirm/confirmDialog";
import { Dialog } from "../../../components/dialog/dialog";
import { Page } from "../../../components/page/page";
import { useSessionName } from "../../../components/rating/useSessionName";
import { Heading, Text } from "../../../components/text/text";
import { isForbidden } from "../../../helpers/failures";
import type { ScreenProps } from "../../../helpers/routes";
import { useFormats } from "../../../locales/useFormats";
import { sessionTypeWord } from "../../../locales/wordFor";
import { useSignedIn } from "../../../state/account/useSignedIn";
import { useToday } from "../../../state/team/useToday";
import { useTeamSession } from "../../../state/team/useTeamSession";
import type { ShownLoad } from "../../../sync/staff/shownSessions";
import { NoSession } from "../components/noSession";
import { Disputes } from "./components/disputes";
import { RatingDialog } from "./components/ratingDialog";
import { RatingList } from "./components/ratingList";

const SessionPage = ({ navigation, route }: ScreenProps<"Session">) => {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const nameOf = useSessionName();
  const formats = useFormats();
  const today = useToday();
  const found = useTeamSession(sessionId);
  const { sync } = useSignedIn();
  const isReachable = useAtomValue(isReachableAtom);
  const [tapped, setTapped] = useState<ShownLoad>();
  const [opened, setOpened] = useState<"delete" | "needsConnection">();

  const { session } = found;
  if (!session) return <NoSession title={t("sessions.title")} found={found} />;

  const { loads } = session;
  const canRate = session.date <= today;
  const ratings = loads.filter(({ status }) => status === "rated").length;
  const canChange = isReachable && !session.isWaiting;
  if (canChange && opened === "needsConnection") setOpened(undefined);
  const withConnection = (act: () => void) => (canChange ? act() : setOpened("needsConnection"));
  const correct = () => withConnection(() => navigation.navigate("SessionForm", { sessionId }));
  const close = () => setOpened(undefined);
  const rateEveryone = (
    <Button
      label={t("rateEveryone.title")}
      onPress={() => navigation.navigate("RateEveryone", { sessionId })}
    />
  );

  return (
    <Page
      title={sessionTypeWord(t, session.type)}
      hasBack
      isList
      action={{ icon: "create-outline", label: t("sessions.edit"), onPress: correct }}
      footer={canRate && loads.some(({ status }) => status === "pending") && rateEveryone}
    >
      <Disputes session={session} />
      <RatingList
        loads={loads}
        onPress={canRate ? setTapped : undefined}
        above={
          <>
            <Card>
              <Fact label={t("sessions.date")} value={formats.day(session.date)} />
              {session.startTime && <Fact label={t("sessions.start")} value={session.startTime} />}
              <Fact label={t("sessions.plannedMinutes")} value={String(session.plannedMinutes)} />
              {session.isWaiting && <Text kind="quiet">{t("sync.savedOffline")}</Text>}
            </Card>
            <Heading>{t("sessions.ratings")}</Heading>
          </>
        }
        below={
          <>
            <Text kind="quiet">{t(canRate ? "sessions.tapToRate" : "sessions.notYet")}</Text>
            <Button
              kind="plain"
              icon="copy-outline"
              label={t("sessions.copy")}
              onPress={() => navigation.navigate("SessionForm", { copyOf: sessionId })}
            />
            <Button
              kind="plain"
              icon="trash-outline"
              label={t("sessions.delete")}
              onPress={() => withConnection(() => setOpened("delete"))}
            />
          </>
        }
      />
      {tapped && (
        <RatingDialog session={session} tapped={tapped} onClose={() => setTapped(undefined)} />
      )}
      {opened === "needsConnection" && (
        <Dialog
          title={t("sessions.needsConnection")}
          message={t(
            session.isWaiting ? "sessions.stillWaiting" : "sessions.needsConnectionDetail",
          )}
          closeLabel={t("common.ok")}
          onClose={close}
        />
      )}
      {opened === "delete" && (
        <ConfirmDialog
          title={t("sessions.deleteTitle")}
          message={t("sessions.deleteMessage", { session: nameOf(session), ratings })}
          label={t("sessions.delete")}
          action={async (client) => {
            await client
              .call("deleteSession", { params: { id: sessionId } })
              .catch(async (error) => {
                // A colleague may have deleted it first.
                if (!isForbidden(error) || (await sync.downloadSession(sessionId))) throw error;
              });
            await sync.sessionDeleted(sessionId);
            navigation.goBack();
          }}
          onClose={close}
        />
      )}
    </Page>
  );
};

export default SessionPage;
