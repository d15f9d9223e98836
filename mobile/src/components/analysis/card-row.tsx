import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Metric } from '../../domain/metrics';
import { IconTile, type IconStyle } from '../../ui/icon';
import { Column, Row, Separator } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { METRIC_STYLES } from '../icon-styles';

/** `children` are the row's value. */
interface CardRowProps extends PropsWithChildren {
  iconStyle: IconStyle;
  title: string;
  subtitle: string;
}

/** A row inside a card, below a separator. */
export function CardRow({ iconStyle, title, subtitle, children }: CardRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      <Separator />
      <Row gap="md">
        {!isLargeText && <IconTile {...iconStyle} size={32} />}
        <Column flex={1}>
          <Text weight="medium">{title}</Text>
          <Text variant="label" weight="regular" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
          {isLargeText && children}
        </Column>
        {!isLargeText && children}
      </Row>
    </>
  );
}

export function MetricRow({
  metric,
  ...rowProps
}: PropsWithChildren<{ metric: Metric; subtitle: string }>): ReactElement {
  const { t } = useTranslation();
  return <CardRow {...rowProps} iconStyle={METRIC_STYLES[metric]} title={t(`common.metrics.${metric}`)} />;
}
