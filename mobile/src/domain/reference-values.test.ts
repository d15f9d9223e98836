import { judgeEnergyPercent, judgeSalt, judgeWeightPace } from './reference-values';

it.each([
  ['protein', 12.4, 'below'],
  ['protein', 12.6, 'within'],
  ['fat', 30.4, 'within'],
  ['fat', 31, 'above'],
  ['carb', 65, 'within'],
] as const)('judges %s at %d percent of energy as %s', (nutrient, percent, expectedVerdict) => {
  expect(judgeEnergyPercent(nutrient, percent)).toBe(expectedVerdict);
});

it.each([
  [7.4, 'male', 'within'],
  [7.5, 'male', 'above'],
  [7, 'female', 'above'],
] as const)('judges %d g of salt for a %s user as %s', (saltG, sex, expectedVerdict) => {
  expect(judgeSalt(saltG, sex)).toBe(expectedVerdict);
});

it.each([
  [-1, 'within'],
  [-1.1, 'fast'],
  [1.1, 'fast'],
])('judges a weekly weight change of %d percent as %s', (percentPerWeek, expectedVerdict) => {
  expect(judgeWeightPace(percentPerWeek)).toBe(expectedVerdict);
});
