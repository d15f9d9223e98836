import { screen } from '@testing-library/react-native';
import { BACKUP_PASSWORD } from '../dev/scenarios/backup-set-ups';
import { fillField, pressButton } from './user-actions';

export async function openBackupScreen() {
  await pressButton('Settings');
  await pressButton(/^Backup and restore/);
}

export async function submitNewPassword(password = BACKUP_PASSWORD, confirmation = password) {
  await pressButton('Create a backup');
  await fillField('Password', password);
  await fillField('Password again', confirmation);
  await pressButton('Create backup');
}

export async function createBackupFile() {
  await openBackupScreen();
  await submitNewPassword();
  await screen.findByText('Your backup file is ready');
  await screen.findByRole('button', { name: 'Save or send the file', busy: false });
}

export async function deleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await screen.findByText('All data deleted');
}

export async function submitBackupPassword(password = BACKUP_PASSWORD) {
  await fillField('Password', password);
  await pressButton('Open backup');
}

/** Starts on any screen with a "Restore from a backup" button, and ends on the review step. */
export async function openPickedBackup() {
  await pressButton('Restore from a backup');
  await pressButton('Choose a file');
  await submitBackupPassword();
  await screen.findByText('In this backup');
}

export async function confirmRestore() {
  await pressButton('Restore');
  await pressButton('Replace and restore');
}
