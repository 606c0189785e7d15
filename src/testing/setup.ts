import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// Reanimated creates its frame callback registry in a timer, which importing Testing Library would clear.
jest.runOnlyPendingTimers();

// @react-navigation/stack reads this deprecated export on import, and React Native warns once.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
void jest.requireActual('react-native').InteractionManager;
warnSpy.mockRestore();
