import { SourceError } from '../errors';
import { fieldOf } from '../pages/page';
import { boardSource, MOST_POST_BYTES, type Platform } from '../platform';
import { addressOn, DOWNLOAD, LIST, POSTS } from './addresses';
import { postLinks } from './postLinks';

const isPost = ({ pathname }: URL): boolean =>
  Object.values(POSTS).includes(pathname);

/** Incheon, Daejeon, Gangwon and Chungnam. */
export const boardCnts: Platform = {
  name: 'boardCnts',
  hints: { title: [], body: ['viewBox', 'conts'], pinnedRow: [] },
  postIdPattern: /goView ?\([^)]{0,200}|boardSeq=[^"'>]{1,60}/g,
  postLinks,
  isPost,
  postIdOn: post => fieldOf(post, 'boardSeq'),
  siteOf: ({ pathname, searchParams }) =>
    pathname.startsWith('/boardCnts/')
      ? (searchParams.get('s') ?? '')
      : undefined,
  files: {
    paths: [DOWNLOAD],
    download: /\/boardCnts\/fileDown\.do/,
    keyedAddress: ({ url }) => addressOn(url, DOWNLOAD, { fileSeq: '' }),
  },

  boardAt(url) {
    const boardID = url.searchParams.get('boardID');
    return boardID && url.pathname === LIST
      ? boardSource('boardCnts', boardID, addressOn(url, LIST, { boardID }))
      : undefined;
  },

  fetchList: (visit, url) => visit.fetch({ url }),

  fetchLaterPage(visit, first, pageNo) {
    const url = new URL(first.url);
    url.searchParams.set('page', String(pageNo));
    return visit.fetch({ url: url.href });
  },

  async fetchPost(visit, { url }) {
    // Only the list's script keeps a visitor out, and we do not go around it.
    if (!isPost(new URL(url))) {
      throw new SourceError('loginNeeded', 'The post is locked.');
    }
    return visit.fetch({ url }, MOST_POST_BYTES);
  },
};
