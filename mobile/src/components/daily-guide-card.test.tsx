import { screen } from '@testing-library/react-native';
import { buildMealEntry } from '../../dev/seeds/builders';
import { renderApp } from '../../test/render-app';

it.each([
  ['18:00', 'Next meal, at 19:00'],
  ['20:00', 'Planned for 19:00'],
])('at %s describes dinner as "%s"', async (time, expectedText) => {
  await renderApp({ now: new Date(`2027-01-14T${time}`) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('states by how much the intake exceeds its goal', async () => {
  await renderApp({ records: { meals: [buildMealEntry({ kcal: 2150 })] } });

  expect(screen.getByRole('heading', { name: 'Over today’s goal' }).parent).toHaveTextContent(/150 kcal$/);
});
