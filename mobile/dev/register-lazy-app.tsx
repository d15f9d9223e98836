import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ComponentType } from 'react';

/** Expo needs its root component synchronously, so the app loads behind a suspense boundary. */
export function registerLazyApp(loadApp: () => Promise<ComponentType>): void {
  const App = lazy(async () => ({ default: await loadApp() }));
  registerRootComponent(() => (
    <Suspense>
      <App />
    </Suspense>
  ));
}
