import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { homeAnswered } from './homeAnswered';

interface Connection {
  offline: boolean;
  /** Home was answered, and nothing since has put that answer in doubt. */
  isAnswered: boolean;
  /** How many calls of each endpoint wait in the server's line. */
  waiting: Record<string, number>;
}

const initialState: Connection = {
  offline: false,
  isAnswered: false,
  waiting: {},
};

export const connection = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    lost(state) {
      state.offline = true;
      state.isAnswered = false;
    },
    doubted(state) {
      state.isAnswered = false;
    },
    joinedLine({ waiting }, { payload: endpoint }: PayloadAction<string>) {
      waiting[endpoint] = (waiting[endpoint] ?? 0) + 1;
    },
    leftLine({ waiting }, { payload: endpoint }: PayloadAction<string>) {
      waiting[endpoint] = (waiting[endpoint] || 1) - 1;
    },
  },
  extraReducers: builder =>
    builder.addCase(homeAnswered, state => {
      state.offline = false;
      state.isAnswered = true;
    }),
});
