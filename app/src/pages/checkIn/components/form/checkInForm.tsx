import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { RatingsBanner } from "../../../../components/athletePrompts/ratingsBanner";
import { SaveNotices } from "../../../../components/athletePrompts/saveNotices";
import { ErrorBanner } from "../../../../components/banner/errorBanner";
import { Card } from "../../../../components/card/card";
import { Page } from "../../../../components/page/page";
import { useRecords } from "../../../../state/athlete/useRecords";
import { useToday } from "../../../../state/team/useToday";
import { earlierPainOf } from "../../earlierPain";
import { useEntryEditor } from "../../useEntryEditor";
import { Concerns } from "../concerns/concerns";
import { StaleFormBanner } from "../staleFormBanner";
import { ScoreSlider } from "../scoreSlider/scoreSlider";
import { Blocker } from "./blocker";
import { useFormStyles } from "./formStyles";
import { MorningBanner } from "./morningBanner";
import { NoticeLine } from "./noticeLine";
import { SleepHours } from "./sleepHours";
import { SubmitRow } from "./submitRow";
import { cueFor, useSubmit } from "./useSubmit";

interface CheckInFormProps {
  /** Today's, when the form edits it. */
  entry: Entry | undefined;
}

export const CheckInForm = memo(({ entry }: CheckInFormProps) => {
  const { t } = useTranslation();

  const styles = useFormStyles();
  const today = useToday();
  const { entries } = useRecords();
  const earlierPain = useMemo(() => earlierPainOf(entries, today), [entries, today]);
  const { cancel } = useEntryEditor();
  const { refusals, failure, submit } = useSubmit(earlierPain);
  const showsFaults = refusals.tries > 0;

  return (
    <Page
      title={t("tabs.checkIn")}
      date={today}
      action={entry && { icon: "close", label: t("checkIn.cancelEdit"), onPress: cancel }}
      footer={
        <>
          <ErrorBanner error={failure} />
          {showsFaults && <Blocker earlierPain={earlierPain} />}
          <SubmitRow label={t(entry ? "checkIn.saveEdit" : "checkIn.submit")} onSubmit={submit} />
        </>
      }
    >
      <NoticeLine />
      <SaveNotices />
      {entry ? <StaleFormBanner entry={entry} /> : <MorningBanner />}
      <Card style={styles.sliderCard}>
        {WELLNESS_ITEMS.map((item) => (
          <ScoreSlider
            key={item}
            item={item}
            showsGap={showsFaults}
            pointedAt={cueFor(refusals, item)}
          />
        ))}
      </Card>
      <SleepHours showsFault={showsFaults} pointedAt={cueFor(refusals, "sleepHours")} />
      <Concerns earlierPain={earlierPain} refusals={refusals} />
      <RatingsBanner />
    </Page>
  );
});
