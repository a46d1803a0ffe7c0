import type { Group } from "@athlete-monitor/domain/api/groups";
import type { Member } from "@athlete-monitor/domain/api/teams";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "../../../../components/chip/chip";
import { useChipStyles } from "../../../../components/chip/chipStyles";
import { Heading, Text } from "../../../../components/text/text";
import { useRosterStyles } from "../rosterPageStyles";

const PLACES = ["here", "nowhere", "elsewhere"] as const;

interface AthleteGridProps {
  athletes: Member[];
  /** None for a new group. */
  groupId: string | undefined;
  groups: Group[];
  isTicked: (athleteId: string) => boolean;
  onToggle: (athleteId: string) => void;
}

/** Names side by side, with those in no group before those in another, so that little is scrolled. */
export const AthleteGrid = ({
  athletes,
  groupId,
  groups,
  isTicked,
  onToggle,
}: AthleteGridProps) => {
  const { t } = useTranslation();
  const styles = useRosterStyles();
  const chipStyles = useChipStyles();
  // A colleague's change must not move a name from under a thumb.
  const [openedOn] = useState(groups);
  const placeOf = ({ userId }: Member) => {
    const theirs = openedOn.filter(({ athleteIds }) => athleteIds.includes(userId));
    if (theirs.some(({ id }) => id === groupId)) return "here";
    return theirs.length > 0 ? "elsewhere" : "nowhere";
  };

  return (
    <>
      <Text kind="quiet">{t(athletes.length > 0 ? "groups.tap" : "groups.noAthletes")}</Text>
      {PLACES.map((place) => {
        const placed = athletes.filter((athlete) => placeOf(athlete) === place);
        if (placed.length === 0) return null;
        const title = t(`groups.places.${place}`);
        return (
          <Fragment key={place}>
            <Heading>{title}</Heading>
            <View role="group" aria-label={title} style={chipStyles.row}>
              {placed.map(({ userId, displayName }) => (
                <Chip
                  key={userId}
                  label={displayName}
                  isSelected={isTicked(userId)}
                  staysPut
                  style={styles.name}
                  onPress={() => onToggle(userId)}
                />
              ))}
            </View>
          </Fragment>
        );
      })}
    </>
  );
};
