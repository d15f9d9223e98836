import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SheetScreen } from '../../components/stack-screen';
import { RECENT_DAY_COUNT } from '../../domain/day-totals';
import { useUpdateSettings } from '../../hooks/use-settings';
import { Button, TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon, IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const FEATURES = [
  { key: 'estimates', icon: Sparkles },
  { key: 'ask', icon: MessageCircle },
] as const;

const NOTES = [
  { key: 'totals', icon: ChartNoAxesColumn },
  { key: 'storage', icon: Server },
  { key: 'search', icon: Globe },
  { key: 'withdrawal', icon: ShieldCheck },
] as const;

export function AiConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();

  async function giveConsent(): Promise<void> {
    const isSaved = await updateSettings({ hasAiConsent: true });
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }

  return (
    <SheetScreen
      title={t('ai.consent.heading')}
      footer={
        <>
          <Button label={t('ai.consent.agree')} onPress={giveConsent} />
          <TextButton label={t('ai.consent.decline')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <Text color="textSecondary" style={styles.inset}>
        {t('ai.consent.intro')}
      </Text>
      {FEATURES.map(({ key, icon }) => (
        <Card key={key}>
          <Row gap="md">
            <IconTile icon={icon} color="primary" />
            <Column flex={1}>
              <Text role="heading" variant="title">
                {t(`ai.consent.${key}.provider`)}
              </Text>
              <Text variant="label" color="textSecondary">
                {t(`ai.consent.${key}.title`)}
              </Text>
            </Column>
          </Row>
          <Text>{t(`ai.consent.${key}.message`, { dayCount: RECENT_DAY_COUNT })}</Text>
        </Card>
      ))}
      {NOTES.map(({ key, icon }) => (
        <Row key={key} gap="md" align="flex-start" style={styles.inset}>
          <Icon icon={icon} color="textSecondary" size={18} />
          <Text variant="label" weight="regular" color="textSecondary">
            {t(`ai.consent.${key}`)}
          </Text>
        </Row>
      ))}
    </SheetScreen>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: 6 } });
