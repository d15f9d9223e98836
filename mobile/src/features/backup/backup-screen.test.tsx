import { screen, waitFor } from '@testing-library/react-native';
import { exceedBackupSizeLimit } from '../../../dev/scenarios/backup-set-ups';
import { buildMealEntry } from '../../../dev/seeds/builders';
import {
  createBackupFile,
  deleteAllData,
  openBackupScreen,
  submitNewPassword,
} from '../../../test/backup-actions';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { countBackupRows } from '../../database/backup-tables';

describe('creating a backup', () => {
  it.each([
    ['1234567', '1234567', 'Use at least 8 characters'],
    ['12345678', '12345679', 'The two passwords don’t match'],
  ])('refuses the passwords %s and %s', async (password, confirmation, message) => {
    const { services } = await renderApp();
    await openBackupScreen();

    await submitNewPassword(password, confirmation);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  it('opens the share sheet with a dated file', async () => {
    const { services } = await renderApp();

    await createBackupFile();

    expect(services.fileSharer.sharedFiles).toMatchObject([
      { fileName: 'calorie-balance-backup-2027-01-14.json' },
    ]);
  });

  it('shows progress while it encrypts', async () => {
    await renderApp({ setUp: ({ services }) => services.backupCipher.suspendCalls() });
    await openBackupScreen();

    await submitNewPassword();

    expect(await screen.findByRole('progressbar', { name: 'Encrypting…' })).toBeOnTheScreen();
  });

  it('shows when the last backup was created', async () => {
    await renderApp();
    await createBackupFile();

    await pressButton('Done');

    expect(await screen.findByText('Jan 14, 2027 15:20')).toBeOnTheScreen();
  });

  it('refuses to create a file that is too large to restore', async () => {
    const { services } = await renderApp();
    const encrypted = { salt: '', iv: '', authTag: '', ciphertext: 'A'.repeat(100_000_000) };
    jest.spyOn(services.backupCipher, 'encryptText').mockResolvedValue(encrypted);
    await openBackupScreen();

    await submitNewPassword();

    expect(await screen.findByText(/^Your records don’t fit in a 100 MB backup/)).toBeOnTheScreen();
    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  it('does not share a file that is too large to restore', async () => {
    const { services } = await renderApp({ setUp: exceedBackupSizeLimit });
    await openBackupScreen();

    await submitNewPassword('12345678', '12345678');

    expect(await screen.findByText(/100 MB/)).toBeOnTheScreen();
    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  it('records no backup if the share sheet fails', async () => {
    await renderApp({ setUp: ({ services }) => services.fileSharer.failNextShare() });
    await createBackupFile();

    await pressButton('Done');

    expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  });
});

describe('deleting all data', () => {
  it('deletes nothing if the user cancels', async () => {
    const { database } = await renderApp({ records: { meals: [buildMealEntry()] } });
    await openBackupScreen();

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(countBackupRows(database).mealEntries).toBe(1);
  });

  it('clears the cached files', async () => {
    const { services } = await renderApp();
    await createBackupFile();
    await pressButton('Done');

    await deleteAllData();

    expect(services.fileSharer.cachedFileNames.size).toBe(0);
  });

  it('clears the widget and the notifications', async () => {
    const { services } = await renderApp({ records: { meals: [buildMealEntry()] } });
    await openBackupScreen();

    await deleteAllData();

    await waitFor(() => expect(services.notificationScheduler.listPendingNotifications()).toEqual([]));
    expect(services.homeWidget.getVisibleSnapshot()).toMatchObject({ balanceText: '–' });
  });

  it('keeps the installation token', async () => {
    const { services } = await renderApp({
      setUp: ({ services }) => services.installationStore.writeToken('token-1'),
    });
    await openBackupScreen();

    await deleteAllData();

    expect(await services.installationStore.readToken()).toBe('token-1');
  });
});
