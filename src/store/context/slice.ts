import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiFailure } from '../../api/errors';
import type { Company } from '../../api/services/companies';
import type { Schemas } from '../../api/types';
import { sessionEnded, sessionStarted } from '../session/slice';

export interface ActiveContext extends Readonly<Schemas['FiscalPeriod']> {
  readonly companyId: string;
}

interface Selection {
  companyId: string;
  /** Null until the user picks a period: the latest imported period applies. */
  fiscalPeriod: Schemas['FiscalPeriod'] | null;
}

interface ContextState {
  userId: string | null;
  /** Null until the first response. */
  companies: Company[] | null;
  companiesError: ApiFailure | null;
  selectionsByUserId: Record<string, Selection>;
}

const initialState: ContextState = {
  userId: null,
  companies: null,
  companiesError: null,
  selectionsByUserId: {},
};

function saveSelection(state: ContextState, selection: Selection): void {
  if (state.userId !== null) {
    state.selectionsByUserId[state.userId] = selection;
  }
}

export const contextSlice = createSlice({
  name: 'context',
  initialState,
  reducers: {
    companiesRequested(state) {
      state.companiesError = null;
    },
    companiesLoaded(state, action: PayloadAction<Company[]>) {
      state.companies = action.payload;
      state.companiesError = null;
    },
    companiesFailed(state, action: PayloadAction<ApiFailure>) {
      state.companiesError = action.payload;
    },
    companySelected(state, action: PayloadAction<string>) {
      saveSelection(state, { companyId: action.payload, fiscalPeriod: null });
    },
    contextSelected(state, action: PayloadAction<ActiveContext>) {
      const { companyId, fiscalYear, period } = action.payload;
      saveSelection(state, { companyId, fiscalPeriod: { fiscalYear, period } });
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (state, { payload: user }) => {
        if (state.userId !== user.id) {
          state.userId = user.id;
          state.companies = null;
        }
      })
      .addCase(sessionEnded, state => ({
        ...initialState,
        selectionsByUserId: state.selectionsByUserId,
      }));
  },
});

export const {
  companiesRequested,
  companiesLoaded,
  companiesFailed,
  companySelected,
  contextSelected,
} = contextSlice.actions;
