import type { ReactElement } from 'react';
import type { Period } from '../../domain/period';

export function ReportAiActions(props: { period: Period }): ReactElement | null {
  return null;
}
