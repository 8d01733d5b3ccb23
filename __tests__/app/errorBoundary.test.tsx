import { screen } from '@testing-library/react-native';

import { launchSignedIn, pressButton } from '../support/app';
import { backgroundApp } from '../support/device';

async function crashSagas(device) {
  jest
    .spyOn(device.services.biometrics, 'getAvailability')
    .mockRejectedValueOnce(new Error('Native module failure.'));
  await backgroundApp(device, 0);
}

// React logs the errors that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

test('a crash shows the error screen', async () => {
  const { device } = await launchSignedIn();

  await crashSagas(device);

  expect(screen.getByText('Tieout hit a problem')).toBeVisible();
});

test('Restart returns to the signed-in app', async () => {
  const { device } = await launchSignedIn();
  await crashSagas(device);

  await pressButton('Restart');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeVisible();
});
