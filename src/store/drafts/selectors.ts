import type { RootState } from '../rootReducer';

function selectDrafts({
  drafts,
}: RootState): Record<string, string> | undefined {
  return drafts.userId === null
    ? undefined
    : drafts.draftsByUserId[drafts.userId];
}

export function selectDraft(state: RootState, key: string): string | undefined {
  return selectDrafts(state)?.[key];
}

export function selectHasDrafts(state: RootState): boolean {
  return Object.values(selectDrafts(state) ?? {}).some(
    text => text.trim() !== '',
  );
}
