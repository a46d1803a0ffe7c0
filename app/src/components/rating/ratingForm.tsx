import type { SessionLoad } from "@athlete-monitor/domain/api/sessions";
import { sessionLoad } from "@athlete-monitor/domain/load";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import * as z from "zod";
import { describeIssues } from "../../helpers/describeError";
import { useFormats } from "../../locales/useFormats";
import type { RatingPayload } from "../../storage/formats/outbox";
import { Banner } from "../banner/banner";
import { ErrorBanner } from "../banner/errorBanner";
import { Button } from "../button/button";
import { Fact } from "../card/fact";
import { DiscardGuard } from "../confirm/discardGuard";
import { useScrolledIntoView } from "../page/reveal";
import { Text } from "../text/text";
import { FieldError } from "../textField/fieldError";
import { EffortPicker } from "./effortPicker";
import { MinutesField, typedMinutes } from "./minutesField";
import { useRatingStyles } from "./ratingStyles";
import { standingWords } from "./ratingWords";

const ratedSchema = z.object({ rpe: z.number(), minutes: typedMinutes });

interface RatingFormProps {
  /** As it now stands. The minutes follow it until they are touched: with no rating, they are the plan's. */
  load: SessionLoad;
  skipLabel: string;
  /** Why nothing can be saved just now. */
  obstacle?: string;
  /** If it rejects, the form stays and says why. */
  onSave: (rating: RatingPayload) => Promise<unknown>;
  /** Tells whether the form holds something unsaved. */
  onUnsaved?: (hasChanges: boolean) => void;
}

/** Never saves over a rating that it has not shown: it stops, shows it, and keeps what was chosen. */
export const RatingForm = ({ load, skipLabel, obstacle, onSave, onUnsaved }: RatingFormProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useRatingStyles();
  const [start] = useState({
    effort: load.status === "skipped" ? ("skipped" as const) : load.rpe,
    updatedAt: load.updatedAt,
  });
  const [effort, setEffort] = useState(start.effort);
  const [ownMinutes, setMinutes] = useState<string>();
  const minutes = ownMinutes ?? String(load.minutes);
  const [hasTried, setHasTried] = useState(false);
  const [newer, setNewer] = useState<SessionLoad>();
  const basedOn = (newer ?? start).updatedAt;
  const outcome = useScrolledIntoView(newer?.updatedAt ?? undefined);
  const save = useMutation({
    mutationFn: async (rating: RatingPayload) => {
      const isOvertaken = (load.updatedAt ?? "") > (basedOn ?? "");
      if (isOvertaken) setNewer(load);
      else await onSave(rating);
    },
  });

  const hasChanges = effort !== start.effort || minutes !== String(load.minutes);
  useEffect(() => {
    onUnsaved?.(hasChanges);
    return () => onUnsaved?.(false);
  }, [hasChanges, onUnsaved]);

  const typed = { rpe: effort, minutes };
  const { data: rated, error } = ratedSchema.safeParse(typed);
  const errors = hasTried ? describeIssues(t, error, typed) : {};

  const submit = () => {
    setHasTried(true);
    const rating = effort === "skipped" ? ({ skipped: true } as const) : rated;
    if (rating) save.mutate(rating);
  };

  return (
    <>
      <DiscardGuard hasChanges={hasChanges} />
      <Text kind="quiet">{t("rating.effort")}</Text>
      <EffortPicker value={effort} skipLabel={skipLabel} onChange={setEffort} />
      {effort !== "skipped" && (
        <>
          <FieldError message={errors.rpe && t("rating.chooseEffort")} />
          <MinutesField
            label={t("rating.minutes")}
            text={minutes}
            error={errors.minutes}
            onChange={setMinutes}
          />
          <Fact
            label={t("rating.load")}
            value={rated ? formats.number(sessionLoad(rated.rpe, rated.minutes)) : "–"}
          />
        </>
      )}
      <View ref={outcome} collapsable={false} style={styles.outcome}>
        {newer && (
          <Banner
            icon="alert-circle-outline"
            title={t("refusals.rating_changed")}
            detail={`${t("rating.isNow", { rating: standingWords(t, newer) })} ${t("rating.saveAgain")}`}
          />
        )}
        {obstacle && <Banner icon="alert-circle-outline" title={obstacle} />}
        <ErrorBanner error={save.error} />
        <Button
          disabled={obstacle !== undefined}
          label={t("rating.save")}
          isBusy={save.isPending}
          onPress={submit}
        />
      </View>
    </>
  );
};
