import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';
import { pressButton } from './user-actions';

/** The tab navigator sets state 32 ms after a switch, which must happen inside `act`. */
const TAB_TRANSITION_MS = 50;

export async function openTab(name: 'Trends' | 'Reports') {
  await pressButton(name);
  await act(() => delay(TAB_TRANSITION_MS));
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
