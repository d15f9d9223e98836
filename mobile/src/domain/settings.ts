import type { MealTimes } from './meal-slots';
import type { HeightUnit, WeightUnit } from './units';

export type Language = 'en' | 'ja';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', 'en', 'ja'] as const;

export interface Settings {
  mealTimes: MealTimes;
  areRemindersEnabled: boolean;
  appearance: (typeof APPEARANCES)[number];
  language: (typeof LANGUAGE_SETTINGS)[number];
  weightUnit: WeightUnit;
  heightUnit: HeightUnit;
  isStepsEnabled: boolean;
  isSleepEnabled: boolean;
  isWaterEnabled: boolean;
  hasAiConsent: boolean;
  isCrashReportingEnabled: boolean;
  /** When a backup file was last created, in epoch milliseconds. */
  lastBackupAt: number | null;
}

export const DEFAULT_SETTINGS: Settings = {
  mealTimes: { breakfast: 7 * 60 + 30, lunch: 12 * 60, dinner: 19 * 60 },
  areRemindersEnabled: true,
  appearance: 'system',
  language: 'system',
  weightUnit: 'kg',
  heightUnit: 'cm',
  isStepsEnabled: true,
  isSleepEnabled: true,
  isWaterEnabled: true,
  hasAiConsent: false,
  isCrashReportingEnabled: true,
  lastBackupAt: null,
};

export function resolveLanguage(
  { language }: Pick<Settings, 'language'>,
  deviceLanguage: Language,
): Language {
  return language === 'system' ? deviceLanguage : language;
}
