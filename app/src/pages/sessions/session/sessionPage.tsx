import type { Session } from "@athlete-monitor/domain/api/sessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/button/button";
import { Card } from "../../../components/card/card";
import { Fact } from "../../../components/card/fact";
import { ConfirmDialog } from "../../../components/confirm/confirmDialog";
import { Section } from "../../../components/list/section";
import { NotLoaded } from "../../../components/notLoaded/notLoaded";
import { Page } from "../../../components/page/page";
import { LoadRow } from "../../../components/rating/loadRow";
import { useSessionName } from "../../../components/rating/useSessionName";
import { isForbidden } from "../../../helpers/failures";
import type { ScreenProps } from "../../../helpers/routes";
import { useFormats } from "../../../locales/useFormats";
import { sessionTypeWord } from "../../../locales/wordFor";
import { useToday } from "../../../state/team/useToday";
import { useLoggedSession } from "../useSessions";
import { Disputes } from "./components/disputes";
import { RatingDialog } from "./components/ratingDialog";

const SessionPage = ({ navigation, route }: ScreenProps<"Session">) => {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const nameOf = useSessionName();
  const formats = useFormats();
  const today = useToday();
  const query = useLoggedSession(sessionId);
  const [tapped, setTapped] = useState<Session["loads"][number]>();
  const [isDeleting, setIsDeleting] = useState(false);

  const session = query.data;
  if (!session || (isForbidden(query.error) && !isDeleting)) {
    return (
      <Page title={t("sessions.title")} hasBack>
        <NotLoaded query={query} />
      </Page>
    );
  }

  const { loads } = session;
  const canRate = session.date <= today;
  // If the athlete is taken out meanwhile the dialog stays, since closing would read as saved.
  const rating = loads.find(({ id }) => id === tapped?.id) ?? tapped;
  const ratings = loads.filter(({ status }) => status === "rated").length;
  const correct = () => navigation.navigate("SessionForm", { sessionId });

  return (
    <Page
      title={sessionTypeWord(t, session.type)}
      hasBack
      action={{ icon: "create-outline", label: t("sessions.edit"), onPress: correct }}
    >
      <Disputes session={session} />
      <Card>
        <Fact label={t("sessions.date")} value={formats.day(session.date)} />
        {session.startTime && <Fact label={t("sessions.start")} value={session.startTime} />}
        <Fact label={t("sessions.plannedMinutes")} value={String(session.plannedMinutes)} />
      </Card>
      <Section
        title={t("sessions.ratings")}
        footnote={t(canRate ? "sessions.tapToRate" : "sessions.notYet")}
      >
        {loads.map((load) => (
          <LoadRow
            key={load.id}
            title={load.displayName}
            load={load}
            onPress={canRate ? () => setTapped(load) : undefined}
          />
        ))}
      </Section>
      <Button
        kind="plain"
        icon="trash-outline"
        label={t("sessions.delete")}
        onPress={() => setIsDeleting(true)}
      />
      {rating && (
        <RatingDialog sessionId={sessionId} load={rating} onClose={() => setTapped(undefined)} />
      )}
      {isDeleting && (
        <ConfirmDialog
          title={t("sessions.deleteTitle")}
          message={t("sessions.deleteMessage", { session: nameOf(session), ratings })}
          label={t("sessions.delete")}
          action={async (client) => {
            await client.call("deleteSession", { params: { id: session.id } });
            navigation.goBack();
          }}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Page>
  );
};

export default SessionPage;
