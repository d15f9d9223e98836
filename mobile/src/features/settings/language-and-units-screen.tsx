import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/stack-screen';
import { LANGUAGE_SETTINGS } from '../../domain/settings';
import { HEIGHT_UNITS, WEIGHT_UNITS } from '../../domain/units';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings';
import { SectionHeader } from '../../ui/list';
import { OptionList } from '../../ui/option-list';

export function LanguageAndUnitsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <StackScreen title={t('settings.rows.languageAndUnits')}>
      <SectionHeader title={t('settings.language')} />
      <OptionList
        label={t('settings.language')}
        options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
      <SectionHeader title={t('settings.weightUnit')} />
      <OptionList
        label={t('settings.weightUnit')}
        options={WEIGHT_UNITS.map((value) => ({ value, label: t(`settings.weightUnits.${value}`) }))}
        value={settings.weightUnit}
        onChange={(weightUnit) => updateSettings({ weightUnit })}
      />
      <SectionHeader title={t('settings.heightUnit')} />
      <OptionList
        label={t('settings.heightUnit')}
        options={HEIGHT_UNITS.map((value) => ({ value, label: t(`settings.heightUnits.${value}`) }))}
        value={settings.heightUnit}
        onChange={(heightUnit) => updateSettings({ heightUnit })}
      />
    </StackScreen>
  );
}
