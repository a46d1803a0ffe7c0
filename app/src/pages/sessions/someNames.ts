const NAMES_SHOWN = 3;

/** "Ana, Bia, Cris +4", for a line that has no room for every name. */
export const someNames = (athletes: { displayName: string }[]): string => {
  const named = athletes.slice(0, NAMES_SHOWN).map(({ displayName }) => displayName);
  const unnamed = athletes.length - NAMES_SHOWN;
  return named.join(", ") + (unnamed > 0 ? ` +${unnamed}` : "");
};
