import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import { PlusBadge } from '../../components/plus-badge';
import { isPlusCard, type CardConfig } from '../../domain/card-configs';
import { Icon } from '../../ui/icon';
import { ListGroupItem, ListRow } from '../../ui/list';
import { usePlatformControls } from '../../ui/platform-controls';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { getCardHeading } from './card-headings';

interface EditCardRowProps {
  config: CardConfig;
  index: number;
  cardCount: number;
  onMove: (targetIndex: number) => void;
  onVisibilityChange: (isVisible: boolean) => void;
}

export function EditCardRow({
  config,
  index,
  cardCount,
  onMove,
  onVisibilityChange,
}: EditCardRowProps): ReactElement {
  const { t } = useTranslation();
  const { Switch } = usePlatformControls();
  const { title, iconStyle } = getCardHeading(t, config.cardId);
  const moves = [
    { name: 'moveUp', label: t('trends.editCards.moveUp'), targetIndex: index - 1 },
    { name: 'moveDown', label: t('trends.editCards.moveDown'), targetIndex: index + 1 },
    { name: 'moveToTop', label: t('trends.editCards.moveToTop'), targetIndex: 0 },
  ].filter(({ targetIndex }) => targetIndex !== index && targetIndex >= 0 && targetIndex < cardCount);

  function performMove({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (move) onMove(move.targetIndex);
  }

  return (
    <ListGroupItem isFirst={index === 0} isLast={index === cardCount - 1}>
      <View style={styles.handleArea}>
        <Sortable.Handle>
          <View
            accessible
            role="button"
            aria-label={t('trends.editCards.reorder', { title })}
            accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={performMove}
            style={styles.handle}
          >
            <Icon icon={GripVertical} color="textSecondary" />
          </View>
        </Sortable.Handle>
      </View>
      <View style={styles.content}>
        <ListRow
          title={title}
          iconStyle={iconStyle}
          value={isPlusCard(config.cardId) ? <PlusBadge /> : undefined}
          control={<Switch label={title} isOn={config.isVisible} onChange={onVisibilityChange} />}
        />
      </View>
    </ListGroupItem>
  );
}

const styles = StyleSheet.create({
  handleArea: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center', zIndex: 1 },
  handle: { width: MIN_TOUCH_SIZE, height: 52, alignItems: 'center', justifyContent: 'center' },
  content: { marginLeft: MIN_TOUCH_SIZE - SPACING.lg },
});
