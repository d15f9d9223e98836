import {
  FREE_DAILY_ALLOWANCE,
  PLUS_DAILY_ALLOWANCE,
  type AccountStatus,
  type Entitlement,
} from '@calorie-balance/contracts/account';
import { hasPlusAccess } from '../../src/domain/entitlement';
import { addDays, buildInstant, getLocalDate, type LocalDate } from '../../src/domain/local-date';
import type { Clock } from '../../src/services/clock';
import type { Services } from '../../src/services/services';

/** What the server knows about this installation. The fake AI and purchase clients share it. */
export interface FakeAccount {
  getStatus: () => AccountStatus;
  updateEntitlement: (changes: Partial<Entitlement>) => void;
  setUsedCount: (usedCount: number) => void;
  addPoints: (pointCount: number) => void;
  /** Spends allowance, then a point. Returns false if neither is left. */
  chargeRequest: () => boolean;
}

export interface FakeServerDependencies extends Pick<Services, 'installationStore' | 'network'> {
  account: FakeAccount;
}

export function createFakeAccount(clock: Clock): FakeAccount {
  const usedCountsByDate = new Map<LocalDate, number>();
  let entitlement: Entitlement = {
    plan: 'free',
    productId: null,
    expiresAt: null,
    willRenew: false,
    isInGracePeriod: false,
    hasUsedTrial: false,
  };
  let points = 0;

  function getStatus(): AccountStatus {
    const today = getLocalDate(clock.getNow());
    const hasPlus = hasPlusAccess(entitlement, clock.getNow());
    return {
      entitlement: hasPlus ? entitlement : { ...entitlement, plan: 'free', willRenew: false },
      usage: {
        used: usedCountsByDate.get(today) ?? 0,
        allowance: hasPlus ? PLUS_DAILY_ALLOWANCE : FREE_DAILY_ALLOWANCE,
        points,
        resetsAt: buildInstant(addDays(today, 1)).getTime(),
      },
    };
  }

  function setUsedCount(usedCount: number): void {
    usedCountsByDate.set(getLocalDate(clock.getNow()), usedCount);
  }

  return {
    getStatus,
    setUsedCount,
    updateEntitlement(changes) {
      entitlement = { ...entitlement, ...changes };
    },
    addPoints(pointCount) {
      points += pointCount;
    },
    chargeRequest() {
      const { used, allowance } = getStatus().usage;
      if (used < allowance) setUsedCount(used + 1);
      else if (points > 0) points -= 1;
      else return false;
      return true;
    },
  };
}
