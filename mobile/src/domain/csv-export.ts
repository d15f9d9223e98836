import Papa from 'papaparse';
import { FORMULA_PATTERN } from './csv/formula-escape';
import type { DailySummary } from './daily-summary';
import type { ExerciseEntry, MealEntry, WeightEntry } from './entries';
import type { EntryTime } from './entry-time';
import { MS_PER_MINUTE } from './local-date';
import type { MealSlot } from './meal-slots';
import type { Nutrient } from './nutrition';
import { roundTo } from './rounding';
import type { Language } from './settings';

/** The headings belong to the file format, so they are here and not in the text catalogs. */
interface ExportColumn<Row> extends Record<Language, string> {
  getValue: (row: Row, language: Language) => string | number | boolean | null;
}

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

const SLOT_LABELS: Record<MealSlot, Record<Language, string>> = {
  breakfast: { en: 'Breakfast', ja: '朝食' },
  lunch: { en: 'Lunch', ja: '昼食' },
  dinner: { en: 'Dinner', ja: '夕食' },
  snack: { en: 'Snack', ja: '間食' },
};

function formatClockTime({ occurredAt, utcOffsetMinutes }: EntryTime): string {
  return new Date(occurredAt + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(11, 19);
}

function formatUtcOffset({ utcOffsetMinutes }: EntryTime): string {
  const hoursAndMinutes = new Date(Math.abs(utcOffsetMinutes) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

function getNutrientTotal({ isLogged, meals }: DailySummary, nutrient: Nutrient): number | null {
  const { grams } = meals[nutrient];
  return isLogged && grams !== null ? roundTo(grams, 2) : null;
}

const TIME_COLUMNS: ExportColumn<EntryTime>[] = [
  { en: 'Date', ja: '日付', getValue: (entry) => entry.localDate },
  { en: 'Time', ja: '時刻', getValue: formatClockTime },
  { en: 'Time zone', ja: 'タイムゾーン', getValue: formatUtcOffset },
];

export const MEAL_COLUMNS: ExportColumn<MealEntry>[] = [
  ...TIME_COLUMNS,
  { en: 'Meal', ja: '食事区分', getValue: (meal, language) => SLOT_LABELS[meal.slot][language] },
  { en: 'Food name', ja: '食品名', getValue: (meal) => meal.name },
  { en: 'Amount (g)', ja: '量 (g)', getValue: (meal) => meal.amountG },
  { en: 'Calories (kcal)', ja: 'カロリー (kcal)', getValue: (meal) => meal.kcal },
  { en: 'Protein (g)', ja: 'たんぱく質 (g)', getValue: (meal) => meal.proteinG },
  { en: 'Fat (g)', ja: '脂質 (g)', getValue: (meal) => meal.fatG },
  { en: 'Carbs (g)', ja: '炭水化物 (g)', getValue: (meal) => meal.carbG },
  { en: 'Salt (g)', ja: '食塩相当量 (g)', getValue: (meal) => meal.saltG },
  { en: 'AI comment', ja: 'AIへのコメント', getValue: (meal) => meal.aiComment },
];

export const EXERCISE_COLUMNS: ExportColumn<ExerciseEntry>[] = [
  ...TIME_COLUMNS,
  { en: 'Exercise', ja: '運動名', getValue: (exercise) => exercise.name },
  { en: 'Duration (min)', ja: '運動時間 (分)', getValue: (exercise) => exercise.durationMinutes },
  { en: 'Calories burned (kcal)', ja: '消費カロリー (kcal)', getValue: (exercise) => exercise.kcal },
  { en: 'Not recorded by phone or watch', ja: '端末で未計測', getValue: (exercise) => exercise.isUntracked },
];

export const WEIGHT_COLUMNS: ExportColumn<WeightEntry>[] = [
  ...TIME_COLUMNS,
  { en: 'Weight (kg)', ja: '体重 (kg)', getValue: (weight) => weight.weightKg },
  { en: 'Body fat (%)', ja: '体脂肪率 (%)', getValue: (weight) => weight.bodyFatPercent },
];

/** The importer recognizes no energy or weight heading here, so totals cannot be imported as entries. */
export const DAILY_TOTAL_COLUMNS: ExportColumn<DailySummary>[] = [
  { en: 'Date', ja: '日付', getValue: (day) => day.localDate },
  {
    en: 'Total eaten (kcal)',
    ja: '摂取合計 (kcal)',
    getValue: (day) => (day.isLogged ? day.intakeKcal : null),
  },
  { en: 'Total burned (kcal)', ja: '消費合計 (kcal)', getValue: (day) => day.expenditureKcal },
  { en: 'Balance (kcal)', ja: '収支 (kcal)', getValue: (day) => (day.isLogged ? day.balanceKcal : null) },
  { en: 'Resting (kcal)', ja: '安静時 (kcal)', getValue: (day) => day.resting.kcal },
  { en: 'Resting is estimated', ja: '安静時は推定値', getValue: (day) => day.resting.source !== 'health' },
  { en: 'Active (kcal)', ja: '活動 (kcal)', getValue: (day) => day.activeKcal },
  { en: 'Protein (g)', ja: 'たんぱく質 (g)', getValue: (day) => getNutrientTotal(day, 'protein') },
  { en: 'Fat (g)', ja: '脂質 (g)', getValue: (day) => getNutrientTotal(day, 'fat') },
  { en: 'Carbs (g)', ja: '炭水化物 (g)', getValue: (day) => getNutrientTotal(day, 'carb') },
  { en: 'Salt (g)', ja: '食塩相当量 (g)', getValue: (day) => getNutrientTotal(day, 'salt') },
  { en: 'First weight (kg)', ja: '最初の体重 (kg)', getValue: (day) => day.weightKg },
  { en: 'Body fat (%)', ja: '体脂肪率 (%)', getValue: (day) => day.bodyFatPercent },
  { en: 'Steps', ja: '歩数', getValue: (day) => day.stepCount },
  { en: 'Sleep (min)', ja: '睡眠 (分)', getValue: (day) => day.sleepMinutes },
  { en: 'Water (ml)', ja: '水分 (ml)', getValue: (day) => day.waterMl },
];

export function formatCsv<Row>(rows: Row[], columns: ExportColumn<Row>[], language: Language): string {
  const fields = columns.map((column) => column[language]);
  const data = rows.map((row) => columns.map((column) => column.getValue(row, language)));
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
