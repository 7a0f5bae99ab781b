import { type ActiveSession, getPlannedEndMs } from '@Domain/Focus/activeSession';
import type { FocusSession } from '@Domain/Focus/focusSession';
import { extendSilentInterval } from '@Domain/Reminders/silentInterval';
import type { Interval } from '@Domain/Time/interval';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface FocusState {
  activeSession: ActiveSession | null;
  /** The finished session whose summary the user has not closed yet. */
  summarySession: FocusSession | null;
  /** The time in which the current or the latest session silences reminders. */
  silentInterval: Interval | null;
}

const initialState: FocusState = {
  activeSession: null,
  summarySession: null,
  silentInterval: null,
};

export const focusSlice = createSlice({
  name: 'focus',
  initialState,
  reducers: {
    setActiveSession: ({ silentInterval }, { payload }: PayloadAction<ActiveSession>) => ({
      activeSession: payload,
      summarySession: null,
      silentInterval: extendSilentInterval(
        silentInterval,
        payload.checkpointMs,
        getPlannedEndMs(payload),
      ),
    }),
    showSummary: ({ silentInterval }, { payload }: PayloadAction<FocusSession>) => ({
      activeSession: null,
      summarySession: payload,
      silentInterval: silentInterval && {
        start: silentInterval.start,
        end: Math.min(silentInterval.end, Date.parse(payload.end)),
      },
    }),
    closeSummary: (state) => ({ ...state, summarySession: null }),
  },
});
