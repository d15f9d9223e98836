import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseDecimalInput } from '../../../domain/number-input';
import { buildOwnPortionedFood, PORTION_MULTIPLIERS, type PortionedFood } from '../../../domain/portions';
import { TextButton } from '../../../ui/button';
import { SectionHeader } from '../../../ui/list';
import { SegmentedControl } from '../../../ui/segmented-control';
import type { DraftPortion, EntryFormValues } from '../entry-form-values';
import { fillMealPortion } from '../fill-form';

interface PortionMultiplierProps {
  portion: DraftPortion;
  onOpenEditor: (portionedFood: PortionedFood) => void;
}

/** Scales the food that a Quick add row put into the form. */
export function PortionMultiplier({
  portion: { food, multiplier },
  onOpenEditor,
}: PortionMultiplierProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<EntryFormValues>();
  const isKcalEdited = useWatch({
    control: form.control,
    compute: ({ mealKcal, mealDraft }) => parseDecimalInput(mealKcal) !== mealDraft?.kcal,
  });
  return (
    <>
      <SectionHeader
        title={t('food.portion.title')}
        trailing={
          <TextButton
            label={t('food.portion.otherAmount')}
            isInline
            onPress={() => onOpenEditor(buildOwnPortionedFood(food))}
          />
        }
      />
      <SegmentedControl
        label={t('food.portion.title')}
        options={PORTION_MULTIPLIERS.map((value) => ({
          value,
          label: t('food.portion.multiplier', { multiplier: value }),
        }))}
        value={isKcalEdited ? null : multiplier}
        onChange={(value) => fillMealPortion(form, { food, multiplier: value })}
      />
    </>
  );
}
