import { useFormatters } from '../../hooks/use-formatters';

/** Returns a function that gives "−0.4 kg" in the user's unit, with a no-break space. */
export function useWeightChangeFormatter(): (changeKg: number) => string {
  const { formatWeightChange, weightUnit } = useFormatters();
  return (changeKg) => `${formatWeightChange(changeKg)}\u00A0${weightUnit}`;
}
