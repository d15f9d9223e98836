import { sortBy, uniqBy } from 'es-toolkit/array';
import type { PropsWithChildren, ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatFieldNumber } from '../../../components/forms/field-text';
import { FormStepper } from '../../../components/forms/form-stepper';
import { parseLimitedNumber } from '../../../domain/limits';
import {
  AMOUNT_LIMITS,
  getAmountUnit,
  isWithinMealLimits,
  PORTION_MULTIPLIERS,
  scaleFood,
  type PortionedFood,
} from '../../../domain/portions';
import { roundTo } from '../../../domain/rounding';
import { Column, Separator } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/segmented-control';
import { SPACING } from '../../../ui/theme';
import { useAmountSpec } from './use-amount-spec';

export interface AmountFormValues {
  amount: string;
}

const SERVING_STEP = 0.5;
/** Foods that are eaten in smaller amounts, such as oil, change by 1 g instead of 10 g. */
const MIN_COARSE_AMOUNT_G = 30;

function getStep({ food, defaultAmount }: PortionedFood): number {
  if (getAmountUnit(food) === 'servings') return SERVING_STEP;
  return defaultAmount >= MIN_COARSE_AMOUNT_G ? 10 : 1;
}

/** Lists the food's household portions, or multiples of its default amount if it has none. */
function useAmountOptions({
  food,
  portions,
  defaultAmount,
  dataSource,
}: PortionedFood): { value: number; label: string }[] {
  const { t } = useTranslation();
  const { fractionDigits } = AMOUNT_LIMITS[getAmountUnit(food)];
  const portionOptions = portions.map(({ amountG, label }) => ({ value: amountG, label }));
  const multipleOptions = (portions.length === 0 ? PORTION_MULTIPLIERS : [1]).map((multiplier) => {
    const value = roundTo(defaultAmount * multiplier, fractionDigits);
    return {
      value,
      label: dataSource ? t('food.grams', { grams: value }) : t('food.portion.multiplier', { multiplier }),
    };
  });
  return sortBy(
    uniqBy([...portionOptions, ...multipleOptions], ({ value }) => value),
    ['value'],
  );
}

interface AmountCardProps extends PropsWithChildren {
  portionedFood: PortionedFood;
  /** Null while the typed text is not a valid amount. */
  amount: number | null;
}

export function AmountCard({ portionedFood, amount, children }: AmountCardProps): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<AmountFormValues>();
  const unit = getAmountUnit(portionedFood.food);
  const spec = useAmountSpec(unit);
  const step = getStep(portionedFood);

  function validateText(text: string): true | string {
    const typedAmount = parseLimitedNumber(text, AMOUNT_LIMITS[unit]);
    if (typedAmount === null) return spec.validateText(text);
    return isWithinMealLimits(scaleFood(portionedFood.food, typedAmount)) || t('food.portion.tooLarge');
  }

  return (
    <FormStepper<AmountFormValues>
      name="amount"
      spec={{ ...spec, validateText }}
      limit={{ ...AMOUNT_LIMITS[unit], min: Math.min(step, amount ?? step) }}
      step={step}
      startValue={portionedFood.defaultAmount}
    >
      <Column gap="md" style={styles.details}>
        <SegmentedControl
          label={t('food.portion.title')}
          options={useAmountOptions(portionedFood)}
          value={amount}
          onChange={(value) => setValue('amount', formatFieldNumber(value), { shouldValidate: true })}
        />
        <Separator />
        {children}
      </Column>
    </FormStepper>
  );
}

const styles = StyleSheet.create({ details: { marginTop: SPACING.xs } });
