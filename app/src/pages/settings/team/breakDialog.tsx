import { breakField } from "@athlete-monitor/domain/api/teams";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { daysIn, isLongBreak, type Break } from "@athlete-monitor/domain/teamWeek";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../../components/confirm/confirmDialog";
import { useCheckedForm } from "../../../components/form/useCheckedForm";
import { useFormats } from "../../../locales/useFormats";
import { useToday } from "../../../state/team/useToday";
import { DateField } from "../../../components/form/dateField";
import { FormDialog } from "../../../components/form/formDialog";
import { useChangeTeam } from "./useChangeTeam";

interface BreakDialogProps {
  onClose: () => void;
}

export const BreakDialog = ({ onClose }: BreakDialogProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [openedOn] = useState(useToday());
  const changeTeam = useChangeTeam();
  const [hasLastDay, setHasLastDay] = useState(false);
  const [longBreak, setLongBreak] = useState<Break>();
  const add = async (addBreak: Break) => {
    await changeTeam({ addBreak });
    onClose();
  };
  const form = useCheckedForm({
    schema: breakField,
    defaultValues: { from: openedOn, to: openedOn },
    save: async (dates) => {
      if (isLongBreak(dates)) return setLongBreak(dates);
      await add(dates);
    },
  });
  const first = useController({ control: form.control, name: "from", rules: { deps: "to" } });
  const last = useController({ control: form.control, name: "to" });

  const changeFirst = (date: CalendarDate) => {
    // Until a last day is chosen it follows, so that a phone's picker opens in the right month.
    if (!hasLastDay) form.setValue("to", date);
    first.field.onChange(date);
  };
  const changeLast = (date: CalendarDate) => {
    setHasLastDay(true);
    last.field.onChange(date);
  };

  return (
    <FormDialog
      title={t("breaks.add")}
      message={t("breaks.message")}
      label={t("settings.save")}
      form={{
        ...form,
        hasChanges: first.field.value !== openedOn || last.field.value !== openedOn,
      }}
      onClose={onClose}
    >
      <DateField
        label={t("breaks.first")}
        value={first.field.value}
        error={first.fieldState.error?.message}
        onChange={changeFirst}
      />
      <DateField
        label={t("breaks.last")}
        value={last.field.value}
        error={last.fieldState.error?.message}
        onChange={changeLast}
      />
      {longBreak && (
        <ConfirmDialog
          title={t("breaks.longTitle", { days: daysIn(longBreak) })}
          message={t("breaks.longMessage", {
            from: formats.day(longBreak.from),
            to: formats.day(longBreak.to),
          })}
          label={t("breaks.longConfirm")}
          action={() => add(longBreak)}
          onClose={() => setLongBreak(undefined)}
        />
      )}
    </FormDialog>
  );
};
