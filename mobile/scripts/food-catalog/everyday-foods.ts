import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Joi from 'joi';
import Papa from 'papaparse';
import type { CatalogSource, EverydayFood, SourceFood } from '../../src/domain/food-catalog-format';
import { listPortions, PORTION_KINDS, type PortionKind } from './portion-kinds';

interface EverydayFoodRow {
  englishName: string;
  japaneseName: string;
  /** Separated by semicolons. */
  aliases: string;
  usdaId: string;
  mextId: string;
  portionKind: PortionKind;
  /** The mass of the default portion. */
  portionG: number;
}

const sourceIdSchema = Joi.string()
  .pattern(/^\d{5}$/)
  .allow('');

const rowSchema = Joi.object<EverydayFoodRow>({
  englishName: Joi.string(),
  japaneseName: Joi.string(),
  aliases: Joi.string().allow(''),
  usdaId: sourceIdSchema,
  mextId: sourceIdSchema,
  portionKind: Joi.valid(...Object.keys(PORTION_KINDS)),
  portionG: Joi.number().integer().positive(),
}).options({ presence: 'required' });

export function readEverydayFoodRows(): EverydayFoodRow[] {
  const text = readFileSync(join(__dirname, 'everyday-foods.csv'), 'utf8');
  const { data } = Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true });
  return data.map((row) => Joi.attempt(row, rowSchema));
}

/** Takes each food's nutrition from MEXT, or else from USDA. A food that neither has is left out. */
export function buildEverydayFoods(sources: Record<CatalogSource, Map<string, SourceFood>>): EverydayFood[] {
  return readEverydayFoodRows().flatMap((row) => {
    const mextFood = sources.mext.get(row.mextId);
    const sourceFood = mextFood ?? sources.usda.get(row.usdaId);
    if (!sourceFood) return [];
    return {
      names: { en: row.englishName, ja: row.japaneseName },
      aliases: row.aliases.split(';').filter((alias) => alias !== ''),
      source: mextFood ? 'mext' : 'usda',
      nutritionPer100G: sourceFood.nutritionPer100G,
      portions: {
        en: listPortions(row.portionKind, row.portionG, 'en'),
        ja: listPortions(row.portionKind, row.portionG, 'ja'),
      },
      defaultAmountG: row.portionG,
    };
  });
}
