import { createHmac, randomBytes } from 'node:crypto';
import { postedDate, SECOND } from '@notice-board/contract';
import { range } from 'es-toolkit';
import type { Logger } from 'pino';
import type { NoticeRow } from '../db/tables/notices';
import { SourceError } from '../sites/errors';
import type { ListedPost, SiteReader } from '../sites/types';
import { within } from '../util/waiting';
import { cleanBody } from '../documents/cleanBody';

const BODIES_AT_ONCE = 4;
// One slow post must not hold back the alerts for the others.
const WAIT_FOR_BODIES = 4 * SECOND;

/** What only a post's own page tells. */
export interface Content {
  columns: Pick<
    NoticeRow,
    | 'pageTitle'
    | 'author'
    | 'postedAt'
    | 'pictureSalt'
    | 'attachments'
    | 'bodyText'
    | 'bodyHtml'
    | 'bodyPending'
  >;
  /** Each picture's web address or data URL, by its token. */
  pictures: Map<string, string>;
}

export const NO_BODY = { attachments: '[]', bodyText: '', bodyHtml: '' };

export async function readContent(
  reader: SiteReader,
  log: Logger,
  { url, postedAt }: Pick<ListedPost, 'url' | 'postedAt'>,
  knownSalt?: string,
): Promise<Content | SourceError> {
  const pictureSalt = knownSalt || randomBytes(16).toString('base64url');
  const pictures = new Map<string, string>();
  const pictureAddress = (source: string): string => {
    const token = createHmac('sha256', pictureSalt)
      .update(source)
      .digest('base64url')
      .slice(0, 32);
    pictures.set(token, source);
    return `/pictures/${token}`;
  };
  try {
    const post = await reader.readPost(url);
    return {
      pictures,
      columns: {
        ...cleanBody(post.body, { postUrl: url, pictureAddress }),
        pageTitle: post.title,
        author: post.author,
        // The list's date orders the board. The post's page can only add the time.
        postedAt: post.postedAt.startsWith(`${postedDate(postedAt)}T`)
          ? post.postedAt
          : postedAt,
        attachments: JSON.stringify(post.attachments),
        pictureSalt,
        bodyPending: 0,
      },
    };
  } catch (error) {
    if (error instanceof SourceError) {
      return error;
    }
    // Even a fault of ours in one body must not keep its notice from parents.
    log.error({ err: error, url }, 'could not read a post');
    return new SourceError('notUnderstood', 'The post could not be read.', {
      cause: error,
    });
  }
}

/** The contents that could be read soon, by post id. The rest are read later. */
export async function readContents(
  reader: SiteReader,
  log: Logger,
  posts: ListedPost[],
): Promise<Map<string, Content>> {
  const waiting = [...posts];
  const contents = new Map<string, Content>();
  const work = async (): Promise<void> => {
    for (let post = waiting.shift(); post; post = waiting.shift()) {
      const content = await readContent(reader, log, post);
      if (!(content instanceof SourceError)) {
        contents.set(post.sourcePostId, content);
      }
    }
  };
  await within(WAIT_FOR_BODIES, Promise.all(range(BODIES_AT_ONCE).map(work)));
  waiting.length = 0;
  return new Map(contents);
}

/** Lists shorten long titles, and the post's own page has the whole. */
export function fullTitle(listed: string, onPage: string): string {
  const stem = listed.replace(/ ?(\.{2,3}|…)$/, '');
  return stem !== listed && onPage.startsWith(stem) ? onPage : listed;
}
