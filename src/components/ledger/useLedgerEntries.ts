import { useMemo, useState } from 'react';

import type {
  LedgerEntriesParams,
  LedgerEntryPage,
} from '../../api/services/ledgerEntries';
import { useQuery } from '../../hooks/useQuery';
import { useSagaTask } from '../../hooks/useSagaTask';
import { ledgerEntriesQuery } from '../../store/ledger/queries';
import { loadLaterPage } from '../../store/ledger/sagas';

interface LaterPages {
  /** Identifies the first page that they follow. They are dropped when it changes. */
  firstPageSignature: string;
  pages: LedgerEntryPage[];
}

/** Loads the first page as a cached query, and later pages on request. */
export function useLedgerEntries(params: LedgerEntriesParams) {
  const query = ledgerEntriesQuery(params);
  const firstPageResult = useQuery(query);
  const firstPage = firstPageResult.data;
  const nextPageTask = useSagaTask(loadLaterPage);
  const [laterPages, setLaterPages] = useState<LaterPages>();

  const firstPageSignature = [
    query.key,
    firstPage?.nextCursor,
    firstPage?.entryCount,
    firstPage?.entryTotal,
  ].join();
  const pages = useMemo(
    () =>
      firstPage
        ? [
            firstPage,
            ...(laterPages?.firstPageSignature === firstPageSignature
              ? laterPages.pages
              : []),
          ]
        : [],
    [firstPage, firstPageSignature, laterPages],
  );
  const entries = useMemo(() => pages.flatMap(page => page.entries), [pages]);
  const cursor = pages.at(-1)?.nextCursor ?? null;

  const loadNextPage = () => {
    if (cursor !== null) {
      nextPageTask.run({ ...params, cursor }, page =>
        setLaterPages({ firstPageSignature, pages: [...pages.slice(1), page] }),
      );
    }
  };

  return {
    ...firstPageResult,
    entries,
    hasNextPage: cursor !== null,
    isLoadingNextPage: nextPageTask.isRunning,
    nextPageError: nextPageTask.error,
    loadNextPage,
  };
}
