import { fillField, pressButton, selectOption } from './user-actions';

export async function typeMeal(name: string, kcalText: string) {
  await pressButton('Add entry');
  await fillField('Name', name);
  await fillField('Calories', kcalText);
}

export async function addMeal(name: string, kcalText: string) {
  await typeMeal(name, kcalText);
  await pressButton('Save');
}

export async function openEntrySegment(segmentName: 'Meal' | 'Exercise' | 'Weight') {
  await pressButton('Add entry');
  await selectOption(segmentName);
}
