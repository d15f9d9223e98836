import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMinuteOfDay } from '../../domain/local-date';
import { useHasPlus } from '../../hooks/use-account';
import { useAllowance } from '../../hooks/use-allowance';
import { useFormatters } from '../../hooks/use-formatters';
import { AiStateCard, type CardAction } from './ai-state-card';

export function AiLimitCard({ extraActions }: { extraActions: CardAction[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { dailyCount, resetsAt } = useAllowance();
  // The allowance resets in the time zone of registration, which is not midnight after travel.
  const resetMinute = resetsAt === null ? 0 : getMinuteOfDay(new Date(resetsAt));
  const purchaseAction: CardAction = useHasPlus()
    ? { label: t('ai.limit.buyPoints'), tone: 'plus', onPress: () => navigation.navigate('Plan') }
    : { label: t('ai.limit.seePlus'), tone: 'plus', onPress: () => navigation.navigate('Paywall') };

  return (
    <AiStateCard
      icon={Hourglass}
      color="plus"
      title={t('ai.limit.title', { dailyCount })}
      message={
        resetMinute === 0
          ? t('ai.limit.resetAtMidnight', { dailyCount })
          : t('ai.limit.resetAtTime', { dailyCount, time: formatTime(resetMinute) })
      }
      actions={[...extraActions, purchaseAction]}
    />
  );
}
