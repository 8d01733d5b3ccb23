import { useCallback } from 'react';

import { selectDraft } from '../store/drafts/selectors';
import { draftChanged, draftCleared } from '../store/drafts/slice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

type Draft = [
  text: string | undefined,
  setText: (text: string) => void,
  clearDraft: () => void,
];

/** The signed-in user's unsent text for `key`, such as `note/<reconciliationId>`. */
export function useDraft(key: string): Draft {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectDraft(state, key));
  const setText = useCallback(
    (text: string) => dispatch(draftChanged({ key, text })),
    [dispatch, key],
  );
  const clearDraft = useCallback(
    () => dispatch(draftCleared(key)),
    [dispatch, key],
  );
  return [draft, setText, clearDraft];
}
