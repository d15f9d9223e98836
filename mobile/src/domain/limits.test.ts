import { getWeightLimit, LIMITS, parseLimitedNumber, parseName, truncateName } from './limits';

it.each([
  ['mealKcal', '0', 0],
  ['mealKcal', '5000', 5000],
  ['mealKcal', '5001', null],
  ['mealKcal', '-1', null],
  ['mealKcal', '649.6', 650],
  ['exerciseKcal', '3000', 3000],
  ['exerciseKcal', '3001', null],
  ['weightKg', '19.9', null],
  ['weightKg', '300', 300],
  ['bodyFatPercent', '1.9', null],
  ['bodyFatPercent', '70', 70],
  ['durationMinutes', '0', null],
  ['durationMinutes', '600', 600],
  ['durationMinutes', '', null],
] as const)('limit %s turns "%s" into %s', (limitName, text, expectedValue) => {
  expect(parseLimitedNumber(text, LIMITS[limitName])).toBe(expectedValue);
});

it('keeps the limit in pounds inside the limit in kilograms', () => {
  expect(getWeightLimit('lb')).toMatchObject({ min: 44.1, max: 661.3 });
});

it('counts the length of a name in code points', () => {
  expect(parseName('𩸽'.repeat(60))).toBe('𩸽'.repeat(60));
});

it.each(['', ' 　', 'a'.repeat(61)])('rejects the name "%s"', (text) => {
  expect(parseName(text)).toBeNull();
});

it('truncates a name without splitting a surrogate pair', () => {
  expect(truncateName('𩸽'.repeat(61))).toBe('𩸽'.repeat(60));
});
