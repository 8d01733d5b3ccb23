import { useCallback, useRef, useState } from 'react';

import type { ApiFailure } from '../api/errors';
import type { Saga } from '../store/effects';
import { useAppDispatch } from '../store/hooks';
import { taskRequested, type TaskOutcome } from '../store/tasks/sagas';

interface SagaTask<Args extends unknown[]> {
  /** Resolves to true on success. A call during a run, such as a double tap, is ignored. */
  run: (...args: Args) => Promise<boolean>;
  isRunning: boolean;
  error: ApiFailure | null;
  clearError: () => void;
}

/** Runs `saga` on request and tracks its progress. The end of the session cancels it. */
export function useSagaTask<Args extends unknown[]>(
  saga: (...args: Args) => Saga<unknown>,
): SagaTask<Args> {
  const dispatch = useAppDispatch();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<ApiFailure | null>(null);

  const run = useCallback(
    async (...args: Args) => {
      if (isRunningRef.current) {
        return false;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      setError(null);
      const outcome = await new Promise<TaskOutcome>(onSettled => {
        dispatch(taskRequested({ saga: () => saga(...args), onSettled }));
      });
      isRunningRef.current = false;
      setIsRunning(false);
      setError(outcome.error);
      return outcome.isSuccessful;
    },
    [dispatch, saga],
  );
  const clearError = useCallback(() => setError(null), []);

  return { run, isRunning, error, clearError };
}
