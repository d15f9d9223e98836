import Joi from 'joi';
import { truncateName } from '../../domain/limits';
import type { Nutrition } from '../../domain/nutrition';
import { AMOUNT_LIMITS, REFERENCE_AMOUNT_G } from '../../domain/portions';
import { roundTo } from '../../domain/rounding';
import { convertSodiumToSaltG } from '../../domain/salt';
import { normalizeSearchText } from '../../domain/search-text';
import type { Language } from '../../domain/settings';
import type { ProductLookupResult } from '../../services/product-database';

interface ProductFields {
  product_name: string;
  product_name_en: string;
  product_name_ja: string;
  brands: string;
  serving_quantity: number | null;
  product_quantity: number | null;
  nutriments: Record<string, number | null>;
}

const KJ_PER_KCAL = 4.184;
/** Pure fat has 9 kcal a gram. The margin allows for rounding on labels. */
const MAX_KCAL_PER_GRAM = 9.5;

// Volunteers enter the data, so a malformed field counts as missing and the rest is still used.
const textSchema = Joi.string().replace(/\s+/g, ' ').trim().failover('').default('');
const massSchema = Joi.number()
  .min(AMOUNT_LIMITS.grams.min)
  .max(AMOUNT_LIMITS.grams.max)
  .precision(AMOUNT_LIMITS.grams.fractionDigits)
  .failover(null)
  .default(null);

const FIELD_SCHEMAS = {
  product_name: textSchema,
  product_name_en: textSchema,
  product_name_ja: textSchema,
  brands: textSchema,
  serving_quantity: massSchema,
  product_quantity: massSchema,
  nutriments: Joi.object().pattern(Joi.string(), Joi.number().min(0).failover(null)).failover({}).default({}),
};

export const PRODUCT_FIELD_NAMES = Object.keys(FIELD_SCHEMAS);

const responseSchema = Joi.object<{ product: ProductFields }>({
  product: Joi.object(FIELD_SCHEMAS).required(),
}).options({ stripUnknown: true });

function buildName(product: ProductFields, language: Language): string {
  const name =
    product[`product_name_${language}`] ||
    product.product_name ||
    product.product_name_en ||
    product.product_name_ja;
  const [brand = ''] = product.brands.split(',');
  return truncateName(
    normalizeSearchText(name).includes(normalizeSearchText(brand)) ? name : `${brand} ${name}`,
  );
}

/** Reads the values for `basis`. A value that `massG` of any food could not have counts as missing. */
function readNutrition(
  nutriments: ProductFields['nutriments'],
  basis: '100g' | 'serving',
  massG: number,
): Nutrition | null {
  function readValue(nutrient: string, maxValue: number): number | null {
    const value = nutriments[`${nutrient}_${basis}`] ?? null;
    return value !== null && value <= maxValue ? value : null;
  }

  const maxKcal = massG * MAX_KCAL_PER_GRAM;
  // The nutrient named `energy` is always in kJ.
  const energyKj =
    readValue('energy-kj', maxKcal * KJ_PER_KCAL) ?? readValue('energy', maxKcal * KJ_PER_KCAL);
  const kcal =
    readValue('energy-kcal', maxKcal) ?? (energyKj === null ? null : roundTo(energyKj / KJ_PER_KCAL, 1));
  if (kcal === null) return null;
  const sodiumG = readValue('sodium', massG);
  return {
    kcal,
    proteinG: readValue('proteins', massG),
    fatG: readValue('fat', massG),
    carbG: readValue('carbohydrates', massG),
    saltG: readValue('salt', massG) ?? (sodiumG === null ? null : convertSodiumToSaltG(sodiumG)),
  };
}

/** Prefers the values per 100 g, which scale to any amount, to those per serving. */
export function parseProductResponse(body: unknown, language: Language): ProductLookupResult {
  const result = responseSchema.required().validate(body);
  if (result.error) return { status: 'failed', reason: 'unavailable' };
  const { nutriments, serving_quantity: servingG, product_quantity: packageG } = result.value.product;
  const name = buildName(result.value.product, language);
  const nutritionPer100G = readNutrition(nutriments, '100g', REFERENCE_AMOUNT_G);
  const nutrition =
    nutritionPer100G ?? readNutrition(nutriments, 'serving', servingG ?? AMOUNT_LIMITS.grams.max);
  if (!nutrition) return { status: 'incomplete', name };
  const food = { name, amountG: nutritionPer100G ? REFERENCE_AMOUNT_G : servingG, ...nutrition };
  return { status: 'found', product: { food, servingG, packageG } };
}
