import { screen } from '@testing-library/react-native';

import { COMPANIES, USERS } from '../../dev/stand-ins/api/fixtures';
import { selectActiveContext } from '../../src/store/context/selectors';
import {
  companiesRequested,
  companySelected,
  contextSelected,
} from '../../src/store/context/slice';
import { useAppSelector } from '../../src/store/hooks';
import { createEnvironment } from '../support/app';
import { renderHookSignedIn } from '../support/store';

const KAVERI_DECEMBER = {
  companyId: COMPANIES.kaveri.id,
  fiscalYear: 2026,
  period: 9,
};
const HARBOR_OCTOBER = {
  companyId: COMPANIES.harbor.id,
  fiscalYear: 2026,
  period: 10,
};

function renderContext(environment?) {
  return renderHookSignedIn(
    () => useAppSelector(selectActiveContext),
    environment,
  );
}

test('opens on the first company’s latest imported period', async () => {
  const { getResult } = await renderContext();

  expect(getResult()).toEqual(KAVERI_DECEMBER);
});

test('a company without imports opens on the current fiscal period', async () => {
  const environment = createEnvironment();
  environment.api.companies.kaveri.importedPeriods = [];

  const { getResult } = await renderContext(environment);

  expect(getResult()).toMatchObject({ fiscalYear: 2026, period: 10 });
});

test('another company opens on its own latest imported period', async () => {
  const { getResult, dispatch } = await renderContext();

  await dispatch(companySelected(COMPANIES.harbor.id));

  expect(getResult()).toEqual({
    companyId: COMPANIES.harbor.id,
    fiscalYear: 2026,
    period: 11,
  });
});

test('the selection survives a relaunch', async () => {
  const { api, device, dispatch } = await renderContext();
  await dispatch(contextSelected(HARBOR_OCTOBER));
  screen.unmount();

  const { getResult } = await renderContext({ api, device });

  expect(getResult()).toEqual(HARBOR_OCTOBER);
});

test('another user does not inherit the selection', async () => {
  const { getResult, dispatch, signOut, signIn } = await renderContext();
  await dispatch(contextSelected(HARBOR_OCTOBER));
  await signOut();

  await signIn(USERS.checker);

  expect(getResult()).toEqual(KAVERI_DECEMBER);
});

test('losing access to the selected company opens another one', async () => {
  const { api, getResult, dispatch } = await renderContext();
  await dispatch(contextSelected(HARBOR_OCTOBER));
  api.accounts.users.maker.companyIds = [COMPANIES.kaveri.id];

  await dispatch(companiesRequested());

  expect(getResult()).toEqual(KAVERI_DECEMBER);
});
