import { use, useEffect, useEffectEvent } from 'react';
import { usePlatformControls } from './platform-controls';
import { ScreenFocusContext } from './screen-focus';

/**
 * Takes over Android's back button while `isEnabled` is true and no other screen covers the caller.
 * The latest subscription receives the press, so a changed `onBackPress` does not subscribe again.
 */
export function useBackPress(onBackPress: () => void, isEnabled = true): void {
  const { interceptBackPress } = usePlatformControls();
  const isActive = use(ScreenFocusContext) && isEnabled;
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => {
    if (isActive) return interceptBackPress(() => handleBackPress());
  }, [isActive, interceptBackPress]);
}
