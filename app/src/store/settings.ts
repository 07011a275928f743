import { DEFAULT_QUIET_HOURS, quietHoursSchema } from '@notice-board/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { family } from './family';

const quietTimesSchema = quietHoursSchema.omit({ timeZone: true });

export const settingsSchema = z.object({
  quiet: quietTimesSchema,
  backgroundService: z.boolean(),
  /** Null after a refusal, and missing until the parent has been asked. */
  pushToken: z.string().nullish(),
  /** What the server last accepted, as JSON. Anything that differs is sent again. */
  sentQuietHours: z.string().optional(),
  sentRegistration: z.string().optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  quiet: quietTimesSchema.parse(DEFAULT_QUIET_HOURS),
  backgroundService: true,
};

export const settings = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<Settings>>) =>
      Object.assign(state, payload),
  },
  extraReducers: builder =>
    builder.addCase(family.actions.forgottenByServer, state => ({
      ...state,
      sentQuietHours: undefined,
    })),
});
