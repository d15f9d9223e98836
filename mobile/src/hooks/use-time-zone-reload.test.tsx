import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../test/render-app';
import { fillField, pressButton } from '../../test/user-actions';

async function renderWithReloadSpy() {
  const { device } = (await renderApp()).services;
  const reloadApp = jest.spyOn(device, 'reloadApp');
  async function changeTimeZone() {
    device.isTimeZoneStale = () => true;
    await act(device.enterForeground);
  }
  return { device, reloadApp, changeTimeZone };
}

async function typeMeal() {
  await pressButton('Add entry');
  await fillField('Name', 'Airport curry');
  await fillField('Calories', '680');
}

it('does not reload on foreground in the same time zone', async () => {
  const { device, reloadApp } = await renderWithReloadSpy();

  await act(device.enterForeground);

  expect(reloadApp).not.toHaveBeenCalled();
});

it('reloads on foreground in another time zone', async () => {
  const { reloadApp, changeTimeZone } = await renderWithReloadSpy();

  await changeTimeZone();

  expect(reloadApp).toHaveBeenCalledTimes(1);
});

it('keeps an open form after a change of time zone', async () => {
  const { reloadApp, changeTimeZone } = await renderWithReloadSpy();
  await typeMeal();

  await changeTimeZone();

  expect(reloadApp).not.toHaveBeenCalled();
  expect(screen.getByDisplayValue('Airport curry')).toBeOnTheScreen();
});

it('reloads once the open form is saved', async () => {
  const { reloadApp, changeTimeZone } = await renderWithReloadSpy();
  await typeMeal();
  await changeTimeZone();

  await pressButton('Save');

  await waitFor(() => expect(reloadApp).toHaveBeenCalledTimes(1));
});
