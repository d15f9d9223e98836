import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenBody } from '../../components/screen-body';
import { Button, TextButton } from '../../ui/button';
import { Gauge } from '../../ui/gauge';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../ui/theme';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { useOnboardingStep } from './use-onboarding-step';

const BENEFITS = [
  { key: 'logging', icon: Camera, color: 'intake' },
  { key: 'health', icon: HeartPulse, color: 'expenditure' },
  { key: 'privacy', icon: Lock, color: 'weight' },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { openNextStep } = useOnboardingStep();
  const isShortScreen = useIsShortScreen();
  const illustrationScale = isShortScreen ? 0.55 : 1;

  const footer = (
    <>
      <Button label={t('onboarding.welcome.start')} onPress={openNextStep} />
      <TextButton
        label={t('onboarding.welcome.restore')}
        onPress={() => navigation.navigate('FirstRestore')}
      />
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.disclaimer}
      >
        {t('onboarding.welcome.disclaimer')}
      </Text>
    </>
  );

  return (
    <Column flex={1} style={{ paddingTop: insets.top }}>
      <ScreenBody footer={footer}>
        <Column gap={isShortScreen ? 'md' : 'xl'} justify="center" style={styles.content}>
          <Gauge
            intakeKcal={66}
            restingKcal={64}
            activeKcal={22}
            fullScaleKcal={100}
            width={270 * illustrationScale}
            thickness={18}
            trackColor="separator"
          >
            <Icon icon={Scale} color="text" size={58 * illustrationScale} />
          </Gauge>
          <Text role="heading" variant="largeTitle" align="center">
            {t('onboarding.welcome.title')}
          </Text>
          <Column>
            {BENEFITS.map(({ key, ...iconStyle }) => (
              <ListRow
                key={key}
                iconStyle={iconStyle}
                title={t(`onboarding.welcome.${key}.title`)}
                subtitle={t(`onboarding.welcome.${key}.message`)}
              />
            ))}
          </Column>
        </Column>
      </ScreenBody>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.lg },
  disclaimer: { paddingHorizontal: SPACING.xl },
});
