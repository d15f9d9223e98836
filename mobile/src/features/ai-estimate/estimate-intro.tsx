import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { Chip, ChipRow } from '../../ui/chip';
import { SectionHeader } from '../../ui/list';
import { CenteredState } from '../../ui/state-card';
import { SPACING } from '../../ui/theme';

export function EstimateIntro({
  onSelectExample,
}: {
  onSelectExample: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.card}>
        <CenteredState
          icon={Sparkles}
          color="primary"
          title={t('ai.meal.introTitle')}
          message={t('ai.meal.introMessage')}
        />
      </Card>
      <SectionHeader title={t('ai.meal.examplesTitle')} />
      <ChipRow>
        {Object.values(t('ai.meal.examples', { returnObjects: true })).map((example) => (
          <Chip key={example} label={example} onPress={() => onSelectExample(example)} />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACING.xl } });
