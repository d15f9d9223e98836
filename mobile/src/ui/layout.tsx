import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from './theme';
import { useColors } from './theme-context';
import { useIsLargeText } from './use-is-large-text';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...viewProps }: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[{ gap: gap && SPACING[gap], alignItems: align, justifyContent: justify, flex }, style]}
    />
  );
}

export function Row({
  align = 'center',
  canWrap,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean }): ReactElement {
  return <Column {...stackProps} align={align} style={[styles.row, canWrap && styles.wrapping, style]} />;
}

/** Gives its children equal widths, and puts them below one another at large text sizes. */
export function EqualColumns({
  children,
  gap = 'md',
}: {
  children: ReactElement[];
  gap?: keyof typeof SPACING;
}): ReactElement {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <Column gap={gap}>{children}</Column>;
  return (
    <Row gap={gap} align="stretch">
      {children.map((child, index) => (
        <Column key={child.key ?? index} flex={1}>
          {child}
        </Column>
      ))}
    </Row>
  );
}

export function Separator(): ReactElement {
  return <View style={[styles.separator, { backgroundColor: useColors().separator }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  separator: { height: 1 },
});
