import type { TodayOverview } from '../database/today-overview';
import { calculateExpenditureGoal } from '../domain/goals';
import { addDays, buildInstant, getMinuteOfDay, type LocalDate } from '../domain/local-date';
import { BLANK_WIDGET_SNAPSHOT, type WidgetSnapshot } from '../domain/widget-snapshot';
import type { WidgetTimeline } from '../services/home-widget';
import type { Localization } from './localization';

/** A day of which only the kcal left are known. */
function buildEmptyDaySnapshot(
  localDate: LocalDate,
  remainingKcal: number,
  { t, formatDate, formatNumber }: Localization,
): WidgetSnapshot {
  const goalState = remainingKcal < 0 ? 'overGoal' : 'withinGoal';
  const remainingText = formatNumber(Math.abs(remainingKcal));
  return {
    ...BLANK_WIDGET_SNAPSHOT,
    dateText: formatDate(localDate, 'shortWeekdayMonthDay'),
    balanceLabel: t('common.metrics.balance'),
    intakeLabel: t('common.metrics.intake'),
    intakeText: formatNumber(0),
    expenditureLabel: t('common.metrics.expenditure'),
    expenditureText: t('common.noValue'),
    remainingLabel: t(`widget.${goalState}.label`),
    remainingText,
    headline: t(`widget.${goalState}.headline`, { kcal: remainingText }),
    footnote: t('widget.nothingLogged'),
  };
}

function buildTodaySnapshot(overview: TodayOverview, now: Date, localization: Localization): WidgetSnapshot {
  const { t, formatNumber, formatSignedNumber, formatTime } = localization;
  const { localDate, goals, intakeKcal, resting, expenditureKcal, balanceKcal } = overview.summary;
  const emptyDay = buildEmptyDaySnapshot(localDate, overview.remainingKcal, localization);
  if (overview.isFirstRun)
    return { ...emptyDay, balanceText: formatNumber(0), footnote: t('home.firstRun.action') };

  const scaleKcal = Math.max(goals.intakeKcal, calculateExpenditureGoal(goals), intakeKcal, expenditureKcal);
  return {
    ...emptyDay,
    balanceText: formatSignedNumber(balanceKcal),
    intakeText: formatNumber(intakeKcal),
    expenditureLabel:
      resting.source === 'health' ? emptyDay.expenditureLabel : t('widget.estimatedExpenditure'),
    expenditureText: formatNumber(expenditureKcal),
    footnote: t('widget.updated', { time: formatTime(getMinuteOfDay(now)) }),
    intakeFraction: intakeKcal / scaleKcal,
    restingFraction: resting.kcal / scaleKcal,
    expenditureFraction: expenditureKcal / scaleKcal,
  };
}

/**
 * Returns today's numbers, followed from midnight by an empty day. Nothing can be logged without the
 * timeline being rebuilt, so the numbers of the second entry hold for every later day too.
 */
export function buildWidgetTimeline(
  overview: TodayOverview,
  now: Date,
  localization: Localization,
): WidgetTimeline {
  const { localDate, goals } = overview.summary;
  const tomorrow = addDays(localDate, 1);
  return [
    { startAt: now, snapshot: buildTodaySnapshot(overview, now, localization) },
    {
      startAt: buildInstant(tomorrow),
      snapshot: buildEmptyDaySnapshot(tomorrow, goals.intakeKcal, localization),
    },
  ];
}
