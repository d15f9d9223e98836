import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { refreshWidgetInBackground } from './src/actions/refresh-widget';
import { createNativeServices } from './src/adapters/create-native-services';
import { registerWidgetRefreshTask } from './src/adapters/widget/widget-refresh-task';
import { createApp } from './src/create-app';

// The app hides the splash screen once the database is open.
void preventAutoHideAsync();

const services = createNativeServices();
registerWidgetRefreshTask(() => refreshWidgetInBackground(services)).catch(
  services.crashReporter.reportError,
);
registerRootComponent(createApp(services));
