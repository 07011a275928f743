import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Delivery {
  /** When the open app last had a sync for pushes answered. */
  heardAt?: number;
  /** The same for the closed app, or 0. Only this is stored. */
  heardClosedAt: number;
  isServiceRunning?: boolean;
}

const initialState: Delivery = { heardClosedAt: 0 };

export const delivery = createSlice({
  name: 'delivery',
  initialState,
  reducers: {
    heard(state, { payload }: PayloadAction<{ at: number; isOpen: boolean }>) {
      state[payload.isOpen ? 'heardAt' : 'heardClosedAt'] = payload.at;
    },
    serviceChanged(state, { payload: isRunning }: PayloadAction<boolean>) {
      state.isServiceRunning = isRunning;
    },
  },
});
