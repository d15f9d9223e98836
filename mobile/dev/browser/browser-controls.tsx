import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { noop } from 'es-toolkit/function';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { DateTimeFieldProps, PlatformControls, SwitchProps } from '../../src/ui/platform-controls';
import { SheetGrabber } from '../../src/ui/sheet-grabber';
import { applyOpacity, FONT_FAMILY, RADIUS } from '../../src/ui/theme';
import { ColorSchemeContext, useColors } from '../../src/ui/theme-context';
import { Touchable } from '../../src/ui/touchable';

const PHONE_INSETS = { top: 47, bottom: 30, left: 0, right: 0 };
const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function PhoneSafeAreaProvider({ children }: PropsWithChildren): ReactElement {
  return <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>;
}

/** The browser shows a modal screen as a full page, so this draws the sheet that iOS would. */
function DrawnSheetFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.backdrop}>
      <View style={[styles.sheet, { backgroundColor: useColors().background }]}>
        <SheetGrabber />
        {children}
      </View>
    </View>
  );
}

function DrawnSwitch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isOn ? colors.primary : applyOpacity(colors.textSecondary, 0.3);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.switchTarget}
    >
      <View style={[styles.switchTrack, { backgroundColor, alignItems: isOn ? 'flex-end' : 'flex-start' }]}>
        <View style={[styles.switchThumb, { backgroundColor: colors.switchThumb }]} />
      </View>
    </Touchable>
  );
}

function HtmlDateTimeField({ mode, label, value, maximumDate, onChange }: DateTimeFieldProps): ReactElement {
  const colors = useColors();
  const format = INPUT_FORMATS[mode];
  return (
    <input
      type={mode}
      aria-label={label}
      value={lightFormat(value, format)}
      max={maximumDate && lightFormat(maximumDate, format)}
      onChange={({ target }) => target.value && onChange(parse(target.value, format, value))}
      style={{
        padding: '8px 10px',
        border: 0,
        borderRadius: 10,
        font: `500 15px ${FONT_FAMILY}`,
        color: colors.text,
        background: colors.surfaceMuted,
        colorScheme: use(ColorSchemeContext),
      }}
    />
  );
}

export const BROWSER_CONTROLS: PlatformControls = {
  SafeAreaProvider: PhoneSafeAreaProvider,
  SheetFrame: DrawnSheetFrame,
  Switch: DrawnSwitch,
  DateTimeField: HtmlDateTimeField,
  playHaptic: noop,
  isScreenReaderEnabled: async () => false,
  interceptBackPress: () => noop,
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, paddingTop: PHONE_INSETS.top + 8, backgroundColor: '#39413E' },
  sheet: { flex: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  switchTarget: { height: 44, justifyContent: 'center' },
  switchTrack: { width: 50, padding: 2, borderRadius: RADIUS.pill },
  switchThumb: { width: 26, height: 26, borderRadius: RADIUS.pill },
});
