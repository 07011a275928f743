import { isReadAs, type Notice } from '@notice-board/contract';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { groupBy, pick } from 'es-toolkit';
import { shardOf } from '../storage/familyFormat';
import { cache } from './cache';
import { noticesRenamed } from './noticesRenamed';

// All shards together hold more than 30 boards can count as unread.
const MOST_MARKS_IN_A_SHARD = 1200;

export type NoticeContent = Pick<Notice, 'id' | 'version' | 'contentKey'>;
type MarkedUnread = NoticeContent & Pick<Notice, 'boardId' | 'order'>;

export interface ReadMarks {
  shards: Record<
    string,
    Record<string, { contentKey: string; readAt: number }>
  >;
  /** These count as unread however old they are, and whatever mark they have. */
  markedUnread: MarkedUnread[];
}

/** The content key that was read. Undefined for a notice that was never read. */
export const markedKeyOf = (marks: ReadMarks, id: string): string | undefined =>
  marks.shards[shardOf(id)]?.[id]?.contentKey;

/** A body that is not known yet must not replace the key of the one that was read. */
function needsMark(marks: ReadMarks, notice: NoticeContent): boolean {
  const markedKey = markedKeyOf(marks, notice.id);
  return notice.contentKey
    ? markedKey !== notice.contentKey
    : !isReadAs(markedKey, notice);
}

function unmark(state: ReadMarks, notices: readonly { id: string }[]): void {
  const ids = new Set(notices.map(({ id }) => id));
  if (state.markedUnread.some(({ id }) => ids.has(id))) {
    state.markedUnread = state.markedUnread.filter(({ id }) => !ids.has(id));
  }
}

const initialState: ReadMarks = { shards: {}, markedUnread: [] };

export const readMarks = createSlice({
  name: 'readMarks',
  initialState,
  reducers: {
    read: {
      prepare: (notices: readonly NoticeContent[]) => ({
        payload: { notices, readAt: Date.now() },
      }),
      reducer(
        state,
        {
          payload: { notices, readAt },
        }: PayloadAction<{ notices: readonly NoticeContent[]; readAt: number }>,
      ) {
        const marks = original(state) ?? initialState;
        const unmarked = notices.filter(notice => needsMark(marks, notice));
        for (const [shard, added] of Object.entries(
          groupBy(unmarked, ({ id }) => shardOf(id)),
        )) {
          state.shards[shard] = Object.fromEntries(
            [
              ...Object.entries(marks.shards[shard] ?? {}),
              ...added.map(({ id, contentKey }) => [
                id,
                { contentKey, readAt },
              ]),
            ].slice(-MOST_MARKS_IN_A_SHARD),
          );
        }
        unmark(state, notices);
      },
    },
    restored: (_state, { payload }: PayloadAction<ReadMarks>) => payload,
    unread(state, { payload: notice }: PayloadAction<MarkedUnread>) {
      unmark(state, [notice]);
      state.markedUnread.push(
        pick(notice, ['id', 'boardId', 'version', 'contentKey', 'order']),
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(cache.actions.noticesFetched, (state, { payload }) =>
        unmark(
          state,
          payload.filter(notice => notice.withdrawn),
        ),
      )
      .addCase(noticesRenamed, ({ shards, markedUnread }, { payload }) => {
        for (const { formerId, ...names } of payload) {
          const mark = shards[shardOf(formerId)]?.[formerId];
          if (mark) {
            (shards[shardOf(names.id)] ??= {})[names.id] = mark;
          }
          Object.assign(
            markedUnread.find(({ id }) => id === formerId) ?? {},
            names,
          );
        }
      }),
});
