import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/stack-screen';
import { APPEARANCES, type Settings } from '../../domain/settings';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings';
import type { IconStyle } from '../../ui/icon';
import { OptionList } from '../../ui/option-list';

const APPEARANCE_STYLES: Record<Settings['appearance'], IconStyle> = {
  system: { icon: Smartphone, color: 'salt' },
  light: { icon: Sun, color: 'fat' },
  dark: { icon: Moon, color: 'sleep' },
};

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const title = t('settings.rows.appearance');
  const options = APPEARANCES.map((value) => ({
    value,
    label: t(`settings.appearances.${value}`),
    iconStyle: APPEARANCE_STYLES[value],
  }));
  return (
    <StackScreen title={title}>
      <OptionList
        label={title}
        options={options}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
    </StackScreen>
  );
}
