import { act, screen } from '@testing-library/react-native';
import { buildMealEntry } from '../../../dev/seeds/builders';
import { typeMeal } from '../../../test/entry-actions';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton, selectOption } from '../../../test/user-actions';
import { mealEntries } from '../../database/schema';

const DINNER_TIME = new Date('2027-01-14T19:00');

async function startApp() {
  const { database, services } = await renderApp({
    records: { meals: [buildMealEntry({ localDate: '2027-01-10', name: 'Soba' })] },
  });
  return {
    setNow: (now: Date) => act(() => services.clock.setNow(now)),
    getLastMeal: () => database.select().from(mealEntries).all().at(-1),
  };
}

it('logs at the time and in the slot of saving', async () => {
  const { setNow, getLastMeal } = await startApp();
  await typeMeal('Toast', '180');

  await setNow(DINNER_TIME);
  await pressButton('Save');

  expect(getLastMeal()).toMatchObject({ occurredAt: DINNER_TIME.getTime(), slot: 'dinner' });
});

it('follows the clock while the portion editor is open', async () => {
  const { setNow, getLastMeal } = await startApp();
  await pressButton('Add entry');
  await pressButton(/^Soba/);
  await pressButton('Other amount');
  await screen.findByText('Add another');

  await setNow(DINNER_TIME);
  await pressButton('Save');

  expect(getLastMeal()).toMatchObject({ occurredAt: DINNER_TIME.getTime() });
});

it('keeps a selected time', async () => {
  const { setNow } = await startApp();
  await pressButton('Add entry');
  await pressButton('Today, 15:20');
  await fillField('Time', '2027-01-14T07:00');
  await pressButton('Done');

  await setNow(DINNER_TIME);

  expect(screen.getByRole('button', { name: 'Today, 7:00' })).toBeOnTheScreen();
});

it('keeps a selected slot', async () => {
  const { setNow } = await startApp();
  await pressButton('Add entry');
  await pressButton('Snack');
  await selectOption('Lunch');

  await setNow(DINNER_TIME);

  expect(screen.getByRole('button', { name: 'Lunch' })).toBeOnTheScreen();
});

it('gives a meal of an earlier day the time of its selected slot', async () => {
  await startApp();
  await pressButton('Add entry');
  await pressButton('Today, 15:20');
  await pressButton('Yesterday');
  await pressButton('Done');

  await pressButton('Snack');
  await selectOption('Dinner');

  expect(screen.getByRole('button', { name: 'Yesterday, 19:00' })).toBeOnTheScreen();
});

it('closes without asking if only the clock has changed the form', async () => {
  const { setNow } = await startApp();
  await pressButton('Add entry');
  await setNow(DINNER_TIME);

  await pressButton('Close');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('still asks about typed text after the clock has advanced', async () => {
  const { setNow } = await startApp();
  await typeMeal('Toast', '180');
  await setNow(DINNER_TIME);

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
