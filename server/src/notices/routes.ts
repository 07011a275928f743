import {
  idParamsSchema,
  listOf,
  noticeQuerySchema,
  noticeSchema,
  SECOND,
  type List,
  type Notice,
  type NoticeQuery,
} from '@notice-board/contract';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import type { Api } from '../http/api';
import { withApiDeadline } from '../sites/apiDeadline';
import { asSourceError, SourceError } from '../sites/errors';
import { sharedRuns, within } from '../util/waiting';
import { storeOlderPosts } from './olderPages';
import { requestEarlyPoll } from '../polling/refresh';
import {
  findFollowedBoard,
  findFollowedNotice,
  readNoticePage,
} from './queries';

const WAIT_FOR_POLL = 6 * SECOND;

export function noticeRoutes(
  api: Api,
  context: Context,
  pollNow: (board: BoardRow) => Promise<unknown>,
): void {
  const { db } = context;
  const shareOlder = sharedRuns<string>();

  /** Fills the page from the school's site where it reaches past what is stored. */
  async function readFullPage(
    board: BoardRow,
    query: NoticeQuery,
  ): Promise<List<Notice>> {
    let page = await readNoticePage(db, board.id, board.completeDownTo, query);
    const fill = async (completeDownTo: string): Promise<void> => {
      if (completeDownTo && page.items.length < query.limit) {
        const lower = await shareOlder(`${board.id} ${completeDownTo}`, () =>
          storeOlderPosts(context, { ...board, completeDownTo }),
        );
        page = await readNoticePage(db, board.id, lower, query);
        await fill(lower);
      }
    };
    const failure = await withApiDeadline(fill(board.completeDownTo)).catch(
      asSourceError,
    );
    if (failure instanceof SourceError && page.items.length === 0) {
      throw failure;
    }
    return page;
  }

  api.get(
    '/boards/:id/notices',
    {
      schema: {
        summary: 'A page of a followed board’s notices, newest first',
        params: idParamsSchema,
        querystring: noticeQuerySchema,
        response: { 200: listOf(noticeSchema) },
      },
    },
    async ({ device, params, query }) => {
      let board = await findFollowedBoard(db, device.key, params.id);
      if (board.status === 'pending' && board.locator) {
        await within(WAIT_FOR_POLL, pollNow(board));
        board = await findFollowedBoard(db, device.key, params.id);
      }
      return query.q
        ? readNoticePage(db, board.id, '', query)
        : readFullPage(board, query);
    },
  );

  api.get(
    '/notices/:id',
    {
      schema: {
        summary: 'One notice of a followed board',
        params: idParamsSchema,
        response: { 200: noticeSchema },
      },
    },
    ({ device, params }) => findFollowedNotice(db, device.key, params.id),
  );

  api.post(
    '/boards/refresh',
    { schema: { summary: 'Poll the device’s boards now' } },
    async ({ device }, reply) => {
      await within(
        WAIT_FOR_POLL,
        Promise.all((await requestEarlyPoll(context, device.key)).map(pollNow)),
      );
      return reply.status(204).send();
    },
  );
}
