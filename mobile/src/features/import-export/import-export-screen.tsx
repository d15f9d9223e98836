import type { ReactElement } from 'react';

export function ImportExportScreen(): ReactElement | null {
  return null;
}
