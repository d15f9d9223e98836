import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../ui/theme';
import { ToastOutlet } from '../ui/toast';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Pass false if `children` contain their own scrolling list. */
  isScrollable?: boolean;
}

export function TabScreen({
  title,
  subtitle,
  actions,
  refreshControl,
  isScrollable = true,
  children,
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column flex={1} style={{ paddingTop: insets.top }}>
      <Row style={styles.header}>
        <Column flex={1}>
          {subtitle !== undefined && (
            <Text variant="label" color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
          <Text role="heading" variant="largeTitle">
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
      {isScrollable ? (
        <ScrollView contentContainerStyle={styles.content} refreshControl={refreshControl}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      <View style={styles.toastArea}>
        <ToastOutlet />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingLeft: 20, paddingRight: SPACING.lg, paddingVertical: 10 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  toastArea: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
