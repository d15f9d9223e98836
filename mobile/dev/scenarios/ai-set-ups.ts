import { updateSettings } from '../../src/database/settings';
import type { PhotoResult } from '../../src/services/photo-picker';
import type { ServerFailure } from '../../src/services/server-result';
import { PLUS_ENTITLEMENT, setUpAccount } from './account-set-ups';
import type { ScenarioContext } from './scenario';
import { setUpDemoDay } from './set-ups';

export interface AiState {
  /** The default is one ordinary day. */
  setUpRecords?: (context: ScenarioContext) => void;
  hasPlus?: boolean;
  usedCount?: number;
  points?: number;
  isOnline?: boolean;
  failure?: ServerFailure | 'stalled';
  photoResult?: PhotoResult;
}

/** Returns the set-up of a registered user who has consented to AI. */
export function createAiSetUp({
  setUpRecords = setUpDemoDay,
  hasPlus = false,
  usedCount,
  points,
  isOnline = true,
  failure,
  photoResult,
}: AiState = {}): (context: ScenarioContext) => Promise<void> {
  return async (context) => {
    const { aiClient, network, photoPicker } = context.services;
    setUpRecords(context);
    updateSettings(context.database, { hasAiConsent: true });
    await setUpAccount(context, { entitlement: hasPlus ? PLUS_ENTITLEMENT : {}, usedCount, points });
    network.setOnline(isOnline);
    if (failure) aiClient.setFailure(failure);
    if (photoResult) photoPicker.setResult(photoResult);
  };
}
