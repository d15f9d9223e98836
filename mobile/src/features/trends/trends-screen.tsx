import type { ReactElement } from 'react';

export function TrendsScreen(): ReactElement | null {
  return null;
}
