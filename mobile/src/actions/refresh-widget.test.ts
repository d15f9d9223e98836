import { createFakeDatabaseFile } from '../../dev/fakes/fake-database-file';
import { buildMealEntry, TODAY } from '../../dev/seeds/builders';
import { buildDemoDay } from '../../dev/seeds/demo-day';
import { createHealthTestContext } from '../../test/health-test-context';
import { refreshWidget, refreshWidgetInBackground } from './refresh-widget';

it('stores only what the widget displays', async () => {
  const context = await createHealthTestContext(buildDemoDay('en'));

  refreshWidget(context);

  expect(context.homeWidget.getVisibleSnapshot()).toEqual({
    dateText: 'Thu, Jan 14',
    unitText: 'kcal',
    balanceLabel: 'Balance',
    balanceText: '−312',
    intakeLabel: 'Eaten',
    intakeText: '1,130',
    expenditureLabel: 'Burned',
    expenditureText: '1,442',
    remainingLabel: 'Left today',
    remainingText: '770',
    headline: '770 kcal left',
    footnote: 'Updated 15:20',
    intakeFraction: 1130 / 2200,
    restingFraction: 1010 / 2200,
    expenditureFraction: 1442 / 2200,
  });
});

it('shows the zero balance of Home before the first entry', async () => {
  const context = await createHealthTestContext();

  refreshWidget(context);

  expect(context.homeWidget.getVisibleSnapshot()).toMatchObject({
    balanceText: '0',
    expenditureFraction: 0,
    footnote: 'Log your first meal',
  });
});

it('states the excess over the goal', async () => {
  const context = await createHealthTestContext({ meals: [buildMealEntry({ kcal: 2500 })] });

  refreshWidget(context);

  expect(context.homeWidget.getVisibleSnapshot()).toMatchObject({
    headline: '500 kcal over',
    intakeFraction: 1,
  });
});

it.each([
  ['2027-01-14T23:59', '−312', '770 kcal left'],
  ['2027-01-15T00:00', '–', '1,900 kcal left'],
  ['2027-03-01T12:00', '–', '1,900 kcal left'],
])('at %s shows the balance %s and %s without the app running', async (dateTime, balanceText, headline) => {
  const context = await createHealthTestContext(buildDemoDay('en'));
  refreshWidget(context);

  context.clock.setNow(new Date(dateTime));

  expect(context.homeWidget.getVisibleSnapshot()).toMatchObject({ balanceText, headline });
});

it.each([
  [
    'moves to the new day',
    buildDemoDay('en'),
    '2027-01-15T00:20',
    { dateText: 'Fri, Jan 15', intakeText: '0' },
  ],
  ['advances an estimate', { meals: [buildMealEntry()] }, `${TODAY}T18:00`, { expenditureText: '1,598' }],
  ['keeps the time of measured energy', buildDemoDay('en'), `${TODAY}T18:00`, { footnote: 'Updated 15:20' }],
])('in the background %s', async (_, records, dateTime, expectedSnapshot) => {
  const context = await createHealthTestContext(records);
  refreshWidget(context);
  context.clock.setNow(new Date(dateTime));

  await refreshWidgetInBackground({
    ...context,
    databaseFile: createFakeDatabaseFile(() => context.database),
  });

  expect(context.homeWidget.getVisibleSnapshot()).toMatchObject(expectedSnapshot);
});
