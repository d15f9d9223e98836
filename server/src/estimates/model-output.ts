import {
  CONFIDENCE_LEVELS,
  MAX_EXERCISE_KCAL,
  mealEstimateSchema,
  type Confidence,
  type ExerciseEstimate,
  type ExerciseEstimateRequest,
  type MealEstimate,
} from '@calorie-balance/contracts/estimates';
import { round } from 'es-toolkit';
import Joi from 'joi';
import { ApiError } from '../http/api-error';
import { calculateActiveKcal } from './active-energy';

/** The app's limit for an entry name, in code points. */
export const MAX_MEAL_NAME_LENGTH = 60;

type JsonSchema = Record<string, unknown>;

/** Strict structured output requires an object at the root, and every property to be required. */
function buildOutputJsonSchema(estimateProperties: Record<string, JsonSchema>): JsonSchema {
  const buildObjectSchema = (properties: Record<string, JsonSchema>): JsonSchema => ({
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  });
  const confidence = { type: 'string', enum: CONFIDENCE_LEVELS };
  return buildObjectSchema({
    estimate: { anyOf: [buildObjectSchema({ ...estimateProperties, confidence }), { type: 'null' }] },
  });
}

export const MEAL_JSON_SCHEMA = buildOutputJsonSchema({
  name: { type: 'string' },
  proteinG: { type: 'number' },
  fatG: { type: 'number' },
  carbG: { type: 'number' },
  saltG: { type: 'number' },
  kcal: { type: 'integer' },
});

export const EXERCISE_JSON_SCHEMA = buildOutputJsonSchema({ met: { type: 'number' } });

const mealOutputSchema = Joi.object<{ estimate: MealEstimate | null }>({
  estimate: mealEstimateSchema.keys({ name: Joi.string().trim().required() }).allow(null).required(),
});

const exerciseOutputSchema = Joi.object<{ estimate: { met: number; confidence: Confidence } | null }>({
  estimate: Joi.object({
    met: Joi.number().min(1).max(25).required(),
    confidence: Joi.valid(...CONFIDENCE_LEVELS).required(),
  })
    .allow(null)
    .required(),
});

function parseOutput<Output>(outputText: string, schema: Joi.ObjectSchema<Output>): Output {
  try {
    return Joi.attempt(JSON.parse(outputText), schema);
  } catch (error) {
    throw new ApiError('estimate_failed', 'The model output is not a valid estimate', { cause: error });
  }
}

export function truncateMealName(name: string): string {
  return [...name.trim()].slice(0, MAX_MEAL_NAME_LENGTH).join('');
}

export function parseMealOutput(outputText: string): MealEstimate {
  const { estimate } = parseOutput(outputText, mealOutputSchema);
  if (!estimate) throw new ApiError('no_food_found', 'The model found no food or drink in the input');
  return {
    ...estimate,
    name: truncateMealName(estimate.name),
    proteinG: round(estimate.proteinG, 1),
    fatG: round(estimate.fatG, 1),
    carbG: round(estimate.carbG, 1),
    saltG: round(estimate.saltG, 1),
  };
}

export function parseExerciseOutput(outputText: string, request: ExerciseEstimateRequest): ExerciseEstimate {
  const { estimate } = parseOutput(outputText, exerciseOutputSchema);
  if (!estimate) throw new ApiError('estimate_failed', 'The model found no physical activity in body.name');
  const kcal = calculateActiveKcal(estimate.met, request);
  if (kcal > MAX_EXERCISE_KCAL) {
    throw new ApiError('estimate_failed', `The estimate exceeds ${MAX_EXERCISE_KCAL} kcal`);
  }
  return { kcal, confidence: estimate.confidence };
}
