import type { SessionLoad } from "@athlete-monitor/domain/api/sessions";
import { sessionLoad } from "@athlete-monitor/domain/load";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { describeIssues } from "../../helpers/describeError";
import { useFormats } from "../../locales/useFormats";
import type { RatingPayload } from "../../storage/formats/outbox";
import { ErrorBanner } from "../banner/errorBanner";
import { Button } from "../button/button";
import { Fact } from "../card/fact";
import { DiscardGuard } from "../confirm/discardGuard";
import { Text } from "../text/text";
import { FieldError } from "../textField/fieldError";
import { EffortPicker } from "./effortPicker";
import { MinutesField, typedMinutes } from "./minutesField";

const ratedSchema = z.object({ rpe: z.number(), minutes: typedMinutes });

interface RatingFormProps {
  /** Where the form starts. Until it is rated, its minutes are the session's plan. */
  load: SessionLoad;
  skipLabel: string;
  /** If it rejects, the form stays and says why. */
  onSave: (rating: RatingPayload) => Promise<unknown>;
}

export const RatingForm = ({ load, skipLabel, onSave }: RatingFormProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [start] = useState({
    effort: load.status === "skipped" ? ("skipped" as const) : load.rpe,
    minutes: String(load.minutes),
  });
  const [effort, setEffort] = useState(start.effort);
  const [minutes, setMinutes] = useState(start.minutes);
  const [hasTried, setHasTried] = useState(false);
  const save = useMutation({ mutationFn: onSave });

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
      <DiscardGuard hasChanges={effort !== start.effort || minutes !== start.minutes} />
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
      <ErrorBanner error={save.error} />
      <Button label={t("rating.save")} isBusy={save.isPending} onPress={submit} />
    </>
  );
};
