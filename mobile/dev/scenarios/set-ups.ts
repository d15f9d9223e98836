import {
  buildExerciseEntry,
  buildGoals,
  buildHealthDay,
  buildMealEntry,
  buildWeightEntry,
  TODAY,
} from '../seeds/builders';
import { generateDemoActivity } from '../seeds/demo-activity';
import { buildDemoDay } from '../seeds/demo-day';
import { generateDemoHistory } from '../seeds/demo-history';
import { seedRecords } from '../seeds/seed-records';
import type { ScenarioContext } from './scenario';

const LONG_NAMES = {
  en: 'Slow-roasted pork shoulder with apple sauce and crisp onions',
  ja: '国産豚肩ロースのじっくり低温ローストと自家製りんごソース、カリカリ玉ねぎと季節の温野菜添え、雑穀ごはん大盛りと具だくさん汁',
};

/** The health store has a month of activity and this morning's weighing. */
export function setUpHealthRecords({ services: { healthStore, clock } }: ScenarioContext): void {
  const occurredAt = new Date(`${TODAY}T07:02`).getTime();
  healthStore.setRecords({
    ...generateDemoActivity(clock.getNow()),
    weight: [{ id: 'weight-sample', occurredAt, value: 68.4 }],
    bodyFat: [{ id: 'body-fat-sample', occurredAt, value: 21.3 }],
  });
}

/** An iPhone with health records, on which the app has not asked for any permission. */
export function setUpFirstLaunch(context: ScenarioContext): void {
  const { healthStore, notificationScheduler } = context.services;
  setUpHealthRecords(context);
  healthStore.setPlatform('healthKit');
  healthStore.resetPermissions();
  notificationScheduler.setPermission('requestable');
}

/** Onboarding is complete and nothing is logged. */
export function setUpNewUser({ database }: ScenarioContext): void {
  seedRecords(database);
}

/** One ordinary day without history. */
export function setUpDemoDay({ database, language }: ScenarioContext): void {
  seedRecords(database, buildDemoDay(language));
}

/** The ordinary day after 15 months of records. */
export function setUpDemo(context: ScenarioContext): void {
  setUpDemoDay(context);
  seedRecords(context.database, generateDemoHistory(context.language));
}

/** Names of 60 characters and totals of five digits, on today and the two days before. */
export function setUpExtremeValues({ database, language }: ScenarioContext): void {
  const name = LONG_NAMES[language].slice(0, 60);
  const food = { name, amountG: null, kcal: 5000, proteinG: 410, fatG: 380, carbG: 620, saltG: 42.5 };
  const dates = ['2027-01-12', '2027-01-13', '2027-01-14'];
  seedRecords(database, {
    goals: [buildGoals({ intakeKcal: 10_000, balanceKcal: 500, targetWeightKg: 150, stepCount: 25_000 })],
    settings: { weightUnit: 'lb', heightUnit: 'ftIn' },
    meals: dates.flatMap((localDate) =>
      ['11:00', '11:30', '12:00', '12:30', '13:00'].map((time) =>
        buildMealEntry({ localDate, time, ...food }),
      ),
    ),
    exercises: dates.map((localDate) =>
      buildExerciseEntry({ localDate, time: '06:00', name, durationMinutes: 600, kcal: 3000 }),
    ),
    weights: dates.map((localDate) =>
      buildWeightEntry({ localDate, time: '05:30', weightKg: 142.8, bodyFatPercent: 38.5 }),
    ),
    healthDays: dates.map((localDate) =>
      buildHealthDay({
        localDate,
        restingKcal: 2480,
        activeKcal: 10_250,
        stepCount: 68_420,
        sleepMinutes: 755,
        waterMl: 10_500,
      }),
    ),
    savedItems: [{ kind: 'meal', id: 'long-name', isFavorite: true, barcode: null, ...food }],
  });
}
