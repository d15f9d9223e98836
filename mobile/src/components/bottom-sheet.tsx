import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '../ui/overlay';
import { Text } from '../ui/text';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../ui/theme';
import { useColors } from '../ui/theme-context';
import { useBackPress } from '../ui/use-back-press';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  /** `alert` has the card color and draws no title, because its content has its own. */
  variant?: 'grouped' | 'alert';
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A short choice or explanation above the current screen. It is open while it is rendered. */
export function BottomSheet({
  title,
  variant = 'grouped',
  footer,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  useBackPress(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  const bottomPadding = { paddingBottom: Math.max(SPACING.lg, insets.bottom) };
  const sheetStyle = {
    backgroundColor: variant === 'alert' ? colors.surface : colors.background,
    borderColor: colors.separator,
    marginTop: insets.top + SPACING.xxl,
  };
  return (
    <Overlay>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.container}
      >
        <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={StyleSheet.absoluteFill}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={[styles.scrim, { backgroundColor: colors.scrim }]}
          />
        </Animated.View>
        <Animated.View
          entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
          style={[styles.sheet, sheetStyle]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && bottomPadding]}
          >
            {variant === 'grouped' && (
              <Text role="heading" variant="title" align="center" style={styles.title}>
                {title}
              </Text>
            )}
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  scrim: { flex: 1 },
  sheet: {
    flexShrink: 1,
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  title: { paddingVertical: SPACING.xs },
});
