import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { DeleteEntrySheet } from '../../components/delete-entry-sheet';
import { useLogAgain } from '../../components/use-log-again';
import type { DailySummary } from '../../domain/daily-summary';
import type { Entry } from '../../domain/entries';
import { Badge } from '../../ui/badge';
import { Icon, type IconStyle } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme-context';
import { ValueText } from '../../ui/value-text';
import { useEntryPresentation } from './use-entry-presentation';

function SwipeIndicator(iconStyle: IconStyle): ReactElement {
  return (
    <View style={styles.swipeIndicator}>
      <Icon {...iconStyle} />
    </View>
  );
}

/** A swipe to the left deletes the entry, and a swipe to the right logs it again. */
export function EntryRow({ entry, summary }: { entry: Entry; summary: DailySummary }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swipeDirection, setSwipeDirection] = useState<SwipeDirection | null>(null);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { iconStyle, title, details, amount } = useEntryPresentation(entry, summary);
  const { logEntryAgain, slotSheet } = useLogAgain();
  const canRepeat = entry.kind !== 'weight';
  const swipeColor =
    swipeDirection === SwipeDirection.LEFT ? colors.dangerContainer : colors.primaryContainer;

  function performAction(actionName: string): void {
    if (actionName === 'delete') return setIsDeleteSheetOpen(true);
    swipeable.current?.close();
    void logEntryAgain(entry);
  }

  function closeDeleteSheet(): void {
    setIsDeleteSheetOpen(false);
    swipeable.current?.close();
  }

  return (
    <>
      <Swipeable
        ref={swipeable}
        containerStyle={{ backgroundColor: swipeDirection ? swipeColor : undefined }}
        childrenContainerStyle={{ backgroundColor: colors.surface }}
        renderLeftActions={canRepeat ? () => <SwipeIndicator icon={Repeat} color="primary" /> : undefined}
        renderRightActions={() => <SwipeIndicator icon={Trash} color="danger" />}
        onSwipeableOpenStartDrag={setSwipeDirection}
        onSwipeableWillOpen={(direction) =>
          performAction(direction === SwipeDirection.LEFT ? 'delete' : 'logAgain')
        }
        onSwipeableClose={() => setSwipeDirection(null)}
      >
        <ListRow
          iconStyle={iconStyle}
          title={title}
          subtitle={
            <Row canWrap style={styles.details}>
              <Text variant="label" weight="regular" color="textSecondary">
                {details.join(t('common.separator'))}
              </Text>
              <Badge
                label={t(`timeline.sources.${entry.source}`)}
                tone={entry.source === 'ai' ? 'secondary' : 'muted'}
              />
            </Row>
          }
          value={<ValueText variant="title" isTabular {...amount} />}
          disabled={swipeDirection !== null}
          onPress={() => navigation.navigate('EditEntry', { entry })}
          accessibilityHint={t('timeline.editHint')}
          accessibilityActions={[
            ...(canRepeat ? [{ name: 'logAgain', label: t('entry.logAgain') }] : []),
            { name: 'delete', label: t('common.delete') },
          ]}
          onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
        />
      </Swipeable>
      {slotSheet}
      {isDeleteSheetOpen && <DeleteEntrySheet entry={entry} onClose={closeDeleteSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  swipeIndicator: { width: 80, alignItems: 'center', justifyContent: 'center' },
  details: { columnGap: 6, rowGap: 2 },
});
