import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { joinLastPhrase } from './join-last-phrase';
import {
  FONT_FAMILY,
  FONT_WEIGHTS,
  MAX_FONT_SCALES,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from './theme';
import { useColors } from './theme-context';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: 'center' | 'right';
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const content = typeof children === 'string' ? joinLastPhrase(children) : children;
  return (
    <NativeText
      // Word joiners could change how a screen reader pronounces the text.
      aria-label={content === children ? undefined : String(children)}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    >
      {content}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
