import { countDaysBetween, type LocalDate } from './local-date';
import { normalizeSearchText } from './search-text';

interface NamedItem {
  name: string;
}

/** The latest entry with a name, and how often that name was logged. */
export interface RecentUse<Item> {
  item: Item;
  useCount: number;
  lastUsedDate: LocalDate;
}

export interface Suggestion<Item> {
  key: string;
  item: Item;
  isSaved: boolean;
  isFavorite: boolean;
  searchText: string;
}

/** A use count loses half its weight in the ranking for each such interval since the last use. */
const RECENCY_HALF_LIFE_DAYS = 14;

/** Orders favorites first, then by frequency and recency. A saved item replaces entries of its name. */
export function rankSuggestions<Item extends NamedItem>(
  savedItems: readonly (Item & { id: string; isFavorite: boolean })[],
  recentUses: readonly RecentUse<Item>[],
  today: LocalDate,
): Suggestion<Item>[] {
  const suggestions: Suggestion<Item>[] = savedItems.map((item) => ({
    key: item.id,
    item,
    isSaved: true,
    isFavorite: item.isFavorite,
    searchText: normalizeSearchText(item.name),
  }));
  const scores = new Map(suggestions.map(({ searchText }) => [searchText, 0]));

  for (const { item, useCount, lastUsedDate } of recentUses) {
    const searchText = normalizeSearchText(item.name);
    if (!scores.has(searchText))
      suggestions.push({ key: searchText, item, isSaved: false, isFavorite: false, searchText });
    const score = useCount * 0.5 ** (countDaysBetween(lastUsedDate, today) / RECENCY_HALF_LIFE_DAYS);
    scores.set(searchText, (scores.get(searchText) ?? 0) + score);
  }

  const getScore = ({ searchText }: Suggestion<Item>): number => scores.get(searchText) ?? 0;
  return suggestions.sort(
    (first, second) =>
      Number(second.isFavorite) - Number(first.isFavorite) || getScore(second) - getScore(first),
  );
}

/** Keeps the suggestions whose name contains every word of `query`. */
export function filterSuggestions<Item>(
  suggestions: readonly Suggestion<Item>[],
  query: string,
): Suggestion<Item>[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return suggestions.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}
