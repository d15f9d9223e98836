import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { TextButton } from './button';
import { Icon } from './icon';
import { usePlatformControls } from './platform-controls';
import { ScreenFocusContext } from './screen-focus';
import { Text } from './text';
import { ANIMATION_DURATION_MS, COMPACT_MAX_FONT_SCALE, RADIUS, SPACING } from './theme';
import { useColors } from './theme-context';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

type SetToast = (toast: Toast | null) => void;

const TOAST_DURATION_MS = 6000;
/** Reaching Undo with a screen reader takes several swipes. */
const SCREEN_READER_TOAST_DURATION_MS = 30_000;

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<SetToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { isScreenReaderEnabled } = usePlatformControls();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const pendingTimeoutId = isScreenReaderEnabled().then((isEnabled) =>
      setTimeout(() => setToast(null), isEnabled ? SCREEN_READER_TOAST_DURATION_MS : TOAST_DURATION_MS),
    );
    return () => void pendingTimeoutId.then(clearTimeout);
  }, [toast, isScreenReaderEnabled]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Returns a function that replaces the current toast, or hides it when given null. */
export function useShowToast(): SetToast {
  const setToast = use(SetToastContext);
  if (setToast === null) throw new Error('useShowToast requires a ToastProvider ancestor');
  return setToast;
}

/** Every screen has an outlet, because a native sheet covers anything drawn at the root. */
export function ToastOutlet(): ReactElement | null {
  const colors = useColors();
  const toast = use(ToastContext);
  const setToast = useShowToast();
  const isScreenFocused = use(ScreenFocusContext);
  if (toast === null || !isScreenFocused) return null;
  const { message, isError, action } = toast;

  function runAction(): void {
    setToast(null);
    action?.onPress();
  }

  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
      style={[styles.toast, { backgroundColor: isError ? colors.danger : colors.text }]}
    >
      <Icon icon={isError ? CircleAlert : Check} color="background" size={18} />
      <Text
        color="background"
        numberOfLines={isError ? undefined : 2}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <TextButton label={action.label} color="background" onPress={runAction} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control + 2,
  },
  message: { flex: 1, marginVertical: SPACING.sm },
});
