import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { buildInstant, type DateRange, type LocalDate } from '../domain/local-date';
import { roundTo } from '../domain/rounding';
import type { Language } from '../domain/settings';
import { convertFromKg, type WeightUnit } from '../domain/units';

const DATE_PATTERNS = {
  weekdayMonthDay: { en: 'EEEE, MMMM d', ja: 'M月d日（E）' },
  shortWeekdayMonthDay: { en: 'EEE, MMM d', ja: 'M月d日（E）' },
  monthDay: { en: 'MMM d', ja: 'M月d日' },
  yearMonthDay: { en: 'MMM d, yyyy', ja: 'yyyy年M月d日' },
  yearMonth: { en: 'MMMM yyyy', ja: 'yyyy年M月' },
  year: { en: 'yyyy', ja: 'yyyy年' },
  month: { en: 'MMMM', ja: 'M月' },
  shortMonth: { en: 'MMM', ja: 'M月' },
  narrowMonth: { en: 'MMMMM', ja: 'M' },
  day: { en: 'd', ja: 'd日' },
  dayNumber: { en: 'd', ja: 'd' },
  weekday: { en: 'EEEE', ja: 'EEEE' },
  shortWeekday: { en: 'EEE', ja: 'E' },
  narrowWeekday: { en: 'EEEEE', ja: 'E' },
} satisfies Record<string, Record<Language, string>>;

type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatters {
  language: Language;
  weightUnit: WeightUnit;
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** Like `formatNumber`, with a plus sign on positive values. */
  formatSignedNumber: (value: number, fractionDigits?: number) => string;
  /** Returns the number in the user's unit, without the unit. */
  formatWeight: (weightKg: number) => string;
  formatWeightChange: (changeKg: number) => string;
  formatTime: (minuteOfDay: number) => string;
  formatDate: (localDate: LocalDate, style: DateStyle) => string;
  /** Returns "Jan 4 – 10", with years if the range crosses one. */
  formatDateRange: (dateRange: DateRange) => string;
}

const DATE_LOCALES = { en: enUS, ja };
const MINUS_SIGN = '\u2212';

// English and Japanese write numbers alike. The index is the number of fraction digits.
const numberFormats: Intl.NumberFormat[] = [];

// Hermes rounds differently on iOS and Android and lacks signDisplay, so both are done here.
function formatNumber(value: number, fractionDigits = 0): string {
  const numberFormat = (numberFormats[fractionDigits] ??= new Intl.NumberFormat('en-US', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }));
  const roundedValue = roundTo(value, fractionDigits);
  return (roundedValue < 0 ? MINUS_SIGN : '') + numberFormat.format(Math.abs(roundedValue));
}

function formatSignedNumber(value: number, fractionDigits = 0): string {
  return (roundTo(value, fractionDigits) > 0 ? '+' : '') + formatNumber(value, fractionDigits);
}

function formatTime(minuteOfDay: number): string {
  return `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`;
}

export function createFormatters(language: Language, weightUnit: WeightUnit): Formatters {
  function formatDate(localDate: LocalDate, style: DateStyle): string {
    return format(buildInstant(localDate), DATE_PATTERNS[style][language], {
      locale: DATE_LOCALES[language],
    });
  }

  function formatDateRange({ startDate, endDate }: DateRange): string {
    const separator = language === 'ja' ? '〜' : ' – ';
    const style = startDate.slice(0, 4) === endDate.slice(0, 4) ? 'monthDay' : 'yearMonthDay';
    const endStyle = startDate.slice(0, 7) === endDate.slice(0, 7) ? 'day' : style;
    return startDate === endDate
      ? formatDate(startDate, style)
      : formatDate(startDate, style) + separator + formatDate(endDate, endStyle);
  }

  return {
    language,
    weightUnit,
    formatNumber,
    formatSignedNumber,
    formatWeight: (weightKg) => formatNumber(convertFromKg(weightKg, weightUnit), 1),
    formatWeightChange: (changeKg) => formatSignedNumber(convertFromKg(changeKg, weightUnit), 1),
    formatTime,
    formatDate,
    formatDateRange,
  };
}
