import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { OverlayHost } from '../ui/overlay';
import { ScreenFocusContext } from '../ui/screen-focus';

function ScreenFocusProvider({ children }: PropsWithChildren): ReactElement {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

export function renderNestedScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}

/** The overlay host surrounds a whole root screen, so a bottom sheet also covers the tab bar. */
export function renderRootScreenLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <ScreenFocusProvider>
      <OverlayHost>{children}</OverlayHost>
    </ScreenFocusProvider>
  );
}
