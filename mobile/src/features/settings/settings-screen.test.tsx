import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../dev/seeds/builders';
import type { SeedRecords } from '../../../dev/seeds/seed-records';
import { renderApp } from '../../../test/render-app';
import { fillField, pressButton, selectOption } from '../../../test/user-actions';
import { listGoalHistory } from '../../database/goals';
import { getProfile } from '../../database/profile';

async function openSettingsRow(name: RegExp, records: SeedRecords = {}) {
  const app = await renderApp({ records });
  await pressButton('Settings');
  await pressButton(name);
  return app;
}

it('applies a changed goal from today and keeps the earlier goal', async () => {
  const { database } = await openSettingsRow(/^Profile and goals/);

  await fillField('Daily intake goal', '1,800');
  await pressButton('Save');

  expect(listGoalHistory(database)).toMatchObject([
    { effectiveDate: '2027-01-01', intakeKcal: 2000 },
    { effectiveDate: '2027-01-14', intakeKcal: 1800 },
  ]);
});

it('does not round the stored height and target when they are shown in imperial units', async () => {
  const { database } = await openSettingsRow(/^Profile and goals/, {
    profile: buildProfile({ heightCm: 171 }),
    settings: { weightUnit: 'lb', heightUnit: 'ftIn' },
  });

  await fillField('Steps', '9000');
  await pressButton('Save');

  expect(getProfile(database).heightCm).toBe(171);
  expect(listGoalHistory(database).at(-1)).toMatchObject({ stepCount: 9000, targetWeightKg: 70 });
});

it('rejects protein, fat and carb goals that do not total 100%', async () => {
  await openSettingsRow(/^Profile and goals/);

  await fillField('Protein', '30');
  await pressButton('Save');

  expect(await screen.findByText(/^These add up to 112%/)).toBeOnTheScreen();
});

it('changes the language at once', async () => {
  await openSettingsRow(/^Language and units/);

  await selectOption('日本語');

  expect(await screen.findByRole('heading', { name: '言語と単位' })).toBeOnTheScreen();
});
