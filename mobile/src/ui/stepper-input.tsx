import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { usePlatformControls } from './platform-controls';
import { Text } from './text';
import { TextEntry, type TextEntryProps } from './text-entry';
import { useIsNarrowScreen } from './use-is-narrow-screen';

interface StepperInputProps extends Omit<TextEntryProps, 'style' | 'variant'> {
  label: string;
  unit?: string;
  decreaseLabel: string;
  increaseLabel: string;
  onStep: (direction: 1 | -1) => void;
}

const UNIT_WIDTH = 32;

/** A large number that can be typed or changed with minus and plus buttons. */
export function StepperInput({
  label,
  unit,
  decreaseLabel,
  increaseLabel,
  onStep,
  ...entryProps
}: StepperInputProps): ReactElement {
  const { playHaptic } = usePlatformControls();
  // A narrow screen has room for "2,350" only at the regular size.
  const allowFontScaling = !useIsNarrowScreen();

  function stepValue(direction: 1 | -1): void {
    playHaptic('selection');
    onStep(direction);
  }

  return (
    <Row>
      <IconButton icon={Minus} label={decreaseLabel} tone="neutral" onPress={() => stepValue(-1)} />
      <View style={styles.value}>
        <Row aria-hidden justify="center" align="baseline">
          {/* An invisible copy of the number gives the unit its position. */}
          <Text variant="hero" allowFontScaling={allowFontScaling} numberOfLines={1} style={styles.invisible}>
            {entryProps.value || entryProps.placeholder}
          </Text>
          <Text
            variant="label"
            color="textSecondary"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.unit}
          >
            {unit}
          </Text>
        </Row>
        <TextEntry
          aria-label={label}
          accessibilityHint={unit}
          selectTextOnFocus
          {...entryProps}
          variant="hero"
          allowFontScaling={allowFontScaling}
          style={styles.input}
        />
      </View>
      <IconButton icon={Plus} label={increaseLabel} tone="neutral" onPress={() => stepValue(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: 58, justifyContent: 'center' },
  invisible: { opacity: 0 },
  unit: { width: UNIT_WIDTH, paddingLeft: 3, flexShrink: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingRight: UNIT_WIDTH,
    textAlign: 'center',
  },
});
