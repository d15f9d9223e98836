import { use, useEffect, useEffectEvent, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { FONT_FAMILY, MAX_FONT_SCALES, TYPOGRAPHY, type TextVariant } from './theme';
import { ColorSchemeContext, useColors } from './theme-context';

export interface TextEntryProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'maxLength' | 'onChangeText'
> {
  value: string;
  onChangeText: (text: string) => void;
  /** Called when a new `value` has remounted the native input, which loses the focus without `onBlur`. */
  onRemount?: () => void;
  variant?: TextVariant;
  ref?: Ref<TextInputInstance>;
}

/**
 * A text input with a controlled interface over an uncontrolled native input. A native `value` or
 * `maxLength` breaks Japanese composition on iOS, so the input remounts when code changes `value`.
 */
export function TextEntry({
  value,
  onChangeText,
  onRemount,
  variant = 'body',
  autoFocus,
  style,
  ...inputProps
}: TextEntryProps): ReactElement {
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const [mount, setMount] = useState({ count: 0, text: value });
  const [typedText, setTypedText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    setTypedText(value);
    if (value !== typedText) setMount({ count: mount.count + 1, text: value });
  }

  const notifyRemount = useEffectEvent(() => onRemount?.());
  useEffect(() => {
    if (mount.count > 0) notifyRemount();
  }, [mount.count]);

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChangeText(text);
  }

  // A line height moves single-line input text off center on iOS.
  const { lineHeight, ...typography } = TYPOGRAPHY[variant];
  return (
    <TextInput
      key={mount.count}
      defaultValue={mount.text}
      onChangeText={handleChangeText}
      autoFocus={autoFocus && mount.count === 0}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...inputProps}
      style={[styles.input, typography, { color: colors.text, minHeight: lineHeight }, style]}
    />
  );
}

const styles = StyleSheet.create({ input: { fontFamily: FONT_FAMILY, padding: 0 } });
