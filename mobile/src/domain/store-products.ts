/** The length of the free trial that is configured in both stores. */
export const TRIAL_DAY_COUNT = 14;

const MONTHS_PER_YEAR = 12;

export type BillingPeriod = 'yearly' | 'monthly';

export interface Subscription {
  productId: string;
  /** The recurring price as the store formats it. */
  displayPrice: string;
  price: number;
  /** An ISO 4217 code. */
  currency: string;
  /** True if the store would start this user with the free trial. */
  hasFreeTrial: boolean;
}

export type Subscriptions = Record<BillingPeriod, Subscription>;

export interface PointPack {
  productId: string;
  displayPrice: string;
  pointCount: number;
}

export function calculatePricePerMonth(yearlyPrice: number): number {
  return yearlyPrice / MONTHS_PER_YEAR;
}

/** Rounds down, so that the saving is never overstated. Returns 0 if a year costs no less than 12 months. */
export function calculateYearlySavingPercent(monthlyPrice: number, yearlyPrice: number): number {
  const twelveMonthPrice = monthlyPrice * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor(((twelveMonthPrice - yearlyPrice) * 100) / twelveMonthPrice));
}
