import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../ui/layout';
import { SPACING } from '../ui/theme';
import { useColors } from '../ui/theme-context';
import { ToastOutlet } from '../ui/toast';

export interface ScreenBodyProps extends PropsWithChildren {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false if `children` contain their own scrolling list. */
  isScrollable?: boolean;
}

/** Content that scrolls clear of the keyboard, the footer and the home indicator. */
export function ScreenBody({ footer, isScrollable = true, children }: ScreenBodyProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const coveredHeight = footerHeight + insets.bottom;

  return (
    <Column flex={1}>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[styles.content, { paddingBottom: coveredHeight + SPACING.lg }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <Column flex={1} style={{ paddingBottom: coveredHeight }}>
          {children}
        </Column>
      )}
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.bottomArea}>
        <ToastOutlet />
        <View
          style={{ paddingBottom: insets.bottom, backgroundColor: footer ? colors.background : undefined }}
        >
          {footer && (
            <View
              style={styles.footer}
              onLayout={({ nativeEvent }) => setMeasuredFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          )}
        </View>
      </KeyboardStickyView>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  bottomArea: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
