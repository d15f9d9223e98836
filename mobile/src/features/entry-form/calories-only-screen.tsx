import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormRow } from '../../components/forms/form-row';
import { FormStepper } from '../../components/forms/form-stepper';
import { useFieldSpecs } from '../../components/forms/use-field-specs';
import { useFormScreen } from '../../components/forms/use-form-screen';
import { SheetScreen } from '../../components/stack-screen';
import { LIMITS } from '../../domain/limits';
import type { LocalDate } from '../../domain/local-date';
import { useEntryWrites } from '../../hooks/use-entry-writes';
import { useServices } from '../../hooks/use-services';
import { useSettings } from '../../hooks/use-settings';
import { Button } from '../../ui/button';
import { readNewEntry, type EntryFormValues } from './entry-form-values';
import { TimeAndSlotChips } from './time-and-slot-chips';
import { TypedMealSummary } from './typed-meal-summary';
import { useNewEntryForm } from './use-new-entry-form';

const STEP_KCAL = 50;

export function CaloriesOnlyScreen({ route }: StaticScreenProps<{ localDate?: LocalDate }>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { weightUnit } = useSettings();
  const { addEntries } = useEntryWrites();
  const { getNameSpec, getNumberSpec } = useFieldSpecs();
  const form = useNewEntryForm(route.params, t('food.caloriesOnly.name'));
  const { submitForm, discardSheet } = useFormScreen(form, (values) =>
    addEntries([readNewEntry(values, 'meal', device.generateId(), weightUnit)]),
  );

  return (
    <FormProvider {...form}>
      <SheetScreen
        title={t('food.caloriesOnly.title')}
        footer={<Button label={t('common.save')} onPress={submitForm} />}
      >
        <FormStepper<EntryFormValues>
          name="mealKcal"
          spec={getNumberSpec('mealKcal')}
          limit={LIMITS.mealKcal}
          step={STEP_KCAL}
          startValue={0}
          autoFocus
        />
        <TimeAndSlotChips hasSlot />
        <FormRow<EntryFormValues> fields={{ foodName: getNameSpec() }} />
        <TypedMealSummary />
        {discardSheet}
      </SheetScreen>
    </FormProvider>
  );
}
