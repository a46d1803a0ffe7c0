// Made on first use, because it would otherwise add to every launch of the app.
let names: Intl.Collator | undefined;

export const byDisplayName = (a: { displayName: string }, b: { displayName: string }): number =>
  (names ??= new Intl.Collator("en", { numeric: true })).compare(a.displayName, b.displayName);
