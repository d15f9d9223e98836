import { render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createFakeServices } from '../dev/fakes/fake-services';
import type { Scenario } from '../dev/scenarios/scenario';
import { NOW } from '../dev/seeds/builders';
import { seedRecords, type SeedRecords } from '../dev/seeds/seed-records';
import { createNativeControls } from '../src/adapters/controls/native-controls';
import { createApp } from '../src/create-app';
import type { Language } from '../src/domain/settings';
import type { Services } from '../src/services/services';
import type { DateTimeFieldProps } from '../src/ui/platform-controls';
import { loadDatabaseFactory } from './test-database';

interface RenderAppOptions extends Pick<Scenario, 'setUp'> {
  /** Null starts at onboarding. */
  records?: SeedRecords | null;
  now?: Date;
  language?: Language;
  /** Replaces some of the default fakes. */
  serviceOverrides?: Partial<Services>;
}

/** Takes a local ISO date-time as text. The native picker cannot run under Jest. */
function FakeDateTimeField({ label, valueText, onChange }: DateTimeFieldProps) {
  return <TextInput aria-label={label} value={valueText} onChangeText={(text) => onChange(new Date(text))} />;
}

/** Renders the whole app on real SQLite with fake services, and waits for its first screen. */
export async function renderApp({
  records = {},
  now = NOW,
  language = 'en',
  setUp,
  serviceOverrides,
}: RenderAppOptions = {}) {
  const controls = { ...createNativeControls(), DateTimeField: FakeDateTimeField };
  const services = createFakeServices({
    controls,
    createEmptyDatabase: await loadDatabaseFactory(),
    language,
    now,
  });
  const database = await services.databaseFile.prepareDatabase();
  if (records) seedRecords(database, records);
  await setUp?.({ services, database, language });

  async function launchApp() {
    const App = createApp({ ...services, ...serviceOverrides });
    await render(<App />);
    await screen.findAllByRole('heading');
  }

  async function relaunchApp() {
    await screen.unmount();
    await launchApp();
  }

  await launchApp();
  return { services, database, relaunchApp };
}
