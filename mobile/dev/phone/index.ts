import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync } from 'expo-sqlite';
import { install as installWebCrypto } from 'react-native-quick-crypto';
import { createNativeControls } from '../../src/adapters/controls/native-controls';
import { createExpoDevice } from '../../src/adapters/expo-device';
import { createApp } from '../../src/create-app';
import { registerLazyApp } from '../register-lazy-app';
import { addSampleBanner } from '../sample-banner';
import { createScenarioServices } from '../scenarios/create-scenario-services';

// The fake backup cipher uses the global WebCrypto, which Hermes lacks.
installWebCrypto();

// The database is in memory, so the records of the installed app stay untouched.
registerLazyApp(async () => {
  const device = createExpoDevice();
  const services = await createScenarioServices(process.env.EXPO_PUBLIC_SCENARIO ?? 'demo', {
    controls: createNativeControls(),
    createEmptyDatabase: () => drizzle(openDatabaseSync(':memory:', { useNewConnection: true })),
    language: device.getLanguage(),
  });
  return createApp({ ...services, device, ads: addSampleBanner(services.ads) });
});
