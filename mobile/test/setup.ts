import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

// The preset's own window is 750 points wide at twice the text size.
const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });

configure({ asyncUtilTimeout: 10_000 });

// Gesture Handler calls getUIRuntimeHolder, which throws unless the Worklets mock is installed.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The picker throws at import under the Android preset. renderApp passes in a text field instead.
jest.mock('@react-native-community/datetimepicker', () => ({}));

// At import, Reanimated warns that Reduce Motion is on, which jest.config.js sets on purpose.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
jest.requireActual('react-native-reanimated').setUpTests();
warnSpy.mockRestore();

// react-native-sortables passes dependency arrays to Reanimated's hooks, and needs a native view tag
// that Jest does not have. Every other warning is still printed.
const SORTABLES_WARNING = /Dependencies should only be used on the web|not initialized in useScrollOffset/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!SORTABLES_WARNING.test(String(message))) printWarning(message, ...details);
};
