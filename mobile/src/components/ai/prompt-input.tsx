import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/use-formatters';
import { FieldError } from '../../ui/field-error';
import { Column, Row } from '../../ui/layout';
import { TextEntry, type TextEntryProps } from '../../ui/text-entry';
import { RADIUS, SPACING } from '../../ui/theme';
import { useColors } from '../../ui/theme-context';

interface PromptInputProps extends Omit<TextEntryProps, 'style' | 'variant'> {
  label: string;
  /** Longer text stays in the input, with an error below it. */
  maxLength: number;
  /** A button inside the box. */
  trailing?: ReactNode;
}

export function isValidPrompt(text: string, maxLength: number): boolean {
  const { length } = text.trim();
  return length > 0 && length <= maxLength;
}

/** A box for the text of an AI request. */
export function PromptInput({ label, maxLength, trailing, ...entryProps }: PromptInputProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isTooLong = entryProps.value.trim().length > maxLength;
  const validBorderColor = isFocused && entryProps.value !== '' ? colors.primary : colors.surface;

  return (
    <Column gap="sm">
      <Row
        align="flex-end"
        style={[
          styles.box,
          entryProps.multiline && styles.multilineBox,
          { backgroundColor: colors.surface, borderColor: isTooLong ? colors.danger : validBorderColor },
        ]}
      >
        <TextEntry
          aria-label={label}
          {...entryProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {trailing}
      </Row>
      {isTooLong && <FieldError message={t('ai.tooLong', { max: formatNumber(maxLength) })} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { padding: 2, borderWidth: 1.5, borderRadius: RADIUS.control },
  multilineBox: { borderRadius: 26 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    maxHeight: 132,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
});
