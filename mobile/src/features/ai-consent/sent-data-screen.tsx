import type { ReportSummary } from '@calorie-balance/contracts/summaries';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetScreen } from '../../components/stack-screen';
import { getRecentSummary } from '../../database/ai-summaries';
import { RECENT_DAY_COUNT } from '../../domain/day-totals';
import { useFormatters } from '../../hooks/use-formatters';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useNow } from '../../hooks/use-now';
import { Card } from '../../ui/card';
import { Footnote } from '../../ui/list';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SummarySection } from './summary-section';

type SentDataParams =
  { feature: 'ask'; report?: ReportSummary } | { feature: 'report'; report: ReportSummary };

const FORMATS = ['list', 'json'] as const;

export function SentDataScreen({ route }: StaticScreenProps<SentDataParams>): ReactElement {
  const { feature, report } = route.params;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const now = useNow();
  const [format, setFormat] = useState<(typeof FORMATS)[number]>('list');
  const summary = useLocalQuery(['sentSummary', feature, now], (database) =>
    feature === 'ask' ? getRecentSummary(database, now) : undefined,
  );

  return (
    <SheetScreen title={t('ai.sentData.title')}>
      <Footnote>{t(`ai.sentData.${feature}Intro`)}</Footnote>
      <SegmentedControl
        label={t('ai.sentData.format')}
        options={FORMATS.map((value) => ({ value, label: t(`ai.sentData.formats.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      {format === 'json' && (
        <Card>
          <Text variant="label" weight="regular" isTabular selectable>
            {JSON.stringify({ report, summary }, null, 4)}
          </Text>
        </Card>
      )}
      {format === 'list' && report && (
        <SummarySection
          title={t(`ai.reportTitles.${report.periodSize}`) + t('common.separator') + formatDateRange(report)}
          summary={report}
        />
      )}
      {format === 'list' && summary && (
        <SummarySection
          title={t('ai.sentData.recentDays', { dayCount: RECENT_DAY_COUNT })}
          summary={summary}
        />
      )}
    </SheetScreen>
  );
}
