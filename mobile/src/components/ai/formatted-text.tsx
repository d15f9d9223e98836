import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { parseFormattedText, type TextSpan } from '../../domain/formatted-text';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useOpenLink } from './use-open-link';

/** Puts a no-break space between a number and its unit. */
function joinUnits(text: string): string {
  return text.replace(/(\d) (?=(?:kcal|kg|g|lb|ml)\b)/g, '$1\u00A0');
}

export function FormattedText({ markdown }: { markdown: string }): ReactElement {
  const openLink = useOpenLink();
  const blocks = useMemo(() => parseFormattedText(markdown), [markdown]);

  function renderSpan({ text, isBold, url }: TextSpan, index: number): ReactElement {
    const weight = isBold ? 'semibold' : 'regular';
    return url === undefined ? (
      <Text key={index} weight={weight}>
        {joinUnits(text)}
      </Text>
    ) : (
      <Text
        key={index}
        role="link"
        weight={weight}
        color="primary"
        style={styles.link}
        onPress={() => openLink(url)}
      >
        {text}
      </Text>
    );
  }

  return (
    <Column gap="sm">
      {blocks.map(({ spans, marker, listDepth }, index) => (
        <Row
          key={index}
          gap="xs"
          align="flex-start"
          style={{ paddingLeft: Math.max(0, listDepth - 1) * SPACING.lg }}
        >
          {listDepth > 0 && (
            <Text isTabular style={styles.marker}>
              {marker}
            </Text>
          )}
          <Text>{spans.map(renderSpan)}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  marker: { minWidth: SPACING.md, flexShrink: 0 },
});
