import { useTranslation } from 'react-i18next';
import { EXERCISE_STYLE, METRIC_STYLES, SLOT_STYLES } from '../../components/icon-styles';
import { useItemDescriptions } from '../../components/use-item-descriptions';
import { isExerciseCounted, type DailySummary } from '../../domain/daily-summary';
import type { Entry } from '../../domain/entries';
import { getEntryMinuteOfDay } from '../../domain/entry-time';
import { useFormatters } from '../../hooks/use-formatters';
import type { IconStyle } from '../../ui/icon';
import type { ValuePart } from '../../ui/value-text';

interface EntryPresentation {
  iconStyle: IconStyle;
  title: string;
  details: string[];
  amount: ValuePart;
}

export function useEntryPresentation(entry: Entry, summary: DailySummary): EntryPresentation {
  const { t } = useTranslation();
  const { formatNumber, formatTime, formatWeight, weightUnit } = useFormatters();
  const { describeAmount } = useItemDescriptions();
  const time = formatTime(getEntryMinuteOfDay(entry));

  if (entry.kind === 'weight') {
    const { bodyFatPercent } = entry;
    return {
      iconStyle: METRIC_STYLES.weight,
      title: t('common.entryKinds.weight'),
      details:
        bodyFatPercent === null
          ? [time]
          : [time, t('timeline.bodyFat', { percent: formatNumber(bodyFatPercent, 1) })],
      amount: { value: formatWeight(entry.weightKg), unit: weightUnit },
    };
  }

  const amount = { value: formatNumber(entry.kcal), unit: t('common.units.kcal') };
  if (entry.kind === 'meal') {
    const details = entry.amountG === null ? [time] : [time, describeAmount(null, entry.amountG)];
    return { iconStyle: SLOT_STYLES[entry.slot], title: entry.name, details, amount };
  }
  return {
    iconStyle: EXERCISE_STYLE,
    title: t('timeline.exerciseTitle', { name: entry.name, minutes: entry.durationMinutes }),
    details: isExerciseCounted(entry, summary) ? [time] : [time, t('timeline.inHealthTotal')],
    amount,
  };
}
