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
import { getRepeatSource } from '../../domain/meal-repeats';
import type { MealSlot } from '../../domain/meal-slots';
import type { SourcedFood } from '../../domain/portions';
import type { WeightUnit } from '../../domain/units';

/** A multiple of one of the user's own foods. */
export interface DraftPortion {
  food: SourcedFood;
  multiplier: number;
}

/** A food that fills the form, and where it came from. */
export type MealDraft = Food & Pick<MealEntry, 'source' | 'aiComment'> & { portion?: DraftPortion };
export type ExerciseDraft = Exercise & Pick<ExerciseEntry, 'source'>;

/** A food of the meal that is being built, with the household portion that gave its amount. */
export type PendingFood = SourcedFood & { portionLabel: string | null };

/** The part of the entry's time that the user has selected. With `now`, the time follows the clock. */
export type TimeSelection = 'now' | 'date' | 'dateAndTime';

/** The fields of all three segments, so that switching between them keeps what was typed. */
export interface EntryFormValues extends FoodFormValues, ExerciseFormValues {
  time: EntryTime;
  timeSelection: TimeSelection;
  slot: MealSlot;
  /** While false, `slot` follows `time`. */
  isSlotSelected: boolean;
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
    timeSelection: 'dateAndTime',
    slot,
    isSlotSelected: true,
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
export function findActiveDraft<Draft extends { name: string }>(
  draft: Draft | null,
  name: string,
): Draft | undefined {
  return draft?.name === name.trim() ? draft : undefined;
}

export function readTypedMeal(values: EntryFormValues): SourcedFood & Pick<MealEntry, 'aiComment'> {
  const draft = findActiveDraft(values.mealDraft, values.foodName);
  return {
    ...readFood(values, draft),
    source: getRepeatSource(draft?.source ?? 'manual'),
    aiComment: draft?.aiComment ?? null,
  };
}

export function readNewEntry(
  values: EntryFormValues,
  kind: EntryKind,
  id: string,
  weightUnit: WeightUnit,
): Entry {
  const { time, slot, isUntracked } = values;
  switch (kind) {
    case 'meal':
      return { kind, id, ...time, ...readTypedMeal(values), slot };
    case 'exercise': {
      const source = findActiveDraft(values.exerciseDraft, values.exerciseName)?.source ?? 'manual';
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
