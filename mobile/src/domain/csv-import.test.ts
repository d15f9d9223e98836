import { NOW } from '../../dev/seeds/builders';
import { parseLines } from '../../test/parse-csv-lines';
import { parseImportFile } from './csv-import';
import { getEntryMinuteOfDay } from './entry-time';

describe('own spreadsheets', () => {
  it('reads a meal, an exercise and a weight from one row', () => {
    const result = parseLines([
      '日付,体重（kg）,メニュー,摂取カロリー,運動,時間（分）,消費カロリー',
      '2026/10/5,60.1,カレー,760,水泳,30,240',
    ]);

    expect(result).toMatchObject({
      meals: [{ name: 'カレー', kcal: 760 }],
      exercises: [{ name: '水泳', durationMinutes: 30, kcal: 240 }],
      weights: [{ weightKg: 60.1 }],
    });
  });

  it('reads era dates without asking for the date order', () => {
    const result = parseLines(['日付,体重（kg）', '平成２５年１月５日,62.0', 'R8.10.5,60.1']);

    expect(result).toMatchObject({ weights: [{ localDate: '2013-01-05' }, { localDate: '2026-10-05' }] });
  });

  it('keeps the meal of a row whose weight is 0', () => {
    const result = parseLines(['Date,Calories,Weight (kg)', '2026-10-05,2100,0']);

    expect(result).toMatchObject({ meals: [{ kcal: 2100 }], weights: [] });
  });

  it('reads plain Calories beside a duration as exercise', () => {
    const result = parseLines(['Date,Name,Minutes,Calories', '2026-10-05,Yoga,45,130']);

    expect(result).toMatchObject({ meals: [], exercises: [{ name: 'Yoga', kcal: 130 }] });
  });

  it('reads no meal from an exercise row without a duration', () => {
    const result = parseLines(['Date,Name,Minutes,Calories', '2026-10-05,Yoga,,130']);

    expect(result).toMatchObject({ meals: [], skippedRows: [{ reason: 'missingDuration' }] });
  });

  it('reads no body weight from the Weight of a portion', () => {
    const result = parseLines(['Date,Food,Weight,Calories', '2026-10-05,Rice,150,234']);

    expect(result).toMatchObject({ status: 'parsed', weights: [] });
  });

  it.each([
    ['Sodium (mg)', '800', { saltG: 2.03 }],
    ['Salt', '1.5 g', { saltG: 1.5 }],
    ['protein_g', '１２．５', { proteinG: 12.5 }],
    ['Fat', '0', { fatG: 0 }],
    ['Fat', '1.2E-02', { fatG: 0.012 }],
    ['Food', 'Tea\0\0', { name: 'Tea' }],
    ['Fat', '-', { fatG: null }],
  ])('reads %s = %j', (heading, cell, expected) => {
    const { meals } = parseLines([`Date,Calories,${heading}`, `2026-10-05,300,${cell}`]);

    expect(meals).toMatchObject([expected]);
  });

  it('takes units from a row below the headings', () => {
    const { meals } = parseLines(['Date,Energy,Sodium', ',(kJ),g', '2026-10-05,2092,0.8']);

    expect(meals).toMatchObject([{ kcal: 500, saltG: 2.03 }]);
  });

  it('converts kJ to kcal', () => {
    expect(parseLines(['Date,Energy (kJ)', '2026-10-05,2092']).meals).toMatchObject([{ kcal: 500 }]);
  });

  it.each([
    ['45', 45],
    ['1.5 h', 90],
    ['1:15', 75],
    ['00:29:40', 30],
  ])('reads the duration %s as %i minutes', (cell, durationMinutes) => {
    const { exercises } = parseLines(['Date,Exercise,Duration,Calories', `2026-10-05,Run,${cell},300`]);

    expect(exercises).toMatchObject([{ durationMinutes }]);
  });

  it('shortens a name to 60 code points', () => {
    const { meals } = parseLines(['Date,Food,Calories', `2026-10-05,${'𩸽'.repeat(61)},200`]);

    expect(meals).toMatchObject([{ name: '𩸽'.repeat(60) }]);
  });
});

describe('spellings of one file', () => {
  it.each([
    ['commas', 'Date,Food,Calories,Fat\n2026-10-25,Stew,1140,30.5'],
    ['tabs and upper case', 'DATE\tFOOD\tCALORIES\tFAT\n2026-10-25\tStew\t1140\t30.5'],
    ['semicolons and decimal commas', 'Date;Food;Calories;Fat\n25.10.2026;Stew;1.140;30,5'],
    ['a space as thousands separator', 'Date|Food|Calories|Fat\n25 Oct 2026|Stew|1 140,0|30,5'],
    [
      'a title and empty rows',
      'My diary; autumn\n\nDate,Food,Calories,Fat\n,,,\n10/25/26,Stew,"1,140",30.5\n\n',
    ],
    ['mixed line endings', 'sep=;\r\nDate;Food;Calories;Fat\n2026/10/25;Stew;1140;30.5\r\n'],
    [
      'padded cells in another order',
      'Fat, Calories, Food, Date\n30.5 , 1140 kcal, Stew , 2026年10月25日(日)',
    ],
  ])('reads %s', (_, text) => {
    const { meals } = parseImportFile(text, { now: NOW });

    expect(meals).toMatchObject([{ localDate: '2026-10-25', name: 'Stew', kcal: 1140, fatG: 30.5 }]);
  });

  it('reads three digits after the file’s decimal mark as decimals', () => {
    const { meals } = parseLines(['Date;Calories;Fat', '2026-10-25;151,625;2,5']);

    expect(meals).toMatchObject([{ kcal: 152 }]);
  });
});

describe('times', () => {
  it('gives a row without a time its slot’s meal time, or noon', () => {
    const mealTimes = { breakfast: 360, lunch: 780, dinner: 1200 };

    const { meals } = parseLines(['Date,Meal,Calories', '2026-10-05,Dinner,700', '2026-10-05,Snacks,90'], {
      mealTimes,
    });

    expect(meals.map(getEntryMinuteOfDay)).toEqual([1200, 720]);
  });

  it('gives the current time to a row of today whose meal time is still to come', () => {
    const { meals } = parseLines(['Date,Meal,Calories', '2027-01-14,Dinner,700']);

    expect(meals).toMatchObject([{ occurredAt: NOW.getTime() }]);
  });

  it('keeps the date and offset of a time with a UTC offset', () => {
    const { weights } = parseLines(['Date,Weight (kg)', '2026-10-05T22:00:00-05:00,70']);

    expect(weights).toMatchObject([
      { localDate: '2026-10-05', utcOffsetMinutes: -300, occurredAt: Date.parse('2026-10-06T03:00Z') },
    ]);
  });

  it('places a UTC timestamp in the phone’s zone', () => {
    const { weights } = parseLines(['Date,Weight (kg)', '2026-10-05T22:00:00.000Z,70']);

    expect(weights).toMatchObject([{ localDate: '2026-10-06', utcOffsetMinutes: 540 }]);
  });
});
