import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { ValueText, type ValuePart } from '../../ui/value-text';
import { Caption } from './card-texts';

export interface Statistic extends ValuePart {
  label: string;
}

export function StatisticsRow({ statistics }: { statistics: readonly Statistic[] }): ReactElement {
  return (
    <Row canWrap gap="sm" align="flex-start">
      {statistics.map(({ label, ...valuePart }) => (
        <Column key={label} accessible style={styles.statistic}>
          <Caption>{label}</Caption>
          <ValueText variant="title" {...valuePart} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ statistic: { flexGrow: 1, maxWidth: '100%' } });
