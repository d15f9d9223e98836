import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';
import type { ScenarioContext } from '../dev/scenarios/scenario';
import { listCardConfigs, saveCardConfigs } from '../src/database/card-configs';
import type { CardConfig, CardId } from '../src/domain/card-configs';
import { pressButton } from './user-actions';

/** The tab navigator sets state 32 ms after a switch, which must happen inside `act`. */
const TAB_TRANSITION_MS = 50;

export async function openTrends() {
  await pressButton('Trends');
  await act(() => delay(TAB_TRANSITION_MS));
}

/** Hides every other card, so that a query finds only this card's text. */
export function showOnlyCard(
  { database }: ScenarioContext,
  cardId: CardId,
  changes: Partial<CardConfig> = {},
) {
  saveCardConfigs(
    database,
    listCardConfigs(database).map((config) =>
      config.cardId === cardId ? { ...config, ...changes } : { ...config, isVisible: false },
    ),
  );
}

/** Steps through a chart as a screen reader does, and returns what is read for the item at `itemIndex`. */
export async function inspectChart(name: RegExp, itemIndex: number) {
  for (let index = 0; index <= itemIndex; index++) {
    await fireEvent(await screen.findByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
  return screen.getByRole('adjustable', { name }).props['aria-valuetext'];
}
