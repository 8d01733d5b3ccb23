import { fetchCompanies } from '../../src/api/services/companies';
import { useSagaTask } from '../../src/hooks/useSagaTask';
import { callApi } from '../../src/store/effects';
import { simulateEvent } from '../support/app';
import { renderHookSignedIn } from '../support/store';

async function renderTask() {
  const onCompleted = jest.fn();
  function* runSaga() {
    yield* callApi(fetchCompanies);
    onCompleted();
  }
  return {
    ...(await renderHookSignedIn(() => useSagaTask(runSaga))),
    onCompleted,
  };
}

test('a double tap runs the saga once', async () => {
  const { getResult, onCompleted } = await renderTask();

  await simulateEvent(() => [getResult().run(), getResult().run()]);

  expect(onCompleted).toHaveBeenCalledTimes(1);
});

test('a refusal is kept as the error', async () => {
  const { api, getResult } = await renderTask();
  api.failRequests('GET /companies', 422);

  await simulateEvent(() => getResult().run());

  expect(getResult()).toMatchObject({
    isRunning: false,
    error: { status: 422, code: 'rule_violation' },
  });
});

test('signing out cancels a running saga', async () => {
  const { api, getResult, signOut, onCompleted } = await renderTask();
  const deliverResponses = api.delayResponses('GET /companies');
  await simulateEvent(() => getResult().run());

  await signOut();
  await simulateEvent(deliverResponses);

  expect(onCompleted).not.toHaveBeenCalled();
});
