import { createAction, type PayloadAction } from '@reduxjs/toolkit';
import { call, race, take, takeEvery } from 'redux-saga/effects';

import { ApiError, describeFailure, type ApiFailure } from '../../api/errors';
import type { Saga } from '../effects';
import { sessionEnded } from '../session/slice';

export interface TaskOutcome {
  isSuccessful: boolean;
  /** Null after a success, and when the end of the session cancelled the task. */
  error: ApiFailure | null;
}

interface Task {
  saga: () => Saga<unknown>;
  onSettled: (outcome: TaskOutcome) => void;
}

export const taskRequested = createAction<Task>('tasks/taskRequested');

function* runTask({ payload: task }: PayloadAction<Task>): Saga {
  try {
    const winner: object = yield race({
      result: call(task.saga),
      cancellation: take(sessionEnded.type),
    });
    task.onSettled({ isSuccessful: 'result' in winner, error: null });
  } catch (error) {
    if (!(error instanceof ApiError)) {
      console.error(error);
    }
    task.onSettled({ isSuccessful: false, error: describeFailure(error) });
  }
}

export function* watchTasks(): Saga {
  yield takeEvery(taskRequested.match, runTask);
}
