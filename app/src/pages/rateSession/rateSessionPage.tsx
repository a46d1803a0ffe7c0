import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import { OWN_SESSION_DAYS } from "@athlete-monitor/domain/ownSessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AddSessionButton } from "../../components/athletePrompts/addSessionButton";
import { SaveNotices } from "../../components/athletePrompts/saveNotices";
import { Banner } from "../../components/banner/banner";
import { Card } from "../../components/card/card";
import { DiscardDialog } from "../../components/confirm/discardDialog";
import { EmptyState } from "../../components/emptyState/emptyState";
import { Section } from "../../components/list/section";
import { NotDownloaded } from "../../components/notLoaded/notDownloaded";
import { OwnSessionRow } from "../../components/ownSession/ownSessionRow";
import { Page } from "../../components/page/page";
import { LoadRow } from "../../components/rating/loadRow";
import { RatingForm } from "../../components/rating/ratingForm";
import { useSessionName } from "../../components/rating/useSessionName";
import { Heading } from "../../components/text/text";
import type { ScreenProps } from "../../helpers/routes";
import { useRecords, useWaitingRatings } from "../../state/athlete/useRecords";
import { useSignedIn, useTeam } from "../../state/account/useSignedIn";
import { useToday } from "../../state/team/useToday";
import type { RatingPayload } from "../../storage/formats/outbox";
import { holdsRating } from "../../sync/holdsRating";

const RateSessionPage = ({ navigation }: ScreenProps<"RateSession">) => {
  const { t } = useTranslation();
  const { sync } = useSignedIn();
  const team = useTeam();
  const today = useToday();
  const nameOf = useSessionName();
  const { loads, ownSessions, isDownloaded } = useRecords();
  const waiting = useWaitingRatings();
  const [openId, setOpenId] = useState<string>();
  const [lastSave, setLastSave] = useState<{ loadId: string; rating: RatingPayload }>();
  const [hasUnsaved, setHasUnsaved] = useState(false);
  const [wantedId, setWantedId] = useState<string>();

  // The choice is kept, so that a session which arrives meanwhile does not replace the form.
  const open = loads.find(({ id }) => id === openId);
  if (!open && waiting[0]) setOpenId(waiting[0].id);

  // A form that holds nothing of the athlete's starts again from a rating that arrives meanwhile.
  const [startedFrom, setStartedFrom] = useState(open?.updatedAt);
  if (!hasUnsaved && open?.updatedAt !== startedFrom) setStartedFrom(open?.updatedAt);

  const save = async (load: OwnLoad, rating: RatingPayload) => {
    await sync.saveRating(team, load, rating);
    setLastSave({ loadId: load.id, rating });
    setOpenId(waiting.find(({ id }) => id !== load.id)?.id);
  };
  // "Saved" lasts only while that rating is the one that counts.
  const saved = loads.find(
    (load) => load.id === lastSave?.loadId && holdsRating(load, lastSave.rating),
  );

  const show = (id: string) => {
    setLastSave(undefined);
    setOpenId(id);
  };
  const choose = hasUnsaved ? setWantedId : show;
  const rowsOf = (listed: OwnLoad[]) =>
    listed
      .filter(({ id }) => id !== openId)
      .map((load) => (
        <LoadRow key={load.id} title={nameOf(load)} load={load} onPress={() => choose(load.id)} />
      ));
  const waitingRows = rowsOf(waiting);
  // Nobody is asked about these yet, but a session may end early.
  const laterRows = rowsOf(
    loads.filter(
      (load) => load.status === "pending" && load.date <= today && !waiting.includes(load),
    ),
  );
  const recentRows = rowsOf(loads.filter(({ status }) => status !== "pending"));

  return (
    // The key starts each session's form afresh, at the top of the page.
    <Page key={openId} title={t("rating.title")} hasBack>
      {saved && <Banner icon="checkmark" title={t("rating.saved", { session: nameOf(saved) })} />}
      <SaveNotices />
      {open && (
        <Card>
          <Heading kind="title">{nameOf(open)}</Heading>
          <RatingForm
            key={startedFrom}
            load={open}
            skipLabel={t("rating.ownSkip")}
            onSave={(rating) => save(open, rating)}
            onUnsaved={setHasUnsaved}
          />
        </Card>
      )}
      {!open && !isDownloaded && (
        <NotDownloaded offline={{ title: t("lists.offline"), detail: t("lists.offlineDetail") }} />
      )}
      {!open && isDownloaded && (
        <EmptyState title={t("rating.empty")} detail={t("rating.emptyDetail")} />
      )}
      {waitingRows.length > 0 && <Section title={t("rating.waiting")}>{waitingRows}</Section>}
      {laterRows.length > 0 && (
        <Section title={t("rating.notOver")} footnote={t("rating.tapIfOver")}>
          {laterRows}
        </Section>
      )}
      <AddSessionButton />
      {ownSessions.length > 0 && (
        <Section
          title={t("ownSessions.yours")}
          footnote={t("ownSessions.yoursNote", { days: OWN_SESSION_DAYS })}
        >
          {ownSessions.map((session) => (
            <OwnSessionRow
              key={session.id}
              session={session}
              onPress={() => navigation.navigate("OwnSession", { id: session.id })}
            />
          ))}
        </Section>
      )}
      {recentRows.length > 0 && (
        <Section title={t("rating.recent")} footnote={t("rating.tapToCorrect")}>
          {recentRows}
        </Section>
      )}
      {wantedId && (
        <DiscardDialog onDiscard={() => show(wantedId)} onClose={() => setWantedId(undefined)} />
      )}
    </Page>
  );
};

export default RateSessionPage;
