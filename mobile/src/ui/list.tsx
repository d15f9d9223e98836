import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, type IconStyle } from './icon';
import { Column, Row, Separator } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, type ColorName } from './theme';
import { useColors } from './theme-context';
import { Touchable, type TouchableProps } from './touchable';
import { useIsLargeText } from './use-is-large-text';

export function SectionHeader({ title, trailing }: { title: string; trailing?: ReactNode }): ReactElement {
  return (
    <Row gap="sm" justify="space-between" canWrap style={styles.sectionHeader}>
      <Text role="heading" variant="label" weight="semibold" color="textSecondary">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

/** Explanatory text below a group. */
export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="label" weight="regular" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

/** One row's part of a `ListGroup`, for lists that render their rows one at a time. */
export function ListGroupItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  const backgroundColor = useColors().surface;
  return (
    <View style={[styles.item, { backgroundColor }, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && (
        <View style={styles.inset}>
          <Separator />
        </View>
      )}
      {children}
    </View>
  );
}

/** A card whose children are divided by separators. */
export function ListGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

interface ListRowProps extends Omit<TouchableProps, 'style' | 'children'> {
  title: string;
  titleColor?: ColorName;
  /** A string is shown as secondary text. */
  subtitle?: ReactNode;
  iconStyle?: IconStyle;
  /** Shown at the end of the row, or below the title at large text sizes. A string is secondary text. */
  value?: ReactNode;
  hasChevron?: boolean;
  /** A switch or button with its own touch area. */
  control?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  iconStyle,
  value,
  hasChevron,
  control,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const valueElement = typeof value === 'string' ? <Text color="textSecondary">{value}</Text> : value;
  const content = (
    <>
      {iconStyle && !isLargeText && <IconTile {...iconStyle} size={subtitle ? 38 : 32} />}
      <Column flex={1}>
        <Text weight="medium" color={titleColor} numberOfLines={isLargeText ? undefined : 3}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="label" weight="regular" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {isLargeText && valueElement}
      </Column>
      {!isLargeText && value !== undefined && <View style={styles.value}>{valueElement}</View>}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </>
  );
  return (
    <Row gap="sm" style={styles.inset}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingHorizontal: 6, marginTop: SPACING.xs, marginBottom: -2 },
  footnote: { paddingHorizontal: 6 },
  item: { overflow: 'hidden' },
  firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  inset: { paddingHorizontal: SPACING.lg },
  row: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%' },
});
