import { PLUS_DAILY_ALLOWANCE } from '@calorie-balance/contracts/account';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';

const BENEFITS = [
  { key: 'outlook', icon: TrendingDown, color: 'weight' },
  { key: 'comparisons', icon: ChartNoAxesColumn, color: 'expenditure' },
  { key: 'allowance', icon: Sparkles, color: 'intake' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Column gap="md" style={styles.list}>
      {BENEFITS.map(({ key, ...iconStyle }) => (
        <Row key={key} accessible gap="md">
          {!isLargeText && <IconTile {...iconStyle} size={40} />}
          <Column flex={1}>
            <Text weight="semibold">
              {t(`plus.paywall.${key}.title`, { allowance: PLUS_DAILY_ALLOWANCE })}
            </Text>
            <Text variant="label" weight="regular" color="textSecondary">
              {t(`plus.paywall.${key}.message`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACING.xs } });
