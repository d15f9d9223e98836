import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SPACING } from '../../ui/theme';
import type { Checkout } from './use-checkout';

/** The links that both stores require wherever something is sold. */
export function StoreLinks({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { operation, startOperation } = checkout;
  const isRestoring = operation !== null && operation.kind !== 'purchase';
  return (
    <Row canWrap justify="center" style={styles.links}>
      <TextButton
        isInline
        label={t(isRestoring ? 'plus.links.restoring' : 'plus.links.restore')}
        color={operation ? 'textSecondary' : 'primary'}
        onPress={() => startOperation({ kind: 'restore' })}
      />
      <TextButton isInline label={t('plus.links.terms')} onPress={() => navigate('Terms')} />
      <TextButton isInline label={t('plus.links.privacy')} onPress={() => navigate('PrivacyPolicy')} />
    </Row>
  );
}

// The padding and the row gap contain the touch areas, which extend past each line.
const styles = StyleSheet.create({
  links: { columnGap: SPACING.lg, rowGap: SPACING.xl, paddingVertical: SPACING.md },
});
