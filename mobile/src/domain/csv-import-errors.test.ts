import fc from 'fast-check';
import { NOW } from '../../dev/seeds/builders';
import { parseImportFile } from './csv-import';

const HEADER = 'Date,Time,Food,Calories,Weight (kg),Deleted';

it.each([
  ['missingDate', ',,Tea,5,,', 'Tea, 5'],
  ['invalidDate', '2026-02-30,,Tea,5,,', 'Date: 2026-02-30'],
  ['invalidTime', '2026-10-05,25:00,Tea,5,,', 'Time: 25:00'],
  ['futureDate', '2027-01-15,,Tea,5,,', 'Date: 2027-01-15'],
  ['futureDate', '2027-01-14,15:21,Tea,5,,', 'Date: 2027-01-14'],
  ['missingKcal', '2026-10-05,,Tea,,,', '2026-10-05, Tea'],
  ['missingValue', '2026-10-05,,,,,', '2026-10-05'],
  ['invalidNumber', '2026-10-05,,Tea,#DIV/0!,,', 'Calories: #DIV/0!'],
  ['invalidNumber', '2026-10-05,,,,11 st,', 'Weight (kg): 11 st'],
  ['outOfRange', '2026-10-05,,Tea,5001,,', 'Calories: 5001'],
  ['outOfRange', '2026-10-05,,Tea,-5,,', 'Calories: -5'],
  ['outOfRange', '2026-10-05,,,,500,', 'Weight (kg): 500'],
  ['invalidEncoding', '2026-10-05,,Caf\uFFFD,5,,', 'Food: Caf\uFFFD'],
  ['extraCells', '2026-10-05,,Tea,green,5,,0', '2026-10-05, Tea, green, 5, 0'],
  ['deleted', '2026-10-05,,Tea,5,,1', '2026-10-05, Tea, 5, 1'],
  ['total', '2026-10-05,,Total,1800,,', '2026-10-05, Total, 1800'],
  ['total', '合計,,,1800,,', '合計, 1800'],
])('skips with reason %s the row %s', (reason, row, excerpt) => {
  const result = parseImportFile(`${HEADER}\n${row}`, { now: NOW });

  expect(result).toEqual({
    status: 'parsed',
    meals: [],
    exercises: [],
    weights: [],
    skippedRows: [{ rowNumber: 2, reason, excerpt }],
  });
});

it('counts the title and empty rows in the number of a skipped row', () => {
  const { skippedRows } = parseImportFile(`Diary\n\n${HEADER}\n\n,,Tea,5,,`, { now: NOW });

  expect(skippedRows).toMatchObject([{ rowNumber: 5 }]);
});

it.each([
  ['noHeader', ''],
  ['noHeader', 'Date,Steps\n2026-10-05,8000'],
  ['noRows', `${HEADER}\n`],
  ['tooManyRows', `Date,kcal\n${'2026-10-05,5\n'.repeat(200_001)}`],
])('refuses a file with reason %s', (reason, text) => {
  expect(parseImportFile(text, { now: NOW })).toMatchObject({ status: 'failed', reason });
});

it('names the row of a quotation mark that is not closed', () => {
  const text = `${HEADER}\n2026-10-05,,Tea,5,,\n2026-10-05,,"Cake,300,,\n2026-10-06,,Tea,5,,`;

  expect(parseImportFile(text, { now: NOW })).toMatchObject({ reason: 'unbalancedQuotes', rowNumber: 3 });
});

it('returns a result for any text below a valid header', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), (cells) => {
      expect(parseImportFile(`${HEADER}\n2026-10-05,${cells.join(',')}`, { now: NOW }).status).toBeDefined();
    }),
  );
});
