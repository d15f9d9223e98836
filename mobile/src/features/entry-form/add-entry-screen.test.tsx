import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { Keyboard } from 'react-native';
import { buildExerciseEntry, buildMealEntry } from '../../../dev/seeds/builders';
import { addMeal, openEntrySegment, typeMeal } from '../../../test/entry-actions';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton, selectOption } from '../../../test/user-actions';
import { mealEntries, savedMeals, weightEntries } from '../../database/schema';

const YESTERDAYS_TOAST = { meals: [buildMealEntry({ localDate: '2027-01-13', name: 'Toast', kcal: 180 })] };

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Meal', 'Name', 'a'.repeat(61), 'Enter a name of 1 to 60 characters'],
  ['Meal', 'Calories', '5001', 'Enter calories from 0 to 5,000 kcal'],
  ['Exercise', 'Calories burned', '3001', 'Enter calories from 0 to 3,000 kcal'],
  ['Exercise', 'Duration', '601', 'Enter a duration from 1 to 600 min'],
  ['Weight', 'Body fat (optional)', '71', 'Enter body fat from 2 to 70 %'],
] as const)('names the range of %s field "%s"', async (segmentName, label, text, expectedMessage) => {
  await renderApp();
  await openEntrySegment(segmentName);

  await fillField(label, text);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('rejects a future time', async () => {
  const { database } = await renderApp();
  await typeMeal('Toast', '180');

  await pressButton('Today, 15:20');
  await fillField('Time', '2027-01-14T18:00');
  await pressButton('Done');
  await pressButton('Save');

  expect(screen.getByText('Choose a time that isn’t in the future')).toBeOnTheScreen();
  expect(database.select().from(mealEntries).all()).toEqual([]);
});

it('changes the slot with the time', async () => {
  await renderApp();
  await pressButton('Add entry');

  await pressButton('Today, 15:20');
  await fillField('Time', '2027-01-14T07:00');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Breakfast' })).toBeOnTheScreen();
});

it('makes one entry from a double tap on Save', async () => {
  const { database } = await renderApp();
  await typeMeal('Toast', '180');
  const { onClick } = screen.getByRole('button', { name: 'Save' }).props;

  await act(() => Promise.all([onClick({}), onClick({})]));

  expect(database.select().from(mealEntries).all()).toHaveLength(1);
});

it('keeps the form after a failed write, so that Save can be tried again', async () => {
  const { database } = await renderApp();
  database.run(sql`PRAGMA query_only = ON`);
  await addMeal('Toast', '180');
  await screen.findByText(/^Couldn’t save/);
  database.run(sql`PRAGMA query_only = OFF`);

  await pressButton('Save');

  expect(await screen.findByText('Toast added')).toBeOnTheScreen();
});

it('asks before closing a changed form', async () => {
  await renderApp();
  await typeMeal('Toast', '180');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('ignores invalid text in the segments that are not shown', async () => {
  const { database } = await renderApp();
  await addMeal('Toast', '9999');

  await selectOption('Weight');
  await fillField('Weight', '68,4');
  await pressButton('Save');

  expect(database.select().from(weightEntries).all()).toMatchObject([{ weightKg: 68.4 }]);
});

it('returns to a typed meal after a weight is saved', async () => {
  await renderApp();
  await typeMeal('Toast', '180');
  await selectOption('Weight');
  await fillField('Weight', '68.4');

  await pressButton('Save');

  expect(await screen.findByLabelText('Calories')).toHaveDisplayValue('180');
});

it('closes once the input of every segment is saved', async () => {
  await renderApp();
  await typeMeal('Toast', '180');
  await selectOption('Weight');
  await fillField('Weight', '68.4');
  await pressButton('Save');
  await screen.findByLabelText('Calories');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Eaten 180,/ })).toBeOnTheScreen();
});

it('dismisses the keyboard when the time sheet opens', async () => {
  await renderApp();
  await typeMeal('Toast', '180');
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Today, 15:20');

  expect(dismissSpy).toHaveBeenCalled();
});

it('reopens 151 lb as 151.0', async () => {
  await renderApp({ records: { settings: { weightUnit: 'lb' } } });
  await openEntrySegment('Weight');
  await fillField('Weight', '151');
  await pressButton('Save');

  await pressButton('Timeline');
  await pressButton(/^Weight/);

  expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('151.0');
});

it('fills the form from a suggestion', async () => {
  await renderApp({ records: YESTERDAYS_TOAST });
  await pressButton('Add entry');

  await pressButton(/^Toast/);

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('180');
});

it('clears the fields that an exercise suggestion filled', async () => {
  await renderApp({ records: { exercises: [buildExerciseEntry({ name: 'Running' })] } });
  await openEntrySegment('Exercise');
  await pressButton(/^Running/);

  await pressButton('Clear and choose another');

  expect(screen.getByLabelText('Duration')).toHaveDisplayValue('');
});

it('logs a suggestion at once through its plus button', async () => {
  await renderApp({ records: YESTERDAYS_TOAST });
  await pressButton('Add entry');
  await fillField('Name', 'toa');

  await pressButton('Log Toast');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /Eaten 180,/ })).toBeOnTheScreen();
});

it('removes an added entry through Undo', async () => {
  const { database } = await renderApp();
  await addMeal('Toast', '180');

  await pressButton('Undo');

  await waitFor(() => expect(database.select().from(mealEntries).all()).toEqual([]));
});

it('saves the typed meal as an item', async () => {
  const { database } = await renderApp();
  await typeMeal('Toast', '180');

  await fireEvent.press(screen.getByRole('button', { name: 'Save as item' }));

  expect(database.select().from(savedMeals).all()).toMatchObject([{ name: 'Toast', kcal: 180 }]);
});
