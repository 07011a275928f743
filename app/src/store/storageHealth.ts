import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { homeAnswered } from './homeAnswered';

export interface StorageHealth {
  /** The names of stored values that were set aside, until they are recovered or the parent has been told. */
  unreadable: string[];
  isWriteFailing: boolean;
}

/** Format 1 held all children in one value, so what is lost of it bears no id. */
const UNNAMED = /^(family|child\/\d{1,2})$/;

export const heldChildren = (name: string): boolean =>
  UNNAMED.test(name) || name.startsWith('child/');

const initialState: StorageHealth = { unreadable: [], isWriteFailing: false };

export const storageHealth = createSlice({
  name: 'storageHealth',
  initialState,
  reducers: {
    writeEnded(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.isWriteFailing = payload.failed;
    },
    lossAcknowledged(state) {
      state.unreadable = [];
    },
  },
  extraReducers: builder =>
    builder.addCase(homeAnswered, (state, { payload: { items } }) => {
      const rest = state.unreadable.filter(
        name =>
          !items.some(({ id }) => UNNAMED.test(name) || name === `child/${id}`),
      );
      if (rest.length < state.unreadable.length) {
        state.unreadable = rest;
      }
    }),
});
