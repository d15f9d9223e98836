import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../ui/button';
import type { IconStyle } from '../../ui/icon';
import { EqualColumns } from '../../ui/layout';
import { StateCard } from '../../ui/state-card';

export type CardAction = Pick<ComponentProps<typeof Button>, 'label' | 'onPress' | 'tone' | 'isDisabled'>;

interface AiStateCardProps extends IconStyle {
  title: string;
  message: string;
  actions: CardAction[];
}

/** A `StateCard` that screen readers announce, with its next steps side by side. */
export function AiStateCard({ actions, ...stateProps }: AiStateCardProps): ReactElement {
  const { title } = stateProps;
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <StateCard {...stateProps}>
      <EqualColumns gap="sm">
        {actions.map((action) => (
          <Button key={action.label} tone="secondary" isCompact {...action} />
        ))}
      </EqualColumns>
    </StateCard>
  );
}
