import { useTranslation } from "react-i18next";
import { CheckRow } from "../../../../components/list/checkRow";
import { Section } from "../../../../components/list/section";

export interface Candidate {
  athleteId: string;
  displayName: string;
}

interface AthletePickerProps {
  candidates: Candidate[];
  chosen: string[];
  onChange: (athleteIds: string[]) => void;
}

export const AthletePicker = ({ candidates, chosen, onChange }: AthletePickerProps) => {
  const { t } = useTranslation();
  const everyone = candidates.map(({ athleteId }) => athleteId);
  return (
    <Section role="group" title={t("sessions.athletes")}>
      <CheckRow
        title={t("sessions.everyone")}
        detail={t("sessions.chosen", { chosen: chosen.length, all: everyone.length })}
        isChecked={chosen.length === everyone.length}
        onChange={(isChecked) => onChange(isChecked ? everyone : [])}
      />
      {candidates.map(({ athleteId, displayName }) => (
        <CheckRow
          key={athleteId}
          title={displayName}
          isChecked={chosen.includes(athleteId)}
          onChange={(isChecked) =>
            onChange(isChecked ? [...chosen, athleteId] : chosen.filter((id) => id !== athleteId))
          }
        />
      ))}
    </Section>
  );
};
