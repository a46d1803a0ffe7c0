import type { AthleteCard } from "@athlete-monitor/domain/api/monitoring";

/** The day's total less the athlete's usual, if there are both. */
export const fromUsual = ({ wellnessTotal, usual }: AthleteCard): number | null =>
  wellnessTotal === null || usual === null ? null : wellnessTotal - usual;

/** "+2", "0" or "−9", with a true minus sign, which a screen reader says. */
export const signed = (points: number): string =>
  points < 0 ? `−${-points}` : points > 0 ? `+${points}` : "0";
