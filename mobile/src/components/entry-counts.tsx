import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../hooks/use-formatters';
import { Icon } from '../ui/icon';
import { Column, EqualColumns, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { ValueText } from '../ui/value-text';
import { EXERCISE_STYLE, METRIC_STYLES } from './icon-styles';

const KINDS = [
  { kind: 'meals', iconStyle: METRIC_STYLES.intake },
  { kind: 'exercises', iconStyle: EXERCISE_STYLE },
  { kind: 'weights', iconStyle: METRIC_STYLES.weight },
] as const;

/** The numbers of meals, exercises and weights, side by side. */
export function EntryCounts(counts: Record<(typeof KINDS)[number]['kind'], number>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <EqualColumns gap="sm">
      {KINDS.map(({ kind, iconStyle }) => {
        const label = t(`importExport.kinds.${kind}`);
        const value = formatNumber(counts[kind]);
        return (
          <Column
            key={kind}
            accessible
            role="group"
            aria-label={t('common.labelWithValue', { label, value })}
          >
            <Row gap="xs">
              <Icon {...iconStyle} size={15} />
              <Text variant="label" color="textSecondary">
                {label}
              </Text>
            </Row>
            <ValueText value={value} color={counts[kind] === 0 ? 'textSecondary' : 'text'} />
          </Column>
        );
      })}
    </EqualColumns>
  );
}
