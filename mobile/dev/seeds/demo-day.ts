import type { SavedItem } from '../../src/domain/saved-items';
import type { Language } from '../../src/domain/settings';
import {
  buildExerciseEntry,
  buildGoals,
  buildHealthDay,
  buildMealEntry,
  buildWeightEntry,
  TODAY,
} from './builders';
import { getDemoExercise, getDemoFood, type DemoFoodId } from './demo-menu';
import type { SeedRecords } from './seed-records';

/** The demo user's goals, saved items and records of `TODAY`. */
export function buildDemoDay(language: Language): SeedRecords {
  function buildSavedMeal(foodId: DemoFoodId, isFavorite: boolean): SavedItem {
    return { kind: 'meal', id: foodId, isFavorite, barcode: null, ...getDemoFood(foodId, language) };
  }

  return {
    goals: [
      buildGoals({
        effectiveDate: '2025-10-14',
        intakeKcal: 2100,
        balanceKcal: -150,
        targetWeightKg: 70,
        startWeightKg: 78,
      }),
      buildGoals({ effectiveDate: '2026-10-01', intakeKcal: 1900, targetWeightKg: 66, startWeightKg: 71 }),
    ],
    meals: [
      buildMealEntry({
        time: '07:30',
        slot: 'breakfast',
        source: 'saved',
        ...getDemoFood('nattoRice', language),
      }),
      buildMealEntry({ time: '07:45', slot: 'breakfast', ...getDemoFood('latte', language) }),
      buildMealEntry({ time: '12:15', slot: 'lunch', source: 'ai', ...getDemoFood('riceBowl', language) }),
    ],
    exercises: [buildExerciseEntry({ time: '08:20', ...getDemoExercise('cycling', language) })],
    weights: [
      buildWeightEntry({
        time: '07:02',
        weightKg: 68.4,
        bodyFatPercent: 21.3,
        source: 'health',
        healthSampleId: `weight-${TODAY}`,
      }),
    ],
    healthDays: [
      buildHealthDay({
        restingKcal: 1010,
        activeKcal: 432,
        stepCount: 7214,
        sleepMinutes: 408,
        waterMl: 1200,
      }),
    ],
    savedItems: [
      buildSavedMeal('salmon', true),
      buildSavedMeal('hotPot', true),
      buildSavedMeal('nattoRice', false),
      buildSavedMeal('misoSoup', false),
      { kind: 'exercise', id: 'jogging', isFavorite: true, ...getDemoExercise('jogging', language) },
    ],
  };
}
