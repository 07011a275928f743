import {
  postedDate,
  searchForm,
  SECOND,
  type EarlierContent,
} from '@notice-board/contract';
import { isEqual, pick } from 'es-toolkit';
import {
  identityOf,
  matchAttachments,
  rowOf,
  type AttachmentSource,
  type Match,
} from '../attachments/match';
import { eraseNoticeTexts, writeNoticeTexts } from '../attachments/noticeTexts';
import { recheckAttachments } from '../attachments/recheck';
import { requestAttachments } from '../attachments/requests';
import {
  attachmentsOf,
  storeAttachments,
  type AttachmentToStore,
} from '../attachments/store';
import type { Context } from '../context';
import type { CleanedPost } from '../convert/cleanPost';
import type { Db } from '../db/database';
import type { AttachmentRow, ContentColumns } from '../db/tables/attachments';
import type { NoticeRow } from '../db/tables/notices';
import { withPictureIds } from '../documents/pictureAddresses';
import { wordingOf } from '../documents/wording';
import { QueuedError, SourceError } from '../sites/errors';
import type { BoardLocation, ListedPost, SiteReader } from '../sites/types';
import { shortHash } from '../util/shortHash';
import { within } from '../util/waiting';
import { readCleanedPost } from './readPost';

// Corrected words must not wait for a slow picture.
const WAIT_FOR_FILES = 2 * SECOND;

export const NO_CONTENT: ContentColumns = {
  pageTitle: '',
  author: '',
  bodyHtml: '',
  bodyText: '',
  bodyPending: 1,
  bodyTooLarge: 0,
  hasUnlistedFiles: 0,
  contentKey: '',
  sourceKey: '',
  preview: '',
};

/** What only a post's own page tells. */
export interface Content {
  columns: Omit<ContentColumns, 'preview'> & Pick<NoticeRow, 'postedAt'>;
  attachments: AttachmentToStore[];
  /** Something that a phone shows differs from the stored notice. */
  changed: boolean;
  /** What the stored notice said, when this is a correction of it. */
  earlier?: EarlierContent;
}

type PostToRead = Omit<ListedPost, 'pinned'>;

const fileNamesOf = (rows: Pick<AttachmentRow, 'role' | 'name'>[]): string[] =>
  rows.filter(row => row.role === 'file').map(row => row.name);

function sourcesOf({ attachments, pictures }: CleanedPost): AttachmentSource[] {
  return [
    ...attachments.map(file => ({ ...file, role: 'file' as const })),
    ...pictures.map(picture => ({
      ...picture,
      role: 'picture' as const,
      name: '',
    })),
  ];
}

function keyOfWords(
  title: string,
  bodyHtml: string,
  fileNames: string[],
): string {
  return shortHash(
    wordingOf(bodyHtml),
    ...[title, ...fileNames.toSorted()].map(searchForm),
  );
}

/** Where the page is as it was, any difference in the words is our cleaner's. */
function isReworded(
  stored: NoticeRow,
  storedFiles: string[],
  post: CleanedPost,
  wordsKey: string,
): boolean {
  const isSameSource = post.sourceKey === stored.sourceKey;
  return (
    // The change may lie in the part that we do not hold.
    (post.isCut && !isSameSource) ||
    wordsKey !==
      keyOfWords(
        stored.pageTitle,
        isSameSource ? post.html : stored.bodyHtml,
        storedFiles,
      )
  );
}

function earlierContent(
  stored: NoticeRow,
  rows: AttachmentRow[],
  matches: Match[],
): EarlierContent {
  const pictures = matches.filter(({ source }) => source.role === 'picture');
  const fileNames = fileNamesOf(rows);
  return {
    ...pick(stored, ['contentKey', 'bodyText']),
    // The list may have changed the stored title already.
    title: stored.pageTitle || stored.title,
    fileNames,
    picturesChanged:
      pictures.length !== rows.length - fileNames.length ||
      pictures.some(match => match.isReplaced),
    replacedFileNames: fileNamesOf(
      matches.filter(match => match.isReplaced).map(match => match.source),
    ),
  };
}

function attachmentsToStore(
  matches: Match[],
  isCorrection: boolean,
): AttachmentToStore[] {
  return matches.map((match, position) => ({
    ...rowOf(match, position),
    pastedBytes: match.source.pasted?.bytes,
    ...(isCorrection &&
      (match.isReplaced || !match.stored) && {
        correctionKey: shortHash(match.newDigest ?? identityOf(match.source)),
      }),
  }));
}

