import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS } from './theme';
import { useColors } from './theme-context';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps): ReactElement {
  const { background, foreground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={12} />}
      <Text variant="caption" weight="semibold" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', borderRadius: RADIUS.badge, paddingHorizontal: 7, paddingVertical: 2 },
});
