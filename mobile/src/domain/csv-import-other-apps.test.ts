import { parseLines } from '../../test/parse-csv-lines';

describe('exports of other apps', () => {
  it('names a MyFitnessPal meal after its Meal cell', () => {
    const { meals } = parseLines(['Date,Meal,Calories', '2026-10-05,Lunch,612.0', '2026-10-05,Pre-run,95.0']);

    expect(meals).toMatchObject([
      { name: 'Lunch', slot: 'lunch', kcal: 612 },
      { name: 'Pre-run', slot: 'snack', kcal: 95 },
    ]);
  });

  it('reads MyFitnessPal exercise', () => {
    const result = parseLines([
      'Date,Exercise,Type,Exercise Calories,Exercise Minutes',
      '2026-10-05,Rowing,Cardio,310,35',
    ]);

    expect(result).toMatchObject({
      meals: [],
      exercises: [{ name: 'Rowing', kcal: 310, durationMinutes: 35 }],
    });
  });

  it('reads a Cronometer serving with Carbs, not Net Carbs', () => {
    const { meals } = parseLines([
      'Day,Time,Group,Food Name,Amount,Energy (kcal),Net Carbs (g),Carbs (g)',
      '2026-10-05,1:15 PM,Lunch,"Lentils, boiled",120.00 g,139.20,14.7,24.2',
    ]);

    expect(meals).toMatchObject([
      {
        name: 'Lentils, boiled',
        amountG: 120,
        kcal: 139,
        carbG: 24.2,
        occurredAt: Date.parse('2026-10-05T13:15+09:00'),
      },
    ]);
  });

  it('reads the negative energy of Cronometer exercise as positive', () => {
    const { exercises } = parseLines([
      'Day,Exercise,Minutes,Calories Burned',
      '2026-10-05,Hiking,90.00,-512.40',
    ]);

    expect(exercises).toMatchObject([{ name: 'Hiking', durationMinutes: 90, kcal: 512 }]);
  });

  it('reads only the weights among Cronometer biometrics', () => {
    const { weights } = parseLines([
      'Day,Group,Metric,Unit,Amount',
      '2026-10-05,,Weight,kg,61.3',
      '2026-10-05,,Heart Rate,bpm,58',
    ]);

    expect(weights).toMatchObject([{ weightKg: 61.3 }]);
  });

  it('reads a weight whose metric names its source', () => {
    const { weights } = parseLines(['Day,Metric,Unit,Amount', '2026-10-05,Weight (Apple Health),kg,61.3']);

    expect(weights).toMatchObject([{ weightKg: 61.3 }]);
  });

  it('separates food from exercise in a Lose It! log', () => {
    const result = parseLines([
      'Date,Name,Type,Quantity,Units,Calories,Deleted,Sodium (mg)',
      '10/25/2026,Burrito,Dinner,1,Each,"1,020",0,n/a',
      '10/25/2026,Walking,Exercise,40,minutes,-150,0,n/a',
    ]);

    expect(result).toMatchObject({
      meals: [{ name: 'Burrito', localDate: '2026-10-25', kcal: 1020, amountG: null, saltG: null }],
      exercises: [{ name: 'Walking', durationMinutes: 40, kcal: 150 }],
    });
  });

  it('reads a MacroFactor food log, taking the slot from the time', () => {
    const { meals } = parseLines([
      'Date,Time,Food Name,Serving Size,Serving Qty,Serving Weight (g),Calories (kcal),Fat (g),Carbs (g),Protein (g)',
      '2026-10-05,18:40,Tofu,block,0.5,300,110,6.5,2.3,10.5',
    ]);

    expect(meals).toMatchObject([
      { name: 'Tofu', slot: 'dinner', amountG: null, kcal: 110, fatG: 6.5, carbG: 2.3, proteinG: 10.5 },
    ]);
  });

  it('converts the fat mass of Withings to a percentage', () => {
    const { weights } = parseLines([
      'Date,"Weight (kg)","Fat mass (kg)"',
      '"2026-10-05 06:50:00",80.00,20.00',
    ]);

    expect(weights).toMatchObject([{ weightKg: 80, bodyFatPercent: 25 }]);
  });

  it('reads no meal from the basal metabolism of Omron', () => {
    const result = parseLines([
      '\uFEFF"測定日","体重(kg)","体脂肪(%)","基礎代謝(kcal)"',
      '"2026/10/05 06:10","52.60","24.8","1180"',
    ]);

    expect(result).toMatchObject({ meals: [], weights: [{ weightKg: 52.6, bodyFatPercent: 24.8 }] });
  });
});
