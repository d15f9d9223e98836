import type { TFunction } from 'i18next';
import type { DatabaseFailure } from '../../src/services/database-file';
import { offerDemoBackup } from './backup-set-ups';
import { listReviewSteps } from './restore-scenarios';
import type { Scenario, ScenarioContext, ScenariosByName, ScenarioStep } from './scenario';

function buildRecoveryScenario(reason: DatabaseFailure, listSteps?: Scenario['listSteps']): Scenario {
  return {
    async setUp(context) {
      await offerDemoBackup(context);
      context.services.databaseFile.setFailure(reason);
    },
    listSteps,
  };
}

async function setUpUndeletableFile(context: ScenarioContext): Promise<void> {
  const { databaseFile } = context.services;
  await offerDemoBackup(context);
  databaseFile.setFailure('openFailed');
  databaseFile.deleteDatabase = () => Promise.reject(new Error('Simulated file system failure'));
}

function listRestoreSteps(t: TFunction): ScenarioStep[] {
  return [{ press: t('backup.restore.title') }, ...listReviewSteps(t), { press: t('backup.restore.submit') }];
}

export const RECOVERY_SCENARIOS: ScenariosByName = {
  'recovery-key-missing': buildRecoveryScenario('keyMissing'),
  'recovery-key-unavailable': buildRecoveryScenario('keyUnavailable'),
  'recovery-encryption-unavailable': buildRecoveryScenario('encryptionUnavailable'),
  'recovery-migration-failed': buildRecoveryScenario('migrationFailed'),
  'recovery-retry-failed': buildRecoveryScenario('openFailed', (t) => [
    { press: t('common.tryAgain') },
    { waitFor: t('recovery.retryFailed') },
  ]),
  'recovery-reset': buildRecoveryScenario('keyMissing', (t) => [{ press: t('recovery.reset') }]),
  'recovery-restore': buildRecoveryScenario('keyMissing', (t) => [{ press: t('backup.restore.title') }]),
  'recovery-restore-confirm': buildRecoveryScenario('keyMissing', listRestoreSteps),
  'recovery-restore-failed': {
    setUp: setUpUndeletableFile,
    listSteps: (t) => [
      ...listRestoreSteps(t),
      { press: t('backup.restore.confirm') },
      { waitFor: t('recovery.restoreFailed') },
    ],
  },
  'recovery-reset-failed': {
    setUp: setUpUndeletableFile,
    listSteps: (t) => [
      { press: t('recovery.reset') },
      { press: t('recovery.resetConfirm') },
      { waitFor: t('recovery.resetFailed') },
    ],
  },
};
