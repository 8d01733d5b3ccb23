import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { outboxSlice } from './assistant/outboxSlice';
import { assistantSlice } from './assistant/slice';
import { connectivitySlice } from './connectivity/slice';
import { contextSlice } from './context/slice';
import { draftsSlice } from './drafts/slice';
import { lifecycleSlice } from './lifecycle/slice';
import { lockSlice } from './lock/slice';
import { cacheSlice } from './queries/cacheSlice';
import { queriesSlice } from './queries/slice';
import { sessionEnded, sessionSlice } from './session/slice';
import { settingsSlice } from './settings/slice';
import { uploadsSlice } from './uploads/slice';

const combinedReducer = combineSlices(
  assistantSlice,
  cacheSlice,
  connectivitySlice,
  contextSlice,
  draftsSlice,
  lifecycleSlice,
  lockSlice,
  outboxSlice,
  queriesSlice,
  sessionSlice,
  settingsSlice,
  uploadsSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state !== undefined && sessionEnded.match(action)) {
    // Every other slice is reset, so that the next user sees nothing of this one.
    const {
      connectivity,
      context,
      drafts,
      lifecycle,
      outbox,
      session,
      settings,
    } = state;
    return combinedReducer(
      { connectivity, context, drafts, lifecycle, outbox, session, settings },
      action,
    );
  }
  return combinedReducer(state, action);
}
