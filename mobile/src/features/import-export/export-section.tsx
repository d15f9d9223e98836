import { useMutation } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise';
import { kebabCase } from 'es-toolkit/string';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { exportCsv, type ExportKind } from '../../actions/export-csv';
import { EXERCISE_STYLE, METRIC_STYLES } from '../../components/icon-styles';
import { countBackupRows } from '../../database/backup-tables';
import { findFirstRecordDate } from '../../database/first-record-date';
import { countDaysBetween } from '../../domain/local-date';
import { useFormatters } from '../../hooks/use-formatters';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useToday } from '../../hooks/use-now';
import { useReportFailure } from '../../hooks/use-report-failure';
import { useAppDependencies } from '../../hooks/use-services';
import { Icon } from '../../ui/icon';
import { Footnote, ListGroup, ListRow, SectionHeader } from '../../ui/list';
import { useColors } from '../../ui/theme-context';

const EXPORTS = [
  { kind: 'meals', iconStyle: METRIC_STYLES.intake, countKey: 'entryCount' },
  { kind: 'exercises', iconStyle: EXERCISE_STYLE, countKey: 'entryCount' },
  { kind: 'weights', iconStyle: METRIC_STYLES.weight, countKey: 'entryCount' },
  { kind: 'dailyTotals', iconStyle: METRIC_STYLES.balance, countKey: 'dayCount' },
] as const;

function useExportRowCounts(): Record<ExportKind, number> {
  const today = useToday();
  const rowCounts = useLocalQuery(['rowCounts'], countBackupRows);
  const firstDate = useLocalQuery(['firstRecordDate'], findFirstRecordDate);
  return {
    meals: rowCounts.mealEntries,
    exercises: rowCounts.exerciseEntries,
    weights: rowCounts.weightEntries,
    dailyTotals: firstDate === null || firstDate > today ? 0 : countDaysBetween(firstDate, today) + 1,
  };
}

function ShareIndicator({ isBusy }: { isBusy: boolean }): ReactElement {
  const colors = useColors();
  return isBusy ? (
    <ActivityIndicator aria-hidden color={colors.primary} />
  ) : (
    <Icon icon={Share} color="primary" />
  );
}

export function ExportSection(): ReactElement {
  const { t } = useTranslation();
  const { clock, database, fileSharer } = useAppDependencies();
  const { formatNumber, language } = useFormatters();
  const today = useToday();
  const rowCounts = useExportRowCounts();
  const reportFailure = useReportFailure();

  const { mutate, isPending, variables } = useMutation({
    async mutationFn(kind: ExportKind) {
      // Building the file blocks the JavaScript thread, so the spinner must be drawn first.
      await delay(0);
      await fileSharer.shareFile({
        fileName: `calorie-balance-${kebabCase(kind)}-${today}.csv`,
        mimeType: 'text/csv',
        content: exportCsv(database, kind, language, clock.getNow()),
      });
    },
    onError: (error) => reportFailure(error, t('importExport.shareFailed')),
  });

  return (
    <>
      <SectionHeader title={t('importExport.export.section')} />
      <ListGroup>
        {EXPORTS.map(({ kind, iconStyle, countKey }) => {
          const count = rowCounts[kind];
          const countText = t(`importExport.export.${countKey}`, {
            count,
            formattedCount: formatNumber(count),
          });
          return (
            <ListRow
              key={kind}
              iconStyle={iconStyle}
              title={t(`importExport.kinds.${kind}`)}
              subtitle={count === 0 ? t('importExport.export.empty') : countText}
              control={count > 0 && <ShareIndicator isBusy={isPending && variables === kind} />}
              disabled={count === 0 || isPending}
              onPress={() => mutate(kind)}
            />
          );
        })}
      </ListGroup>
      <Footnote>{t('importExport.export.note')}</Footnote>
    </>
  );
}
