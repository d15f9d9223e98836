import { act, waitFor } from '@testing-library/react-native';
import { buildMealEntry, TODAY } from '../../dev/seeds/builders';
import { renderApp } from '../render-app';

it('notifies at 11:30 of the kcal left for lunch at 12:00', async () => {
  const meals = [buildMealEntry({ time: '07:30', slot: 'breakfast', kcal: 500 })];
  const { services } = await renderApp({ records: { meals }, now: new Date(`${TODAY}T09:00`) });
  await waitFor(() => expect(services.notificationScheduler.listPendingNotifications()).toHaveLength(42));

  await act(async () => services.clock.setNow(new Date(`${TODAY}T11:30`)));

  expect(services.notificationScheduler.deliveredNotifications).toMatchObject([
    {
      triggerAt: new Date(`${TODAY}T11:30`).getTime(),
      title: 'Lunch at 12:00',
      body: 'You have 750 kcal left for lunch.',
    },
  ]);
});
