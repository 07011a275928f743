import { piecesOf } from '../../html/dom';
import type { Answer } from '../http/types';
import { postLikeLinks } from '../pages/links';
import { fieldOf, parsePage } from '../pages/page';
import { findPostHeading } from '../pages/postHeading';
import { callsTo } from '../pages/scripts';
import { boardSource, MOST_POST_BYTES, type Platform } from '../platform';
import type { Visit } from '../session';
import { callBoard } from './boardSession';
import { files } from './files';
import { meals } from './meals';

const MENU = /^\/(\d+)\/subMenu\.do$/;
const LIST = '/dggb/module/board/selectBoardListAjax.do';
const POST = '/dggb/module/board/selectBoardDetailAjax.do';
// No refusal is this long, so a longer answer is left for a worker to parse.
const LONGEST_REFUSAL = 256 * 1024;

function fetchList(visit: Visit, menu: string, pageNo = 1): Promise<Answer> {
  return callBoard(visit, menu, {
    path: LIST,
    fields: { pageIndex: String(pageNo) },
    provesSession: ({ url, bytes }) =>
      [...bytes.toString('latin1').matchAll(dggb.postIdPattern)].some(
        ([call]) =>
          callsTo('fnView', `${call})`)[0]?.[0] ===
          new URL(url).searchParams.get('bbsId'),
      ),
  });
}

/** Seoul. */
export const dggb: Platform = {
  name: 'dggb',
  hints: { title: [], body: ['content'], pinnedRow: [] },
  postIdPattern: /fnView ?\([^)]{0,100}/g,
  files,
  meals,
  siteOf: ({ pathname }) =>
    MENU.test(pathname) || pathname.startsWith('/dggb/') ? '' : undefined,
  isPost: ({ pathname, searchParams }) =>
    pathname === POST || searchParams.has('nttId'),
  postIdOn: post => fieldOf(post, 'nttId'),

  boardAt({ origin, pathname }) {
    const menu = MENU.exec(pathname)?.[1];
    return menu ? boardSource('dggb', menu, origin + pathname) : undefined;
  },

  fetchList,
  fetchLaterPage: (visit, { url }, pageNo) =>
    fetchList(visit, url.origin + url.pathname, pageNo),

  fetchPost: (visit, { sourcePostId }, menu) =>
    callBoard(visit, menu, {
      path: POST,
      fields: { nttId: sourcePostId },
      maxBytes: MOST_POST_BYTES,
      provesSession: answer =>
        dggb.isPost(new URL(answer.url)) &&
        (answer.bytes.length > LONGEST_REFUSAL ||
          Boolean(
            findPostHeading(piecesOf(parsePage(answer).root), visit.now),
          )),
    }),

  postLinks(list) {
    const { origin, pathname, searchParams } = list.url;
    return postLikeLinks(list, /fnView\(/).flatMap(({ element, script }) => {
      const [boardId, sourcePostId = ''] = callsTo('fnView', script)[0] ?? [];
      // A post has no address of its own.
      return /^\d+$/.test(sourcePostId) &&
        boardId === (searchParams.get('bbsId') ?? boardId)
        ? { element, sourcePostId, url: origin + pathname }
        : [];
    });
  },
};
