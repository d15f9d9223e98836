import { useIsLargeText } from './use-is-large-text';
import { useIsNarrowScreen } from './use-is-narrow-screen';

/** Returns true if a card has room for two labelled numbers a line instead of four. */
export function useHasTwoColumns(): boolean {
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  return isLargeText || isNarrowScreen;
}
