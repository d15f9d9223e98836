import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RenderErrorBoundary } from './components/render-error-boundary';
import { SettingsProvider } from './components/settings-provider';
import { DEFAULT_SETTINGS } from './domain/settings';
import { NowProvider } from './hooks/use-now';
import { ServicesContext } from './hooks/use-services';
import { AppNavigator } from './navigation/app-navigator';
import { DatabaseGate } from './navigation/database-gate';
import type { Services } from './services/services';
import { PlatformControlsContext } from './ui/platform-controls';
import { ToastProvider } from './ui/toast';

// Local reads must run offline, and each network feature handles being offline itself.
const QUERY_DEFAULTS = { networkMode: 'always', retry: false } as const;

/** The cache lasts for one mount: Android can remount the app after a background task has written. */
function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { queries: QUERY_DEFAULTS, mutations: { ...QUERY_DEFAULTS, gcTime: 0 } },
      }),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** Builds the root component. Every entry point and every whole-app test uses this provider tree. */
export function createApp(services: Services): ComponentType {
  const { SafeAreaProvider } = services.controls;

  return function App(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ServicesContext value={services}>
              <PlatformControlsContext value={services.controls}>
                <QueryProvider>
                  <NowProvider>
                    <ToastProvider>
                      {/* The defaults apply until the database, which holds the settings, is open. */}
                      <SettingsProvider settings={DEFAULT_SETTINGS}>
                        <RenderErrorBoundary>
                          <DatabaseGate>
                            <AppNavigator />
                          </DatabaseGate>
                        </RenderErrorBoundary>
                      </SettingsProvider>
                    </ToastProvider>
                  </NowProvider>
                </QueryProvider>
              </PlatformControlsContext>
            </ServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
