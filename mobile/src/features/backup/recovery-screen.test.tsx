import { screen, waitFor } from '@testing-library/react-native';
import { createFakeInstallationStore } from '../../../dev/fakes/fake-installation-store';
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

it('says so when a reset fails', async () => {
  const { deleteDatabase } = await renderRecoveryScreen();
  deleteDatabase.mockRejectedValue(new Error('Simulated file system failure'));

  await pressButton('Start from scratch');
  await pressButton('Delete and start again');

  expect(await screen.findByText(/^Couldn’t delete the records/)).toBeOnTheScreen();
});

it('says so when a restore fails', async () => {
  const { deleteDatabase } = await renderRecoveryScreen();
  deleteDatabase.mockRejectedValue(new Error('Simulated file system failure'));
  await openPickedBackup();

  await confirmRestore();

  expect(await screen.findByText(/^Couldn’t restore. Your backup file is unchanged/)).toBeOnTheScreen();
});

it.each([
  ['phone-token', 'phone-token'],
  [null, 'backup-token'],
])('restores on a phone with the token %s, and leaves it with %s', async (phoneToken, expectedToken) => {
  const installationStore = createFakeInstallationStore(phoneToken);
  await renderApp({
    serviceOverrides: { installationStore },
    async setUp(context) {
      await context.services.installationStore.writeToken('backup-token');
      await offerBackupFile(context);
      context.services.databaseFile.setFailure('keyMissing');
    },
  });
  await openPickedBackup();

  await confirmRestore();

  await screen.findByText('Backup restored');
  expect(await installationStore.readToken()).toBe(expectedToken);
});

it('asks for the permission that the restored reminders need', async () => {
  const { services } = await renderRecoveryScreen();
  services.notificationScheduler.setPermission('requestable');
  await openPickedBackup();

  await confirmRestore();

  await screen.findByRole('button', { name: /Eaten 650,/ });
  await waitFor(async () => expect(await services.notificationScheduler.getPermission()).toBe('granted'));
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
