import type { PremiumFeature } from '@Domain/Premium/featureAccess';
import type { DateRange, LocalDate } from '@Domain/Time/localDate';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type PromptName = PremiumFeature | 'premium';

interface FlagsState {
  dismissedPrompts: PromptName[];
  lastExportMs: number | null;
  /** The time of the last Health sync in which every day succeeded. */
  lastHealthSyncMs: number | null;
  lastIntegrityCheckDate: LocalDate | null;
  /** The date that was last finished in Day Shutdown. */
  lastClosedDate: LocalDate | null;
  /** The dates whose stored scores wait for recalculation. */
  staleScoreRange?: DateRange;
}

const initialState: FlagsState = {
  dismissedPrompts: [],
  lastExportMs: null,
  lastHealthSyncMs: null,
  lastIntegrityCheckDate: null,
  lastClosedDate: null,
};

export const flagsSlice = createSlice({
  name: 'flags',
  initialState,
  reducers: {
    setFlags: (state, { payload }: PayloadAction<Partial<FlagsState>>) => ({
      ...state,
      ...payload,
    }),
    dismissPrompt(state, { payload }: PayloadAction<PromptName>) {
      state.dismissedPrompts.push(payload);
    },
  },
});
