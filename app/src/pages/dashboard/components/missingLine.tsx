import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";
import { byDisplayName } from "@athlete-monitor/domain/names";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../../components/text/text";
import { isolate } from "../../../helpers/direction";
import { useDashboardStyles } from "../dashboardPageStyles";

/** More than fit the line on any screen. The "No check-in" filter lists them all. */
const MOST_NAMES = 60;

interface MissingLineProps {
  missing: AthleteCard[];
}

const isSameAthletes = ({ missing: a }: MissingLineProps, { missing: b }: MissingLineProps) =>
  a.length === b.length && a.every((card, index) => card === b[index]);

export const MissingLine = memo(({ missing }: MissingLineProps) => {
  const { t } = useTranslation();
  const styles = useDashboardStyles();
  if (missing.length === 0) return null;
  const names = [...missing]
    .sort(byDisplayName)
    .slice(0, MOST_NAMES)
    .map(({ displayName }) => isolate(displayName));
  return (
    <Text kind="quiet" numberOfLines={2}>
      <Text kind="quiet" style={styles.missingCount}>
        {t("dashboard.missingCount", { count: missing.length })}
      </Text>
      {` ${names.join(", ")}${missing.length > MOST_NAMES ? "…" : ""}`}
    </Text>
  );
}, isSameAthletes);
