import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { DeleteEntrySheet } from '../../components/delete-entry-sheet';
import type { DailySummary } from '../../domain/daily-summary';
import type { Entry } from '../../domain/entries';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme-context';
import { ValueText } from '../../ui/value-text';
import { useEntryPresentation } from './use-entry-presentation';

export function EntryRow({ entry, summary }: { entry: Entry; summary: DailySummary }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const { iconStyle, title, details, amount } = useEntryPresentation(entry, summary);

  function closeDeleteSheet(): void {
    setIsDeleteSheetOpen(false);
    swipeable.current?.close();
  }

  return (
    <>
      <Swipeable
        ref={swipeable}
        containerStyle={{ backgroundColor: isSwiping ? colors.dangerContainer : undefined }}
        childrenContainerStyle={{ backgroundColor: colors.surface }}
        renderRightActions={() => (
          <View style={styles.deleteIndicator}>
            <Icon icon={Trash} color="danger" />
          </View>
        )}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableWillOpen={() => setIsDeleteSheetOpen(true)}
        onSwipeableClose={() => setIsSwiping(false)}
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
          disabled={isSwiping}
          onPress={() => navigation.navigate('EditEntry', { entry })}
          accessibilityHint={t('timeline.editHint')}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => setIsDeleteSheetOpen(true)}
        />
      </Swipeable>
      {isDeleteSheetOpen && <DeleteEntrySheet entry={entry} onClose={closeDeleteSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  deleteIndicator: { width: 80, alignItems: 'center', justifyContent: 'center' },
  details: { columnGap: 6, rowGap: 2 },
});
