import type { ReactElement } from 'react';

export function HealthRow(): ReactElement | null {
  return null;
}
