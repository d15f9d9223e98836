import { randomLcg, randomNormal } from 'd3-random';
import { sumBy } from 'es-toolkit/math';
import type { MealEntry } from '../../src/domain/entries';
import { addDays, getTrailingRange, listDates, type LocalDate } from '../../src/domain/local-date';
import type { MealSlot } from '../../src/domain/meal-slots';
import { roundTo } from '../../src/domain/rounding';
import type { Language } from '../../src/domain/settings';
import { KCAL_PER_KG } from '../../src/domain/units';
import { buildExerciseEntry, buildHealthDay, buildMealEntry, buildWeightEntry, TODAY } from './builders';
import { getDemoExercise, getDemoFood, type DemoExerciseId, type DemoFoodId } from './demo-menu';
import type { SeedRecords } from './seed-records';

type History = Required<Pick<SeedRecords, 'meals' | 'exercises' | 'weights' | 'healthDays'>>;
type MenuChoice = [slot: MealSlot, time: string, foodIds: [DemoFoodId, ...DemoFoodId[]]];

const RANDOM_SEED = 670;
const HISTORY_DAY_COUNT = 457;
const FINAL_WEIGHT_KG = 68.5;
const PLATEAU_RANGE = { startDate: addDays(TODAY, -200), endDate: addDays(TODAY, -110) };
/** Eaten but not logged, so that the logged balance overstates the weight loss, as real logs do. */
const UNLOGGED_KCAL = 100;

const EVERYDAY_CHOICES: MenuChoice[] = [
  ['breakfast', '07:30', ['nattoRice', 'nattoRice', 'toast', 'granola']],
  ['breakfast', '07:45', ['latte']],
  ['lunch', '12:15', ['riceBowl', 'soba', 'bento', 'sandwich']],
  ['snack', '15:40', ['banana', 'almonds', 'dorayaki']],
];
const HOME_DINNER_CHOICES: MenuChoice[] = [
  ['dinner', '19:05', ['salmon', 'salmon', 'hotPot', 'curry', 'pasta']],
  ['dinner', '19:05', ['misoSoup', 'misoSoup', 'salad']],
];
const RESTAURANT_CHOICES: MenuChoice[] = [
  ['dinner', '19:30', ['pizza', 'yakiniku', 'ramen']],
  ['dinner', '19:30', ['beer', 'salad']],
];

/** Generates the 15 months before `TODAY`, with weekends, gaps, noise and a plateau. Deterministic. */
export function generateDemoHistory(language: Language): History {
  const drawUniform = randomLcg(RANDOM_SEED);
  const drawNormal = randomNormal.source(drawUniform)();
  const drawAmount = (mean: number, deviation: number): number =>
    Math.round(Math.max(mean / 4, mean + deviation * drawNormal()));
  const drawOption = <T>(options: [T, ...T[]]): T =>
    options[Math.floor(drawUniform() * options.length)] ?? options[0];

  function generateMeals(localDate: LocalDate): MealEntry[] {
    const isFridayOrSaturday = new Date(localDate).getUTCDay() >= 5;
    const isPlateau = localDate >= PLATEAU_RANGE.startDate && localDate <= PLATEAU_RANGE.endDate;
    const restaurantProbability = (isFridayOrSaturday ? 0.55 : 0.03) + (isPlateau ? 0.33 : 0);
    const dinnerChoices = drawUniform() < restaurantProbability ? RESTAURANT_CHOICES : HOME_DINNER_CHOICES;
    return [...EVERYDAY_CHOICES, ...dinnerChoices].map(([slot, time, foodIds]) => {
      const source = drawOption<MealEntry['source']>(['manual', 'saved', 'saved', 'ai']);
      return buildMealEntry({ localDate, time, slot, source, ...getDemoFood(drawOption(foodIds), language) });
    });
  }

  const history: History = { meals: [], exercises: [], weights: [], healthDays: [] };
  let massKg = FINAL_WEIGHT_KG;
  let waterKg = 0;

  // Days are generated newest first, so that the weight ends at FINAL_WEIGHT_KG.
  for (const localDate of listDates(getTrailingRange(addDays(TODAY, -1), HISTORY_DAY_COUNT)).reverse()) {
    const meals = generateMeals(localDate);
    const exercise =
      drawUniform() < 0.35
        ? getDemoExercise(drawOption<DemoExerciseId>(['cycling', 'jogging', 'strength']), language)
        : null;
    const stepCount = drawAmount(8200, 2100);
    const restingKcal = drawAmount(1640 + 11 * (massKg - FINAL_WEIGHT_KG), 12);
    const activeKcal = Math.round(190 + stepCount * 0.04) + (exercise?.kcal ?? 0);
    massKg -= (sumBy(meals, (meal) => meal.kcal) + UNLOGGED_KCAL - restingKcal - activeKcal) / KCAL_PER_KG;
    waterKg = 0.6 * waterKg + 0.22 * drawNormal();

    history.healthDays.push(
      buildHealthDay({
        localDate,
        restingKcal,
        activeKcal,
        stepCount,
        sleepMinutes: drawAmount(415, 38),
        waterMl: 50 * drawAmount(37, 7),
      }),
    );
    if (drawUniform() > 0.06) history.meals.push(...meals);
    if (exercise) history.exercises.push(buildExerciseEntry({ localDate, time: '08:20', ...exercise }));
    if (drawUniform() > 0.22) {
      const bodyFatPercent = roundTo(21.3 + 0.5 * (massKg - FINAL_WEIGHT_KG) + 0.25 * drawNormal(), 1);
      history.weights.push(
        buildWeightEntry({
          localDate,
          time: '07:02',
          weightKg: roundTo(massKg + waterKg, 1),
          bodyFatPercent,
          source: 'health',
          healthSampleId: `weight-${localDate}`,
        }),
      );
    }
  }
  return history;
}
