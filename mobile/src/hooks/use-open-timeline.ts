import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '../domain/local-date';
import { useToday } from './use-now';

export function useOpenTimeline(): (localDate: LocalDate) => void {
  const navigation = useNavigation();
  const today = useToday();
  // Without a date, Timeline follows today past midnight.
  return (localDate) =>
    navigation.navigate('Tabs', {
      screen: 'Timeline',
      params: { localDate: localDate < today ? localDate : undefined },
    });
}
