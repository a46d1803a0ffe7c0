// Words that run right to left, such as a Hebrew name, would turn the sentence around them. Between
// these two invisible marks they keep their direction to themselves.
const OPEN = "\u2068";
const CLOSE = "\u2069";

/** The scripts that run right to left, and the marks that make other text do so. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}\u200F\u202B\u202E]/u;

/** What stands between the parts of a line, such as a name and a date. */
const SEPARATOR = " · ";

/** For words that go inside a sentence. Those that run left to right are left as they are. */
export const isolate = (words: string): string =>
  RIGHT_TO_LEFT.test(words) && !words.includes(OPEN) ? OPEN + words + CLOSE : words;

export const isolateParts = (line: string): string =>
  line.includes(SEPARATOR) ? line.split(SEPARATOR).map(isolate).join(SEPARATOR) : line;

/** The text in pieces and without its marks. Every second piece was isolated. */
export const splitAtIsolates = (text: string): string[] => text.split(/\u2068([^\u2069]*)\u2069/);

/** For text that leaves the app. */
export const withoutIsolates = (text: string): string => splitAtIsolates(text).join("");
