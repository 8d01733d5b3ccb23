import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00') });
});

afterEach(() => {
  jest.clearAllTimers();
});
