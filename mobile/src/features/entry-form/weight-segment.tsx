import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { formatFieldWeight } from '../../components/forms/field-text';
import { useNearestWeightKg } from '../../hooks/use-nearest-weight-kg';
import { useSettings } from '../../hooks/use-settings';
import type { EntryFormValues } from './entry-form-values';
import { RecentWeightCard } from './recent-weight-card';
import { WeightFields } from './weight-fields';

/** Until the user edits it, the weight is the last reading on or before the form's date. */
export function WeightSegment(): ReactElement {
  const { weightUnit } = useSettings();
  const { control, getFieldState, resetField } = useFormContext<EntryFormValues>();
  const lastWeightKg = useNearestWeightKg(useWatch({ control, name: 'time' }).localDate);

  useEffect(() => {
    if (getFieldState('weight').isDirty) return;
    resetField('weight', { defaultValue: formatFieldWeight(lastWeightKg, weightUnit) });
  }, [lastWeightKg, weightUnit, getFieldState, resetField]);

  return (
    <>
      <WeightFields autoFocus={lastWeightKg === null} />
      <RecentWeightCard />
    </>
  );
}
