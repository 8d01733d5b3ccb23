import { screen } from '@testing-library/react-native';

import { USERS } from '../../dev/stand-ins/api/fixtures';
import {
  createEnvironment,
  fillField,
  launchSignedIn,
  openTab,
  pressButton,
} from '../support/app';
import { addBranchGroups } from '../support/rendering';

async function openLongList(tab: string) {
  const environment = createEnvironment();
  addBranchGroups(environment, 500);
  await launchSignedIn(USERS.viewer, environment);
  await openTab(tab);
}

describe.each(['Reconciliations', 'Variances'])('%s of 500 GL groups', tab => {
  test('mounts only the first rows', async () => {
    await openLongList(tab);

    expect(screen.getAllByText(/^Branch \d+$/).length).toBeLessThan(20);
  });

  test('finds a row that is not mounted', async () => {
    await openLongList(tab);

    await pressButton('Search');
    await fillField(`Search ${tab.toLowerCase()}`, 'Branch 500');

    expect(screen.getByText('Branch 500')).toBeOnTheScreen();
  });
});
