import { put, takeLatest } from 'redux-saga/effects';

import { describeFailure } from '../../api/errors';
import { fetchCompanies } from '../../api/services/companies';
import { readFromServer } from '../connectivity/sagas';
import { reloadRequested } from '../connectivity/slice';
import { selectState, type Saga } from '../effects';
import { cacheCleared } from '../queries/cacheSlice';
import { queriesInvalidated } from '../queries/slice';
import { selectCompanies } from './selectors';
import { companiesFailed, companiesLoaded, companiesRequested } from './slice';

function* loadCompanies(): Saga {
  try {
    const companies = yield* readFromServer(fetchCompanies);
    const previousCompanies = (yield* selectState(selectCompanies)) ?? [];
    const isAccessRevoked = previousCompanies.some(
      previous => !companies.some(({ id }) => id === previous.id),
    );
    yield put(companiesLoaded(companies));
    if (isAccessRevoked) {
      yield put(cacheCleared());
      yield put(queriesInvalidated());
    }
  } catch (error) {
    yield put(companiesFailed(describeFailure(error)));
  }
}

export function* watchCompanies(): Saga {
  yield takeLatest(
    [companiesRequested.type, reloadRequested.type],
    loadCompanies,
  );
  yield put(companiesRequested());
}
