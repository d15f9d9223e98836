import { buildMealEntry } from '../../dev/seeds/builders';
import { addDays } from './local-date';
import { findUsualMeal, getRepeatSource } from './meal-repeats';

/** Builds one day for each list of names, starting on 2027-01-01. */
function buildHistory(...dailyNames: string[][]) {
  return dailyNames.flatMap((names, dayIndex) =>
    names.map((name) => buildMealEntry({ name, localDate: addDays('2027-01-01', dayIndex) })),
  );
}

it('finds the most frequent combination, whatever the order of its foods', () => {
  const history = buildHistory(['Toast', 'Tea'], ['Tea', 'Toast'], ['Toast']);

  expect(findUsualMeal(history)).toMatchObject([{ name: 'Tea' }, { name: 'Toast' }]);
});

it('returns the latest entries of the usual meal', () => {
  expect(findUsualMeal(buildHistory(['Toast'], ['Toast']))).toMatchObject([{ localDate: '2027-01-02' }]);
});

it('prefers the later of two equally frequent meals', () => {
  const history = buildHistory(['Toast'], ['Rice'], ['Toast'], ['Rice']);

  expect(findUsualMeal(history)).toMatchObject([{ name: 'Rice' }]);
});

it('finds no usual meal until one has been logged on two days', () => {
  expect(findUsualMeal(buildHistory(['Toast', 'Toast'], ['Rice']))).toBeNull();
});

it.each([
  ['ai', 'ai'],
  ['import', 'manual'],
])('gives a repeat of an entry with source %s the source %s', (source, expectedSource) => {
  expect(getRepeatSource(source)).toBe(expectedSource);
});
