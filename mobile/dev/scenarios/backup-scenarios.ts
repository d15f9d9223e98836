import type { TFunction } from 'i18next';
import { updateSettings } from '../../src/database/settings';
import { MAX_BACKUP_FILE_MB } from '../../src/domain/backup-file';
import { BACKUP_PASSWORD, exceedBackupSizeLimit } from './backup-set-ups';
import { RECOVERY_SCENARIOS } from './recovery-scenarios';
import { RESTORE_SCENARIOS } from './restore-scenarios';
import type { ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemo, setUpDemoDay } from './set-ups';
import { listSettingsSteps } from './settings-scenarios';

function listOpenSteps(t: TFunction): ScenarioStep[] {
  return listSettingsSteps(t, t('settings.rows.backup'));
}

function listCreateSteps(t: TFunction, password = BACKUP_PASSWORD, confirmation = password): ScenarioStep[] {
  return [
    ...listOpenSteps(t),
    { press: t('backup.create.title') },
    { fill: t('backup.password'), text: password },
    { fill: t('backup.create.confirmation'), text: confirmation },
    { press: t('backup.create.submit') },
  ];
}

export const BACKUP_SCENARIOS: ScenariosByName = {
  backup: {
    setUp(context) {
      setUpDemo(context);
      updateSettings(context.database, { lastBackupAt: new Date('2027-01-03T21:10').getTime() });
    },
    listSteps: listOpenSteps,
  },
  'backup-none': { setUp: setUpDemoDay, listSteps: listOpenSteps },
  'backup-password': {
    setUp: setUpDemoDay,
    listSteps: (t) => [...listOpenSteps(t), { press: t('backup.create.title') }],
  },
  'backup-password-invalid': { setUp: setUpDemoDay, listSteps: (t) => listCreateSteps(t, 'short', 'other') },
  'backup-progress': {
    setUp(context) {
      setUpDemoDay(context);
      context.services.backupCipher.suspendCalls();
    },
    listSteps: (t) => [...listCreateSteps(t), { waitFor: t('backup.create.stages.encrypting') }],
  },
  'backup-ready': {
    setUp: setUpDemo,
    listSteps: (t) => [...listCreateSteps(t), { waitFor: t('backup.create.readyTitle') }],
  },
  'backup-failed': {
    setUp(context) {
      setUpDemoDay(context);
      context.services.backupCipher.encryptText = () => Promise.reject(new Error('Simulated cipher failure'));
    },
    listSteps: (t) => [...listCreateSteps(t), { waitFor: t('backup.create.failed') }],
  },
  'backup-too-large': {
    setUp(context) {
      setUpDemoDay(context);
      exceedBackupSizeLimit(context);
    },
    listSteps: (t) => [
      ...listCreateSteps(t),
      { waitFor: t('backup.create.tooLarge', { size: MAX_BACKUP_FILE_MB }) },
    ],
  },
  'backup-share-failed': {
    setUp(context) {
      setUpDemoDay(context);
      context.services.fileSharer.failNextShare();
    },
    listSteps: (t) => [...listCreateSteps(t), { waitFor: t('importExport.shareFailed') }],
  },
  'delete-all': {
    setUp: setUpDemo,
    listSteps: (t) => [...listOpenSteps(t), { press: t('backup.deleteAll.title') }],
  },
  'delete-all-done': {
    setUp: setUpDemo,
    listSteps: (t) => [
      ...listOpenSteps(t),
      { press: t('backup.deleteAll.title') },
      { press: t('backup.deleteAll.confirm') },
      { waitFor: t('backup.deleteAll.deleted') },
    ],
  },
  ...RESTORE_SCENARIOS,
  ...RECOVERY_SCENARIOS,
  privacy: { setUp: setUpDemoDay, listSteps: (t) => listSettingsSteps(t, t('settings.rows.privacy')) },
  'privacy-without-crash-reports': {
    setUp(context) {
      setUpDemoDay(context);
      context.services.crashReporter.isConfigured = false;
    },
    listSteps: (t) => listSettingsSteps(t, t('settings.rows.privacy')),
  },
};
