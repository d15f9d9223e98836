import type { Exercise, Food } from './entries';

interface SavedItemFields {
  id: string;
  isFavorite: boolean;
}

export interface SavedMeal extends Food, SavedItemFields {
  barcode: string | null;
}

export interface SavedExercise extends Exercise, SavedItemFields {}

export type SavedItem = ({ kind: 'meal' } & SavedMeal) | ({ kind: 'exercise' } & SavedExercise);
