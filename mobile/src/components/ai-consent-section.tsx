import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings, useUpdateSettings } from '../hooks/use-settings';
import { Footnote, ListGroup, SectionHeader } from '../ui/list';
import { SwitchRow } from '../ui/switch-row';

export function AiConsentSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasAiConsent } = useSettings();
  const updateSettings = useUpdateSettings();

  // Consent is given only on the screen that explains it.
  function changeConsent(isOn: boolean): void {
    if (isOn) navigation.navigate('AiConsent');
    else void updateSettings({ hasAiConsent: false });
  }

  return (
    <>
      <SectionHeader title={t('ai.consent.title')} />
      <ListGroup>
        <SwitchRow
          title={t('ai.consent.switchTitle')}
          iconStyle={{ icon: Sparkles, color: 'primary' }}
          isOn={hasAiConsent}
          onChange={changeConsent}
        />
      </ListGroup>
      <Footnote>{t(hasAiConsent ? 'ai.consent.switchOn' : 'ai.consent.switchOff')}</Footnote>
    </>
  );
}
