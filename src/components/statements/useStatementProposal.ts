import { useEffect, useState } from 'react';

import type { ApiFailure } from '../../api/errors';
import {
  fetchStatementProposal,
  type StatementChoice,
  type StatementProposal,
} from '../../api/services/matching';
import type { VersionedId } from '../../api/services/reconciliations';
import { readFromServer } from '../../store/connectivity/sagas';
import { selectIsOffline } from '../../store/connectivity/selectors';
import type { Saga } from '../../store/effects';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { taskRequested } from '../../store/tasks/sagas';

interface LoadedProposal {
  proposal: StatementProposal;
  /** The reconciliation's version when the proposal was requested. Applying it sends this one. */
  version: number;
}

/**
 * Loads a proposal, and reloads it when the reconciliation changes. It is not a Query, because
 * thousands of matches would exceed the size of the persisted cache.
 */
export function useStatementProposal(
  { id, version }: VersionedId,
  { attachmentId, direction }: StatementChoice,
) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [loaded, setLoaded] = useState<LoadedProposal | null>(null);
  const [error, setError] = useState<ApiFailure | null>(null);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isLatestLoad = true;
    function* loadProposal(): Saga {
      const proposal = yield* readFromServer(api =>
        fetchStatementProposal(api, id, { attachmentId, direction }),
      );
      if (isLatestLoad) {
        setLoaded({ proposal, version });
      }
    }
    setError(null);
    dispatch(
      taskRequested({
        saga: loadProposal,
        onSettled: outcome => isLatestLoad && setError(outcome.error),
      }),
    );
    return () => {
      isLatestLoad = false;
    };
  }, [dispatch, id, version, attachmentId, direction, isOffline, reloadCount]);

  const isCurrent =
    loaded?.version === version &&
    (direction === undefined || direction === loaded.proposal.direction);
  return {
    /** An outdated proposal stays during a reload, but not after the reload has failed. */
    loaded: isCurrent || error === null ? loaded : null,
    isCurrent,
    error,
    reload: () => setReloadCount(reloadCount + 1),
  };
}
