import Joi from 'joi';

export const FREE_DAILY_ALLOWANCE = 5;
export const PLUS_DAILY_ALLOWANCE = 50;

const PLANS = ['free', 'trial', 'plus'] as const;
type Plan = (typeof PLANS)[number];

export interface Entitlement {
  plan: Plan;
  /** The latest subscription's product. Null if there has never been one. */
  productId: string | null;
  /** End of access in epoch milliseconds, grace period included. It is in the past after a lapse. */
  expiresAt: number | null;
  willRenew: boolean;
  isInGracePeriod: boolean;
  hasUsedTrial: boolean;
}

export interface Usage {
  /** Requests charged to the current day's allowance. */
  used: number;
  allowance: number;
  points: number;
  /** When `used` returns to 0, in epoch milliseconds. */
  resetsAt: number;
}

export interface AccountStatus {
  entitlement: Entitlement;
  usage: Usage;
}

export const entitlementSchema = Joi.object<Entitlement>({
  plan: Joi.valid(...PLANS).required(),
  productId: Joi.string().allow(null).required(),
  expiresAt: Joi.number().integer().allow(null).required(),
  willRenew: Joi.boolean().required(),
  isInGracePeriod: Joi.boolean().required(),
  hasUsedTrial: Joi.boolean().required(),
});

export const usageSchema = Joi.object<Usage, true>({
  used: Joi.number().integer().min(0).required(),
  allowance: Joi.number().integer().min(0).required(),
  points: Joi.number().integer().min(0).required(),
  resetsAt: Joi.number().integer().required(),
});

export const accountStatusSchema = Joi.object<AccountStatus, true>({
  entitlement: entitlementSchema.required(),
  usage: usageSchema.required(),
});
