import type { NamedGroup } from "@athlete-monitor/domain/api/groups";
import type { CalendarDate } from "@athlete-monitor/domain/calendar";
import { periodOn, type StatusPeriod } from "@athlete-monitor/domain/statuses";
import { useTranslation } from "react-i18next";
import { CheckRow } from "../../../../components/list/checkRow";
import { Section } from "../../../../components/list/section";
import { describePeriod } from "../../../../components/staffCard/actions/statusWords";
import { useFormats } from "../../../../locales/useFormats";
import { without } from "../plan";

export interface Candidate {
  athleteId: string;
  displayName: string;
}

export interface PickableAthlete extends Candidate {
  statuses: StatusPeriod[];
  groupIds: string[];
}

interface AthletePickerProps {
  athletes: PickableAthlete[];
  groups: NamedGroup[];
  /** The session's date. */
  date: CalendarDate;
  chosen: string[];
  onChange: (athleteIds: string[]) => void;
}

const idsOf = (athletes: Candidate[]) => athletes.map(({ athleteId }) => athleteId);

/** A tap on everyone or on a group passes over those who are out or away on the date. */
export const AthletePicker = ({ athletes, groups, date, chosen, onChange }: AthletePickerProps) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const outOrAway = ({ statuses }: PickableAthlete) => {
    const period = periodOn(statuses, date);
    return period?.status === "out" || period?.status === "away" ? period : undefined;
  };

  const rowForAll = (key: string, title: string, members: PickableAthlete[]) => {
    const all = idsOf(members);
    const able = idsOf(members.filter((athlete) => !outOrAway(athlete)));
    const ticked = all.filter((id) => chosen.includes(id));
    const unable = all.length - able.length;
    const detail = [
      t("sessions.chosen", { chosen: ticked.length, all: all.length }),
      unable > 0 && t("sessions.outOrAway", { count: unable }),
    ];
    return (
      <CheckRow
        key={key}
        title={title}
        detail={detail.filter(Boolean).join(" · ")}
        isChecked={ticked.length > 0 && without(able, chosen).length === 0}
        onChange={(isChecked) =>
          onChange(isChecked ? [...chosen, ...without(able, chosen)] : without(chosen, all))
        }
      />
    );
  };

  const groupRows = groups.flatMap(({ id, name }) => {
    const members = athletes.filter(({ groupIds }) => groupIds.includes(id));
    return members.length > 0 ? rowForAll(id, name, members) : [];
  });

  return (
    <>
      {groupRows.length > 0 && (
        <Section role="group" title={t("groups.title")}>
          {groupRows}
        </Section>
      )}
      <Section role="group" title={t("sessions.athletes")}>
        {rowForAll("everyone", t("sessions.everyone"), athletes)}
        {athletes.map((athlete) => {
          const { athleteId, displayName } = athlete;
          const period = outOrAway(athlete);
          return (
            <CheckRow
              key={athleteId}
              title={displayName}
              detail={period && describePeriod({ t, formats }, period, date)}
              isChecked={chosen.includes(athleteId)}
              onChange={(isChecked) =>
                onChange(isChecked ? [...chosen, athleteId] : without(chosen, [athleteId]))
              }
            />
          );
        })}
      </Section>
    </>
  );
};
