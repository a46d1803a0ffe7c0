// An insight is stored as one text with labels: what was written and, after a page break, the
// rules' figures that go under a model's words.
const PAGE_BREAK = "\f";

export const joinText = (written: string, figures: string): string =>
  written.replaceAll(PAGE_BREAK, "\n") + PAGE_BREAK + figures;

export const splitText = (stored: string) => {
  const [written = "", figures = ""] = stored.split(PAGE_BREAK);
  return { written, figures };
};
