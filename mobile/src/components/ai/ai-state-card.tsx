import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import type { IconStyle } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { StateCard } from '../../ui/state-card';

export type CardAction = Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'tone' | 'isDisabled'>;

interface AiStateCardProps extends IconStyle {
  title: string;
  message: string;
  actions: CardAction[];
}

/** A `StateCard` that screen readers announce, with its next steps side by side where they fit. */
export function AiStateCard({ actions, ...stateProps }: AiStateCardProps): ReactElement {
  const { title } = stateProps;
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <StateCard {...stateProps}>
      <Row gap="sm" canWrap>
        {actions.map((action) => (
          <View key={action.label} style={styles.action}>
            <Button tone="secondary" isCompact {...action} />
          </View>
        ))}
      </Row>
    </StateCard>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' } });
