import { daysBetween, type CalendarDate } from "@athlete-monitor/domain/calendar";
import { useTranslation } from "react-i18next";
import { Button } from "../../../../components/button/button";
import { Dialog } from "../../../../components/dialog/dialog";
import { useFormats } from "../../../../locales/useFormats";
import { useToday } from "../../../../state/team/useToday";

interface FarDateDialogProps {
  date: CalendarDate;
  onConfirm: () => void;
  onClose: () => void;
}

export const FarDateDialog = ({ date, onConfirm, onClose }: FarDateDialogProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const ahead = daysBetween(useToday(), date);
  const facts = { day: formats.day(date), days: formats.number(Math.abs(ahead)) };
  return (
    <Dialog
      title={t("sessions.farTitle")}
      message={t(ahead > 0 ? "sessions.farAhead" : "sessions.farBehind", facts)}
      onClose={onClose}
    >
      <Button label={t("sessions.farConfirm")} onPress={onConfirm} />
    </Dialog>
  );
};
