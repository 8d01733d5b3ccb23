import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import { launchSignedIn, pressButton } from '../support/app';

test('a viewer saves the active period’s export', async () => {
  const { api, device } = await launchSignedIn(USERS.viewer);

  await pressButton(/^Export Dec 2026/);

  expect(api.listRequests('GET /audit-export')).toMatchObject([
    { query: { fiscalYear: '2026', period: '9' }, timeoutMs: 300_000 },
  ]);
  expect(device.files.exportedNames).toEqual([
    'Kaveri Precision Works Dec 2026 audit export.zip',
  ]);
});

test('a failed export shows the reason', async () => {
  const { api } = await launchSignedIn();
  api.failRequests('GET /audit-export', 500);

  await pressButton(/^Export Dec 2026/);

  expect(
    screen.getByText('The server could not complete the request.'),
  ).toBeOnTheScreen();
});
