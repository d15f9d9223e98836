import type { TFunction } from 'i18next';
import { BYTES_PER_MB } from '../../src/domain/file-size';
import type { en } from '../../src/i18n/en/catalog';
import {
  BACKUP_PASSWORD,
  failWeightInserts,
  offerBackupFile,
  offerDemoBackup,
  offerInvalidBackup,
} from './backup-set-ups';
import type { Scenario, ScenarioContext, ScenariosByName, ScenarioStep } from './scenario';
import { setUpDemoDay } from './set-ups';
import { listSettingsSteps } from './settings-scenarios';

type FailureName = keyof typeof en.backup.restore.failures;

function listOpenSteps(t: TFunction): ScenarioStep[] {
  return [...listSettingsSteps(t, t('settings.rows.backup')), { press: t('backup.restore.title') }];
}

function listPasswordSteps(t: TFunction, password = BACKUP_PASSWORD): ScenarioStep[] {
  return [
    { press: t('backup.restore.chooseFile') },
    { fill: t('backup.password'), text: password },
    { press: t('backup.restore.unlock') },
  ];
}

export function listReviewSteps(t: TFunction): ScenarioStep[] {
  return [...listPasswordSteps(t), { waitFor: t('backup.restore.inBackup') }];
}

function listConfirmSteps(t: TFunction): ScenarioStep[] {
  return [...listOpenSteps(t), ...listReviewSteps(t), { press: t('backup.restore.submit') }];
}

async function setUpRestore(context: ScenarioContext): Promise<void> {
  await offerDemoBackup(context);
  setUpDemoDay(context);
}

function buildFailureScenario(failure: FailureName, offerFile: NonNullable<Scenario['setUp']>): Scenario {
  return {
    async setUp(context) {
      setUpDemoDay(context);
      await offerFile(context);
    },
    listSteps: (t) => [
      ...listOpenSteps(t),
      ...(failure === 'invalidContents' ? listPasswordSteps(t) : [{ press: t('backup.restore.chooseFile') }]),
      { waitFor: t(`backup.restore.failures.${failure}.title`) },
    ],
  };
}

export const RESTORE_SCENARIOS: ScenariosByName = {
  restore: { setUp: setUpRestore, listSteps: listOpenSteps },
  'restore-password': {
    setUp: setUpRestore,
    listSteps: (t) => [
      ...listOpenSteps(t),
      { press: t('backup.restore.chooseFile') },
      { fill: t('backup.password'), text: BACKUP_PASSWORD },
    ],
  },
  'restore-wrong-password': {
    setUp: setUpRestore,
    listSteps: (t) => [
      ...listOpenSteps(t),
      ...listPasswordSteps(t, 'wrong-password'),
      { waitFor: t('backup.restore.wrongPassword') },
    ],
  },
  'restore-progress': {
    async setUp(context) {
      await setUpRestore(context);
      context.services.backupCipher.suspendCalls();
    },
    listSteps: (t) => [
      ...listOpenSteps(t),
      ...listPasswordSteps(t),
      { waitFor: t('backup.restore.decrypting') },
    ],
  },
  'restore-review': { setUp: setUpRestore, listSteps: (t) => [...listOpenSteps(t), ...listReviewSteps(t)] },
  'restore-confirm': { setUp: setUpRestore, listSteps: listConfirmSteps },
  'restore-done': {
    setUp: setUpRestore,
    listSteps: (t) => [
      ...listConfirmSteps(t),
      { press: t('backup.restore.confirm') },
      { waitFor: t('backup.restore.restored') },
    ],
  },
  'restore-write-failed': {
    async setUp(context) {
      await setUpRestore(context);
      failWeightInserts(context.database);
    },
    listSteps: (t) => [
      ...listConfirmSteps(t),
      { press: t('backup.restore.confirm') },
      { waitFor: t('backup.restore.failed') },
    ],
  },
  'restore-first-run': {
    setUp: offerDemoBackup,
    listSteps: (t) => [{ press: t('onboarding.welcome.restore') }, ...listReviewSteps(t)],
  },
  'restore-unreadable': buildFailureScenario('unreadable', ({ services }) =>
    services.filePicker.setFile('', { readText: () => Promise.reject(new Error('Simulated read failure')) }),
  ),
  'restore-too-large': buildFailureScenario('tooLarge', ({ services }) =>
    services.filePicker.setFile('', { sizeBytes: 101 * BYTES_PER_MB }),
  ),
  'restore-foreign': buildFailureScenario('foreign', ({ services }) =>
    services.filePicker.setFile('Date,Weight'),
  ),
  'restore-truncated': buildFailureScenario('truncated', (context) =>
    offerBackupFile(context, (text) => text.slice(0, 500)),
  ),
  'restore-newer-version': buildFailureScenario('newerVersion', (context) =>
    offerBackupFile(context, (text) => text.replace('"version":1', '"version":2')),
  ),
  'restore-unsupported-iterations': buildFailureScenario('unsupportedIterations', (context) =>
    offerBackupFile(context, (text) => text.replace('"iterations":200000', '"iterations":2000000000')),
  ),
  'restore-invalid-contents': buildFailureScenario('invalidContents', offerInvalidBackup),
};
