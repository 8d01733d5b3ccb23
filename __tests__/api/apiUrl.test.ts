import { TurboModuleRegistry } from 'react-native';

import { resolveApiUrl } from '../../src/api/apiUrl';

afterEach(() => jest.restoreAllMocks());

test('a release build uses its HTTPS address', () => {
  const apiUrl = resolveApiUrl({
    releaseApiUrl: 'https://close.example.com/api/',
    isDebugBuild: false,
  });

  expect(apiUrl).toBe('https://close.example.com/api');
});

test('a release build refuses an HTTP address', () => {
  expect(() =>
    resolveApiUrl({
      releaseApiUrl: 'http://close.example.com',
      isDebugBuild: false,
    }),
  ).toThrow('must start with https://');
});

test.each([
  [
    'http://10.0.2.2:8081/index.bundle?platform=android',
    'http://10.0.2.2:8000',
  ],
  ['file:///Tieout.app/main.jsbundle', 'http://localhost:8000'],
])('a debug build loaded from %s calls %s', (scriptURL, expectedUrl) => {
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });

  expect(
    resolveApiUrl({
      releaseApiUrl: 'https://close.example.com',
      isDebugBuild: true,
    }),
  ).toBe(expectedUrl);
});
