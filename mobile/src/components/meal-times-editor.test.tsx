import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { TextInput } from 'react-native';
import { TODAY } from '../../dev/seeds/builders';
import { renderApp } from '../../test/render-app';
import { fillField, pressButton } from '../../test/user-actions';
import { getSettings } from '../database/settings';
import type { DateTimeFieldProps } from '../ui/platform-controls';

/** Like the iOS picker, keeps showing the user's selection while its props are unchanged. */
function UncontrolledTimeField({ label, valueText, onChange }: DateTimeFieldProps) {
  return (
    <TextInput
      aria-label={label}
      defaultValue={valueText}
      onChangeText={(text) => onChange(new Date(`${TODAY}T${text}`))}
    />
  );
}

async function openMealTimes() {
  const { database } = await renderApp({
    setUp({ services }) {
      services.controls.DateTimeField = UncontrolledTimeField;
    },
  });
  await pressButton('Settings');
  await pressButton(/^Meal times/);
  return database;
}

it('saves a selected time', async () => {
  const database = await openMealTimes();

  await fillField('Lunch', '13:15');

  expect(getSettings(database).mealTimes).toEqual({ breakfast: 450, lunch: 795, dinner: 1140 });
});

it('shows the stored time again after a failed write', async () => {
  const database = await openMealTimes();
  database.run(sql`PRAGMA query_only = ON`);

  await fillField('Lunch', '13:15');
  await screen.findByText(/^Couldn’t save/);

  expect(screen.getByLabelText('Lunch')).toHaveDisplayValue('12:00');
});
