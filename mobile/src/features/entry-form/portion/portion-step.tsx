import { useEffect, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatFieldNumber, readNumber } from '../../../components/forms/field-text';
import { SheetScreen } from '../../../components/stack-screen';
import { parseLimitedNumber } from '../../../domain/limits';
import {
  AMOUNT_LIMITS,
  getAmountUnit,
  isWithinMealLimits,
  scaleFood,
  type PortionedFood,
} from '../../../domain/portions';
import { useDoubleTapGuard } from '../../../hooks/use-double-tap-guard';
import { Button } from '../../../ui/button';
import { EqualColumns } from '../../../ui/layout';
import type { EntryFormValues, PendingFood } from '../entry-form-values';
import { AmountCard, type AmountFormValues } from './amount-card';
import { FavoriteButton } from './favorite-button';
import { MealSummaryCard } from './meal-summary-card';
import { PortionFootnote } from './portion-footnote';
import { PortionNutrition } from './portion-nutrition';

type FoodHandler = (food: PendingFood) => void;

interface PortionStepProps {
  portionedFood: PortionedFood;
  onSave: FoodHandler;
  onAddAnother: FoodHandler;
  onEditValues: FoodHandler;
  onBack: () => void;
}

function buildPendingFood({ food, portions }: PortionedFood, amount: number): PendingFood {
  const portion = portions.find(({ amountG }) => amountG === amount);
  return { ...scaleFood(food, amount), portionLabel: portion?.label ?? null };
}

/** The portion editor. */
export function PortionStep({
  portionedFood,
  onSave,
  onAddAnother,
  onEditValues,
  onBack,
}: PortionStepProps): ReactElement {
  const { t } = useTranslation();
  const { food: referenceFood, defaultAmount, dataSource, barcode } = portionedFood;
  const unit = getAmountUnit(referenceFood);
  const pendingCount = useWatch<EntryFormValues, 'pendingFoods'>({ name: 'pendingFoods' }).length;
  const amountForm = useForm<AmountFormValues>({
    defaultValues: { amount: formatFieldNumber(defaultAmount) },
  });
  const { control, handleSubmit, setFocus } = amountForm;
  const amount = parseLimitedNumber(useWatch({ control, name: 'amount' }), AMOUNT_LIMITS[unit]);
  const scaledFood = amount === null ? null : buildPendingFood(portionedFood, amount);
  const food = scaledFood && isWithinMealLimits(scaledFood) ? scaledFood : null;
  // A favorite remembers the chosen grams. A number of servings applies to this entry only.
  const favoriteFood = food && unit === 'grams' ? food : scaleFood(referenceFood, defaultAmount);

  // Unlike autoFocus, focus() selects the text on iOS, so that typing replaces the default amount.
  useEffect(() => {
    if (unit === 'grams') setFocus('amount');
  }, [unit, setFocus]);

  function submitFood(onValid: FoodHandler): Promise<void> {
    return handleSubmit((values) =>
      onValid(buildPendingFood(portionedFood, readNumber(values.amount, AMOUNT_LIMITS[unit]))),
    )();
  }

  const saveOnce = useDoubleTapGuard(() => submitFood(onSave));
  const addOnce = useDoubleTapGuard(() => submitFood(onAddAnother));
  const saveLabel =
    pendingCount === 0 ? t('common.save') : t('food.portion.saveFoods', { count: pendingCount + 1 });

  return (
    <SheetScreen
      title={referenceFood.name}
      leadingButton="back"
      onLeadingPress={onBack}
      actions={<FavoriteButton food={favoriteFood} barcode={barcode} />}
      footer={
        <EqualColumns gap="sm">
          <Button label={t('food.portion.addAnother')} tone="secondary" onPress={addOnce} />
          <Button label={saveLabel} onPress={saveOnce} />
        </EqualColumns>
      }
    >
      <FormProvider {...amountForm}>
        <AmountCard portionedFood={portionedFood} amount={amount}>
          <PortionNutrition nutrition={food} />
          <PortionFootnote
            saltG={food?.saltG ?? null}
            dataSource={dataSource}
            onEditValues={() => submitFood(onEditValues)}
          />
        </AmountCard>
      </FormProvider>
      <MealSummaryCard currentFood={food} onRemoveCurrentFood={onBack} />
    </SheetScreen>
  );
}
