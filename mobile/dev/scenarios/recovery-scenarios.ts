import type { DatabaseFailure } from '../../src/services/database-file';
import { offerDemoBackup } from './backup-set-ups';
import { listReviewSteps } from './restore-scenarios';
import type { Scenario, ScenariosByName } from './scenario';

function buildRecoveryScenario(reason: DatabaseFailure, listSteps?: Scenario['listSteps']): Scenario {
  return {
    async setUp(context) {
      await offerDemoBackup(context);
      context.services.databaseFile.setFailure(reason);
    },
    listSteps,
  };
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
  'recovery-restore-confirm': buildRecoveryScenario('keyMissing', (t) => [
    { press: t('backup.restore.title') },
    ...listReviewSteps(t),
    { press: t('backup.restore.submit') },
  ]),
};
