import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Dot } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import type { ColorName } from '../ui/theme';
import { useHasTwoColumns } from '../ui/use-has-two-columns';
import { ValueText, type ValuePart } from '../ui/value-text';

interface NutrientValueProps extends ValuePart {
  label: string;
  color: ColorName;
}

/** One of four labelled numbers in a wrapping row, which has two a line where four would be crowded. */
export function NutrientValue({ label, color, ...valuePart }: NutrientValueProps): ReactElement {
  return (
    <Column accessible style={useHasTwoColumns() ? styles.wideCell : styles.cell}>
      <Row gap="xs">
        <Dot color={color} />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Row>
      <ValueText {...valuePart} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '18%' },
  wideCell: { flexGrow: 1, flexBasis: '40%' },
});
