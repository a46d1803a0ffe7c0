import { comparableText } from "./typed";

// Made on first use, because it would otherwise add to every launch of the app.
let names: Intl.Collator | undefined;

export const compareNames = (a: string, b: string): number =>
  (names ??= new Intl.Collator("en", { numeric: true })).compare(a, b);

export const byDisplayName = (a: { displayName: string }, b: { displayName: string }): number =>
  compareNames(a.displayName, b.displayName);

interface Person {
  id: string;
  displayName: string;
  isFormer?: boolean;
}

const TAG_DIGITS = 4;
/** The most that telling namesakes apart adds to a name. */
export const TAG_LENGTH = " #".length + TAG_DIGITS;

/** The start of the id, so that it is the same in every list and never passes to someone else. */
const tagOf = (id: string) => ` #${id.slice(0, TAG_DIGITS).toUpperCase()}`;

/** A name as it is stored, from the name that staff are shown. */
export const withoutTag = (id: string, shown: string): string =>
  shown.endsWith(tagOf(id)) ? shown.slice(0, -TAG_LENGTH) : shown;

/**
 * The names that staff are shown, by id: those who share one get a tag, as "Athlete 01 #3F2A".
 * A former member puts no tag on a present one. Names that have their tag already may be given.
 */
export const tellApart = (people: readonly Person[]): Map<string, string> => {
  const namesakes = new Map<string, Person[]>();
  for (const { id, displayName: given, isFormer } of people) {
    const displayName = withoutTag(id, given);
    const key = comparableText(displayName);
    namesakes.set(key, [...(namesakes.get(key) ?? []), { id, displayName, isFormer }]);
  }
  const shown = new Map<string, string>();
  for (const group of namesakes.values()) {
    const present = group.filter(({ isFormer }) => !isFormer);
    for (const { id, displayName, isFormer } of group) {
      const isShared = (isFormer ? group : present).length > 1;
      shown.set(id, isShared ? displayName + tagOf(id) : displayName);
    }
  }
  return shown;
};
