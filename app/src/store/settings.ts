import type { QuietHours } from '@notice-board/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { pick, union } from 'es-toolkit';
import { homeAnswered } from './homeAnswered';

export type QuietTimes = Omit<QuietHours, 'timeZone'>;

export interface Settings {
  quiet?: QuietTimes;
  backgroundService: boolean;
  pushToken?: string | null;
  dismissedOffers: string[];
}

export const quietTimesOf = (hours: QuietTimes): QuietTimes =>
  pick(hours, ['enabled', 'start', 'end']);

const initialState: Settings = { backgroundService: true, dismissedOffers: [] };

export const settings = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    quietTimesChosen(state, { payload }: PayloadAction<QuietTimes>) {
      state.quiet = payload;
    },
    permissionAnswered(state, { payload }: PayloadAction<string | null>) {
      state.pushToken = payload;
    },
    serviceSwitched(state, { payload }: PayloadAction<boolean>) {
      state.backgroundService = payload;
    },
    offerDismissed(state, { payload: key }: PayloadAction<string>) {
      state.dismissedOffers = union(state.dismissedOffers, [key]);
    },
  },
  // Where the stored hours were unreadable, the default must not replace the server's copy of them.
  extraReducers: builder =>
    builder.addCase(homeAnswered, (state, { payload }) => {
      state.quiet ??= quietTimesOf(payload.device.quietHours);
    }),
});
