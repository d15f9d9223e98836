import { saveCardConfigs } from '../../src/database/card-configs';
import {
  buildDefaultCardConfig,
  CARD_IDS,
  type CardConfig,
  type CardId,
} from '../../src/domain/card-configs';
import { buildMealEntry } from '../seeds/builders';
import { getDemoFood } from '../seeds/demo-menu';
import { seedRecords } from '../seeds/seed-records';
import type { Scenario, ScenarioContext } from './scenario';

export type SetUp = NonNullable<Scenario['setUp']>;

export function combineSetUps(...setUps: SetUp[]): SetUp {
  return async (context) => {
    for (const setUp of setUps) await setUp(context);
  };
}

/** Returns a set-up that hides every Trends card except `cardIds`, and applies `overrides` to all cards. */
export function createVisibleCardsSetUp(
  cardIds: readonly CardId[],
  overrides: Partial<CardConfig> = {},
): SetUp {
  const configs = CARD_IDS.map((cardId) => ({
    ...buildDefaultCardConfig(cardId),
    ...overrides,
    isVisible: cardIds.includes(cardId),
  }));
  return ({ database }) => saveCardConfigs(database, configs);
}

/** One logged day on which a meal lacks nutrients, with steps switched off. */
export function setUpSparseWeek({ database, language }: ScenarioContext): void {
  const localDate = '2027-01-12';
  seedRecords(database, {
    settings: { isStepsEnabled: false },
    meals: [
      buildMealEntry({ localDate, ...getDemoFood('bento', language) }),
      buildMealEntry({ localDate, slot: 'dinner', name: getDemoFood('pizza', language).name, kcal: 1700 }),
    ],
  });
}
