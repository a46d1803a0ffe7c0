import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Dimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RatingsBanner } from "../../../../components/athletePrompts/ratingsBanner";
import { SaveNotices } from "../../../../components/athletePrompts/saveNotices";
import { ErrorBanner } from "../../../../components/banner/errorBanner";
import { Card } from "../../../../components/card/card";
import { Page } from "../../../../components/page/page";
import { painBefore } from "../../../../state/athlete/earlierPain";
import { useRecords } from "../../../../state/athlete/useRecords";
import { useToday } from "../../../../state/team/useToday";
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

/** Between the safe areas, this height is just enough for the form and one banner. */
const TIGHT_HEIGHT = 740;
const WIDEST_GAP = 10;
/** What an earlier pain and "Can you train?" need besides. */
const PAIN_HEIGHT = 90;

/** A taller screen spreads the sliders. It is read once, because a keyboard shrinks a browser's window. */
const useSliderGap = (asksOfPain: boolean) => {
  const { top, bottom } = useSafeAreaInsets();
  const [height] = useState(() => Dimensions.get("window").height - (asksOfPain ? PAIN_HEIGHT : 0));
  const spare = height - top - bottom - TIGHT_HEIGHT;
  return Math.min(WIDEST_GAP, Math.max(0, Math.floor(spare / WELLNESS_ITEMS.length)));
};

interface CheckInFormProps {
  /** Today's, when the form edits it. */
  entry: Entry | undefined;
}

export const CheckInForm = memo(({ entry }: CheckInFormProps) => {
  const { t } = useTranslation();

  const styles = useFormStyles();
  const today = useToday();
  const { entries } = useRecords();
  // An edit opens with its answers about the earlier pain, so nothing is left to ask.
  const earlierPain = useMemo(
    () => (entry ? undefined : painBefore(entries, today)),
    [entry, entries, today],
  );
  const gap = useSliderGap(earlierPain !== undefined);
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
      <SaveNotices />
      {entry ? <StaleFormBanner entry={entry} /> : <MorningBanner />}
      <View style={styles.form}>
        <NoticeLine />
        <Card style={[styles.sliderCard, { gap }]}>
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
      </View>
      <RatingsBanner />
    </Page>
  );
});
