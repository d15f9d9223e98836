import Gauge from 'lucide-react-native/icons/gauge';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/stack-screen';
import { StateCard } from '../../ui/state-card';

const SECTIONS = [
  { key: 'device', icon: Info, color: 'salt' },
  { key: 'estimates', icon: Gauge, color: 'expenditure' },
  { key: 'professional', icon: Stethoscope, color: 'water' },
  { key: 'wellbeing', icon: HeartHandshake, color: 'protein' },
] as const;

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.rows.disclaimer')}>
      {SECTIONS.map(({ key, ...iconStyle }) => (
        <StateCard
          key={key}
          {...iconStyle}
          title={t(`settings.disclaimer.${key}.title`)}
          message={t(`settings.disclaimer.${key}.message`)}
        />
      ))}
    </StackScreen>
  );
}
