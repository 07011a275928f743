import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { union, without } from 'es-toolkit';

export interface Device {
  /** The install's only secret, made on first launch. */
  id: string;
  /** Holds `id` itself while the phone is being wiped. */
  erasedIds: string[];
}

const initialState: Device = { id: '', erasedIds: [] };

export const device = createSlice({
  name: 'device',
  initialState,
  reducers: {
    named(state, { payload: id }: PayloadAction<string>) {
      state.id = id;
    },
    erasureBegun(state) {
      state.erasedIds = union(state.erasedIds, [state.id]);
    },
    erasureEnded(state, { payload: id }: PayloadAction<string>) {
      state.erasedIds = without(state.erasedIds, id);
    },
  },
});
