import { act, screen } from '@testing-library/react-native';
import { buildGoals, buildMealEntry } from '../dev/seeds/builders';
import { renderApp } from '../test/render-app';
import { pressButton } from '../test/user-actions';
import { saveGoals } from './database/goals';
import { goalHistory } from './database/schema';

afterEach(() => jest.restoreAllMocks());

it('advances to the next day at midnight', async () => {
  const { services } = await renderApp({ records: { meals: [buildMealEntry()] } });

  await act(() => services.clock.setNow(new Date('2027-01-15T00:00')));

  expect(screen.getByText('Friday, January 15')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Eaten 0,/ })).toBeOnTheScreen();
});

it('recovers from a render error through Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { database } = await renderApp({
    setUp: (context) => void context.database.delete(goalHistory).run(),
  });
  saveGoals(database, buildGoals());

  await pressButton('Retry');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
