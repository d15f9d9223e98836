import { useNavigation } from '@react-navigation/native';
import Bug from 'lucide-react-native/icons/bug';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdPrivacySection } from '../../components/ad-privacy-section';
import { AiConsentSection } from '../../components/ai-consent-section';
import { StackScreen } from '../../components/stack-screen';
import { useServices } from '../../hooks/use-services';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings';
import { Footnote, ListGroup, ListRow, SectionHeader } from '../../ui/list';
import { StateCard } from '../../ui/state-card';
import { SwitchRow } from '../../ui/switch-row';

const OUTGOING_ITEMS = [
  { key: 'ai', icon: Sparkles, color: 'primary' },
  { key: 'barcode', icon: ScanBarcode, color: 'intake' },
  { key: 'purchases', icon: ReceiptText, color: 'fat' },
  { key: 'ads', icon: Megaphone, color: 'salt' },
  { key: 'crashes', icon: Bug, color: 'water' },
] as const;

const UNENCRYPTED_ITEMS = [
  { key: 'widget', icon: LayoutGrid, color: 'protein' },
  { key: 'exports', icon: FileSpreadsheet, color: 'steps' },
] as const;

function CrashReportSection(): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { isCrashReportingEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  if (!crashReporter.isConfigured) return <Footnote>{t('privacy.crashReports.notConfigured')}</Footnote>;
  return (
    <>
      <SectionHeader title={t('privacy.crashReports.section')} />
      <ListGroup>
        <SwitchRow
          iconStyle={{ icon: Bug, color: 'water' }}
          title={t('privacy.crashReports.switch')}
          isOn={isCrashReportingEnabled}
          onChange={(isOn) => updateSettings({ isCrashReportingEnabled: isOn })}
        />
      </ListGroup>
      <Footnote>{t('privacy.crashReports.note')}</Footnote>
    </>
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { crashReporter } = useServices();
  const outgoingItems = OUTGOING_ITEMS.filter(({ key }) => key !== 'crashes' || crashReporter.isConfigured);
  return (
    <StackScreen title={t('settings.rows.privacy')}>
      <StateCard
        icon={ShieldCheck}
        color="sleep"
        title={t('privacy.local.title')}
        message={t('privacy.local.message')}
      />
      <SectionHeader title={t('privacy.outgoingTitle')} />
      <ListGroup>
        {outgoingItems.map(({ key, ...iconStyle }) => (
          <ListRow
            key={key}
            iconStyle={iconStyle}
            title={t(`privacy.outgoing.${key}.title`)}
            subtitle={t(`privacy.outgoing.${key}.message`)}
          />
        ))}
      </ListGroup>
      <AiConsentSection />
      <AdPrivacySection />
      <CrashReportSection />
      <SectionHeader title={t('privacy.unencryptedTitle')} />
      <ListGroup>
        {UNENCRYPTED_ITEMS.map(({ key, ...iconStyle }) => (
          <ListRow
            key={key}
            iconStyle={iconStyle}
            title={t(`privacy.unencrypted.${key}.title`)}
            subtitle={t(`privacy.unencrypted.${key}.message`)}
          />
        ))}
      </ListGroup>
      <SectionHeader title={t('settings.sections.about')} />
      <ListGroup>
        <ListRow hasChevron title={t('plus.privacyPolicy.title')} onPress={() => navigate('PrivacyPolicy')} />
        <ListRow hasChevron title={t('plus.terms.title')} onPress={() => navigate('Terms')} />
      </ListGroup>
    </StackScreen>
  );
}
