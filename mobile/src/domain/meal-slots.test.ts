import { listOpenSlots, suggestMealSlot } from './meal-slots';

const MEAL_TIMES = { breakfast: 7.5 * 60, lunch: 12 * 60, dinner: 19 * 60 };

it.each([
  [2, 'snack'],
  [7, 'breakfast'],
  [11, 'lunch'],
  [15.5, 'snack'],
  [19, 'dinner'],
  [23, 'snack'],
])('suggests at hour %d the slot %s', (hour, expectedSlot) => {
  expect(suggestMealSlot(MEAL_TIMES, hour * 60)).toBe(expectedSlot);
});

it.each([
  [9 * 60 + 44, ['breakfast', 'lunch', 'dinner']],
  [9 * 60 + 45, ['lunch', 'dinner']],
  [15 * 60 + 30, ['dinner']],
  [23 * 60 + 59, ['dinner']],
])('without meals, at minute %i leaves open %j', (minuteOfDay, expectedSlots) => {
  expect(listOpenSlots(MEAL_TIMES, [], minuteOfDay)).toEqual(expectedSlots);
});

it('closes the earlier slots when a later slot is logged', () => {
  expect(listOpenSlots(MEAL_TIMES, ['lunch'], 9 * 60)).toEqual(['dinner']);
});

it('treats a dinner at 00:15 as the first meal of the calendar day', () => {
  expect(listOpenSlots({ ...MEAL_TIMES, dinner: 15 }, ['dinner'], 60)).toEqual(['breakfast', 'lunch']);
});
