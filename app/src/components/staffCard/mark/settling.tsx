import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { useContext, useLayoutEffect, type RefObject } from "react";
import { View, type ViewProps } from "react-native";
import { useIsSettled } from "../../../helpers/useIsSettled";
import { PlacesContext } from "./places";

/** Longer than a double tap, and than a thumb that is on its way needs to stop. */
export const SETTLING_MS = 700;

interface SettlingProps extends ViewProps {
  card: AthleteCard;
  /** Null until the card has been the same, and in the same place, for a moment. */
  settledRef: RefObject<string | null>;
}

/** Goes around a button. It is apart from it so that a move redraws one view of each card below. */
export const Settling = ({ card, settledRef, ...view }: SettlingProps) => {
  const { athleteId, version, mark, talked, flags } = card;
  const place = useContext(PlacesContext).get(athleteId);
  const news = flags.map(({ id, isNew }) => isNew && id);
  const subject = [athleteId, version, mark?.at, talked?.at, news, place].join(" ");
  const isSettled = useIsSettled(subject, SETTLING_MS);
  useLayoutEffect(() => {
    settledRef.current = isSettled ? subject : null;
  }, [isSettled, subject, settledRef]);

  // The button itself is never disabled, which would take the keyboard's focus away.
  return <View aria-disabled={!isSettled} {...view} />;
};
