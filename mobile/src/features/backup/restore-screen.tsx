import type { ReactElement } from 'react';

export function RestoreScreen(): ReactElement | null {
  return null;
}
