import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { resolveLanguage, type Settings } from '../domain/settings';
import { FormattersContext } from '../hooks/use-formatters';
import { useServices } from '../hooks/use-services';
import { SettingsContext } from '../hooks/use-settings';
import { createI18n } from '../i18n/create-i18n';
import { createFormatters } from '../i18n/formatters';
import { ColorSchemeContext } from '../ui/theme-context';

/** Provides `settings` and the color scheme, language and units that follow from them. */
export function SettingsProvider({
  settings,
  children,
}: PropsWithChildren<{ settings: Settings }>): ReactElement {
  const { device } = useServices();
  const { appearance, weightUnit } = settings;
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const language = resolveLanguage(settings, device.getLanguage());
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(() => createFormatters(language, weightUnit), [language, weightUnit]);

  useEffect(() => {
    if (appearance === 'system') return;
    device.setAppearance(appearance);
    return () => device.setAppearance('system');
  }, [appearance, device]);

  return (
    <SettingsContext value={settings}>
      <ColorSchemeContext value={colorScheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <I18nextProvider i18n={i18n}>
          <FormattersContext value={formatters}>{children}</FormattersContext>
        </I18nextProvider>
      </ColorSchemeContext>
    </SettingsContext>
  );
}
