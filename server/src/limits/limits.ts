import { AI_DEADLINE_MS } from '@calorie-balance/contracts/ai-request';

/** Each tier has its own spend limit, so that free traffic cannot lock out subscribers. */
export type SpendTier = 'free' | 'paid' | 'sandbox';

export interface Limits {
  aiDeadlineMs: number;
  /** Per IPv4 address or IPv6 /64 network. */
  registrationsPerHour: number;
  /** Per installation, counted separately for AI requests and for purchases. */
  attemptsPerHour: number;
  /** Requests per Plus account that may search the web. */
  webSearchesPerDay: number;
  /** Provider calls per UTC day, over all accounts of a tier. */
  providerCallsPerDay: Record<SpendTier, number>;
}

export const DEFAULT_LIMITS: Limits = {
  aiDeadlineMs: AI_DEADLINE_MS,
  registrationsPerHour: 30,
  attemptsPerHour: 120,
  webSearchesPerDay: 10,
  providerCallsPerDay: { free: 20_000, paid: 100_000, sandbox: 1000 },
};

export const BODY_LIMIT_BYTES = { default: 128 * 1024, ask: 512 * 1024, mealEstimate: 2048 * 1024 } as const;
