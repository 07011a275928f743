import { isReadAs, type Notice } from '@notice-board/contract';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { isEqual, sortBy } from 'es-toolkit';
import { cache } from './cache';
import { noticesRenamed } from './noticesRenamed';

export interface KeptNotice {
  /** As last heard of, so it opens offline and after "Clear cache". */
  notice: Notice;
  studentId: string;
  keptAt: number;
  /** The content key at the time that it was kept. */
  keptKey: string;
  remindAt: number | null;
  /** The board's revision when the notice was last fetched. */
  revision?: number;
}

type KeptNotices = Record<string, KeptNotice>;
type KeptChange<Field extends keyof KeptNotice> = PayloadAction<
  { noticeId: string } & Pick<KeptNotice, Field>
>;

function change(
  state: KeptNotices,
  { noticeId, ...fields }: { noticeId: string } & Partial<KeptNotice>,
): void {
  Object.assign(state[noticeId] ?? {}, fields);
}

export const keptNotices = createSlice({
  name: 'keptNotices',
  initialState: {} as KeptNotices,
  reducers: {
    kept: {
      prepare: (choice: Pick<KeptNotice, 'notice' | 'studentId'>) => ({
        payload: {
          ...choice,
          keptAt: Date.now(),
          keptKey: choice.notice.contentKey,
          remindAt: null,
        },
      }),
      reducer(state, { payload }: PayloadAction<KeptNotice>) {
        state[payload.notice.id] ??= payload;
      },
    },
    restored(state, { payload }: PayloadAction<KeptNotice>) {
      state[payload.notice.id] = payload;
    },
    done(state, { payload: noticeId }: PayloadAction<string>) {
      delete state[noticeId];
    },
    reminderSet: (state, { payload }: KeptChange<'remindAt'>) =>
      change(state, payload),
    checked: (state, { payload }: KeptChange<'revision'>) =>
      change(state, payload),
  },
  extraReducers: builder =>
    builder
      .addCase(cache.actions.noticesFetched, (state, { payload }) => {
        for (const notice of payload) {
          const kept = state[notice.id];
          // A server that started afresh lists a post before it has read the body.
          const knowsLess =
            notice.bodyPending &&
            !notice.withdrawn &&
            !kept?.notice.bodyPending;
          if (kept && !knowsLess && !isEqual(kept.notice, notice)) {
            kept.notice = notice;
          }
        }
      })
      .addCase(noticesRenamed, (state, { payload }) => {
        for (const { formerId, ...names } of payload) {
          const kept = state[formerId];
          if (kept) {
            delete state[formerId];
            state[names.id] = { ...kept, notice: { ...kept.notice, ...names } };
          }
        }
      }),
});

interface Root {
  keptNotices: KeptNotices;
}

export const selectKept = (state: Root, id: string): KeptNotice | undefined =>
  state.keptNotices[id];

/** Those with a reminder first, by its time, then the others as they were kept. */
export const selectKeptNotices = createSelector(
  [(state: Root) => state.keptNotices],
  (all): KeptNotice[] =>
    sortBy(Object.values(all), [kept => kept.remindAt ?? Infinity, 'keptAt']),
);

export const isCorrectedSinceKept = ({
  keptKey,
  notice,
}: KeptNotice): boolean => !notice.withdrawn && !isReadAs(keptKey, notice);
