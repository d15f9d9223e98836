import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { TextEntry, type TextEntryProps } from './text-entry';
import { COMPACT_MAX_FONT_SCALE, FONT_WEIGHTS, RADIUS, SPACING } from './theme';
import { useColors } from './theme-context';

interface TextFieldProps extends Omit<TextEntryProps, 'style' | 'variant'> {
  label: string;
  /** Shown directly after the typed text. */
  unit?: string;
  isInvalid?: boolean;
}

const VERTICAL_PADDING = 7;
/** An input does not wrap. At this scale a 13-digit barcode fits a 320-point screen. */
const MAX_INPUT_FONT_SCALE = 1.7;

/** A labelled input. The input covers the whole box, so a tap anywhere in it starts typing. */
export function TextField({
  label,
  unit,
  isInvalid,
  onFocus,
  onBlur,
  ...entryProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [labelHeight, setLabelHeight] = useState(14);
  const isNumeric = entryProps.inputMode === 'decimal' || entryProps.inputMode === 'numeric';
  const weight = isNumeric && entryProps.value !== '' ? 'semibold' : 'regular';
  const validBorderColor = isFocused ? colors.primary : colors.surface;

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: isInvalid ? colors.danger : validBorderColor },
      ]}
    >
      <View
        aria-hidden
        style={styles.label}
        onLayout={({ nativeEvent }) => setLabelHeight(nativeEvent.layout.height)}
      >
        <Text variant="caption" color={isInvalid ? 'danger' : 'textSecondary'}>
          {label}
        </Text>
      </View>
      <Row aria-hidden gap="xs" align="baseline">
        {/* An invisible copy of the text gives the line its height and the unit its position. */}
        <Text
          variant="title"
          weight={weight}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          style={styles.invisible}
        >
          {(unit !== undefined && (entryProps.value || entryProps.placeholder)) || '\u00A0'}
        </Text>
        <Text
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.unit}
        >
          {unit}
        </Text>
      </Row>
      <TextEntry
        aria-label={label}
        accessibilityHint={unit}
        {...entryProps}
        variant="title"
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onRemount={() => setIsFocused(false)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontWeight: FONT_WEIGHTS[weight], paddingTop: VERTICAL_PADDING + labelHeight },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  label: { flexGrow: 1, paddingTop: 2, paddingBottom: 1 },
  invisible: { opacity: 0 },
  unit: { flexShrink: 0 },
  input: {
    position: 'absolute',
    inset: 0,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
    paddingBottom: VERTICAL_PADDING,
  },
});
