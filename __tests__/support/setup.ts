import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

// @react-navigation/stack reads InteractionManager on import, which React Native reports as deprecated.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    warn(message, ...details);
  }
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00') });
});

afterEach(() => {
  jest.clearAllTimers();
});
