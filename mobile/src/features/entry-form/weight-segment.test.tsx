import { act, screen } from '@testing-library/react-native';
import { buildMealEntry, buildWeightEntry, NOW } from '../../../dev/seeds/builders';
import { openEntrySegment } from '../../../test/entry-actions';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton, selectOption } from '../../../test/user-actions';

async function openWeightSegment() {
  const { services } = await renderApp({
    records: {
      meals: [buildMealEntry({ name: 'Toast' })],
      weights: [buildWeightEntry({ localDate: '2027-01-10', weightKg: 68.6 })],
    },
  });
  await openEntrySegment('Weight');

  async function syncWeight(weightKg: number) {
    services.healthStore.setRecords({
      weight: [{ id: 'sample', occurredAt: NOW.getTime() - 60_000, value: weightKg }],
    });
    await act(() => services.device.enterForeground());
    await screen.findByText(`Last: ${weightKg} kg`);
  }

  return { syncWeight };
}

it('starts at the last weight', async () => {
  await openWeightSegment();

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('68.6');
});

it('shows a newer weight that a sync delivers', async () => {
  const { syncWeight } = await openWeightSegment();

  await syncWeight(68.1);

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('68.1');
});

it('keeps a typed weight during a sync', async () => {
  const { syncWeight } = await openWeightSegment();
  await fillField('Weight', '69');

  await syncWeight(68.1);

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('69');
});

it('steps from the typed weight', async () => {
  await openWeightSegment();
  await fillField('Weight', '68.5');

  await pressButton('Increase Weight');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('68.6');
});

it('does not count the prefilled weight as unsaved input after a meal is saved', async () => {
  await openWeightSegment();
  await selectOption('Meal');
  await pressButton(/^Toast/);

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('does not count the prefilled weight as unsaved input after a quick add', async () => {
  await openWeightSegment();
  await selectOption('Meal');

  await pressButton('Log Toast');

  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
});
