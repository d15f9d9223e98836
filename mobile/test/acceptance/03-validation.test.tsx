import { screen } from '@testing-library/react-native';
import { weightEntries } from '../../src/database/schema';
import { openEntrySegment } from '../entry-actions';
import { renderApp } from '../render-app';
import { fillField, pressButton } from '../user-actions';

it('blocks a weight of 500 kg with a message that names the range', async () => {
  const { database } = await renderApp();
  await openEntrySegment('Weight');

  await fillField('Weight', '500');
  await pressButton('Save');

  expect(await screen.findByText('Enter a weight from 20 to 300 kg')).toBeOnTheScreen();
  expect(database.select().from(weightEntries).all()).toEqual([]);
});