/** A database that never saw the earlier files still knows the key's first part. */
function contentKeyOf(
  wordsKey: string,
  attachments: AttachmentToStore[],
): string {
  const brought = attachments.flatMap(row => row.correctionKey ?? []);
  return brought.length > 0 ? `${wordsKey}.${shortHash(...brought)}` : wordsKey;
}

async function compareWithStored(
  context: Context,
  reader: SiteReader,
  location: BoardLocation,
  listed: PostToRead,
  stored: NoticeRow | undefined,
): Promise<Content> {
  const post = await readCleanedPost(context, reader, location, listed);
  const sources = sourcesOf(post);
  const wordsKey = keyOfWords(post.title, post.html, fileNamesOf(sources));
  const rows = stored ? await attachmentsOf(context.db, stored.id) : [];
  const reworded =
    stored !== undefined &&
    isReworded(stored, fileNamesOf(rows), post, wordsKey);

  const byAddress = matchAttachments(sources, rows);
  const byBytes = recheckAttachments(
    context,
    { reader, location, postUrl: listed.url },
    byAddress,
    reworded,
  );
  const matches =
    (await (reworded ? within(WAIT_FOR_FILES, byBytes) : byBytes)) ?? byAddress;
  const isCorrection = reworded || matches.some(match => match.isReplaced);
  const attachments = attachmentsToStore(matches, isCorrection);

  const shown = {
    pageTitle: post.title,
    author: post.author,
    // The list's date orders the board. The post's page can only add the time.
    postedAt: post.postedAt.startsWith(`${postedDate(listed.postedAt)}T`)
      ? post.postedAt
      : listed.postedAt,
    bodyHtml: withPictureIds(
      post.html,
      index => attachments[post.attachments.length + index]?.id,
    ),
    bodyText: post.text,
    bodyPending: 0,
    bodyTooLarge: Number(post.isCut),
    hasUnlistedFiles: Number(post.hasUnlistedFiles),
    contentKey:
      stored && !isCorrection
        ? stored.contentKey
        : contentKeyOf(wordsKey, attachments),
  };
  const filesIn = (all: AttachmentToStore[]): unknown =>
    all
      .filter(row => row.role === 'file')
      .map(row => [row.id, row.name, row.url]);
  return {
    columns: { ...shown, sourceKey: post.sourceKey },
    attachments,
    changed: !isEqual(
      [{ ...stored, ...shown }, filesIn(attachments)],
      [{ ...stored }, filesIn(rows)],
    ),
    earlier:
      stored && isCorrection
        ? earlierContent(stored, rows, matches)
        : undefined,
  };
}

/** Reads a post's own page. Given the stored notice, it also looks whether its pictures and files were replaced. */
export async function readContent(
  context: Context,
  reader: SiteReader,
  location: BoardLocation,
  post: PostToRead,
  stored?: NoticeRow,
): Promise<Content | SourceError> {
  // A body that was never read, or was erased, has nothing to correct.
  const wasRead =
    stored &&
    !stored.bodyPending &&
    Boolean(stored.pageTitle || stored.contentKey);
  try {
    return await compareWithStored(
      context,
      reader,
      location,
      post,
      wasRead ? stored : undefined,
    );
  } catch (error) {
    if (error instanceof QueuedError) {
      throw error;
    }
    if (error instanceof SourceError) {
      return error;
    }
    // Even a fault of ours in one body must not keep its notice from parents.
    context.log.error({ err: error, url: post.url }, 'could not read a post');
    return new SourceError('notUnderstood', 'The post could not be read.', {
      cause: error,
    });
  }
}

/** Call it in the transaction that wrote the content's columns, after them. */
export async function storeContent(
  trx: Db,
  context: Context,
  noticeId: string,
  content: Content,
): Promise<void> {
  await storeAttachments(trx, noticeId, content.attachments);
  await writeNoticeTexts(trx, noticeId);
  if (content.earlier) {
    await requestAttachments(trx, context, [noticeId]);
  }
}

export async function eraseContent(trx: Db, noticeId: string): Promise<void> {
  await storeAttachments(trx, noticeId, []);
  await eraseNoticeTexts(trx, noticeId);
}

const ELLIPSIS = / ?(\.{2,3}|…)$/;

export const isCutShort = (listedTitle: string): boolean =>
  ELLIPSIS.test(listedTitle);

/** Lists shorten long titles, and the post's own page has the whole. */
export function fullTitle(listed: string, onPage: string): string {
  return isCutShort(listed) && onPage.startsWith(listed.replace(ELLIPSIS, ''))
    ? onPage
    : listed;
}
