import type { Dashboard } from "@athlete-monitor/domain/api/monitoring";

const withoutEmpty = <Fields extends object>(fields: Fields): Partial<Fields> => {
  const kept: Partial<Fields> = {};
  for (const name in fields) {
    const value = fields[name];
    const isEmpty = value === null || value === false || (Array.isArray(value) && !value.length);
    if (!isEmpty) kept[name] = value;
  }
  return kept;
};

/** A dashboard as JSON without its empty fields, which its schema fills in again for the reader. */
export const omitEmpty = ({ cards, ...counts }: Dashboard): string =>
  JSON.stringify({
    ...counts,
    cards: cards.map((card) =>
      withoutEmpty({
        ...card,
        entry: card.entry && withoutEmpty(card.entry),
        flags: card.flags.map(withoutEmpty),
      }),
    ),
  });
