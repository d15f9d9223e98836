import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AdBanner } from '../../components/ad-banner';
import { PeriodPager, TodayChip } from '../../components/period-pager';
import { ShareImageSheet } from '../../components/sharing/share-image-sheet';
import { TabScreen } from '../../components/tab-screen';
import { buildPeriodData } from '../../domain/chart-buckets';
import { buildReport } from '../../domain/report';
import { useDailySummaries } from '../../hooks/use-daily-summaries';
import { usePeriodSelection } from '../../hooks/use-period-selection';
import { IconButton } from '../../ui/icon-button';
import { SegmentedControl } from '../../ui/segmented-control';
import { SPACING } from '../../ui/theme';
import { EmptyReport } from './empty-report';
import { ReportDetails } from './report-details';
import { ReportOverview } from './report-overview';

const REPORT_SIZES = ['day', 'week', 'month'] as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { period, selectSize, selectPeriod } = usePeriodSelection<(typeof REPORT_SIZES)[number]>('week');
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const data = buildPeriodData(period, useDailySummaries(period));
  const report = buildReport(data.summaries);

  return (
    <TabScreen
      title={t('common.tabs.reports')}
      isScrollable={false}
      actions={
        <>
          <TodayChip period={period} onChange={selectPeriod} />
          <IconButton
            icon={Share}
            label={t('reports.share')}
            isDisabled={report === null}
            onPress={() => setIsShareSheetOpen(true)}
          />
        </>
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          label={t('reports.sizeLabel')}
          options={REPORT_SIZES.map((size) => ({ value: size, label: t(`reports.sizes.${size}`) }))}
          value={period.size}
          onChange={selectSize}
        />
        <PeriodPager period={period} onChange={selectPeriod} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {report ? (
          <>
            <ReportOverview data={data} report={report} />
            <ReportDetails data={data} report={report} />
          </>
        ) : (
          <EmptyReport data={data} />
        )}
        <AdBanner />
      </ScrollView>
      {report && isShareSheetOpen && (
        <ShareImageSheet period={period} onClose={() => setIsShareSheetOpen(false)}>
          <ReportOverview data={data} report={report} />
        </ShareImageSheet>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
