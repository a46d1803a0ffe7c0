import { weekOn, type Week } from "@athlete-monitor/domain/teamWeek";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/list/row";
import { Section } from "../../../components/list/section";
import { useFormats } from "../../../locales/useFormats";
import { useTeam } from "../../../state/account/useSignedIn";
import { useToday } from "../../../state/team/useToday";
import { DaysOffDialog } from "./daysOffDialog";
import { TimesDialog } from "./timesDialog";
import { aDateOn } from "./weekdays";

export const WeekSection = () => {
  const { t } = useTranslation();
  const formats = useFormats();
  const team = useTeam();
  const inForce = weekOn(team, useToday());
  const [dialog, setDialog] = useState<"times" | "daysOff">();
  const close = () => setDialog(undefined);

  const times = ({ reminderTime, cutOffTime }: Week) => `${reminderTime} · ${cutOffTime}`;
  const daysOff = (week: Week) =>
    week.daysOff.map((day) => formats.weekday(aDateOn(day))).join(", ") || t("week.noDaysOff");
  const describe = (words: (week: Week) => string) => {
    const [value, today] = [words(team), words(inForce)];
    return { value, detail: value === today ? undefined : t("week.fromTomorrow", { today }) };
  };

  return (
    <>
      <Section title={t("week.title")} footnote={t("week.footnote")}>
        <Row
          title={t("week.times")}
          {...describe(times)}
          icon="create-outline"
          onPress={() => setDialog("times")}
        />
        <Row
          title={t("week.daysOff")}
          {...describe(daysOff)}
          icon="create-outline"
          onPress={() => setDialog("daysOff")}
        />
      </Section>
      {dialog === "times" && <TimesDialog onClose={close} />}
      {dialog === "daysOff" && <DaysOffDialog onClose={close} />}
    </>
  );
};
