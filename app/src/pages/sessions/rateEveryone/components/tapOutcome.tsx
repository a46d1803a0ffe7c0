import { useTranslation } from "react-i18next";
import { givenWords } from "../../../../components/rating/ratingWords";
import { Text } from "../../../../components/text/text";
import { holdsRating } from "../../../../sync/holdsRating";
import type { ShownLoad } from "../../../../sync/staff/shownSessions";
import { useRateEveryoneStyles } from "../rateEveryoneStyles";
import type { Tap } from "../useTaps";

interface TapOutcomeProps {
  last: Tap | undefined;
  loads: ShownLoad[];
  /** Shown until the first tap. */
  hint?: string;
}

/** What the last tap saved. */
export const TapOutcome = ({ last, loads, hint }: TapOutcomeProps) => {
  const { t } = useTranslation();
  const styles = useRateEveryoneStyles();

  const wordsFor = ({ load, rating, outcome }: Tap) => {
    // "Saved" lasts only while that rating is the one that counts.
    const counts = loads.some((one) => one.id === load.id && holdsRating(one, rating));
    if (outcome === "failed" || (outcome === "saved" && !counts)) return undefined;
    const given = "skipped" in rating ? t("rating.skipped") : givenWords(t, rating);
    return t(`rateEveryone.${outcome}`, { name: load.displayName, rating: given });
  };

  return (
    <Text kind="quiet" aria-live="polite" style={styles.centred}>
      {last ? wordsFor(last) : hint}
    </Text>
  );
};
