import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';
import { usePlatformControls } from '../ui/platform-controls';
import { Text } from '../ui/text';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '../ui/theme';
import { ScreenBody, type ScreenBodyProps } from './screen-body';

interface ScreenHeaderProps {
  /** A string is shown as a centered heading. */
  title: ReactNode;
  actions?: ReactNode;
  leadingButton?: 'back' | 'close';
  /** The default leaves the screen. */
  onLeadingPress?: () => void;
}

type ScreenProps = ScreenHeaderProps & ScreenBodyProps;

const LEADING_ICONS = { back: ChevronLeft, close: X };

function ScreenHeader({
  title,
  actions,
  leadingButton = 'back',
  onLeadingPress,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);
  return (
    <Row gap="sm" style={styles.header}>
      {/* Equal widths on both sides center the title. This side gives way to a long one. */}
      <View style={[styles.leading, { width: actionsWidth }]}>
        <IconButton
          icon={LEADING_ICONS[leadingButton]}
          label={t(`common.${leadingButton}`)}
          onPress={onLeadingPress ?? (() => navigation.goBack())}
        />
      </View>
      <Row justify="center" style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="title"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </Row>
      <Row
        gap="xs"
        justify="flex-end"
        style={styles.actions}
        onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
      >
        {actions}
      </Row>
    </Row>
  );
}

function HeaderAndBody({ footer, isScrollable, children, ...headerProps }: ScreenProps): ReactElement {
  return (
    <>
      <ScreenHeader {...headerProps} />
      <ScreenBody footer={footer} isScrollable={isScrollable}>
        {children}
      </ScreenBody>
    </>
  );
}

/** A screen that is pushed onto the stack. */
export function StackScreen(props: ScreenProps): ReactElement {
  return (
    <Column flex={1} style={{ paddingTop: useSafeAreaInsets().top }}>
      <HeaderAndBody {...props} />
    </Column>
  );
}

/** A screen that is presented as a sheet. Any screen that can open above a sheet must be one too. */
export function SheetScreen(props: ScreenProps): ReactElement {
  const { SheetFrame } = usePlatformControls();
  return (
    <SheetFrame>
      <HeaderAndBody {...props} leadingButton={props.leadingButton ?? 'close'} />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 15, paddingTop: 6, paddingBottom: 10 },
  leading: { minWidth: MIN_TOUCH_SIZE, flexShrink: 100, alignItems: 'flex-start' },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE },
});
