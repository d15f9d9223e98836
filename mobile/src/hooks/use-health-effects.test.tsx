import { act, screen, waitFor } from '@testing-library/react-native';
import { TODAY } from '../../dev/seeds/builders';
import { addMeal } from '../../test/entry-actions';
import { buildHealthSample } from '../../test/health-test-context';
import { renderApp } from '../../test/render-app';
import { pressButton } from '../../test/user-actions';
import { healthSyncStates } from '../database/schema';

/** Launches with 300 ml of water in the health store, and waits for that sync. */
async function renderSyncedApp() {
  const app = await renderApp({
    setUp: ({ services }) => services.healthStore.setRecords({ water: [{ localDate: TODAY, value: 300 }] }),
  });
  await screen.findByText('300 ml');
  return app;
}

it('syncs when the app returns to the foreground', async () => {
  const { services } = await renderSyncedApp();
  services.healthStore.setRecords({ water: [{ localDate: TODAY, value: 550 }] });

  await act(async () => services.device.enterForeground());

  expect(await screen.findByText('550 ml')).toBeOnTheScreen();
});

it('syncs again after 15 minutes in the foreground', async () => {
  const { services } = await renderSyncedApp();
  services.healthStore.setRecords({ water: [{ localDate: TODAY, value: 550 }] });

  await act(async () => services.clock.setNow(new Date(`${TODAY}T15:35`)));

  expect(await screen.findByText('550 ml')).toBeOnTheScreen();
});

it('states the time of the resting energy on Home after its read has failed', async () => {
  const { services } = await renderSyncedApp();
  services.healthStore.failMetrics(['restingEnergy']);

  await act(async () => services.clock.setNow(new Date(`${TODAY}T21:00`)));

  expect(await screen.findByText('Resting energy synced: Today, 15:20')).toBeOnTheScreen();
});

it('syncs when Home is pulled down', async () => {
  const { services } = await renderSyncedApp();
  services.healthStore.setRecords({ weight: [buildHealthSample({ value: 68.4 })] });
  const [scrollView] = screen.container.queryAll(({ props }) => props.refreshControl !== undefined);

  await act(async () => void scrollView?.props.refreshControl.props.onRefresh());

  expect(await screen.findByText('68.4 kg')).toBeOnTheScreen();
});

it('syncs after a write that has emptied the sync states, as a restore does', async () => {
  const { services, database } = await renderSyncedApp();
  services.healthStore.setRecords({ water: [{ localDate: TODAY, value: 550 }] });
  database.delete(healthSyncStates).run();

  await addMeal('Rice bowl', '650');

  expect(await screen.findByText('550 ml')).toBeOnTheScreen();
});

it('updates the widget after a meal is saved', async () => {
  const { services } = await renderSyncedApp();

  await addMeal('Rice bowl', '650');

  await waitFor(() => expect(services.homeWidget.getVisibleSnapshot()?.headline).toBe('1,350 kcal left'));
});

it('recovers from a failed sync through "Try again"', async () => {
  const { services } = await renderApp({
    setUp: (context) => context.services.healthStore.failMetrics(['water']),
  });
  await screen.findByText('Couldn’t read some health data');
  services.healthStore.failMetrics([]);

  await pressButton('Try again');

  expect(await screen.findByText('Last synced: Today, 15:20')).toBeOnTheScreen();
});

it('names denied energy beside the estimate', async () => {
  await renderApp({ setUp: ({ services }) => services.healthStore.denyMetrics(['restingEnergy']) });

  expect(await screen.findByText('Resting energy sync: Not allowed')).toBeOnTheScreen();
});

it('omits the Steps card on a device without a health store', async () => {
  await renderApp({ setUp: ({ services }) => services.healthStore.setAvailability('unsupported') });

  await waitFor(() => expect(screen.queryByText('Steps')).not.toBeOnTheScreen());
});

it('opens Add Entry for the slot of a tapped notification', async () => {
  const { services } = await renderSyncedApp();

  await act(async () => services.notificationScheduler.tapNotification('dinner'));

  expect(await screen.findByRole('button', { name: 'Dinner' })).toBeOnTheScreen();
});

it('opens Add Entry when a notification launches the app', async () => {
  await renderApp({ setUp: ({ services }) => services.notificationScheduler.tapNotification('breakfast') });

  expect(await screen.findByRole('button', { name: 'Breakfast' })).toBeOnTheScreen();
});
