import type { ReportSummary } from '@calorie-balance/contracts/summaries';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RECENT_DAY_COUNT } from '../../domain/day-totals';
import { useFormatters } from '../../hooks/use-formatters';
import { ListGroup, ListRow } from '../../ui/list';

/** Names the records that accompany the thread's questions, and opens them. */
export function AttachmentRow({ report }: { report: ReportSummary | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatters();
  const { icon, title, detail } = report
    ? { icon: FileText, title: t(`ai.reportTitles.${report.periodSize}`), detail: formatDateRange(report) }
    : {
        icon: CalendarDays,
        title: t('ai.sentData.recentDays', { dayCount: RECENT_DAY_COUNT }),
        detail: t('ask.dailyTotals'),
      };

  return (
    <ListGroup>
      <ListRow
        iconStyle={{ icon, color: 'primary' }}
        title={title}
        subtitle={detail + t('common.separator') + t('ai.sentData.open')}
        hasChevron
        onPress={() => navigation.navigate('SentData', { feature: 'ask', report })}
      />
    </ListGroup>
  );
}
