import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../rootReducer';

export const selectUploads = createSelector(
  [(state: RootState) => state.uploads, (_state, key: string) => key],
  (uploads, key) =>
    Object.values(uploads).filter(({ target }) => target.key === key),
);
