import type { AlertChoice, BoardKind, Student } from '@notice-board/contract';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual, omitBy, pick, union, uniqBy } from 'es-toolkit';
import {
  childOf,
  followedBoardOf,
  isSamePlace,
  type Child,
  type FollowedBoard,
} from './child';
import { homeAnswered } from './homeAnswered';
import { noticesRenamed } from './noticesRenamed';

export interface Family {
  children: Record<string, Child>;
  /** By child. */
  boards: Record<string, FollowedBoard[]>;
  deletedIds: string[];
}

type AlertChange = Partial<AlertChoice> & {
  studentId: string;
  kind: BoardKind;
};

const initialState: Family = { children: {}, boards: {}, deletedIds: [] };

/** What is unchanged keeps its identity, so that it is neither drawn nor stored again. */
const unlessEqual = <Value>(before: Value | undefined, now: Value): Value =>
  isEqual(before, now) ? (before as Value) : now;

/** Each student is put once in an action, so what was held before it will do. `current` would copy all the others. */
const heldBefore = (draft: Family): Family => original(draft) ?? draft;

function put(draft: Family, child: Child, { subscriptions }: Student): void {
  const { children, boards } = heldBefore(draft);
  const hasMoved = !isSamePlace(children[child.id] ?? child, child);
  const before = hasMoved ? [] : (boards[child.id] ?? []);
  const chosen = uniqBy(
    [
      ...subscriptions.map(board =>
        followedBoardOf(
          board,
          before.find(({ kind }) => kind === board.kind),
        ),
      ),
      ...before.filter(board => board.extra),
    ].filter(
      ({ extra, boardId }) => !extra || child.extraBoardIds.includes(boardId),
    ),
    board => board.boardId,
  );
  draft.children[child.id] = unlessEqual(children[child.id], child);
  draft.boards[child.id] = unlessEqual(
    before,
    chosen.map((board, index) => unlessEqual(before[index], board)),
  );
}

/** The student as the server describes it, under the switches that the phone holds. */
function merged(draft: Family, student: Student): Child {
  const own = heldBefore(draft).children[student.id];
  const last = Math.max(
    -1,
    ...Object.values(draft.children).map(c => c.position),
  );
  const told = childOf(student, own?.position ?? last + 1);
  return { ...own, ...told, alerts: { ...told.alerts, ...own?.alerts } };
}

/** Takes in a student that the phone does not know. Of one that it knows, the server decides no choice. */
function learn(draft: Family, student: Student): void {
  const own = heldBefore(draft).children[student.id];
  const told = merged(draft, student);
  if (!own) {
    put(draft, told, student);
  } else if (isSamePlace(own, student)) {
    const choices = pick(own, ['label', 'extraBoardIds']);
    const followedAt = { ...own.followedAt, ...told.followedAt };
    put(draft, { ...told, ...choices, followedAt }, student);
  }
}

export const family = createSlice({
  name: 'family',
  initialState,
  reducers: {
    /** The server accepted the parent's form. */
    saved(state, { payload: student }: PayloadAction<Student>) {
      if (!state.deletedIds.includes(student.id)) {
        put(state, merged(state, student), student);
      }
    },
    deleted(state, { payload: id }: PayloadAction<string>) {
      delete state.children[id];
      delete state.boards[id];
      state.deletedIds = union(state.deletedIds, [id]);
    },
    alertsChanged(state, { payload }: PayloadAction<AlertChange>) {
      const alerts = state.children[payload.studentId]?.alerts ?? {};
      const before = alerts[payload.kind];
      alerts[payload.kind] = {
        ...before,
        pushEnabled: payload.pushEnabled ?? before?.pushEnabled ?? true,
        mutedWords:
          payload.mutedWords?.map(word => word.trim().normalize('NFC')) ??
          before?.mutedWords ??
          [],
      };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(homeAnswered, (state, { payload }) => {
        payload.items
          .filter(({ id }) => !state.deletedIds.includes(id))
          .forEach(student => learn(state, student));
      })
      .addCase(noticesRenamed, (state, { payload }) => {
        const found = new Set(payload.map(({ formerId }) => formerId));
        for (const board of Object.values(state.boards).flat()) {
          board.formerIds &&= omitBy(board.formerIds, id =>
            found.has(id),
          ) as Record<string, string>;
        }
      }),
});
