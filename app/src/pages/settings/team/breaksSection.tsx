import { MOST_BREAKS } from "@athlete-monitor/domain/api/teams";
import { daysIn, type Break } from "@athlete-monitor/domain/teamWeek";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../../components/confirm/confirmDialog";
import { Row } from "../../../components/list/row";
import { Section } from "../../../components/list/section";
import { useFormats } from "../../../locales/useFormats";
import { useTeam } from "../../../state/account/useSignedIn";
import { BreakDialog } from "./breakDialog";
import { useChangeTeam } from "./useChangeTeam";

export const BreaksSection = () => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { breaks } = useTeam();
  const changeTeam = useChangeTeam();
  const [isAdding, setIsAdding] = useState(false);
  const [removing, setRemoving] = useState<Break>();
  const isFull = breaks.length >= MOST_BREAKS;
  const datesOf = ({ from, to }: Break) =>
    from === to ? formats.day(from) : [from, to].map(formats.dayAndMonth).join(" – ");

  return (
    <>
      <Section
        title={t("breaks.title")}
        footnote={isFull ? t("breaks.full", { limit: MOST_BREAKS }) : undefined}
      >
        {breaks.map((one) => (
          <Row
            key={`${one.from} ${one.to}`}
            title={datesOf(one)}
            detail={t("breaks.days", { count: daysIn(one) })}
            icon="trash-outline"
            onPress={() => setRemoving(one)}
          />
        ))}
        {!isFull && <Row title={t("breaks.add")} icon="add" onPress={() => setIsAdding(true)} />}
      </Section>
      {isAdding && <BreakDialog onClose={() => setIsAdding(false)} />}
      {removing && (
        <ConfirmDialog
          title={t("breaks.removeTitle")}
          message={t("breaks.removeMessage", { dates: datesOf(removing) })}
          label={t("breaks.remove")}
          action={() => changeTeam({ removeBreak: removing })}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
};
