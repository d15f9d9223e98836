import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { CompoundValueText, type ValuePart } from '../../ui/value-text';

/** A card's main value, such as "6 h 48 min", with one line of context. */
export function CompoundHeadline({ parts, context }: { parts: ValuePart[]; context?: string }): ReactElement {
  return (
    <Row accessible canWrap align="baseline" justify="space-between" style={styles.headline}>
      <CompoundValueText parts={parts} />
      {context !== undefined && (
        <Text variant="label" color="textSecondary">
          {context}
        </Text>
      )}
    </Row>
  );
}

export function Headline({ context, ...valuePart }: ValuePart & { context?: string }): ReactElement {
  return <CompoundHeadline parts={[valuePart]} context={context} />;
}

export function Explanation({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="label" weight="regular" color="textSecondary">
      {children}
    </Text>
  );
}

export function Caption({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ headline: { columnGap: SPACING.sm } });
