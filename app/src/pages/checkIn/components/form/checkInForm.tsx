import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { RatingsBanner } from "../../../../components/athletePrompts/ratingsBanner";
import { SetbackList } from "../../../../components/athletePrompts/setbackList";
import { ErrorBanner } from "../../../../components/banner/errorBanner";
import { Card } from "../../../../components/card/card";
import { Page } from "../../../../components/page/page";
import { Text } from "../../../../components/text/text";
import { useToday } from "../../../../state/useToday";
import { useDraftEditor } from "../../useDraft";
import { ScoreSlider } from "../scoreSlider/scoreSlider";
import { Blocker } from "./blocker";
import { Extras } from "./extras";
import { useFormStyles } from "./formStyles";
import { MorningBanner } from "./morningBanner";
import { SleepHours } from "./sleepHours";
import { SubmitRow } from "./submitRow";
import { useSubmit } from "./useSubmit";

interface CheckInFormProps {
  isEdit: boolean;
}

export const CheckInForm = memo(({ isEdit }: CheckInFormProps) => {
  const { t } = useTranslation();

  const styles = useFormStyles();
  const today = useToday();
  const { clear } = useDraftEditor();
  const { tries, gap, failure, submit } = useSubmit();
  const showsFaults = tries > 0;

  return (
    <Page
      title={t("tabs.checkIn")}
      date={today}
      action={
        isEdit ? { icon: "close", label: t("checkIn.cancelEdit"), onPress: clear } : undefined
      }
      footer={
        <>
          <ErrorBanner error={failure} />
          {showsFaults && <Blocker />}
          <SubmitRow label={t(isEdit ? "checkIn.saveEdit" : "checkIn.submit")} onSubmit={submit} />
        </>
      }
    >
      <SetbackList />
      <MorningBanner />
      <Card style={styles.sliderCard}>
        {WELLNESS_ITEMS.map((item) => (
          <ScoreSlider
            key={item}
            item={item}
            showsGap={showsFaults}
            pointedAt={gap === item ? tries : undefined}
          />
        ))}
      </Card>
      <SleepHours showsError={showsFaults} />
      <Extras />
      <Text kind="caption" style={styles.audience}>
        {t("checkIn.audience")}
      </Text>
      <RatingsBanner />
    </Page>
  );
});
