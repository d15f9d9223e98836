import { screen } from '@testing-library/react-native';
import { TODAY } from '../../dev/seeds/builders';
import { buildHealthSample } from '../health-test-context';
import { renderApp } from '../render-app';

it.each([
  ['healthConnect', 'Steps Not allowed Open Settings'],
  ['healthKit', 'Steps Not allowed, or no data in Health Open Settings'],
] as const)(
  'shows denied steps in %s as not allowed and loads the other cards',
  async (platform, stepsCardName) => {
    await renderApp({
      setUp({ services: { healthStore } }) {
        healthStore.setPlatform(platform);
        healthStore.denyMetrics(['steps']);
        healthStore.setRecords({
          steps: [{ localDate: TODAY, value: 7214 }],
          sleep: [
            { startAt: new Date(`${TODAY}T00:00`).getTime(), endAt: new Date(`${TODAY}T06:48`).getTime() },
          ],
          water: [{ localDate: TODAY, value: 1200 }],
          weight: [buildHealthSample({ value: 68.4 })],
        });
      },
    });

    expect(await screen.findByRole('button', { name: stepsCardName })).toBeOnTheScreen();
    expect(screen.getByText('6 h 48 min')).toBeOnTheScreen();
    expect(screen.getByText('1,200 ml')).toBeOnTheScreen();
    expect(screen.getByText('68.4 kg')).toBeOnTheScreen();
  },
);
