import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

// As many as 30 boards can count as unread, and under Android's 2 MB for one stored value.
const MOST_MARKS = 30_000;

/** When each notice was read, by its id. */
export const readMarksSchema = z.record(z.string(), z.number());
export type ReadMarks = z.infer<typeof readMarksSchema>;

export const readMarks = createSlice({
  name: 'readMarks',
  initialState: {} as ReadMarks,
  reducers: {
    marked: {
      prepare: (ids: readonly string[]) => ({
        payload: { ids, at: Date.now() },
      }),
      reducer(
        state,
        {
          payload: { ids, at },
        }: PayloadAction<{ ids: readonly string[]; at: number }>,
      ) {
        const unmarked = ids
          .filter(id => !state[id])
          .map(id => [id, at] as const);
        return unmarked.length > 0
          ? Object.fromEntries(
              [...Object.entries(original(state) ?? {}), ...unmarked].slice(
                -MOST_MARKS,
              ),
            )
          : state;
      },
    },
  },
});
