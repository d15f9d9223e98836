import type {
  ExerciseEstimate,
  ExerciseEstimateRequest,
  MealEstimate,
  MealEstimateRequest,
} from '@calorie-balance/contracts/estimates';
import { LIMITS } from '../../src/domain/limits';
import { roundTo } from '../../src/domain/rounding';

// The numbers in this file are plausible demo values, not a nutrition reference.
const PHOTO_DISH_NAMES = { en: 'Beef bowl with egg', ja: '牛丼（卵のせ）' };
const UNKNOWN_DISH = { kcal: 520, proteinG: 22, fatG: 18, carbG: 67, saltG: 2.2 };
const DISHES = [
  { pattern: /beef|gyudon|牛丼/i, kcal: 710, proteinG: 24, fatG: 27, carbG: 93, saltG: 2.7 },
  { pattern: /ramen|ラーメン/i, kcal: 560, proteinG: 23, fatG: 17, carbG: 79, saltG: 6.1 },
  { pattern: /curry|カレー/i, kcal: 760, proteinG: 19, fatG: 25, carbG: 115, saltG: 3.3 },
  { pattern: /salad|サラダ/i, kcal: 140, proteinG: 4, fatG: 9, carbG: 11, saltG: 0.9 },
  { pattern: /onigiri|rice ball|おにぎり/i, kcal: 180, proteinG: 4, fatG: 1, carbG: 39, saltG: 1.1 },
  { pattern: /\b(tea|water)\b|お茶/i, kcal: 0, proteinG: 0, fatG: 0, carbG: 0, saltG: 0 },
];
const COMMENT_EFFECTS = [
  { pattern: /large|extra|大盛/i, factor: 1.275 },
  { pattern: /small|少なめ/i, factor: 0.75 },
  { pattern: /half|半分/i, factor: 0.5 },
  { pattern: /\b(no|without)\b|なし|抜き/i, factor: 0.92 },
  { pattern: /\bwith\b|付き/i, factor: 1.06 },
];
const UNKNOWN_ACTIVITY_METS = 4;
const ACTIVITIES = [
  { pattern: /walk|ウォーキング|散歩/i, mets: 3.5 },
  { pattern: /run|jog|ランニング|ジョギング/i, mets: 8 },
  { pattern: /cycl|bike|自転車|サイクリング/i, mets: 6.8 },
  { pattern: /swim|水泳/i, mets: 6 },
  { pattern: /yoga|ヨガ/i, mets: 2.5 },
];

export function buildCannedMealEstimate({
  description,
  comments,
  language,
}: MealEstimateRequest): MealEstimate {
  const name = description ?? PHOTO_DISH_NAMES[language];
  const dish = DISHES.find(({ pattern }) => pattern.test(name));
  const { kcal, proteinG, fatG, carbG, saltG } = dish ?? UNKNOWN_DISH;
  const effects = COMMENT_EFFECTS.filter(({ pattern }) => comments.some((comment) => pattern.test(comment)));
  const factor = effects.reduce((product, effect) => product * effect.factor, 1);
  return {
    name,
    kcal: roundTo(kcal * factor, 0),
    proteinG: roundTo(proteinG * factor, 0),
    fatG: roundTo(fatG * factor, 0),
    carbG: roundTo(carbG * factor, 0),
    saltG: roundTo(saltG * factor, 1),
    confidence: dish ? 'medium' : 'low',
  };
}

export function buildCannedExerciseEstimate({
  name,
  durationMinutes,
  weightKg,
}: ExerciseEstimateRequest): ExerciseEstimate {
  const activity = ACTIVITIES.find(({ pattern }) => pattern.test(name));
  const activeMets = (activity?.mets ?? UNKNOWN_ACTIVITY_METS) - 1;
  const kcal = Math.round((activeMets * weightKg * durationMinutes) / 60);
  return { kcal: Math.min(kcal, LIMITS.exerciseKcal.max), confidence: activity ? 'medium' : 'low' };
}
