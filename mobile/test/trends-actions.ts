import { fireEvent, screen } from '@testing-library/react-native';
import type { ScenarioContext } from '../dev/scenarios/scenario';
import { listCardConfigs, saveCardConfigs } from '../src/database/card-configs';
import type { CardConfig, CardId } from '../src/domain/card-configs';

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
