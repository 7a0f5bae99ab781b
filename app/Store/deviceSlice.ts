import type { CalendarEvent } from '@Domain/Calendar/calendarEvent';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface HealthSyncState {
  status: 'idle' | 'syncing' | 'failed';
  syncedDayCount: number;
  dayCount: number;
}

/** What was last read from the phone's services. It is never persisted. */
interface DeviceState {
  healthSync: HealthSyncState;
  calendarEvents: CalendarEvent[];
  hasCalendarFailed: boolean;
}

const initialState: DeviceState = {
  healthSync: { status: 'idle', syncedDayCount: 0, dayCount: 0 },
  calendarEvents: [],
  hasCalendarFailed: false,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    updateHealthSync(state, { payload }: PayloadAction<Partial<HealthSyncState>>) {
      Object.assign(state.healthSync, payload);
    },
    setCalendarEvents: (state, { payload }: PayloadAction<CalendarEvent[]>) => ({
      ...state,
      calendarEvents: payload,
      hasCalendarFailed: false,
    }),
    reportCalendarFailure: (state) => ({ ...state, hasCalendarFailed: true }),
  },
});
