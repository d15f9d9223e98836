import type { ReactElement } from 'react';
import { FormRow } from '../../components/forms/form-row';
import { FormStepper } from '../../components/forms/form-stepper';
import { useFieldSpecs } from '../../components/forms/use-field-specs';
import { getWeightLimit } from '../../domain/limits';
import { convertFromKg } from '../../domain/units';
import { useDailySummary } from '../../hooks/use-daily-summaries';
import { useToday } from '../../hooks/use-now';
import { useSettings } from '../../hooks/use-settings';
import type { EntryFormValues } from './entry-form-values';

export function WeightFields({ autoFocus }: { autoFocus?: boolean }): ReactElement {
  const { weightUnit } = useSettings();
  const { getNumberSpec } = useFieldSpecs();
  const { referenceWeightKg } = useDailySummary(useToday());
  return (
    <>
      <FormStepper<EntryFormValues>
        name="weight"
        spec={getNumberSpec('weight')}
        limit={getWeightLimit(weightUnit)}
        step={0.1}
        startValue={convertFromKg(referenceWeightKg, weightUnit)}
        autoFocus={autoFocus}
      />
      <FormRow<EntryFormValues> fields={{ bodyFatPercent: getNumberSpec('bodyFatPercent') }} />
    </>
  );
}
