import Joi from 'joi';
import { MINUTES_PER_DAY } from './local-date';
import { APPEARANCES, LANGUAGE_SETTINGS, type Settings } from './settings';
import { HEIGHT_UNITS, WEIGHT_UNITS } from './units';

const minuteOfDaySchema = Joi.number().integer().min(0).less(MINUTES_PER_DAY);

/** What a restored backup may hold for each setting. */
export const SETTING_SCHEMAS: Record<keyof Settings, Joi.Schema> = {
  mealTimes: Joi.object({
    breakfast: minuteOfDaySchema,
    lunch: minuteOfDaySchema,
    dinner: minuteOfDaySchema,
  }),
  areRemindersEnabled: Joi.boolean(),
  appearance: Joi.valid(...APPEARANCES),
  language: Joi.valid(...LANGUAGE_SETTINGS),
  weightUnit: Joi.valid(...WEIGHT_UNITS),
  heightUnit: Joi.valid(...HEIGHT_UNITS),
  isStepsEnabled: Joi.boolean(),
  isSleepEnabled: Joi.boolean(),
  isWaterEnabled: Joi.boolean(),
  hasAiConsent: Joi.boolean(),
  isCrashReportingEnabled: Joi.boolean(),
  lastBackupAt: Joi.number().allow(null),
};
