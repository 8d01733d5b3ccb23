import { screen } from '@testing-library/react-native';

import { launchSignedIn, pressButton, relaunchApp } from '../support/app';

test('a period that was opened before shows while its reload is pending', async () => {
  const { api } = await launchSignedIn();
  await pressButton('Previous period');
  api.delayResponses('GET /reconciliations');

  await pressButton('Next period');

  expect(screen.getByText('1 of 6 approved')).toBeOnTheScreen();
});

test('a period that was never opened shows a skeleton, not the previous figures', async () => {
  const { api } = await launchSignedIn();
  api.delayResponses('GET /reconciliations');

  await pressButton('Previous period');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('1 of 6 approved')).toBeNull();
});

test('a launch shows the last context before the server answers', async () => {
  const environment = await launchSignedIn();
  environment.api.delayResponses('GET /companies');
  environment.api.delayResponses('GET /reconciliations');

  await relaunchApp(environment);

  expect(screen.getByText('1 of 6 approved')).toBeOnTheScreen();
});
