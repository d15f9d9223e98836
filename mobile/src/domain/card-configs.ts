import { addDays, getTrailingRange, type DateRange, type LocalDate } from './local-date';

const FREE_CARD_IDS = [
  'balance',
  'weight',
  'intake',
  'expenditure',
  'dailyGuide',
  'bodyFat',
  'macronutrients',
  'salt',
  'steps',
  'sleep',
  'water',
] as const;
const PLUS_CARD_IDS = [
  'weightOutlook',
  'expenditureEstimate',
  'periodComparison',
  'weekdayComparison',
  'balanceAndWeight',
  'referenceValues',
] as const;

export type PlusCardId = (typeof PLUS_CARD_IDS)[number];
export type CardId = (typeof FREE_CARD_IDS)[number] | PlusCardId;

/** In the default order. */
export const CARD_IDS: readonly CardId[] = [...FREE_CARD_IDS, ...PLUS_CARD_IDS];

export const OVERLAY_KINDS = ['none', 'movingAverage', 'rangeAverage'] as const;
export type OverlayKind = (typeof OVERLAY_KINDS)[number];

export interface CardConfig {
  cardId: CardId;
  isVisible: boolean;
  /** True if the Balance card shows the running total. */
  isCumulative: boolean;
  /** Kept while Plus has lapsed, but not drawn. */
  overlay: OverlayKind;
  rangeStartDate: LocalDate | null;
  rangeEndDate: LocalDate | null;
}

type StoredCardConfig = Omit<CardConfig, 'cardId'> & { cardId: string };

export const MAX_AVERAGE_RANGE_YEARS = 3;
const DEFAULT_AVERAGE_RANGE_DAYS = 30;

export function isPlusCard(cardId: CardId): cardId is PlusCardId {
  return PLUS_CARD_IDS.some((plusCardId) => plusCardId === cardId);
}

export function buildDefaultCardConfig(cardId: CardId): CardConfig {
  return {
    cardId,
    isVisible: true,
    isCumulative: false,
    overlay: 'none',
    rangeStartDate: null,
    rangeEndDate: null,
  };
}

/** Drops unknown cards and appends missing ones, as a backup from another app version can have both. */
export function completeCardConfigs(storedConfigs: readonly StoredCardConfig[]): CardConfig[] {
  const knownConfigs = storedConfigs.filter((config): config is CardConfig =>
    CARD_IDS.some((cardId) => cardId === config.cardId),
  );
  const missingIds = CARD_IDS.filter((cardId) => !knownConfigs.some((config) => config.cardId === cardId));
  return [...knownConfigs, ...missingIds.map(buildDefaultCardConfig)];
}

/** Returns the range of the range average: the stored one within its limits, or the last 30 completed days. */
export function resolveAverageRange(
  { rangeStartDate, rangeEndDate }: CardConfig,
  today: LocalDate,
): DateRange {
  if (rangeStartDate === null || rangeEndDate === null)
    return getTrailingRange(addDays(today, -1), DEFAULT_AVERAGE_RANGE_DAYS);
  const endDate = rangeEndDate < today ? rangeEndDate : today;
  const longestRange = getTrailingRange(endDate, Math.ceil(MAX_AVERAGE_RANGE_YEARS * 365.25));
  if (rangeStartDate < longestRange.startDate) return longestRange;
  return { startDate: rangeStartDate < endDate ? rangeStartDate : endDate, endDate };
}
