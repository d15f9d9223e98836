import { act, screen } from '@testing-library/react-native';
import { buildHealthDay, buildMealEntry } from '../../../dev/seeds/builders';
import { seedRecords } from '../../../dev/seeds/seed-records';
import { renderAppWithAi } from '../../../test/ai-actions';
import { addMeal } from '../../../test/entry-actions';
import { pressButton, selectOption } from '../../../test/user-actions';

const SUMMARY_TEXT = 'Your balance averaged −200 kcal a day';

async function openWeeklyReport() {
  const app = await renderAppWithAi({
    setUpRecords: ({ database }) =>
      seedRecords(database, {
        meals: [buildMealEntry({ localDate: '2027-01-13', kcal: 1800 }), buildMealEntry()],
        healthDays: [buildHealthDay({ localDate: '2027-01-13', restingKcal: 1600, activeKcal: 400 })],
      }),
  });
  await pressButton('Reports');
  await selectOption('Weekly');
  return app;
}

it('summarizes the report on request', async () => {
  await openWeeklyReport();

  await pressButton('Summarize with AI');

  expect(await screen.findByText(SUMMARY_TEXT)).toBeOnTheScreen();
});

it('keeps the summary as the time advances', async () => {
  const { services } = await openWeeklyReport();
  await pressButton('Summarize with AI');
  await screen.findByText(SUMMARY_TEXT);

  await act(() => services.clock.setNow(new Date('2027-01-14T16:20')));

  expect(screen.getByText(SUMMARY_TEXT)).toBeOnTheScreen();
});

it('offers a new summary once the records change', async () => {
  await openWeeklyReport();
  await pressButton('Summarize with AI');
  await screen.findByText(SUMMARY_TEXT);

  await addMeal('Banana', '93');

  expect(await screen.findByRole('button', { name: 'Summarize again' })).toBeOnTheScreen();
});

it('keeps the outdated summary visible', async () => {
  await openWeeklyReport();
  await pressButton('Summarize with AI');
  await screen.findByText(SUMMARY_TEXT);

  await addMeal('Banana', '93');

  await screen.findByText('Your records have changed since then.');
  expect(screen.getByText(SUMMARY_TEXT)).toBeOnTheScreen();
});

it('attaches the report to a question through "Ask about this"', async () => {
  const { services } = await openWeeklyReport();
  await pressButton('Ask about this');

  await pressButton('What went well?');

  await screen.findByText(SUMMARY_TEXT);
  expect(services.aiClient.sentRequests).toMatchObject([
    { report: { periodSize: 'week', startDate: '2027-01-11', endDate: '2027-01-17' } },
  ]);
});
