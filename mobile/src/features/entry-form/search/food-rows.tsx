import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemDescriptions } from '../../../components/use-item-descriptions';
import {
  buildOwnPortionedFood,
  scaleFood,
  type PortionedFood,
  type SourcedFood,
} from '../../../domain/portions';
import type { Suggestion } from '../../../domain/suggestions';
import { useFormatters } from '../../../hooks/use-formatters';
import { SuggestionRow } from '../suggestion-row';

interface FoodRowActions {
  onSelect: (portionedFood: PortionedFood) => void;
  onLog: (foods: SourcedFood[]) => void;
}

export interface FoodListProps extends FoodRowActions {
  suggestions: Suggestion<SourcedFood>[];
}

interface OwnFoodRowProps extends FoodRowActions {
  suggestion: Suggestion<SourcedFood>;
  /** Tells a food that is not a favorite from the catalog rows around it. */
  marker?: 'recent';
}

export function OwnFoodRow({
  suggestion: { item, isFavorite },
  marker,
  onSelect,
  onLog,
}: OwnFoodRowProps): ReactElement {
  const { describeAmount, describeFood } = useItemDescriptions();
  return (
    <SuggestionRow
      name={describeAmount(item.name, item.amountG)}
      description={describeFood(item)}
      marker={isFavorite ? 'favorite' : marker}
      onSelect={() => onSelect(buildOwnPortionedFood(item))}
      onLog={() => onLog([item])}
    />
  );
}

export function CatalogFoodRow({
  result,
  onSelect,
  onLog,
}: FoodRowActions & { result: PortionedFood }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { describeAmount } = useItemDescriptions();
  const food = scaleFood(result.food, result.defaultAmount);
  const portion = result.portions.find(({ amountG }) => amountG === food.amountG);
  const details = [
    t('common.kcalValue', { kcal: formatNumber(food.kcal) }),
    describeAmount(portion?.label ?? null, food.amountG),
  ];
  return (
    <SuggestionRow
      name={result.food.name}
      description={details.join(t('common.separator'))}
      onSelect={() => onSelect(result)}
      onLog={() => onLog([food])}
    />
  );
}
