import { extent } from 'd3-array';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPreview } from '../../actions/preview-import';
import { EntryCounts } from '../../components/entry-counts';
import { countEntries, findDateRange } from '../../domain/csv/imported-entries';
import { useFormatters } from '../../hooks/use-formatters';
import { Card, CardHeader } from '../../ui/card';
import { Column, Separator } from '../../ui/layout';
import { Footnote } from '../../ui/list';
import { CenteredState } from '../../ui/state-card';
import { Text } from '../../ui/text';
import { ValueText } from '../../ui/value-text';

interface ImportSummaryProps {
  fileName: string;
  preview: ImportPreview;
}

export function ImportSummary({
  fileName,
  preview: { newEntries, duplicateCount },
}: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatWeight, weightUnit } = useFormatters();
  const { meals, exercises, weights } = newEntries;
  const dateRange = findDateRange(newEntries);
  const duplicatesText = t('importExport.import.duplicates', {
    count: duplicateCount,
    formattedCount: formatNumber(duplicateCount),
  });

  if (dateRange === null) {
    const title = t('importExport.import.nothingNewTitle');
    return duplicateCount > 0 ? (
      <CenteredState icon={CopyCheck} color="primary" title={title} message={duplicatesText} />
    ) : (
      <CenteredState icon={FileX} color="fat" title={title} message={t('importExport.import.allSkipped')} />
    );
  }

  const count = countEntries(newEntries);
  // The years are always shown, so that a misread date stands out.
  const start = formatDate(dateRange.startDate, 'yearMonthDay');
  const end = formatDate(dateRange.endDate, 'yearMonthDay');
  const [minWeightKg, maxWeightKg] = extent(weights, (weight) => weight.weightKg);
  return (
    <>
      <Card>
        <CardHeader title={fileName} iconStyle={{ icon: FileSpreadsheet, color: 'steps' }} />
        <Column gap="md">
          <Column>
            <ValueText
              variant="hero"
              value={formatNumber(count)}
              unit={t('importExport.import.entryUnit', { count })}
            />
            <Text color="textSecondary">
              {start === end ? start : t('importExport.import.dateRange', { start, end })}
            </Text>
          </Column>
          <Separator />
          <EntryCounts meals={meals.length} exercises={exercises.length} weights={weights.length} />
          {minWeightKg !== undefined && (
            <Text variant="label" weight="regular" color="textSecondary">
              {t(
                minWeightKg === maxWeightKg
                  ? 'importExport.import.singleWeight'
                  : 'importExport.import.weightRange',
                {
                  min: formatWeight(minWeightKg),
                  max: formatWeight(maxWeightKg),
                  unit: weightUnit,
                },
              )}
            </Text>
          )}
        </Column>
      </Card>
      {duplicateCount > 0 && <Footnote>{duplicatesText}</Footnote>}
    </>
  );
}
