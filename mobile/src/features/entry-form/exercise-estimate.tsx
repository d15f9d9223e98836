import type { ReactElement } from 'react';

export function ExerciseEstimate(): ReactElement | null {
  return null;
}
