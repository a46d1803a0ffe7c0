import { useTranslation } from "react-i18next";
import { Banner } from "../../../../components/banner/banner";
import { Button } from "../../../../components/button/button";
import { Dialog } from "../../../../components/dialog/dialog";
import { Text } from "../../../../components/text/text";
import { useFormats } from "../../../../locales/useFormats";
import { useToday } from "../../../../state/team/useToday";
import type { MoveKind, MoveQuestion } from "../usePlanForm";

interface MoveDialogProps {
  question: MoveQuestion;
  onChoose: (kind: MoveKind) => void;
  onClose: () => void;
}

/** Asks what a later date means. A session cannot have taken place on a coming day. */
export const MoveDialog = ({ question, onChoose, onClose }: MoveDialogProps) => {
  const { t } = useTranslation();
  const { date, answered, isAskedAgain } = question;
  const day = useFormats().day(date);
  const canCorrect = date <= useToday();
  const names = answered.map(({ displayName }) => displayName).join(", ");
  return (
    <Dialog
      title={canCorrect ? t("sessions.moveTitle") : t("sessions.postponeTitle", { day })}
      onClose={onClose}
    >
      {isAskedAgain && (
        <Banner icon="alert-circle-outline" title={t("refusals.session_answered")} />
      )}
      {canCorrect && (
        <>
          <Text>{t("sessions.correctDateDetail", { day })}</Text>
          <Button label={t("sessions.correctDate")} onPress={() => onChoose("correction")} />
        </>
      )}
      <Text>{names ? t("sessions.postponeClears", { names }) : t("sessions.postponeAsks")}</Text>
      <Button
        kind={canCorrect ? "outlined" : "filled"}
        label={t("sessions.postpone")}
        onPress={() => onChoose("postponement")}
      />
    </Dialog>
  );
};
