import { screen } from '@testing-library/react-native';
import { buildWeightEntry } from '../../../dev/seeds/builders';
import { renderApp } from '../../../test/render-app';
import { pressButton, selectOption } from '../../../test/user-actions';

it('charts the weights of the last 30 days', async () => {
  const weights = [
    buildWeightEntry({ localDate: '2026-12-15', weightKg: 75 }),
    buildWeightEntry({ localDate: '2026-12-16', weightKg: 70.2 }),
    buildWeightEntry({ localDate: '2027-01-13', weightKg: 68.6 }),
  ];
  await renderApp({ records: { weights } });

  await pressButton('Add entry');
  await selectOption('Weight');

  expect(
    await screen.findByRole('adjustable', { name: /Lowest 68.6 kg, highest 70.2 kg/ }),
  ).toBeOnTheScreen();
});
