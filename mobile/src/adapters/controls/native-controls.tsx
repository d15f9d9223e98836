import { noop } from 'es-toolkit/function';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { PropsWithChildren, ReactElement } from 'react';
import { AccessibilityInfo, BackHandler, Platform, Switch, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../ui/layout';
import type { HapticKind, PlatformControls, SwitchProps } from '../../ui/platform-controls';
import { SheetGrabber } from '../../ui/sheet-grabber';
import { applyOpacity } from '../../ui/theme';
import { useColors } from '../../ui/theme-context';
import { NativeDateTimeField } from './native-date-time-field';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** iOS presents a modal screen as a sheet below the status bar. Android presents it full screen. */
function NativeSheetFrame({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column flex={1}>
      {Platform.OS === 'ios' ? <SheetGrabber /> : <View style={{ height: insets.top }} />}
      {children}
    </Column>
  );
}

function NativeSwitch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const colors = useColors();
  const trackColor = { true: colors.primary, false: applyOpacity(colors.textSecondary, 0.4) };
  // The wrapper cancels the alignSelf that Switch sets on iOS.
  return (
    <View>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={trackColor}
        thumbColor={colors.switchThumb}
      />
    </View>
  );
}

function interceptBackPress(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

export function createNativeControls(): PlatformControls {
  return {
    SafeAreaProvider,
    SheetFrame: NativeSheetFrame,
    Switch: NativeSwitch,
    DateTimeField: NativeDateTimeField,
    // The promise rejects on a device without a vibrator.
    playHaptic: (kind) => void HAPTICS[kind]().catch(noop),
    isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    interceptBackPress,
  };
}
