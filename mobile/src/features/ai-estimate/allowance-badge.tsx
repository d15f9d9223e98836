import type { ReactElement } from 'react';
import { useAllowanceLabel } from '../../components/ai/use-allowance-label';
import { useAllowance } from '../../hooks/use-allowance';
import { Badge } from '../../ui/badge';

export function AllowanceBadge(): ReactElement {
  const { remainingCount } = useAllowance();
  return <Badge label={useAllowanceLabel('short')} tone={remainingCount > 0 ? 'secondary' : 'plus'} />;
}
