import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isExerciseCounted } from '../domain/daily-summary';
import type { Entry } from '../domain/entries';
import { getSingleDayRange } from '../domain/local-date';
import { useDailySummaries } from '../hooks/use-daily-summaries';
import { useEntryWrites } from '../hooks/use-entry-writes';
import { useFormatters } from '../hooks/use-formatters';
import { ConfirmSheet } from './confirm-sheet';

interface DeleteEntrySheetProps {
  entry: Entry;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Says how deleting `entry` changes the day's totals, and deletes it on confirmation. */
export function DeleteEntrySheet({ entry, onClose, onDeleted }: DeleteEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { deleteEntry } = useEntryWrites();
  const [summary] = useDailySummaries(getSingleDayRange(entry.localDate));

  function describeEffect(): string {
    if (entry.kind === 'weight')
      return t(`entry.deleteMessages.${entry.source === 'health' ? 'healthWeight' : 'weight'}`);
    const kcal = formatNumber(entry.kcal);
    if (entry.kind === 'meal')
      return t(`entry.deleteMessages.${summary?.isToday ? 'mealToday' : 'meal'}`, { kcal });
    if (summary && !isExerciseCounted(entry, summary)) return t('entry.deleteMessages.exerciseInHealthTotal');
    return t('entry.deleteMessages.exercise', { kcal });
  }

  async function confirmDeletion(): Promise<void> {
    if (await deleteEntry(entry)) onDeleted?.();
  }

  const title =
    entry.kind === 'weight' ? t('entry.deleteWeightTitle') : t('entry.deleteTitle', { name: entry.name });
  return (
    <ConfirmSheet title={title} message={describeEffect()} onConfirm={confirmDeletion} onClose={onClose} />
  );
}
