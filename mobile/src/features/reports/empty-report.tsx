import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PeriodData } from '../../domain/chart-buckets';
import { getLastElapsedDate } from '../../domain/period';
import { useToday } from '../../hooks/use-now';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CenteredState } from '../../ui/state-card';
import { OpenTimelineButton } from './open-timeline-button';

/** A period without a logged day. */
export function EmptyReport({ data }: { data: PeriodData }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localDate = getLastElapsedDate(data.period, useToday());
  const excludedDay = data.summaries.find(({ isExcluded, meals }) => isExcluded && meals.mealCount > 0);
  return (
    <Card>
      {excludedDay ? (
        <CenteredState
          icon={CalendarOff}
          color="textSecondary"
          title={t('reports.empty.excludedTitle')}
          message={t('reports.empty.excludedMessage')}
        >
          <OpenTimelineButton localDate={excludedDay.localDate} />
        </CenteredState>
      ) : (
        <CenteredState
          icon={FileText}
          color="expenditure"
          title={t('trends.noData')}
          message={t('reports.empty.message')}
        >
          <Button
            icon={Plus}
            label={t('trends.add.meal')}
            tone="secondary"
            isCompact
            onPress={() => navigation.navigate('AddEntry', { localDate })}
          />
        </CenteredState>
      )}
    </Card>
  );
}
