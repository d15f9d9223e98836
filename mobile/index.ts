import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createNativeServices } from './src/adapters/create-native-services';
import { createApp } from './src/create-app';

// The app hides the splash screen once the database is open.
void preventAutoHideAsync();

registerRootComponent(createApp(createNativeServices()));
