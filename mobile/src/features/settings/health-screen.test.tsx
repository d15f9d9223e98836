import { screen } from '@testing-library/react-native';
import type { FakeHealthStore } from '../../../dev/fakes/fake-health-store';
import { TODAY } from '../../../dev/seeds/builders';
import { renderApp } from '../../../test/render-app';
import { pressButton, setSwitch } from '../../../test/user-actions';
import type { Settings } from '../../domain/settings';

async function openHealthSettings(
  configureStore: (store: FakeHealthStore) => void,
  settings: Partial<Settings> = {},
) {
  const app = await renderApp({
    records: { settings },
    setUp({ services: { healthStore } }) {
      healthStore.setRecords({ steps: [{ localDate: TODAY, value: 7214 }] });
      configureStore(healthStore);
    },
  });
  await pressButton('Settings');
  await pressButton(/^Health data/);
  return app;
}

it('connects after onboarding was skipped', async () => {
  await openHealthSettings((store) => store.resetPermissions());

  await pressButton('Connect');

  expect(await screen.findByText('Last synced: Today, 15:20')).toBeOnTheScreen();
});

it('requests only the metric that is switched on', async () => {
  const { services } = await openHealthSettings((store) => store.resetPermissions(), {
    isStepsEnabled: false,
  });

  await setSwitch('Steps', true);

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(await services.healthStore.getPermission('sleep')).toBe('denied');
});

it('shows a metric that is switched off as not allowed on Home', async () => {
  await openHealthSettings((store) => store.setPlatform('healthKit'));

  await setSwitch('Steps', false);
  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Steps Not allowed Open Settings' })).toBeOnTheScreen();
});

it('links to Google Play when Health Connect is missing or outdated', async () => {
  const { services } = await openHealthSettings((store) => store.setAvailability('updateRequired'));

  await pressButton('Open Google Play');

  expect(services.device.openedUrls).toEqual(['health-app:']);
});

it('reports a permission dialog that fails to open', async () => {
  const { services } = await openHealthSettings((store) => store.resetPermissions());
  jest.spyOn(services.healthStore, 'requestPermissions').mockRejectedValue(new Error('Simulated failure'));

  await pressButton('Connect');

  expect(await screen.findByText('Couldn’t open Health Connect. Try again.')).toBeOnTheScreen();
});
