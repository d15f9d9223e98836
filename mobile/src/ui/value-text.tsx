import { Fragment, type ReactElement } from 'react';
import { Text } from './text';
import { COMPACT_MAX_FONT_SCALE, type ColorName } from './theme';

export interface ValuePart {
  value: string;
  unit?: string;
}

interface ValueStyleProps {
  variant?: 'hero' | 'value' | 'title' | 'body' | 'label';
  color?: ColorName;
  align?: 'center' | 'right';
  isTabular?: boolean;
}

const THIN_SPACE = '\u2009';

/** Bold numbers with small units, such as "6 h 48 min". */
export function CompoundValueText({
  parts,
  variant = 'value',
  ...textProps
}: ValueStyleProps & { parts: ValuePart[] }): ReactElement {
  return (
    <Text variant={variant} weight={variant === 'title' ? 'semibold' : 'bold'} {...textProps}>
      {parts.map(({ value, unit }, index) => (
        <Fragment key={index}>
          {index > 0 && THIN_SPACE}
          {value}
          {unit !== undefined && (
            <Text
              variant={variant === 'label' ? 'caption' : 'label'}
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >{` ${unit}`}</Text>
          )}
        </Fragment>
      ))}
    </Text>
  );
}

/** A bold number with a small unit. */
export function ValueText({ value, unit, ...styleProps }: ValuePart & ValueStyleProps): ReactElement {
  return <CompoundValueText parts={[{ value, unit }]} {...styleProps} />;
}
