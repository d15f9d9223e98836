import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Chip } from '../../ui/chip';
import type { DateTimeFieldProps } from '../../ui/platform-controls';
import { ColorSchemeContext, useColors } from '../../ui/theme-context';

/** The app writes 24-hour times, and the iOS picker takes its hour cycle from the locale. */
const TIME_LOCALES = { en: 'en_GB', ja: 'ja_JP' };

/** iOS has an inline picker. Android has only a dialog, which a chip opens. */
export function NativeDateTimeField({
  mode,
  label,
  value,
  valueText,
  language,
  maximumDate,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const pickerProps = {
    mode,
    value,
    maximumDate,
    onValueChange: (_event: unknown, date: Date): void => onChange(date),
  };

  if (Platform.OS === 'android') {
    const openDialog = (): void =>
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true, firstDayOfWeek: 1 });
    return (
      <Chip
        label={valueText}
        accessibilityLabel={`${label}, ${valueText}`}
        tone="neutral"
        onPress={openDialog}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      locale={mode === 'time' ? TIME_LOCALES[language] : language}
      themeVariant={colorScheme}
      accentColor={colors.primary}
      accessibilityLabel={label}
    />
  );
}
