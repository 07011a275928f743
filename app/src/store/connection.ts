import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connection = createSlice({
  name: 'connection',
  initialState: { offline: false },
  reducers: {
    /** By the phone's network, or by the latest call. */
    judged(state, { payload }: PayloadAction<{ offline: boolean }>) {
      state.offline = payload.offline;
    },
  },
});
