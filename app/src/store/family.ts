import {
  studentSchema,
  type Student,
  type UnavailableReason,
} from '@notice-board/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const familySchema = z.object({
  students: z.array(studentSchema),
  /** Of the students that the server has forgotten, and that are still to be saved again. */
  unrestoredIds: z.array(z.string()),
  lastRefresh: z.number().nullable(),
});

const initialState: z.infer<typeof familySchema> = {
  students: [],
  unrestoredIds: [],
  lastRefresh: null,
};

export const family = createSlice({
  name: 'family',
  initialState,
  reducers: {
    fetched(
      state,
      {
        payload: { students, at },
      }: PayloadAction<{ students: Student[]; at: number }>,
    ) {
      const isUnrestored = (student: Student): boolean =>
        state.unrestoredIds.includes(student.id);
      state.students = [
        ...students.filter(student => !isUnrestored(student)),
        ...state.students.filter(isUnrestored),
      ];
      state.lastRefresh = at;
    },
    saved(state, { payload: student }: PayloadAction<Student>) {
      const place = state.students.findIndex(({ id }) => id === student.id);
      state.students[place < 0 ? state.students.length : place] = student;
      state.unrestoredIds = state.unrestoredIds.filter(id => id !== student.id);
    },
    deleted(state, { payload: studentId }: PayloadAction<string>) {
      state.students = state.students.filter(({ id }) => id !== studentId);
      state.unrestoredIds = state.unrestoredIds.filter(id => id !== studentId);
    },
    pushSwitched(
      state,
      {
        payload: { id, pushEnabled },
      }: PayloadAction<{ id: string; pushEnabled: boolean }>,
    ) {
      const subscription = state.students
        .flatMap(student => student.subscriptions)
        .find(candidate => candidate.id === id);
      if (subscription) {
        subscription.pushEnabled = pushEnabled;
      }
    },
    forgottenByServer(state) {
      state.unrestoredIds = state.students.map(({ id }) => id);
    },
    restoreRefused(
      state,
      {
        payload: { id, reason },
      }: PayloadAction<{ id: string; reason: UnavailableReason }>,
    ) {
      state.students
        .find(student => student.id === id)
        ?.subscriptions.forEach(subscription =>
          Object.assign(subscription, { status: 'unavailable', reason }),
        );
    },
  },
});
