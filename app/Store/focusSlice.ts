import type { ActiveSession } from '@Domain/Focus/activeSession';
import type { FocusSession } from '@Domain/Focus/focusSession';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface FocusState {
  activeSession: ActiveSession | null;
  /** The finished session whose summary the user has not closed yet. */
  summarySession: FocusSession | null;
}

const initialState: FocusState = { activeSession: null, summarySession: null };

export const focusSlice = createSlice({
  name: 'focus',
  initialState,
  reducers: {
    setActiveSession: (_, { payload }: PayloadAction<ActiveSession>) => ({
      activeSession: payload,
      summarySession: null,
    }),
    showSummary: (_, { payload }: PayloadAction<FocusSession>) => ({
      activeSession: null,
      summarySession: payload,
    }),
    closeSummary: (state) => ({ ...state, summarySession: null }),
  },
});
