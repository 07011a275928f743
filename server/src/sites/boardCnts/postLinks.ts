import { postLikeLinks, type Link } from '../pages/links';
import { fieldOf, type Page } from '../pages/page';
import { callsTo } from '../pages/scripts';
import type { PostLink } from '../platform';
import { addressOn, LIST, POSTS } from './addresses';

interface Target {
  path: string;
  query: Record<string, string>;
  isLocked?: boolean;
}

/** Incheon and Chungnam pass a second board's id before the post's, which makes the fourth argument a number. */
function targetOf({ script, url }: Link): Target | undefined {
  const [call] = callsTo('goView', script);
  if (!call) {
    return url && Object.values(POSTS).includes(url.pathname)
      ? { path: url.pathname, query: Object.fromEntries(url.searchParams) }
      : undefined;
  }
  const [viewBoardID] = /^\d+$/.test(call[3] ?? '') ? call.splice(1, 1) : [];
  const [boardID = '', boardSeq = '', lev = '0', secret, statusYN = 'W'] = call;
  const query = { boardID, boardSeq, lev, statusYN, page: '1' };
  return {
    isLocked: secret === 'Y',
    ...(viewBoardID === undefined
      ? { path: POSTS.gangwon, query }
      : {
          path: POSTS.incheon,
          query: { action: 'view', viewBoardID, ...query },
        }),
  };
}

export function postLinks(list: Page): PostLink[] {
  const boardID =
    list.url.searchParams.get('boardID') ?? fieldOf(list, 'boardID');
  return postLikeLinks(list, /goView\(|boardSeq=/).flatMap(link => {
    const { path = '', query = {}, isLocked } = targetOf(link) ?? {};
    const { boardSeq = '' } = query;
    const isOwn =
      !boardID || [query.boardID, query.viewBoardID].includes(boardID);
    return isOwn && /^\d+$/.test(boardSeq)
      ? {
          element: link.element,
          sourcePostId: boardSeq,
          locked: isLocked,
          url: isLocked
            ? addressOn(list.url, LIST, { boardID })
            : addressOn(list.url, path, query),
        }
      : [];
  });
}
