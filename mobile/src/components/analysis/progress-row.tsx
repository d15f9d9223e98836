import type { ReactElement } from 'react';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { ValueText, type ValuePart } from '../../ui/value-text';
import { Caption } from './card-texts';

interface ProgressRowProps extends ValuePart {
  label: string;
  fraction: number;
  color: ColorName;
  caption?: string | null;
}

export function ProgressRow({
  label,
  fraction,
  color,
  caption,
  ...valuePart
}: ProgressRowProps): ReactElement {
  return (
    <Column accessible gap="xs">
      <Row canWrap gap="xs" justify="space-between">
        <Text variant="label">{label}</Text>
        <ValueText variant="label" isTabular {...valuePart} />
      </Row>
      <ProgressBar fraction={fraction} color={color} />
      {caption && <Caption>{caption}</Caption>}
    </Column>
  );
}
