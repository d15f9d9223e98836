import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { ExerciseFields } from '../../components/forms/exercise-fields';
import { useItemDescriptions } from '../../components/use-item-descriptions';
import { listExerciseSuggestions } from '../../database/suggestions';
import { pickExercise, type Entry, type Exercise } from '../../domain/entries';
import { filterSuggestions, type Suggestion } from '../../domain/suggestions';
import { useLocalQuery } from '../../hooks/use-local-query';
import { useToday } from '../../hooks/use-now';
import { useServices } from '../../hooks/use-services';
import type { EntryFormValues, ExerciseDraft } from './entry-form-values';
import { ExerciseEstimate } from './exercise-estimate';
import { fillExerciseFields } from './fill-form';
import { SuggestionList } from './suggestion-list';
import { SuggestionRow } from './suggestion-row';
import { UntrackedSwitch } from './untracked-switch';

function buildExerciseDraft({ item, isSaved }: Suggestion<Exercise>): ExerciseDraft {
  return { ...pickExercise(item), source: isSaved ? 'saved' : 'manual' };
}

export function ExerciseSegment({ onQuickAdd }: { onQuickAdd: (entries: Entry[]) => void }): ReactElement {
  const { device } = useServices();
  const today = useToday();
  const form = useFormContext<EntryFormValues>();
  const query = useWatch({ control: form.control, name: 'exerciseName' });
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
      <SuggestionList kind="exercise" rows={rows} isFiltered={query !== ''} />
    </>
  );
}
