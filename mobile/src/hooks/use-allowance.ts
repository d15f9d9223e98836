import { calculateAllowance, type Allowance } from '../domain/allowance';
import { useAccount } from './use-account';
import { useNow } from './use-now';

export function useAllowance(): Allowance {
  return calculateAllowance(useAccount(), useNow());
}
