import type { ReactElement } from 'react';

export function HealthScreen(): ReactElement | null {
  return null;
}
