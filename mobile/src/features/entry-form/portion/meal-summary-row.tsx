import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KcalText } from '../../../components/kcal-text';
import { useItemDescriptions } from '../../../components/use-item-descriptions';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { ListRow } from '../../../ui/list';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';

export interface SummaryFood {
  name: string;
  kcal: number;
  amountG?: number | null;
  portionLabel?: string | null;
}

interface MealSummaryRowProps {
  food: SummaryFood;
  isLogged?: boolean;
  /** A row without an icon keeps the icon's space, so that the values align, unless it is the only row. */
  isOnlyRow?: boolean;
  onRemove?: () => void;
}

export function MealSummaryRow({
  food: { name, kcal, amountG = null, portionLabel = null },
  isLogged,
  isOnlyRow,
  onRemove,
}: MealSummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const { describeAmount } = useItemDescriptions();
  const details = [describeAmount(portionLabel, amountG), isLogged ? t('food.meal.logged') : ''];
  const hasIconColumn = onRemove !== undefined || !isOnlyRow;
  return (
    <ListRow
      title={name}
      subtitle={details.filter((text) => text !== '').join(t('common.separator')) || undefined}
      value={<KcalText kcal={kcal} />}
      control={
        hasIconColumn && (
          <View style={styles.control}>
            {onRemove && (
              <IconButton
                icon={X}
                label={t('food.meal.remove', { name })}
                tone="plain"
                color="textSecondary"
                onPress={onRemove}
              />
            )}
            {isLogged && <Icon icon={Check} color="primary" size={18} />}
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  control: { width: MIN_TOUCH_SIZE, alignItems: 'center', marginLeft: -SPACING.xs, marginRight: -SPACING.md },
});
