import type { Entitlement, Usage } from '@calorie-balance/contracts/account';
import type { Source } from '@calorie-balance/contracts/ai-request';
import type { ReportSummary } from '@calorie-balance/contracts/summaries';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { HealthMetric, HealthSyncStatus } from '../domain/health-metrics';
import { MEAL_SLOTS } from '../domain/meal-slots';
import { SEXES } from '../domain/profile';

/** The primary key of a table that has at most one row. */
export const SINGLETON_ID = 1;

const entryTimeColumns = {
  occurredAt: integer('occurred_at').notNull(),
  utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
  localDate: text('local_date').notNull(),
};

const foodColumns = {
  name: text('name').notNull(),
  amountG: real('amount_g'),
  kcal: integer('kcal').notNull(),
  proteinG: real('protein_g'),
  fatG: real('fat_g'),
  carbG: real('carb_g'),
  saltG: real('salt_g'),
};

const exerciseColumns = {
  name: text('name').notNull(),
  durationMinutes: integer('duration_minutes').notNull(),
  kcal: integer('kcal').notNull(),
};

export const profiles = sqliteTable('profiles', {
  id: integer('id').primaryKey(),
  sex: text('sex', { enum: SEXES }).notNull(),
  birthYear: integer('birth_year').notNull(),
  heightCm: real('height_cm').notNull(),
});

export const goalHistory = sqliteTable('goal_history', {
  effectiveDate: text('effective_date').primaryKey(),
  intakeKcal: integer('intake_kcal').notNull(),
  balanceKcal: integer('balance_kcal').notNull(),
  targetWeightKg: real('target_weight_kg').notNull(),
  startWeightKg: real('start_weight_kg'),
  proteinPercent: integer('protein_percent').notNull(),
  fatPercent: integer('fat_percent').notNull(),
  carbPercent: integer('carb_percent').notNull(),
  saltG: real('salt_g').notNull(),
  stepCount: integer('step_count').notNull(),
  sleepMinutes: integer('sleep_minutes').notNull(),
  waterMl: integer('water_ml').notNull(),
  bodyFatPercent: real('body_fat_percent'),
});

/** One row for each key of `Settings` that has been set. */
export const settingValues = sqliteTable('setting_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }),
});

export const mealEntries = sqliteTable(
  'meal_entries',
  {
    id: text('id').primaryKey(),
    ...entryTimeColumns,
    ...foodColumns,
    slot: text('slot', { enum: MEAL_SLOTS }).notNull(),
    source: text('source', { enum: ['manual', 'saved', 'ai', 'catalog', 'barcode', 'import'] }).notNull(),
    aiComment: text('ai_comment'),
  },
  (table) => [index('meal_entries_by_date').on(table.localDate, table.occurredAt)],
);

