import type { Store } from '@calorie-balance/contracts/purchases';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import type { Subscription } from '../purchases/entitlement';
import type { RenewalState, StoreEnvironment } from '../purchases/purchase';

// Every column whose name ends in "At" holds epoch milliseconds, as the HTTP contracts do.

/** The owner of an allowance and of points. Installations that restore the same purchase share one. */
export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  timeZone: text().notNull(),
  resetsAt: bigint({ mode: 'number' }).notNull(),
  usedCount: integer().notNull().default(0),
  webSearchCount: integer().notNull().default(0),
  spentPoints: integer().notNull().default(0),
  // The remaining columns are recalculated from `purchases` after each ledger write.
  purchasedPoints: integer().notNull().default(0),
  subscription: jsonb().$type<Subscription>(),
  isSandbox: boolean().notNull().default(false),
});

export const installations = pgTable(
  'installations',
  {
    id: uuid().primaryKey(),
    tokenHash: text().notNull().unique('installations_token_hash_unique'),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    linkedAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const reservations = pgTable(
  'reservations',
  {
    idempotencyKey: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    source: text({ enum: ['allowance', 'points'] }).notNull(),
    status: text({ enum: ['reserved', 'charged'] })
      .notNull()
      .default('reserved'),
    /** The account's `resetsAt` at reservation time, which identifies the day that was debited. */
    resetsAt: bigint({ mode: 'number' }).notNull(),
    canSearchWeb: boolean().notNull(),
    repeatCount: integer().notNull().default(0),
    createdAt: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.status, table.createdAt)],
);

/** The ledger. The `Purchase` type describes the columns that the stores supply. */
export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<Store>().notNull(),
    environment: text().$type<StoreEnvironment>().notNull(),
    transactionId: text().notNull(),
    ownerIds: text().array().notNull(),
    productId: text().notNull(),
    points: integer().notNull(),
    purchasedAt: bigint({ mode: 'number' }).notNull(),
    expiresAt: bigint({ mode: 'number' }),
    revokedAt: bigint({ mode: 'number' }),
    isTrial: boolean().notNull(),
    observedAt: bigint({ mode: 'number' }).notNull(),
    renewal: jsonb().$type<RenewalState>(),
    needsAcknowledgement: boolean().notNull(),
    acknowledgementAttemptedAt: bigint({ mode: 'number' }).notNull(),
    /** Stays true after a Google Play subscription, which keeps its token, leaves the trial. */
    hasUsedTrial: boolean().notNull(),
    /** True once an installation, as opposed to a store notification, has submitted this purchase. */
    isClaimed: boolean().notNull(),
    /** Null while no installation has submitted a purchase of the same owner. */
    accountId: uuid().references(() => accounts.id),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.environment, table.transactionId] }),
    index().on(table.accountId),
    index().using('gin', table.ownerIds).with({ fastupdate: 'off' }),
    index()
      .on(table.acknowledgementAttemptedAt)
      .where(sql`${table.needsAcknowledgement}`),
  ],
);

/** The table that rate-limiter-flexible expects. A custom migration makes it UNLOGGED. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
