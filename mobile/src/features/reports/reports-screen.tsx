import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { AdBanner } from '../../components/ad-banner';
import { PeriodScreen } from '../../components/period-screen';
import { ShareImageSheet } from '../../components/sharing/share-image-sheet';
import { buildPeriodData } from '../../domain/chart-buckets';
import { buildReport } from '../../domain/report';
import { useDailySummaries } from '../../hooks/use-daily-summaries';
import { usePeriodSelection } from '../../hooks/use-period-selection';
import { IconButton } from '../../ui/icon-button';
import { SPACING } from '../../ui/theme';
import { BodyCard, hasBodyData } from './body-card';
import { EmptyReport } from './empty-report';
import { RankedDays } from './ranked-days';
import { ReportDetails } from './report-details';
import { ReportOverview } from './report-overview';

const REPORT_SIZES = ['day', 'week', 'month'] as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const selection = usePeriodSelection<(typeof REPORT_SIZES)[number]>('week');
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const { period } = selection;
  const data = buildPeriodData(period, useDailySummaries(period));
  const report = buildReport(data.summaries);
  const highlights = report && (
    <>
      <ReportOverview data={data} report={report} />
      <RankedDays report={report} />
    </>
  );

  return (
    <PeriodScreen
      title={t('common.tabs.reports')}
      selection={selection}
      sizeOptions={REPORT_SIZES.map((size) => ({ value: size, label: t(`reports.sizes.${size}`) }))}
      action={
        <IconButton
          icon={Share}
          label={t('reports.share')}
          isDisabled={report === null}
          onPress={() => setIsShareSheetOpen(true)}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        {highlights ?? <EmptyReport data={data} />}
        <AdBanner />
        {report && <ReportDetails data={data} report={report} />}
        {!report && hasBodyData(data) && <BodyCard data={data} />}
      </ScrollView>
      {report && isShareSheetOpen && (
        <ShareImageSheet period={period} onClose={() => setIsShareSheetOpen(false)}>
          {highlights}
        </ShareImageSheet>
      )}
    </PeriodScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
