import type { ImportAnswer, ReadCheckIn, ReadLoad } from "@athlete-monitor/domain/api/imports";
import type { Member } from "@athlete-monitor/domain/api/teams";
import { WELLNESS_ITEMS } from "@athlete-monitor/domain/wellness";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { scoreWord } from "../../../../components/answers/scoreWord";
import { Fact } from "../../../../components/card/fact";
import { Row } from "../../../../components/list/row";
import { Section } from "../../../../components/list/section";
import { useScrolledIntoView } from "../../../../components/page/reveal";
import { useFormats } from "../../../../locales/useFormats";
import { sessionTypeWord } from "../../../../locales/wordFor";
import { useImportStyles } from "../importPageStyles";
import { daysWords, fieldWord, joinParts } from "../words";
import { SkippedRows } from "./skippedRows";
import { Step } from "./step";

interface PreviewStepProps {
  answer: ImportAnswer;
  athletes: Member[];
}

export const PreviewStep = ({ answer, athletes }: PreviewStepProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useImportStyles();
  const view = useScrolledIntoView("preview");
  const { checkIns, loads } = answer.first;
  const days = daysWords(t, formats, answer);
  const figure = (field: string, value: number) =>
    `${fieldWord(t, field)}\u00A0${formats.number(value)}`;

  const rowOf = ({ row, athleteId, date }: ReadCheckIn | ReadLoad, detail: string) => (
    <Row
      key={row}
      title={joinParts([
        athletes.find(({ userId }) => userId === athleteId)?.displayName,
        formats.day(date),
        t("imports.row", { row }),
      ])}
      detail={detail}
    />
  );
  const checkInWords = (read: ReadCheckIn) =>
    joinParts([
      ...WELLNESS_ITEMS.map(
        (item) => `${figure(item, read[item])} (${scoreWord(t, item, read[item])})`,
      ),
      read.sleepHours !== null && figure("sleepHours", read.sleepHours),
    ]);
  const loadWords = ({ type, rpe, minutes }: ReadLoad) =>
    joinParts([sessionTypeWord(t, type), figure("rpe", rpe), figure("minutes", minutes)]);

  return (
    <View ref={view} style={styles.preview}>
      <Step title={t("imports.preview.title")}>
        <Fact label={t("imports.preview.checkIns")} value={formats.number(answer.checkIns)} />
        <Fact label={t("imports.preview.loads")} value={formats.number(answer.ratings)} />
        {days && <Fact label={t("imports.preview.days")} value={days} />}
        <Fact
          label={t("imports.preview.alreadyThere")}
          value={formats.number(answer.alreadyThere)}
        />
        <Fact label={t("imports.preview.skipped")} value={formats.number(answer.skipped.length)} />
      </Step>
      {checkIns.length > 0 && (
        <Section
          title={t("imports.preview.firstCheckIns")}
          footnote={t("imports.preview.fiveIsBest")}
        >
          {checkIns.map((read) => rowOf(read, checkInWords(read)))}
        </Section>
      )}
      {loads.length > 0 && (
        <Section title={t("imports.preview.firstLoads")}>
          {loads.map((read) => rowOf(read, loadWords(read)))}
        </Section>
      )}
      <SkippedRows skipped={answer.skipped} />
    </View>
  );
};
