import {
  buildExerciseFormValues,
  readExercise,
  type ExerciseFormValues,
} from '../../components/forms/exercise-fields';
import {
  formatFieldNumber,
  formatFieldWeight,
  readOptionalNumber,
  readWeightKg,
} from '../../components/forms/field-text';
import { buildFoodFormValues, readFood, type FoodFormValues } from '../../components/forms/food-fields';
import type { Entry, EntryKind, Exercise, ExerciseEntry, Food, MealEntry } from '../../domain/entries';
import { pickEntryTime, type EntryTime } from '../../domain/entry-time';
import { LIMITS } from '../../domain/limits';
import type { MealSlot } from '../../domain/meal-slots';
import type { SourcedFood } from '../../domain/portions';
import type { WeightUnit } from '../../domain/units';

/** A food that fills the form, and where it came from. */
export type MealDraft = Food & Pick<MealEntry, 'source' | 'aiComment'>;
export type ExerciseDraft = Exercise & Pick<ExerciseEntry, 'source'>;

/** A food of the meal that is being built, with the household portion that gave its amount. */
export type PendingFood = SourcedFood & { portionLabel: string | null };

/** The fields of all three segments, so that switching between them keeps what was typed. */
export interface EntryFormValues extends FoodFormValues, ExerciseFormValues {
  time: EntryTime;
  slot: MealSlot;
  mealDraft: MealDraft | null;
  /** Saved together with the rest of the form. */
  pendingFoods: PendingFood[];
  /** The mass that a typed product label describes. */
  labelAmountG: string;
  exerciseDraft: ExerciseDraft | null;
  isUntracked: boolean;
  weight: string;
  bodyFatPercent: string;
}

export function buildEmptyFormValues(time: EntryTime, slot: MealSlot): EntryFormValues {
  return {
    ...buildFoodFormValues(),
    ...buildExerciseFormValues(),
    time,
    slot,
    mealDraft: null,
    pendingFoods: [],
    labelAmountG: '',
    exerciseDraft: null,
    isUntracked: false,
    weight: '',
    bodyFatPercent: '',
  };
}

export function buildFormValues(entry: Entry, weightUnit: WeightUnit): EntryFormValues {
  const emptyValues = buildEmptyFormValues(pickEntryTime(entry), 'snack');
  switch (entry.kind) {
    case 'meal':
      return { ...emptyValues, ...buildFoodFormValues(entry), slot: entry.slot };
    case 'exercise':
      return { ...emptyValues, ...buildExerciseFormValues(entry), isUntracked: entry.isUntracked };
    case 'weight':
      return {
        ...emptyValues,
        weight: formatFieldWeight(entry.weightKg, weightUnit),
        bodyFatPercent: formatFieldNumber(entry.bodyFatPercent),
      };
  }
}

/** A draft stops being the entry's source once the user types another name. */
function keepIfNamed<Draft extends { name: string }>(draft: Draft | null, name: string): Draft | undefined {
  return draft?.name === name.trim() ? draft : undefined;
}

export function readNewEntry(
  values: EntryFormValues,
  kind: EntryKind,
  id: string,
  weightUnit: WeightUnit,
): Entry {
  const { time, slot, isUntracked } = values;
  switch (kind) {
    case 'meal': {
      const draft = keepIfNamed(values.mealDraft, values.foodName);
      return {
        kind,
        id,
        ...time,
        ...readFood(values, draft),
        slot,
        source: draft?.source ?? 'manual',
        aiComment: draft?.aiComment ?? null,
      };
    }
    case 'exercise': {
      const source = keepIfNamed(values.exerciseDraft, values.exerciseName)?.source ?? 'manual';
      return { kind, id, ...time, ...readExercise(values), source, isUntracked };
    }
    case 'weight': {
      const bodyFatPercent = readOptionalNumber(values.bodyFatPercent, LIMITS.bodyFatPercent);
      return {
        kind,
        id,
        ...time,
        weightKg: readWeightKg(values.weight, weightUnit),
        bodyFatPercent,
        source: 'manual',
        healthSampleId: null,
      };
    }
  }
}

/** Applies the form to `entry`, which keeps its ID and source. */
export function readEditedEntry(values: EntryFormValues, entry: Entry, weightUnit: WeightUnit): Entry {
  const { time, slot, isUntracked } = values;
  switch (entry.kind) {
    case 'meal':
      return { ...entry, ...time, ...readFood(values, entry), slot };
    case 'exercise':
      return { ...entry, ...time, ...readExercise(values), isUntracked };
    case 'weight':
      return {
        ...entry,
        ...time,
        weightKg: readWeightKg(values.weight, weightUnit, entry.weightKg),
        bodyFatPercent: readOptionalNumber(values.bodyFatPercent, LIMITS.bodyFatPercent),
      };
  }
}
