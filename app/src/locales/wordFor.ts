import { isOneOf, type Open } from "@athlete-monitor/domain/api/fields";
import { SESSION_TYPES, type SessionType } from "@athlete-monitor/domain/api/sessions";
import type { TFunction } from "i18next";

/** A newer server's value, for which this release has no words: "pool_recovery" is "Pool recovery". */
const spellOut = (value: string): string =>
  value.replace(/[_-]+/g, " ").replace(/^./, (first) => first.toUpperCase());

/** A known value in the user's language, and any other spelled out. */
export const wordFor = <Known extends string>(
  known: readonly Known[],
  value: string,
  translate: (value: Known) => string,
): string => (isOneOf(known, value) ? translate(value) : spellOut(value));

export const sessionTypeWord = (t: TFunction, type: Open<SessionType>): string =>
  wordFor(SESSION_TYPES, type, (known) => t(`sessionTypes.${known}`));
