import type { Entry } from "@athlete-monitor/domain/api/wellness";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { RatingsBanner } from "../../../../components/athletePrompts/ratingsBanner";
import { ReminderOffer } from "../../../../components/athletePrompts/reminderBanners";
import { SaveNotices } from "../../../../components/athletePrompts/saveNotices";
import { Page } from "../../../../components/page/page";
import { StaleFormBanner } from "../staleFormBanner";
import { ResultDetails } from "./resultDetails";
import { ScoreCard } from "./scoreCard";
import { TeamNotices } from "./teamNotices";

interface CheckInResultProps {
  entry: Entry;
}

export const CheckInResult = memo(({ entry }: CheckInResultProps) => {
  const { t } = useTranslation();

  return (
    <Page title={t("tabs.checkIn")} date={entry.date}>
      <SaveNotices />
      <ScoreCard entry={entry} />
      <TeamNotices entry={entry} />
      <StaleFormBanner entry={entry} />
      <RatingsBanner />
      <ReminderOffer />
      <ResultDetails entry={entry} />
    </Page>
  );
});
