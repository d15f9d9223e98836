import type { PropsWithChildren, ReactElement } from 'react';
import { usePhotoRecovery } from '../features/ai-estimate/use-photo-recovery';
import { useAccountRefresh } from '../hooks/use-account-refresh';
import { useCrashReporting } from '../hooks/use-crash-reporting';
import { useHealthEffects } from '../hooks/use-health-effects';
import { usePurchaseProcessing } from '../hooks/use-purchase-processing';
import { useSharedFileCleanup } from '../hooks/use-shared-file-cleanup';
import { useTimeZoneReload } from '../hooks/use-time-zone-reload';

/** Work that runs for as long as the app is open, whichever screen is shown. */
function BackgroundEffects(): null {
  useHealthEffects();
  useAccountRefresh();
  usePurchaseProcessing();
  useCrashReporting();
  usePhotoRecovery();
  useSharedFileCleanup();
  useTimeZoneReload();
  return null;
}

export function renderBackgroundEffects({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <BackgroundEffects />
    </>
  );
}
