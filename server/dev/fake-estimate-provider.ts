import {
  MAX_EXERCISE_KCAL,
  type MealEstimate,
  type MealEstimateRequest,
} from '@calorie-balance/contracts/estimates';
import { round } from 'es-toolkit';
import type { EstimateProvider } from '../src/ai/providers';
import { calculateActiveKcal } from '../src/estimates/active-energy';
import { truncateMealName } from '../src/estimates/model-output';
import { ApiError } from '../src/http/api-error';
import { describeBalance, describeWeight } from './fake-answer-text';
import { ACTIVITIES, DEFAULT_DISH, DISHES, FAKE_SOURCES, PORTION_FACTORS } from './fake-catalog';

const NON_FOOD_PATTERN = /\b(stapler|keyboard|shoe|not food)\b|ホチキス|キーボード|靴/i;
const MAX_PORTION_FACTOR = 4;
const DEFAULT_MET = 4;

function calculatePortionFactor(texts: string[]): number {
  const factors = texts.map((text) => PORTION_FACTORS.find(({ pattern }) => pattern.test(text))?.factor ?? 1);
  return Math.min(
    MAX_PORTION_FACTOR,
    factors.reduce((product, factor) => product * factor, 1),
  );
}

function buildMealEstimate({
  description = '',
  comments,
  language,
  photoBase64,
}: MealEstimateRequest): MealEstimate {
  const knownDish = DISHES.find(({ pattern }) => pattern.test(description));
  const [kcal, proteinG, fatG, carbG, saltG] = (knownDish ?? DEFAULT_DISH).nutrients;
  const factor = calculatePortionFactor([description, ...comments]);
  const fallbackConfidence = photoBase64 ? 'medium' : 'low';
  return {
    name: truncateMealName(description) || DEFAULT_DISH.name[language],
    kcal: Math.round(kcal * factor),
    proteinG: round(proteinG * factor, 1),
    fatG: round(fatG * factor, 1),
    carbG: round(carbG * factor, 1),
    saltG: round(saltG * factor, 1),
    confidence: knownDish ? 'high' : fallbackConfidence,
  };
}

export const fakeEstimateProvider: EstimateProvider = {
  async estimateMeal(request, { canSearchWeb }) {
    if (NON_FOOD_PATTERN.test(request.description ?? '')) {
      throw new ApiError('no_food_found', 'The fake provider found no food in the input');
    }
    const output = { estimate: buildMealEstimate(request), sources: canSearchWeb ? FAKE_SOURCES : [] };
    return { output, hasSearchedWeb: canSearchWeb };
  },

  async estimateExercise(request) {
    const activity = ACTIVITIES.find(({ pattern }) => pattern.test(request.name));
    const kcal = Math.min(MAX_EXERCISE_KCAL, calculateActiveKcal(activity?.met ?? DEFAULT_MET, request));
    return { output: { estimate: { kcal, confidence: activity ? 'medium' : 'low' } }, hasSearchedWeb: false };
  },

  async generateReport({ report, language }) {
    const text = `${describeBalance(report, language)}\n\n${describeWeight(report, language)}`;
    return { output: { text, sources: [] }, hasSearchedWeb: false };
  },
};
