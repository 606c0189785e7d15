import { memoizeByText } from '@tawny/domain/memoization';
import { normalizeText, removeDiacritics } from '@tawny/domain/text';

const MAX_RESULT_COUNT = 30;

export interface NamedItem {
  name: string;
  summary: string;
}

/** Puts one space before each word, so that a substring search finds word prefixes. */
function createSearchKey(text: string): string {
  return ` ${removeDiacritics(normalizeText(text))}`.replace(/['.]/g, '').replace(/[\s,-]+/g, ' ');
}

/** The search lists exact names first, then names that start with the query, then other matches. */
export function createNameSearch<Item extends NamedItem>(items: Item[]): (query: string) => Item[] {
  // Many items share a summary, such as a country or "White star in Lyra".
  const getSummaryKey = memoizeByText(createSearchKey);
  let entries: { item: Item; nameKey: string; fullKey: string }[] | undefined;
  return (query) => {
    const queryKey = createSearchKey(query).trimEnd();
    if (queryKey === '') {
      return items.slice(0, MAX_RESULT_COUNT);
    }
    entries ??= items.map((item) => {
      const nameKey = createSearchKey(item.name);
      return { item, nameKey, fullKey: nameKey + getSummaryKey(item.summary) };
    });
    const wordKeys = queryKey.trim().split(' ').map(createSearchKey);
    const getRank = (nameKey: string): number =>
      Number(nameKey === queryKey) + Number(nameKey.startsWith(queryKey));
    return entries
      .filter(({ fullKey }) => wordKeys.every((wordKey) => fullKey.includes(wordKey)))
      .sort((left, right) => getRank(right.nameKey) - getRank(left.nameKey))
      .slice(0, MAX_RESULT_COUNT)
      .map(({ item }) => item);
  };
}
