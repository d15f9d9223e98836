import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SheetScreen } from '../../components/stack-screen';
import { useItemDescriptions } from '../../components/use-item-descriptions';
import { listSavedItems, upsertSavedItem } from '../../database/saved-items';
import type { SavedItem } from '../../domain/saved-items';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useLocalWrite } from '../../hooks/use-local-write';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { ListGroupItem, ListRow } from '../../ui/list';
import { SegmentedControl } from '../../ui/segmented-control';
import { CenteredState } from '../../ui/state-card';
import { SPACING } from '../../ui/theme';

const ITEM_KINDS: SavedItem['kind'][] = ['meal', 'exercise'];

function SavedItemRow({ item }: { item: SavedItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runWrite = useLocalWrite();
  const { describeAmount, describeFood, describeExercise } = useItemDescriptions();
  const { name, isFavorite } = item;
  const toggleFavorite = (): Promise<boolean> =>
    runWrite(({ database }) => upsertSavedItem(database, { ...item, isFavorite: !isFavorite }));

  return (
    <ListRow
      title={item.kind === 'meal' ? describeAmount(name, item.amountG) : name}
      subtitle={item.kind === 'meal' ? describeFood(item) : describeExercise(item)}
      control={
        <IconButton
          icon={Star}
          label={t(isFavorite ? 'savedItems.removeFavorite' : 'savedItems.addFavorite', { name })}
          tone="plain"
          color={isFavorite ? 'fat' : 'textSecondary'}
          isFilled={isFavorite}
          onPress={toggleFavorite}
        />
      }
      onPress={() => navigation.navigate('SavedItemEditor', { kind: item.kind, item })}
    />
  );
}

export function SavedItemsScreen({
  route,
}: StaticScreenProps<{ kind: SavedItem['kind'] } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [kind, setKind] = useState(route.params?.kind ?? 'meal');
  const items = useLocalQuery(['savedItems'], listSavedItems).filter((item) => item.kind === kind);

  return (
    <SheetScreen
      title={t('savedItems.title')}
      isScrollable={false}
      footer={
        <Button
          icon={Plus}
          label={t('savedItems.create')}
          onPress={() => navigation.navigate('SavedItemEditor', { kind })}
        />
      }
    >
      <View style={styles.padded}>
        <SegmentedControl
          label={t('entry.kind')}
          options={ITEM_KINDS.map((value) => ({ value, label: t(`savedItems.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        contentContainerStyle={styles.padded}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            <SavedItemRow item={item} />
          </ListGroupItem>
        )}
        ListEmptyComponent={
          <View style={styles.empty}>
            <CenteredState
              icon={Bookmark}
              color="fat"
              title={t(`savedItems.empty.${kind}.title`)}
              message={t(`savedItems.empty.${kind}.message`)}
            />
          </View>
        }
      />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  empty: { paddingTop: 3 * SPACING.xxl },
});
