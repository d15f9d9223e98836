import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../render-app';
import { openTab } from '../trends-actions';
import { performAccessibilityAction, pressButton } from '../user-actions';

function listCardTitles() {
  return screen
    .getAllByRole('heading', { name: /^(Balance|Weight|Sleep|Water)$/ })
    .map(({ props }) => props.children);
}

it('keeps Water hidden and Weight at the top after a relaunch', async () => {
  const { relaunchApp } = await renderApp();
  await openTab('Trends');
  await waitFor(() => expect(listCardTitles()).toEqual(['Balance', 'Weight', 'Sleep', 'Water']));

  await pressButton('Edit cards');
  // Testing Library finds Android's switch by its label, but not by its role.
  await fireEvent(await screen.findByLabelText('Water'), 'valueChange', false);
  await performAccessibilityAction('Reorder Weight', 'moveToTop');
  await pressButton('Done');
  await relaunchApp();
  await openTab('Trends');

  await waitFor(() => expect(listCardTitles()).toEqual(['Weight', 'Balance', 'Sleep']));
});
