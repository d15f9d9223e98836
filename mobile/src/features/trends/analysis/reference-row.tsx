import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/analysis/card-texts';
import type { ReferenceVerdict } from '../../../domain/reference-values';
import { Badge } from '../../../ui/badge';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { ValueText } from '../../../ui/value-text';
import { RangeScale, type RangeScaleProps } from './range-scale';

interface ReferenceRowProps extends Omit<RangeScaleProps, 'markers'> {
  label: string;
  value: number | null;
  formatValue: (value: number) => string;
  unit: string;
  verdict: ReferenceVerdict | null;
  /** States the reference range and what the value is based on. */
  captions: (string | null)[];
}

export function ReferenceRow({
  label,
  value,
  formatValue,
  unit,
  verdict,
  captions,
  ...scaleProps
}: ReferenceRowProps): ReactElement {
  const { t } = useTranslation();
  // A marker inside or outside the range would be a verdict too.
  const markers = value === null || verdict === null ? [] : [{ value, color: scaleProps.color }];
  return (
    <Column accessible>
      <Row canWrap gap="xs" justify="space-between">
        <Text variant="label">{label}</Text>
        <Row canWrap gap="sm" style={{ maxWidth: '100%' }}>
          <ValueText
            variant="body"
            isTabular
            value={value === null ? t('common.noValue') : formatValue(value)}
            unit={value === null ? undefined : unit}
          />
          {verdict && (
            <Badge
              label={t(`analysis.reference.verdicts.${verdict}`)}
              tone={verdict === 'within' ? 'secondary' : 'neutral'}
            />
          )}
        </Row>
      </Row>
      <RangeScale {...scaleProps} markers={markers} />
      <Caption>{captions.filter(Boolean).join(t('common.separator'))}</Caption>
    </Column>
  );
}
