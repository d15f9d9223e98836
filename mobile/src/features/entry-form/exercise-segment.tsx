import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ExerciseFields } from '../../components/forms/exercise-fields';
import { useItemDescriptions } from '../../components/use-item-descriptions';
import { listExerciseSuggestions } from '../../database/suggestions';
import { pickExercise, type Entry, type Exercise } from '../../domain/entries';
import { filterSuggestions, type Suggestion } from '../../domain/suggestions';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useToday } from '../../hooks/use-now';
import { useServices } from '../../hooks/use-services';
import { TextButton } from '../../ui/button';
import { findActiveDraft, type EntryFormValues, type ExerciseDraft } from './entry-form-values';
import { ExerciseEstimate } from './exercise-estimate';
import { clearExerciseFields, fillExerciseFields } from './fill-form';
import { SuggestionList } from './suggestion-list';
import { SuggestionRow } from './suggestion-row';
import { UntrackedSwitch } from './untracked-switch';

function buildExerciseDraft({ item, isSaved }: Suggestion<Exercise>): ExerciseDraft {
  return { ...pickExercise(item), source: isSaved ? 'saved' : 'manual' };
}

export function ExerciseSegment({ onQuickAdd }: { onQuickAdd: (entries: Entry[]) => void }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const today = useToday();
  const form = useFormContext<EntryFormValues>();
  const [query, exerciseDraft] = useWatch({ control: form.control, name: ['exerciseName', 'exerciseDraft'] });
  const draft = findActiveDraft(exerciseDraft, query);
  const isFilledFromSuggestion = draft !== undefined && draft.source !== 'ai';
  const { describeExercise } = useItemDescriptions();
  const suggestions = useLocalQuery(['exerciseSuggestions', today], (database) =>
    listExerciseSuggestions(database, today),
  );

  function logSuggestion(suggestion: Suggestion<Exercise>): void {
    const { time, isUntracked } = form.getValues();
    onQuickAdd([
      { kind: 'exercise', id: device.generateId(), ...time, isUntracked, ...buildExerciseDraft(suggestion) },
    ]);
  }

  const rows = filterSuggestions(suggestions, query).map((suggestion) => (
    <SuggestionRow
      key={suggestion.key}
      name={suggestion.item.name}
      description={describeExercise(suggestion.item)}
      marker={suggestion.isFavorite ? 'favorite' : undefined}
      onSelect={() => fillExerciseFields(form, buildExerciseDraft(suggestion))}
      onLog={() => logSuggestion(suggestion)}
    />
  ));
  return (
    <>
      <ExerciseFields />
      <ExerciseEstimate />
      <UntrackedSwitch />
      {isFilledFromSuggestion ? (
        <TextButton label={t('entry.clearFields')} onPress={() => clearExerciseFields(form)} />
      ) : (
        <SuggestionList kind="exercise" rows={rows} isFiltered={query !== ''} />
      )}
    </>
  );
}
