import { EXPORT_KINDS, exportQuery, type ExportQuery } from "@athlete-monitor/domain/api/privacy";
import { addDays, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { describeFetchError, describeIssues } from "../../helpers/describeError";
import { useToday } from "../../state/team/useToday";
import { useLanguage } from "../answers/useLanguage";
import { Banner } from "../banner/banner";
import { ErrorBanner } from "../banner/errorBanner";
import { Dialog } from "../dialog/dialog";
import { DateField } from "../form/dateField";
import { CheckRow } from "../list/checkRow";
import { Row } from "../list/row";
import { Section } from "../list/section";
import { useExport } from "./useExport";
import { WhoseSelect, type Whose } from "./whoseSelect";

const DAYS_OFFERED = 28;

interface ExportDialogProps {
  /** Without one, the user chooses everyone, a group or an athlete. */
  athlete?: { id: string; displayName: string };
  /** The dates to begin with. Without them, a file covers all dates until the user limits it. */
  range?: { from: CalendarDate; to: CalendarDate };
  onClose: () => void;
}

/** It stays open after a download, since all that is held of an athlete takes three files. */
export const ExportDialog = ({ athlete, range, onClose }: ExportDialogProps) => {
  const { t } = useTranslation();
  const today = useToday();
  const language = useLanguage();
  const { start, cancel, busyKind, delay, error } = useExport();
  const [whose, setWhose] = useState<Whose>({ athlete: athlete?.id, name: athlete?.displayName });
  const [hasDates, setHasDates] = useState(range !== undefined);
  const [dates, setDates] = useState(
    range ?? { from: addDays(today, 1 - DAYS_OFFERED), to: today },
  );

  const typed = { ...whose, ...(hasDates && dates), language };
  const checked = exportQuery.safeParse(typed);
  const problems = checked.error ? describeIssues(t, checked.error, typed) : {};
  const download = (kind: ExportQuery["kind"]) => {
    if (checked.data) start({ query: { ...checked.data, kind }, name: whose.name });
  };

  return (
    <Dialog
      title={athlete ? t("exports.titleOf", { name: athlete.displayName }) : t("exports.open")}
      closeLabel={t("exports.close")}
      onClose={onClose}
    >
      {!athlete && <WhoseSelect value={whose} onChange={setWhose} />}
      <CheckRow title={t("exports.hasDates")} isChecked={hasDates} onChange={setHasDates} />
      {hasDates && (
        <>
          <DateField
            label={t("exports.firstDay")}
            value={dates.from}
            error={problems.from}
            onChange={(from) => setDates({ ...dates, from })}
          />
          <DateField
            label={t("exports.lastDay")}
            value={dates.to}
            error={problems.to}
            onChange={(to) => setDates({ ...dates, to })}
          />
        </>
      )}
      <Section title={t("exports.files")} footnote={t("exports.care")}>
        {EXPORT_KINDS.filter((kind) => kind !== "notes" || whose.athlete).map((kind) => (
          <Row
            key={kind}
            title={t(`exports.kinds.${kind}`)}
            icon="download-outline"
            isBusy={busyKind === kind}
            onPress={() => download(kind)}
          />
        ))}
      </Section>
      {delay && (
        <Banner
          icon="time-outline"
          title={t("exports.delayed")}
          detail={describeFetchError(t, delay)}
          actions={[{ label: t("common.cancel"), onPress: cancel }]}
        />
      )}
      <ErrorBanner error={error} />
    </Dialog>
  );
};
