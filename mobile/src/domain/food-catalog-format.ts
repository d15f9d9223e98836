import { chunk } from 'es-toolkit/array';
import type { Nutrition } from './nutrition';
import type { Language } from './settings';

export const CATALOG_SOURCES = ['mext', 'usda'] as const;
export type CatalogSource = (typeof CATALOG_SOURCES)[number];

/** A household measure, such as "1 cup". */
export interface Portion {
  label: string;
  amountG: number;
}

/** A row of an official food composition table. */
export interface SourceFood {
  name: string;
  nutritionPer100G: Nutrition;
  portions: Portion[];
}

/** A common food under the names that people type. Its nutrition is that of a row of `source`. */
export interface EverydayFood {
  names: Record<Language, string>;
  /** Readings, other spellings and broader terms, in both languages. */
  aliases: string[];
  source: CatalogSource;
  nutritionPer100G: Nutrition;
  portions: Record<Language, Portion[]>;
  defaultAmountG: number;
}

/**
 * Source foods as two strings with one line for each food, which is more compact than object
 * literals in Hermes bytecode. Separating the names keeps `values` at one byte a character.
 */
export interface EncodedFoodTable {
  names: string;
  values: string;
}

/** The content of the module that scripts/generate-food-catalog.ts writes. */
export interface FoodCatalogData {
  everydayFoods: EverydayFood[];
  tables: Record<CatalogSource, EncodedFoodTable>;
}

const LINE_SEPARATOR = '\n';
const FIELD_SEPARATOR = '\t';

function encodeValues({ nutritionPer100G, portions }: SourceFood): string {
  const { kcal, proteinG, fatG, carbG, saltG } = nutritionPer100G;
  const portionFields = portions.flatMap(({ label, amountG }) => [label, amountG]);
  // join() writes null as an empty field.
  return [kcal, proteinG, fatG, carbG, saltG, ...portionFields].join(FIELD_SEPARATOR);
}

export function encodeFoodTable(foods: readonly SourceFood[]): EncodedFoodTable {
  return {
    names: foods.map(({ name }) => name).join(LINE_SEPARATOR),
    values: foods.map(encodeValues).join(LINE_SEPARATOR),
  };
}

export function splitTableLines(text: string): string[] {
  return text === '' ? [] : text.split(LINE_SEPARATOR);
}

function decodeGrams(field: string | undefined): number | null {
  return field ? Number(field) : null;
}

export function decodeSourceFood(name: string, valuesLine: string): SourceFood {
  const [kcal, proteinG, fatG, carbG, saltG, ...portionFields] = valuesLine.split(FIELD_SEPARATOR);
  return {
    name,
    nutritionPer100G: {
      kcal: Number(kcal),
      proteinG: decodeGrams(proteinG),
      fatG: decodeGrams(fatG),
      carbG: decodeGrams(carbG),
      saltG: decodeGrams(saltG),
    },
    portions: chunk(portionFields, 2).map(([label = '', amountG]) => ({ label, amountG: Number(amountG) })),
  };
}
