import { sql } from 'drizzle-orm';
import type { TFunction } from 'i18next';
import { buildExerciseEntry, buildMealEntry, TODAY } from '../seeds/builders';
import { getDemoExercise, getDemoFood, type DemoFoodId } from '../seeds/demo-menu';
import { seedRecords } from '../seeds/seed-records';
import type { ScenarioContext, ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemo, setUpDemoDay, setUpExtremeValues, setUpNewUser } from './set-ups';

function setUpManualDay({ database, language }: ScenarioContext): void {
  seedRecords(database, {
    meals: [
      buildMealEntry({ time: '07:30', slot: 'breakfast', ...getDemoFood('toast', language) }),
      buildMealEntry({ name: getDemoFood('riceBowl', language).name }),
    ],
    exercises: [buildExerciseEntry(getDemoExercise('jogging', language))],
  });
}

/** The manual day at 20:30, after dinner. */
function setUpEvening(context: ScenarioContext, dinnerFoodIds: DemoFoodId[]): void {
  const { services, database, language } = context;
  setUpManualDay(context);
  seedRecords(database, {
    meals: dinnerFoodIds.map((foodId) =>
      buildMealEntry({ time: '19:10', slot: 'dinner', ...getDemoFood(foodId, language) }),
    ),
  });
  services.clock.setNow(new Date(`${TODAY}T20:30`));
}

function listAddEntrySteps(t: TFunction, kind: 'meal' | 'exercise' | 'weight' = 'meal'): ScenarioStep[] {
  return [{ press: t('entry.addTitle') }, { press: t(`common.entryKinds.${kind}`) }];
}

function listTypedMealSteps(t: TFunction, name: string, kcalText: string): ScenarioStep[] {
  return [
    ...listAddEntrySteps(t),
    { fill: t('fields.name'), text: name },
    { fill: t('fields.numbers.mealKcal.label'), text: kcalText },
  ];
}

export const LOGGING_SCENARIOS: ScenariosByName = {
  demo: { setUp: setUpDemo },
  'home-metrics': { setUp: setUpDemo, listSteps: (t) => [{ scrollTo: t('common.metrics.steps') }] },
  'home-metrics-extreme': {
    setUp: setUpExtremeValues,
    listSteps: (t) => [{ scrollTo: t('common.metrics.steps') }],
  },
  'home-first-run': { setUp: setUpNewUser },
  'home-estimated': { setUp: setUpManualDay },
  'home-after-dinner': { setUp: (context) => setUpEvening(context, ['salmon']) },
  'home-over-goal': { setUp: (context) => setUpEvening(context, ['curry', 'hotPot']) },
  'home-extreme': { setUp: setUpExtremeValues },
  'home-balance-sheet': { setUp: setUpDemoDay, listSteps: (t) => [{ press: t('home.balance') }] },
  'add-meal': { setUp: setUpDemo, listSteps: (t) => listAddEntrySteps(t) },
  'add-meal-first': { setUp: setUpNewUser, listSteps: (t) => listAddEntrySteps(t) },
  'add-meal-extreme': { setUp: setUpExtremeValues, listSteps: (t) => listAddEntrySteps(t) },
  'add-meal-invalid': {
    setUp: setUpDemoDay,
    listSteps: (t) => [...listTypedMealSteps(t, '', '6500'), { press: t('common.save') }],
  },
  'add-meal-slot': {
    setUp: setUpDemoDay,
    listSteps: (t) => [...listAddEntrySteps(t), { press: t('common.slots.snack') }],
  },
  'add-meal-future-time': {
    setUp: setUpDemoDay,
    listSteps: (t) => [
      ...listAddEntrySteps(t),
      { press: t('common.today') },
      { fill: t('entry.time'), text: '21:00' },
    ],
  },
  'add-meal-discard': {
    setUp: setUpDemoDay,
    listSteps: (t, language) => [
      ...listTypedMealSteps(t, getDemoFood('curry', language).name, '680'),
      { press: t('common.close') },
    ],
  },
  'add-meal-save-failed': {
    setUp(context) {
      setUpDemoDay(context);
      context.database.run(
        sql`CREATE TRIGGER fail_insert BEFORE INSERT ON meal_entries BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
      );
    },
    listSteps: (t, language) => [
      ...listTypedMealSteps(t, getDemoFood('curry', language).name, '680'),
      { press: t('common.save') },
    ],
  },
  'add-exercise': { setUp: setUpDemoDay, listSteps: (t) => listAddEntrySteps(t, 'exercise') },
  'add-weight': { setUp: setUpDemo, listSteps: (t) => listAddEntrySteps(t, 'weight') },
  'add-weight-invalid': {
    setUp: setUpDemo,
    listSteps: (t) => [
      ...listAddEntrySteps(t, 'weight'),
      { fill: t('fields.numbers.weight.label'), text: '500' },
      { press: t('common.save') },
    ],
  },
  timeline: { setUp: setUpDemo, listSteps: (t) => [{ press: t('common.tabs.timeline') }] },
  'timeline-empty': { setUp: setUpNewUser, listSteps: (t) => [{ press: t('common.tabs.timeline') }] },
  'timeline-extreme': { setUp: setUpExtremeValues, listSteps: (t) => [{ press: t('common.tabs.timeline') }] },
  'timeline-calendar': {
    setUp: setUpDemo,
    listSteps: (t) => [{ press: t('common.tabs.timeline') }, { press: t('timeline.openCalendar') }],
  },
  'timeline-undo': {
    setUp: setUpDemoDay,
    listSteps: (t, language) => [
      { press: t('common.tabs.timeline') },
      ...listTypedMealSteps(t, getDemoFood('banana', language).name, '93'),
      { press: t('common.save') },
    ],
  },
  'edit-meal': {
    setUp: setUpDemoDay,
    listSteps: (t, language) => [
      { press: t('common.tabs.timeline') },
      { press: getDemoFood('riceBowl', language).name },
    ],
  },
  'edit-meal-with-others': {
    setUp: setUpDemoDay,
    listSteps: (t, language) => [
      { press: t('common.tabs.timeline') },
      { press: getDemoFood('latte', language).name },
    ],
  },
  'delete-meal': {
    setUp: setUpDemoDay,
    listSteps: (t, language) => [
      { press: t('common.tabs.timeline') },
      { press: getDemoFood('riceBowl', language).name },
      { press: t('common.delete') },
    ],
  },
  'render-error': {
    logsError: true,
    setUp(context) {
      setUpNewUser(context);
      context.database.run(sql`DELETE FROM goal_history`);
    },
  },
};
