import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StackScreen } from '../../components/stack-screen';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../ui/theme';
import { STEP_NAMES, useOnboardingStep } from './use-onboarding-step';

interface OnboardingStepProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  footer: ReactNode;
}

export function OnboardingStep({ title, subtitle, footer, children }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const { stepNumber } = useOnboardingStep();
  return (
    <StackScreen
      title={
        <Column flex={1}>
          <ProgressBar fraction={stepNumber / STEP_NAMES.length} color="primary" trackColor="separator" />
        </Column>
      }
      actions={
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {t('onboarding.progress', { step: stepNumber, total: STEP_NAMES.length })}
        </Text>
      }
      footer={footer}
    >
      <Column gap="xs" style={styles.heading}>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        <Text color="textSecondary">{subtitle}</Text>
      </Column>
      {children}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ heading: { padding: SPACING.xs, paddingTop: SPACING.md } });
