import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import { family } from './family';
import { homeAnswered } from './homeAnswered';
import { settings } from './settings';

export type Subject = 'quietHours' | 'registration' | `child/${string}`;

export interface Unapplied {
  /** The server's words, once it has refused the change. */
  refusal?: string;
  /** The server has no such child. */
  isAbsent?: boolean;
}

export interface ServerCopy {
  lastRefresh: number | null;
  /** The last refresh that found every child on the server as the parent chose it. */
  inStepAt?: number | null;
  /** The parent's choices that the server is not known to hold. */
  unapplied: Partial<Record<Subject, Unapplied>>;
}

const initialState: ServerCopy = { lastRefresh: null, unapplied: {} };

function changed(state: ServerCopy, subject: Subject): void {
  state.unapplied[subject] = { isAbsent: state.unapplied[subject]?.isAbsent };
}

export const serverCopy = createSlice({
  name: 'serverCopy',
  initialState,
  reducers: {
    compared(state, { payload }: PayloadAction<ServerCopy['unapplied']>) {
      if (!isEqual(state.unapplied, payload)) {
        state.unapplied = payload;
      }
      if (!Object.keys(payload).some(subject => subject.startsWith('child/'))) {
        state.inStepAt = state.lastRefresh;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(homeAnswered, (state, { payload }) => {
        state.lastRefresh = payload.at;
      })
      .addCase(family.actions.deleted, (state, { payload: id }) => {
        state.unapplied[`child/${id}`] = {};
      })
      .addCase(family.actions.alertsChanged, (state, { payload }) =>
        changed(state, `child/${payload.studentId}`),
      )
      .addCase(settings.actions.quietTimesChosen, state =>
        changed(state, 'quietHours'),
      )
      .addCase(settings.actions.permissionAnswered, state =>
        changed(state, 'registration'),
      ),
});
