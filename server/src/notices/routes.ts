import {
  idParamsSchema,
  noticeDetailQuerySchema,
  noticeDetailSchema,
  noticeListSchema,
  noticeQuerySchema,
  SECOND,
} from '@notice-board/contract';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import type { Api } from '../http/api';
import { withApiDeadline } from '../sites/apiDeadline';
import type { Demand } from '../sites/budget/demand';
import { asSourceError } from '../sites/errors';
import { listNotices } from './listNotices';
import { openNotice } from './openNotice';
import { findFollowedBoard } from './queries';

export function noticeRoutes(
  api: Api,
  context: Context,
  pollEarly: (board: BoardRow, demand: Demand) => Promise<unknown>,
): void {
  const { db } = context;

  api.get(
    '/boards/:id/notices',
    {
      schema: {
        summary: 'A page of a followed board’s notices, in the site’s order',
        params: idParamsSchema,
        querystring: noticeQuerySchema,
        response: { 200: noticeListSchema },
      },
    },
    async ({ device, params, query }) => {
      let board = await findFollowedBoard(db, device.key, params.id);
      if (board.status === 'pending') {
        await withApiDeadline(device.key, demand =>
          pollEarly(board, demand),
        ).catch(asSourceError);
        board = await findFollowedBoard(db, device.key, params.id);
      }
      return listNotices(context, device.key, board, query);
    },
  );

  api.get(
    '/notices/:id',
    {
      schema: {
        summary:
          'One notice of a followed board, whose post is then read again',
        params: idParamsSchema,
        querystring: noticeDetailQuerySchema,
        response: { 200: noticeDetailSchema },
      },
    },
    ({ device, params, query }) =>
      openNotice(context, device.key, params.id, query.wait * SECOND),
  );
}
