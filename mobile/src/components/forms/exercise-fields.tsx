import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../domain/entries';
import { LIMITS } from '../../domain/limits';
import { Column } from '../../ui/layout';
import { formatFieldNumber, readNumber } from './field-text';
import { FormRow } from './form-row';
import { useFieldSpecs } from './use-field-specs';

export interface ExerciseFormValues {
  exerciseName: string;
  durationMinutes: string;
  exerciseKcal: string;
}

export function buildExerciseFormValues(exercise?: Exercise): ExerciseFormValues {
  return {
    exerciseName: exercise?.name ?? '',
    durationMinutes: formatFieldNumber(exercise?.durationMinutes ?? null),
    exerciseKcal: formatFieldNumber(exercise?.kcal ?? null),
  };
}

export function readExercise(values: ExerciseFormValues): Exercise {
  return {
    name: values.exerciseName.trim(),
    durationMinutes: readNumber(values.durationMinutes, LIMITS.durationMinutes),
    kcal: readNumber(values.exerciseKcal, LIMITS.exerciseKcal),
  };
}

export function ExerciseFields(): ReactElement {
  const { t } = useTranslation();
  const { getNameSpec, getNumberSpec } = useFieldSpecs();
  return (
    <Column gap="sm">
      <FormRow<ExerciseFormValues> fields={{ exerciseName: getNameSpec(t('fields.exercisePlaceholder')) }} />
      <FormRow<ExerciseFormValues>
        fields={{
          durationMinutes: getNumberSpec('durationMinutes'),
          exerciseKcal: getNumberSpec('exerciseKcal'),
        }}
      />
    </Column>
  );
}
