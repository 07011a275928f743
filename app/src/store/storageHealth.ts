import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { homeAnswered } from './homeAnswered';

export interface StorageHealth {
  /** The names of stored values that were set aside, until they are recovered or the parent has been told. */
  unreadable: string[];
  isWriteFailing: boolean;
}

/** Format 1 held all children under this name. */
const WHOLE_FAMILY = 'family';

export const heldChildren = (name: string): boolean =>
  name === WHOLE_FAMILY || name.startsWith('child/');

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
      const recovered = items.flatMap(({ id }) => [
        WHOLE_FAMILY,
        `child/${id}`,
      ]);
      const rest = state.unreadable.filter(name => !recovered.includes(name));
      if (rest.length < state.unreadable.length) {
        state.unreadable = rest;
      }
    }),
});
