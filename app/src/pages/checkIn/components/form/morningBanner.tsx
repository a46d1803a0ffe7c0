import { answeredOn } from "@athlete-monitor/domain/answered";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../../components/banner/banner";
import { Button } from "../../../../components/button/button";
import { Dialog } from "../../../../components/dialog/dialog";
import { useFormats } from "../../../../locales/useFormats";
import {
  hasUnsentAnswers,
  unsentPartOf,
  withUnsentPart,
} from "../../../../state/athlete/unsentAnswers";
import { useRecords } from "../../../../state/athlete/useRecords";
import { useToday } from "../../../../state/team/useToday";
import type { Draft } from "../../../../storage/formats/draft";
import { useDraft, useDraftEditor } from "../../useDraft";

const leftOverOf = (draft: Draft) => draft.leftOver;

/** Offers the answers that were not yet saved when the day turned. */
export const MorningBanner = () => {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const { entries } = useRecords();
  const leftOver = useDraft(leftOverOf);
  const { latest, change } = useDraftEditor();
  const [isAsking, setIsAsking] = useState(false);
  const itsEntry = answeredOn(entries, leftOver?.date);
  const unsent = leftOver && unsentPartOf(leftOver, itsEntry);
  if (!unsent || !hasUnsentAnswers(unsent, undefined)) return null;
  const day = formats.day(unsent.date);
  const carryOver = () => {
    setIsAsking(false);
    change(withUnsentPart(latest(), unsent));
  };
  const offer = () => (hasUnsentAnswers(latest(), undefined) ? setIsAsking(true) : carryOver());
  return (
    <>
      <Banner
        icon="time-outline"
        title={t("checkIn.leftOver", { day })}
        detail={unsent.date >= today ? undefined : t("checkIn.leftOverDetail")}
        actions={[
          { label: t("checkIn.discard"), onPress: () => change({ leftOver: undefined }) },
          { label: t("checkIn.useToday"), onPress: offer },
        ]}
      />
      {isAsking && (
        <Dialog
          title={t("checkIn.replaceTitle")}
          message={t("checkIn.replaceMessage", { day })}
          onClose={() => setIsAsking(false)}
        >
          <Button label={t("checkIn.replace")} onPress={carryOver} />
        </Dialog>
      )}
    </>
  );
};
