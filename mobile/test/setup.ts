import { configure } from '@testing-library/react-native';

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
