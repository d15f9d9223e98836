import type { PropsWithChildren, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../ui/layout';
import { OverlayHost } from '../ui/overlay';
import { useColors } from '../ui/theme-context';
import { ScreenBody } from './screen-body';

/** A full screen with vertically centered content, for use outside the navigator. */
export function MessageScreen({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <OverlayHost>
      <Column flex={1} style={{ backgroundColor: colors.background, paddingTop: insets.top }}>
        <ScreenBody>
          <Column justify="center" style={{ flexGrow: 1 }}>
            {children}
          </Column>
        </ScreenBody>
      </Column>
    </OverlayHost>
  );
}
