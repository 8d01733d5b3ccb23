import {
  fetchLedgerEntries,
  type LedgerEntriesParams,
  type LedgerEntryPage,
} from '../../api/services/ledgerEntries';
import { readFromServer } from '../connectivity/sagas';
import type { Saga } from '../effects';

/** Loads a page after the first. It goes to `onLoaded` and not into the persisted cache. */
export function* loadLaterPage(
  params: LedgerEntriesParams,
  onLoaded: (page: LedgerEntryPage) => void,
): Saga {
  onLoaded(yield* readFromServer(api => fetchLedgerEntries(api, params)));
}
