import { screen } from '@testing-library/react-native';
import { offerBackupFile, offerInvalidBackup } from '../../../dev/scenarios/backup-set-ups';
import { buildMealEntry } from '../../../dev/seeds/builders';
import { confirmRestore, openPickedBackup, submitBackupPassword } from '../../../test/backup-actions';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import type { DatabaseFailure } from '../../services/database-file';

async function renderRecoveryScreen(reason: DatabaseFailure = 'keyMissing', offerFile = offerBackupFile) {
  const { services } = await renderApp({
    records: { meals: [buildMealEntry()] },
    async setUp(context) {
      await offerFile(context);
      context.services.databaseFile.setFailure(reason);
    },
  });
  return { services, deleteDatabase: jest.spyOn(services.databaseFile, 'deleteDatabase') };
}

it('opens the records when a retry succeeds', async () => {
  const { services } = await renderRecoveryScreen('keyUnavailable');
  services.databaseFile.setFailure(null);

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /Eaten 650,/ })).toBeOnTheScreen();
});

it('says so when a retry fails', async () => {
  await renderRecoveryScreen();

  await pressButton('Try again');

  expect(await screen.findByText('Your records still couldn’t be opened.')).toBeOnTheScreen();
});

it.each(['keyUnavailable', 'encryptionUnavailable'] as const)(
  'offers only a retry after %s',
  async (reason) => {
    await renderRecoveryScreen(reason);

    expect(screen.getByRole('button')).toHaveTextContent('Try again');
  },
);

it('starts onboarding after a confirmed reset', async () => {
  await renderRecoveryScreen();

  await pressButton('Start from scratch');
  await pressButton('Delete and start again');

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it('restores a backup in place of the unreadable file', async () => {
  const { deleteDatabase } = await renderRecoveryScreen();
  await openPickedBackup();

  await confirmRestore();

  expect(await screen.findByRole('button', { name: /Eaten 650,/ })).toBeOnTheScreen();
  expect(deleteDatabase).toHaveBeenCalledTimes(1);
});

it('keeps the unreadable file until the restore is confirmed', async () => {
  const { deleteDatabase } = await renderRecoveryScreen();
  await openPickedBackup();

  await pressButton('Restore');
  await pressButton('Cancel');

  expect(deleteDatabase).not.toHaveBeenCalled();
});

it('keeps the unreadable file if the backup is invalid', async () => {
  const { deleteDatabase } = await renderRecoveryScreen('openFailed', offerInvalidBackup);
  await pressButton('Restore from a backup');
  await pressButton('Choose a file');

  await submitBackupPassword();

  expect(await screen.findByText('This backup’s records aren’t valid')).toBeOnTheScreen();
  expect(deleteDatabase).not.toHaveBeenCalled();
});
