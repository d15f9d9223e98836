import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { findSavedMealByBarcode } from '../../../database/saved-items';
import type { Portion } from '../../../domain/food-catalog-format';
import { buildOwnPortionedFood, type PortionedFood } from '../../../domain/portions';
import { useFormatters } from '../../../hooks/use-formatters';
import { useAppDependencies } from '../../../hooks/use-services';
import type { Product, ProductLookupResult } from '../../../services/product-database';

interface BarcodeLookup {
  /** The barcode of the current lookup. */
  barcode: string | undefined;
  /** Undefined until the current lookup has finished. */
  result: ProductLookupResult | undefined;
  lookUpBarcode: (barcode: string) => void;
  cancelLookup: () => void;
}

/** Looks in the user's saved items, then in the product database. */
export function useBarcodeLookup(onFound: (portionedFood: PortionedFood) => void): BarcodeLookup {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { database, productDatabase } = useAppDependencies();
  const lookup = useMutation({
    mutationFn: (barcode: string) => productDatabase.lookUpProduct(barcode, language),
  });

  function buildPortionedFood({ food, servingG, packageG }: Product, barcode: string): PortionedFood {
    const portions: Portion[] = [];
    if (servingG !== null) portions.push({ label: t('food.barcode.serving'), amountG: servingG });
    if (packageG !== null && food.amountG !== null)
      portions.push({ label: t('food.barcode.package'), amountG: packageG });
    return {
      food: { ...food, name: food.name || t('food.barcode.unnamedProduct', { barcode }), source: 'barcode' },
      defaultAmount: servingG ?? food.amountG ?? 1,
      portions,
      dataSource: 'openFoodFacts',
      barcode,
    };
  }

  function lookUpBarcode(barcode: string): void {
    const savedMeal = findSavedMealByBarcode(database, barcode);
    if (savedMeal) return onFound(buildOwnPortionedFood({ ...savedMeal, source: 'barcode' }));
    lookup.mutate(barcode, {
      onSuccess: (result) =>
        result.status === 'found' && onFound(buildPortionedFood(result.product, barcode)),
    });
  }

  return { barcode: lookup.variables, result: lookup.data, lookUpBarcode, cancelLookup: lookup.reset };
}
