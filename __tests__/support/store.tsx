import { renderHook } from '@testing-library/react-native';

import { PASSWORD, USERS } from '../../dev/stand-ins/api/fixtures';
import { StoreProvider } from '../../src/components/app/StoreProvider';
import { useSagaTask } from '../../src/hooks/useSagaTask';
import { useAppDispatch } from '../../src/store/hooks';
import { signIn, signOut } from '../../src/store/session/sagas';
import { advanceTime, API_URL, createEnvironment, simulateEvent } from './app';

/** Renders `useSubject` on the real store, without screens, and signs the maker in. */
export async function renderHookSignedIn(
  useSubject,
  environment = createEnvironment(),
) {
  const { result, rerender } = renderHook(
    props => ({
      subject: useSubject(props),
      dispatch: useAppDispatch(),
      signInTask: useSagaTask(signIn),
      signOutTask: useSagaTask(signOut),
    }),
    {
      wrapper: ({ children }) => (
        <StoreProvider services={environment.device.services} apiUrl={API_URL}>
          {children}
        </StoreProvider>
      ),
    },
  );
  const harness = {
    ...environment,
    getResult: () => result.current.subject,
    rerender: props => simulateEvent(() => rerender(props)),
    dispatch: action => simulateEvent(() => result.current.dispatch(action)),
    signIn: ({ email }) =>
      simulateEvent(() =>
        result.current.signInTask.run({ email, password: PASSWORD }),
      ),
    signOut: () => simulateEvent(() => result.current.signOutTask.run()),
  };
  await advanceTime();
  await harness.signIn(USERS.maker);
  return harness;
}
