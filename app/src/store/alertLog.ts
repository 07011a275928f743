import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { union } from 'es-toolkit';
import { noticesRenamed } from './noticesRenamed';

// Far more than the pushes of the days for which a server, or its backup, may send one again.
const MOST_IDS = 5000;

type AlertLog = Record<'shownPushes' | 'openedPushes', readonly string[]>;

const initialState: AlertLog = { shownPushes: [], openedPushes: [] };

/** The latest alerts that were dealt with, so that none shows or opens twice. */
export const alertLog = createSlice({
  name: 'alertLog',
  initialState,
  reducers: {
    shown(state, { payload: ids }: PayloadAction<string[]>) {
      state.shownPushes = union(state.shownPushes, ids).slice(-MOST_IDS);
    },
    opened(state, { payload: id }: PayloadAction<string>) {
      state.openedPushes = [...state.openedPushes, id].slice(-MOST_IDS);
    },
  },
  extraReducers: builder =>
    builder.addCase(noticesRenamed, ({ shownPushes }, { payload }) => {
      const shown = new Set(shownPushes);
      shownPushes.push(
        ...payload
          .filter(({ formerId }) => shown.has(formerId))
          .map(({ id }) => id),
      );
    }),
});
