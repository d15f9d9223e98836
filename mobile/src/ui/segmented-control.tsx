import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatformControls } from './platform-controls';
import { Text } from './text';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from './theme';
import { useColors } from './theme-context';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { playHaptic } = usePlatformControls();

  function selectValue(selectedValue: Value): void {
    playHaptic('selection');
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.separator }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, !isLargeText && styles.equalWidth]}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.surfaceRaised }]}>
              <Text
                variant="label"
                weight="semibold"
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, padding: 3 },
  equalWidth: { flexBasis: 0 },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADIUS.control - 3 },
});
