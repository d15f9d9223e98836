import type { ReactElement } from 'react';

export function FoodSourcesScreen(): ReactElement | null {
  return null;
}