export const exerciseEntries = sqliteTable(
  'exercise_entries',
  {
    id: text('id').primaryKey(),
    ...entryTimeColumns,
    ...exerciseColumns,
    source: text('source', { enum: ['manual', 'saved', 'ai', 'import'] }).notNull(),
    isUntracked: integer('is_untracked', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('exercise_entries_by_date').on(table.localDate, table.occurredAt)],
);

export const weightEntries = sqliteTable(
  'weight_entries',
  {
    id: text('id').primaryKey(),
    ...entryTimeColumns,
    weightKg: real('weight_kg').notNull(),
    bodyFatPercent: real('body_fat_percent'),
    source: text('source', { enum: ['manual', 'health', 'import'] }).notNull(),
    healthSampleId: text('health_sample_id').unique(),
  },
  (table) => [index('weight_entries_by_date').on(table.localDate, table.occurredAt)],
);

export const bodyFatSamples = sqliteTable(
  'body_fat_samples',
  {
    healthSampleId: text('health_sample_id').primaryKey(),
    ...entryTimeColumns,
    bodyFatPercent: real('body_fat_percent').notNull(),
  },
  (table) => [index('body_fat_samples_by_date').on(table.localDate, table.occurredAt)],
);

/** Health samples that the user edited or deleted in the app. A sync leaves them alone. */
export const detachedHealthSamples = sqliteTable('detached_health_samples', {
  healthSampleId: text('health_sample_id').primaryKey(),
  /** Identifies the sample on another phone, where it has another ID. */
  occurredAt: integer('occurred_at').notNull(),
});

export const healthDays = sqliteTable('health_days', {
  localDate: text('local_date').primaryKey(),
  activeKcal: integer('active_kcal'),
  restingKcal: integer('resting_kcal'),
  stepCount: integer('step_count'),
  sleepMinutes: integer('sleep_minutes'),
  waterMl: integer('water_ml'),
  syncedAt: integer('synced_at').notNull(),
});

/** The outcome of the latest read of each health metric on this phone. */
export const healthSyncStates = sqliteTable('health_sync_states', {
  metric: text('metric').$type<HealthMetric>().primaryKey(),
  status: text('status').$type<HealthSyncStatus>().notNull(),
  /** The sample IDs or dates of that read. A sync removes only what this phone's store returned before. */
  recordKeys: text('record_keys', { mode: 'json' }).$type<string[]>().notNull(),
  lastSyncedAt: integer('last_synced_at'),
});

export const excludedDays = sqliteTable('excluded_days', {
  localDate: text('local_date').primaryKey(),
});

export const savedMeals = sqliteTable('saved_meals', {
  id: text('id').primaryKey(),
  ...foodColumns,
  barcode: text('barcode'),
  isFavorite: integer('is_favorite', { mode: 'boolean' }).notNull(),
});

export const savedExercises = sqliteTable('saved_exercises', {
  id: text('id').primaryKey(),
  ...exerciseColumns,
  isFavorite: integer('is_favorite', { mode: 'boolean' }).notNull(),
});

export const cardConfigs = sqliteTable('card_configs', {
  cardId: text('card_id').primaryKey(),
  isVisible: integer('is_visible', { mode: 'boolean' }).notNull(),
  sortIndex: integer('sort_index').notNull(),
  isCumulative: integer('is_cumulative', { mode: 'boolean' }).notNull(),
  overlay: text('overlay', { enum: ['none', 'movingAverage', 'rangeAverage'] }).notNull(),
  rangeStartDate: text('range_start_date'),
  rangeEndDate: text('range_end_date'),
});

export const askThreads = sqliteTable(
  'ask_threads',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
    attachedReport: text('attached_report', { mode: 'json' }).$type<ReportSummary>(),
  },
  (table) => [index('ask_threads_by_update').on(table.updatedAt)],
);

export const askMessages = sqliteTable(
  'ask_messages',
  {
    id: text('id').primaryKey(),
    threadId: text('thread_id')
      .notNull()
      .references(() => askThreads.id, { onDelete: 'cascade' }),
    sortIndex: integer('sort_index').notNull(),
    role: text('role', { enum: ['user', 'assistant'] }).notNull(),
    text: text('text').notNull(),
    sources: text('sources', { mode: 'json' }).$type<Source[]>().notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('ask_messages_by_thread').on(table.threadId, table.sortIndex)],
);

/** The server's latest statement of the plan and the allowance. */
export const accountCache = sqliteTable('account_cache', {
  id: integer('id').primaryKey(),
  entitlement: text('entitlement', { mode: 'json' }).$type<Entitlement>(),
  usage: text('usage', { mode: 'json' }).$type<Usage>(),
});

/** The AI estimate in progress while the photo picker is open, because Android may end the app then. */
export const estimateDrafts = sqliteTable('estimate_drafts', {
  id: integer('id').primaryKey(),
  description: text('description').notNull(),
  localDate: text('local_date').notNull(),
  slot: text('slot', { enum: MEAL_SLOTS }).notNull(),
});
