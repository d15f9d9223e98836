import { act, screen, waitFor } from '@testing-library/react-native';
import { PLUS_ENTITLEMENT, setUpAccount } from '../../../dev/scenarios/account-set-ups';
import { combineSetUps, createVisibleCardsSetUp } from '../../../dev/scenarios/analysis-set-ups';
import { buildMealEntry } from '../../../dev/seeds/builders';
import { renderApp } from '../../../test/render-app';
import { inspectChart, openTab } from '../../../test/trends-actions';
import { fillField, pressButton, selectOption } from '../../../test/user-actions';
import { listCardConfigs } from '../../database/card-configs';
import type { CardConfig } from '../../domain/card-configs';

const meals = [
  buildMealEntry({ localDate: '2027-01-04', kcal: 3200 }),
  buildMealEntry({ localDate: '2027-01-05', kcal: 1000 }),
  buildMealEntry({ localDate: '2027-01-11', kcal: 1800 }),
];

/** Plus expires at 16:00 today. */
async function openIntakeCard(config: Partial<CardConfig> = {}) {
  const entitlement = { ...PLUS_ENTITLEMENT, expiresAt: new Date('2027-01-14T16:00').getTime() };
  const app = await renderApp({
    records: { meals },
    setUp: combineSetUps(createVisibleCardsSetUp(['intake'], config), (context) =>
      setUpAccount(context, { entitlement }),
    ),
  });
  await openTab('Trends');
  return app;
}

async function shareIntakeCard() {
  await pressButton('Eaten options');
  await pressButton('Share as an image');
  await pressButton('Share image');
}

describe('overlays', () => {
  it('includes the six days before the period in the moving average', async () => {
    await openIntakeCard();

    await pressButton('Eaten options');
    await selectOption('7-day average');
    await pressButton('Done');

    await screen.findByText('7-day average');
    expect(await inspectChart(/^Eaten chart/, 0)).toContain('7-day average: 1,400 kcal');
  });

  it('averages the chosen range', async () => {
    await openIntakeCard({
      overlay: 'rangeAverage',
      rangeStartDate: '2027-01-01',
      rangeEndDate: '2027-01-13',
    });

    await pressButton('Eaten options');
    await fillField('To', '2027-01-10T00:00');
    await pressButton('Done');

    expect(await screen.findByText('Average of Jan 1 – 10: 2,100 kcal')).toBeOnTheScreen();
  });

  it('returns to the basic view when Plus lapses', async () => {
    const { services } = await openIntakeCard({ overlay: 'movingAverage' });
    await screen.findByText('7-day average');

    await act(() => services.clock.setNow(new Date('2027-01-14T16:01')));

    await waitFor(() => expect(screen.queryByText('7-day average')).not.toBeOnTheScreen());
  });

  it('keeps the stored overlay when Plus lapses', async () => {
    const { services, database } = await openIntakeCard({ overlay: 'movingAverage' });

    await act(() => services.clock.setNow(new Date('2027-01-14T16:01')));

    expect(listCardConfigs(database)).toContainEqual(
      expect.objectContaining({ cardId: 'intake', overlay: 'movingAverage' }),
    );
  });
});

describe('sharing', () => {
  it('opens the share sheet with a PNG that is named after the period', async () => {
    const { services } = await openIntakeCard();

    await shareIntakeCard();

    expect(services.fileSharer.sharedFiles).toMatchObject([
      { fileName: 'calorie-balance-week-2027-01-11.png', mimeType: 'image/png' },
    ]);
  });

  it('adds the period and the app name to the image', async () => {
    await openIntakeCard();

    await pressButton('Eaten options');
    await pressButton('Share as an image');

    expect(await screen.findByText('Jan 11 – 17, 2027')).toBeOnTheScreen();
    expect(screen.getByText('Calorie Balance')).toBeOnTheScreen();
  });

  it('leaves the menu button out of the image', async () => {
    await openIntakeCard();

    await pressButton('Eaten options');
    await pressButton('Share as an image');

    expect(screen.queryByRole('button', { name: 'Eaten options' })).not.toBeOnTheScreen();
  });

  it('reports a failure to share', async () => {
    const { services } = await openIntakeCard();
    services.fileSharer.failNextShare();

    await shareIntakeCard();

    expect(await screen.findByText('Couldn’t share the image. Please try again.')).toBeOnTheScreen();
  });
});
