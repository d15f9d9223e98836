import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../ui/card';
import { Row } from '../ui/layout';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';
import { RADIUS, SPACING } from '../ui/theme';
import { useColors } from '../ui/theme-context';

/** Takes the place of a footer button while its work runs. `fraction` is in [0, 1]. */
export function TaskProgress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const colors = useColors();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.card, { backgroundColor: colors.primaryContainer }]}
    >
      <Row gap="sm">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text weight="semibold" color="primary">
          {label}
        </Text>
      </Row>
      <ProgressBar fraction={fraction} color="primary" trackColor="surface" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACING.md, borderRadius: RADIUS.control + 2 } });
