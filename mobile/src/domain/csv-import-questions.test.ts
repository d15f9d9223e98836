import { parseLines } from '../../test/parse-csv-lines';

describe('ambiguous files', () => {
  it('asks for the unit of a weight that has none', () => {
    const result = parseLines(['Date,Weight', '2026-10-05,160']);

    expect(result).toMatchObject({ status: 'needsWeightUnit', sampleText: '160', weights: [] });
  });

  it('converts weights by the answered unit', () => {
    const { weights } = parseLines(['Date,Weight', '2026-10-05,160'], { weightUnit: 'lb' });

    expect(weights[0].weightKg).toBeCloseTo(72.575, 3);
  });

  it('prefers the unit in the file to the answered unit', () => {
    const { weights } = parseLines(['Date,Weight', '2026-10-05,70 kg'], { weightUnit: 'lb' });

    expect(weights).toMatchObject([{ weightKg: 70 }]);
  });

  it('asks for the order of day and month', () => {
    const result = parseLines(['Date,Weight (kg)', '03/04/2026,70']);

    expect(result).toMatchObject({
      status: 'needsDateOrder',
      readings: [
        { dateOrder: 'monthFirst', localDate: '2026-03-04' },
        { dateOrder: 'dayFirst', localDate: '2026-04-03' },
      ],
    });
  });

  it('reads dates in the answered order', () => {
    const { weights } = parseLines(['Date,Weight (kg)', '03/04/2026,70'], { dateOrder: 'dayFirst' });

    expect(weights).toMatchObject([{ localDate: '2026-04-03' }]);
  });

  it('takes the order from another date in the file', () => {
    const { weights } = parseLines(['Date,Weight (kg)', '03/04/2026,70', '13/04/2026,70']);

    expect(weights).toMatchObject([{ localDate: '2026-04-03' }, { localDate: '2026-04-13' }]);
  });

  it('asks when the dates in the file contradict each other', () => {
    const result = parseLines(['Date,Weight (kg)', '13/04/2026,70', '04/14/2026,70', '03/04/2026,70']);

    expect(result.status).toBe('needsDateOrder');
  });

  it('offers year first for a two-digit year under a Japanese heading', () => {
    const result = parseLines(['日付,体重kg', '26/10/05,70']);

    expect(result).toMatchObject({ readings: [{ localDate: '2026-10-05' }, { localDate: '2005-10-26' }] });
  });
});
