import type { TFunction } from 'i18next';
import type { Language } from '../../src/domain/settings';
import { SAMPLE_BARCODES } from '../fakes/fake-product-database';
import { buildMealEntry, TODAY } from '../seeds/builders';
import { getDemoFood } from '../seeds/demo-menu';
import { seedRecords } from '../seeds/seed-records';
import { BARCODE_SCENARIOS } from './barcode-scenarios';
import type { ScenarioContext, ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemoDay, setUpExtremeValues } from './set-ups';

const FOOD_NAMES = {
  rice: { en: 'Rice, cooked', ja: 'ごはん' },
  mackerel: { en: 'Mackerel, grilled', ja: '焼きさば' },
};
const LONG_USDA_NAME = 'Beef, chuck, under blade center steak, boneless';

/** The demo day at dinner time, after two days with the same dinner. The camera will read a barcode. */
function setUpDinnerTime(context: ScenarioContext): void {
  const { services, database, language } = context;
  const foods = [getDemoFood('hotPot', language), getDemoFood('salad', language)];
  setUpDemoDay(context);
  seedRecords(database, {
    meals: ['2027-01-12', '2027-01-13'].flatMap((localDate) =>
      foods.map((food) => buildMealEntry({ localDate, time: '19:00', slot: 'dinner', ...food })),
    ),
  });
  services.barcodeScanner.presentBarcode(SAMPLE_BARCODES.granola);
  services.clock.setNow(new Date(`${TODAY}T19:05`));
}

function listSearchSteps(t: TFunction, query: string): ScenarioStep[] {
  return [{ press: t('entry.addTitle') }, { fill: t('fields.name'), text: query }];
}

function listPortionSteps(t: TFunction, name: string): ScenarioStep[] {
  return [...listSearchSteps(t, name), { press: name }, { waitFor: t('food.portion.addAnother') }];
}

function listPendingFoodSteps(t: TFunction, language: Language): ScenarioStep[] {
  return [...listPortionSteps(t, FOOD_NAMES.mackerel[language]), { press: t('food.portion.addAnother') }];
}

export const FOOD_SCENARIOS: ScenariosByName = {
  'home-usual-meal': { setUp: setUpDinnerTime },
  'add-meal-repeats': { setUp: setUpDinnerTime, listSteps: (t) => [{ press: t('entry.addTitle') }] },
  'add-meal-pending': { setUp: setUpDinnerTime, listSteps: listPendingFoodSteps },
  'add-meal-filled': {
    setUp: setUpDinnerTime,
    listSteps: (t, language) => [
      { press: t('entry.addTitle') },
      { press: getDemoFood('salmon', language).name },
      { press: t('food.portion.multiplier', { multiplier: 1.5 }) },
    ],
  },
  'calories-only': {
    setUp: setUpDinnerTime,
    listSteps: (t) => [
      { longPress: t('entry.addTitle') },
      { fill: t('fields.numbers.mealKcal.label'), text: '450' },
    ],
  },
  'food-search': {
    setUp: setUpDinnerTime,
    listSteps: (t, language) => [
      ...listSearchSteps(t, { en: 'rice', ja: 'ごはん' }[language]),
      { waitFor: FOOD_NAMES.rice[language] },
    ],
  },
  'food-search-empty': {
    setUp: setUpDinnerTime,
    listSteps: (t, language) => [
      ...listSearchSteps(t, { en: 'Office party buffet', ja: '歓迎会のコース' }[language]),
      { waitFor: t('food.search.noResults.title') },
    ],
  },
  'food-search-failed': {
    setUp(context) {
      setUpDinnerTime(context);
      context.services.foodCatalog.loadCatalog = () => Promise.reject(new Error('Simulated catalog failure'));
    },
    listSteps: (t) => [...listSearchSteps(t, 'egg'), { waitFor: t('food.search.failed.title') }],
  },
  portion: {
    setUp: setUpDinnerTime,
    listSteps: (t, language) => [
      ...listPendingFoodSteps(t, language),
      { fill: t('fields.name'), text: FOOD_NAMES.rice[language] },
      { press: FOOD_NAMES.rice[language] },
    ],
  },
  'portion-long-name': { setUp: setUpExtremeValues, listSteps: (t) => listPortionSteps(t, LONG_USDA_NAME) },
  'portion-too-large': {
    setUp: setUpDinnerTime,
    listSteps: (t, language) => [
      ...listPortionSteps(t, FOOD_NAMES.mackerel[language]),
      { fill: t('food.portion.amounts.grams.label'), text: '4800' },
      { press: t('common.save') },
    ],
  },
  'portion-saved-item': {
    setUp: setUpDinnerTime,
    listSteps: (t, language) => [
      { press: t('entry.addTitle') },
      { press: t('entry.logNow', { name: getDemoFood('misoSoup', language).name }) },
      { press: getDemoFood('salmon', language).name },
      { press: t('food.portion.otherAmount') },
      { waitFor: t('food.portion.addAnother') },
      { press: t('food.portion.multiplier', { multiplier: 1.5 }) },
    ],
  },
  'timeline-log-again': {
    setUp: setUpDemoDay,
    listSteps: (t) => [
      { press: t('common.tabs.timeline') },
      { press: t('timeline.logMealAgain', { slot: t('common.slots.breakfast') }) },
    ],
  },
  'food-sources': {
    setUp: setUpDemoDay,
    listSteps: (t) => [{ press: t('settings.title') }, { press: t('settings.rows.foodSources') }],
  },
  ...BARCODE_SCENARIOS,
};
