const wordsOf = (text: string) => ` ${text.replace(/[\s.,;:!?]+/g, " ").trim()} `;

/** Whether a text holds another as whole words: "warm-up" does not hold "arm". */
export const holdsWords = (text: string, other: string): boolean =>
  wordsOf(text).includes(wordsOf(other));

/** Both texts, unless one already holds the other. */
export const joinWords = (first: string, second: string): string => {
  if (second.trim() === "") return first;
  if (first.trim() === "" || holdsWords(second, first)) return second;
  return holdsWords(first, second) ? first : `${first.trim()}; ${second}`;
};
