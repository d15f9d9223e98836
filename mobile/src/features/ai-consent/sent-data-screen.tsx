import type { ReportSummary } from '@calorie-balance/contracts/summaries';
import type { StaticScreenProps } from '@react-navigation/native';
import { chunk } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetScreen } from '../../components/stack-screen';
import { getRecentSummary } from '../../database/ai-summaries';
import { RECENT_DAY_COUNT } from '../../domain/day-totals';
import { useFormatters } from '../../hooks/use-formatters';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useNow } from '../../hooks/use-now';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Footnote } from '../../ui/list';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { COMPACT_MAX_FONT_SCALE } from '../../ui/theme';
import { SummarySection } from './summary-section';

type SentDataParams =
  { feature: 'ask'; report?: ReportSummary } | { feature: 'report'; report: ReportSummary };

const FORMATS = ['list', 'json'] as const;

/** A phone draws each text view into one bitmap, and the whole document is many screens high. */
const LINES_PER_TEXT_VIEW = 50;

function JsonCard({ value }: { value: object }): ReactElement {
  const lineGroups = chunk(JSON.stringify(value, null, 4).split('\n'), LINES_PER_TEXT_VIEW);
  return (
    <Card>
      <Column>
        {lineGroups.map((lines, index) => (
          <Text
            key={index}
            variant="label"
            weight="regular"
            isTabular
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {lines.join('\n')}
          </Text>
        ))}
      </Column>
    </Card>
  );
}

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
      {format === 'json' && <JsonCard value={{ report, summary }} />}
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
