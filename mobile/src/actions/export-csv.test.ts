import { omit } from 'es-toolkit/object';
import fc from 'fast-check';
import {
  buildExerciseEntry,
  buildHealthDay,
  buildMealEntry,
  buildWeightEntry,
  NOW,
} from '../../dev/seeds/builders';
import { createTestDatabase } from '../../test/test-database';
import { formatCsv, MEAL_COLUMNS } from '../domain/csv-export';
import { parseImportFile } from '../domain/csv-import';
import { parseName } from '../domain/limits';
import { exportCsv } from './export-csv';

const NEW_YORK_TIME = {
  occurredAt: Date.parse('2027-01-05T22:30:15-05:00'),
  utcOffsetMinutes: -300,
  localDate: '2027-01-05',
};
const RECORDS = {
  meals: [
    buildMealEntry({
      name: '牛丼 "大盛り", 卵',
      amountG: 1250.5,
      proteinG: 1.125,
      fatG: 0,
      aiComment: '- less rice\n+ egg',
    }),
    buildMealEntry({ ...NEW_YORK_TIME, name: 'Total', slot: 'snack', kcal: 0 }),
  ].reverse(),
  exercises: [
    buildExerciseEntry({ ...NEW_YORK_TIME, name: 'None', isUntracked: true }),
    buildExerciseEntry(),
  ],
  weights: [
    buildWeightEntry({ ...NEW_YORK_TIME, weightKg: 68.49244787 }),
    buildWeightEntry({ weightKg: 70.125, bodyFatPercent: 21.4 }),
  ],
};

it('writes a byte order mark and CRLF line ends, which Excel expects', async () => {
  const database = await createTestDatabase({
    weights: [buildWeightEntry({ time: '07:02', bodyFatPercent: 21.4 })],
  });

  expect(exportCsv(database, 'weights', 'ja', NOW)).toBe(
    '\uFEFF日付,時刻,タイムゾーン,体重 (kg),体脂肪率 (%)\r\n2027-01-14,07:02:00,UTC+09:00,70,21.4',
  );
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1'])(
  'keeps the name %s from running as a formula',
  async (name) => {
    const database = await createTestDatabase({ meals: [buildMealEntry({ name })] });

    expect(exportCsv(database, 'meals', 'en', NOW)).toContain(`,"'${name}",`);
  },
);

describe.each(['en', 'ja'] as const)('with headings in %s', (language) => {
  it.each(['meals', 'exercises', 'weights'] as const)('imports exported %s unchanged', async (kind) => {
    const database = await createTestDatabase(RECORDS);

    const result = parseImportFile(exportCsv(database, kind, language, NOW), { now: NOW });

    expect(result[kind]).toMatchObject(
      RECORDS[kind].map((entry) => omit(entry, ['id', 'source', 'healthSampleId'])),
    );
  });

  it('writes daily totals that cannot be imported as entries', async () => {
    const database = await createTestDatabase(RECORDS);

    const result = parseImportFile(exportCsv(database, 'dailyTotals', language, NOW), { now: NOW });

    expect(result).toMatchObject({ status: 'failed', reason: 'noHeader' });
  });
});

it('imports any exported name unchanged', () => {
  const nameArbitrary = fc
    .string({ unit: fc.constantFrom(...`'"=+-@,;|\t a1牛🍙ｱ`), minLength: 1 })
    .filter((name) => parseName(name) === name);

  fc.assert(
    fc.property(nameArbitrary, (name) => {
      const text = formatCsv([buildMealEntry({ name })], MEAL_COLUMNS, 'en');

      expect(parseImportFile(text, { now: NOW }).meals).toMatchObject([{ name }]);
    }),
  );
});

it('leaves intake and balance empty on a day without meals', async () => {
  const database = await createTestDatabase({
    meals: [buildMealEntry({ localDate: '2027-01-12' })],
    healthDays: ['2027-01-12', '2027-01-13'].map((localDate) =>
      buildHealthDay({ localDate, restingKcal: 1500, activeKcal: 400 }),
    ),
  });

  const lines = exportCsv(database, 'dailyTotals', 'en', NOW).split('\r\n');

  expect(lines.slice(1, 3)).toEqual([
    '2027-01-12,650,1900,-1250,1500,false,400,,,,,,,,,',
    '2027-01-13,,1900,,1500,false,400,,,,,,,,,',
  ]);
});
