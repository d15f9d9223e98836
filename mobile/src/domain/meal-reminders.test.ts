import { listMealReminders } from './meal-reminders';
import { DEFAULT_SETTINGS } from './settings';

const INPUT = {
  now: new Date('2027-01-14T06:00'),
  mealTimes: DEFAULT_SETTINGS.mealTimes,
  intakeGoalKcal: 2000,
  todayProgress: { remainingKcal: 2000, loggedSlots: [] },
};

function listBudgets(localDate: string, overrides: Partial<Parameters<typeof listMealReminders>[0]>) {
  return listMealReminders({ ...INPUT, ...overrides })
    .filter((reminder) => reminder.localDate === localDate)
    .map(({ slot, budgetKcal }) => [slot, budgetKcal]);
}

it('lists three reminders for each of 14 days', () => {
  expect(listMealReminders({ ...INPUT, now: new Date('2027-01-14T15:20') })).toHaveLength(42);
});

it('divides the remainder among the slots that are open at the trigger time', () => {
  const todayProgress = { remainingKcal: 1500, loggedSlots: ['breakfast'] as const };

  expect(listBudgets('2027-01-14', { todayProgress })).toEqual([
    ['lunch', 750],
    ['dinner', 1500],
  ]);
});

it('assumes no intake on later days', () => {
  const todayProgress = { remainingKcal: -200, loggedSlots: ['dinner'] as const };

  expect(listBudgets('2027-01-15', { todayProgress })).toEqual([
    ['breakfast', 600],
    ['lunch', 1000],
    ['dinner', 2000],
  ]);
});

it('triggers at 23:45 on the day before a meal at 00:15', () => {
  const reminders = listMealReminders({ ...INPUT, mealTimes: { ...INPUT.mealTimes, dinner: 15 } });

  expect(reminders.find(({ slot }) => slot === 'dinner')).toMatchObject({
    localDate: '2027-01-15',
    triggerAt: new Date('2027-01-14T23:45').getTime(),
  });
});

it('omits a reminder that would be due before it is scheduled', () => {
  const [firstReminder] = listMealReminders({ ...INPUT, now: new Date('2027-01-14T11:29:58') });

  expect(firstReminder).toMatchObject({ slot: 'dinner' });
});
