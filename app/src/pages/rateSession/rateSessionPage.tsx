import type { OwnLoad } from "@athlete-monitor/domain/api/sessions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/banner/banner";
import { Card } from "../../components/card/card";
import { EmptyState } from "../../components/emptyState/emptyState";
import { Section } from "../../components/list/section";
import { NotDownloaded } from "../../components/notLoaded/notDownloaded";
import { Page } from "../../components/page/page";
import { LoadRow } from "../../components/rating/loadRow";
import { RatingForm } from "../../components/rating/ratingForm";
import { useSessionName } from "../../components/rating/useSessionName";
import { Heading } from "../../components/text/text";
import { useRecords, useWaitingRatings } from "../../state/useRecords";
import { useSignedIn, useTeam } from "../../state/useSignedIn";
import type { RatingPayload } from "../../storage/formats/outbox";

const RateSessionPage = () => {
  const { t } = useTranslation();
  const { sync } = useSignedIn();
  const team = useTeam();
  const nameOf = useSessionName();
  const { loads, isDownloaded } = useRecords();
  const waiting = useWaitingRatings();
  const [openId, setOpenId] = useState<string>();
  const [saved, setSaved] = useState<OwnLoad>();

  // The choice is kept, so that a session which arrives meanwhile does not replace the form.
  const open = loads.find(({ id }) => id === openId);
  if (!open && waiting[0]) setOpenId(waiting[0].id);

  const save = async (load: OwnLoad, rating: RatingPayload) => {
    await sync.saveRating(team, load, rating);
    setSaved(load);
    setOpenId(waiting.find(({ id }) => id !== load.id)?.id);
  };
  const rowsOf = (listed: OwnLoad[]) =>
    listed
      .filter(({ id }) => id !== openId)
      .map((load) => {
        const choose = () => {
          setSaved(undefined);
          setOpenId(load.id);
        };
        return <LoadRow key={load.id} title={nameOf(load)} load={load} onPress={choose} />;
      });
  const waitingRows = rowsOf(waiting);
  const recentRows = rowsOf(loads.filter(({ status }) => status !== "pending"));

  return (
    // The key starts each session's form afresh, at the top of the page.
    <Page key={openId} title={t("rating.title")} hasBack>
      {saved && <Banner icon="checkmark" title={t("rating.saved", { session: nameOf(saved) })} />}
      {open && (
        <Card>
          <Heading kind="title">{nameOf(open)}</Heading>
          <RatingForm
            load={open}
            skipLabel={t("rating.ownSkip")}
            onSave={(rating) => save(open, rating)}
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
      {recentRows.length > 0 && (
        <Section title={t("rating.recent")} footnote={t("rating.tapToCorrect")}>
          {recentRows}
        </Section>
      )}
    </Page>
  );
};

export default RateSessionPage;
