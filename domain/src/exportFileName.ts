import type { ExportQuery } from "./api/privacy";
import type { CalendarDate } from "./calendar";
import { foldedText } from "./typed";

const plainLetters = (name: string) =>
  foldedText(name)
    .match(/[a-z0-9]+/g)
    ?.join("-");

/**
 * Such as `days-joao-silva-from-2026-01-05-to-2026-03-29.csv`. It is safe in a path and in a
 * header, so a `name` of an athlete or group with no Latin letter gives way to the start of the id.
 */
export const exportFileName = (
  { kind, athlete, group, from, to }: ExportQuery,
  name: string | undefined,
  today: CalendarDate,
): string => {
  const whose = plainLetters(name ?? "") ?? (athlete ?? group)?.slice(0, 8);
  const parts = [kind, whose, from && `from-${from}`, to ? `to-${to}` : today];
  return `${parts.filter(Boolean).join("-")}.csv`;
};
