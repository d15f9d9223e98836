import { uniq } from 'es-toolkit/array';
import {
  CATALOG_SOURCES,
  decodeSourceFood,
  splitTableLines,
  type CatalogSource,
  type EverydayFood,
  type FoodCatalogData,
} from './food-catalog-format';
import { REFERENCE_AMOUNT_G, type PortionedFood } from './portions';
import { normalizeSearchText } from './search-text';
import type { Language } from './settings';

/** `searchText` has one normalized name on each line. */
interface EverydayEntry {
  searchText: string;
  food: EverydayFood;
}

/** A source food stays encoded until it is a result. */
interface SourceEntry {
  searchText: string;
  source: CatalogSource;
  name: string;
  valuesLine: string;
}

export interface FoodSearchIndex {
  everydayEntries: EverydayEntry[];
  sourceEntries: SourceEntry[];
}

const MAX_RESULT_COUNT = 40;
/** The tables list their most general foods first, so later matches are not worth ranking. */
const MAX_CANDIDATE_COUNT = 100;

function normalizeWords(text: string): string {
  return normalizeSearchText(text)
    .replace(/[ ,;()、・]{2,}|[,;()、・]/g, ' ')
    .trim();
}

export function createFoodSearchIndex({ everydayFoods, tables }: FoodCatalogData): FoodSearchIndex {
  return {
    everydayEntries: everydayFoods.map((food) => ({
      searchText: [food.names.en, food.names.ja, ...food.aliases].map(normalizeWords).join('\n'),
      food,
    })),
    sourceEntries: CATALOG_SOURCES.flatMap((source) => {
      const searchTexts = splitTableLines(normalizeWords(tables[source].names));
      const valuesLines = splitTableLines(tables[source].values);
      return splitTableLines(tables[source].names).map((name, index) => ({
        searchText: searchTexts[index] ?? '',
        source,
        name,
        valuesLine: valuesLines[index] ?? '',
      }));
    }),
  };
}

/** Lists the entries that contain every word of `phrase`, best match first. */
function listMatches<Entry extends { searchText: string }>(entries: Entry[], phrase: string): Entry[] {
  // The longest word usually leaves the fewest candidates for the other words.
  const words = uniq(phrase.split(' ')).sort((first, second) => second.length - first.length);
  let candidates = entries;
  for (const word of words) candidates = candidates.filter((entry) => entry.searchText.includes(word));

  // In rank order: a whole name, its first words, its start, the start of a later word, anywhere.
  const patterns = [`\n${phrase}\n`, `\n${phrase} `, `\n${phrase}`, ` ${phrase}`, ''];
  const matchesByRank = patterns.map((): Entry[] => []);
  for (const entry of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    const lines = `\n${entry.searchText}\n`;
    matchesByRank[patterns.findIndex((pattern) => lines.includes(pattern))]?.push(entry);
  }
  return matchesByRank.flat();
}

function buildEverydayResult({ food }: EverydayEntry, language: Language): PortionedFood {
  return {
    food: {
      name: food.names[language],
      amountG: REFERENCE_AMOUNT_G,
      ...food.nutritionPer100G,
      source: 'catalog',
    },
    defaultAmount: food.defaultAmountG,
    portions: food.portions[language],
    dataSource: food.source,
    barcode: null,
  };
}

function buildSourceResult({ name, valuesLine, source }: SourceEntry): PortionedFood {
  const { nutritionPer100G, portions } = decodeSourceFood(name, valuesLine);
  return {
    food: { name, amountG: REFERENCE_AMOUNT_G, ...nutritionPer100G, source: 'catalog' },
    defaultAmount: REFERENCE_AMOUNT_G,
    portions,
    dataSource: source,
    barcode: null,
  };
}

/** Lists the matching everyday foods, then the matching rows of the source tables. */
export function searchFoods(index: FoodSearchIndex, query: string, language: Language): PortionedFood[] {
  const phrase = normalizeWords(query);
  if (phrase === '') return [];
  const everydayMatches = listMatches(index.everydayEntries, phrase).slice(0, MAX_RESULT_COUNT);
  const sourceMatches = listMatches(index.sourceEntries, phrase).slice(
    0,
    MAX_RESULT_COUNT - everydayMatches.length,
  );
  return [
    ...everydayMatches.map((entry) => buildEverydayResult(entry, language)),
    ...sourceMatches.map(buildSourceResult),
  ];
}
