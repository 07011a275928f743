import {
  searchForm,
  SECOND,
  type EarlierContent,
} from '@notice-board/contract';
import { isEqual, pick } from 'es-toolkit';
import type { FileOrigin } from '../attachments/download';
import {
  identityOf,
  matchAttachments,
  rowOf,
  type AttachmentSource,
  type Match,
} from '../attachments/match';
import { recheckAttachments } from '../attachments/recheck';
import { attachmentsOf, type AttachmentToStore } from '../attachments/store';
import type { Context } from '../context';
import type { CleanedPost } from '../convert/cleanPost';
import type { AttachmentRow } from '../db/tables/attachments';
import type { NoticeRow } from '../db/tables/notices';
import { wordingOf } from '../documents/wording';
import { shortHash } from '../util/shortHash';
import { within } from '../util/waiting';

// Corrected words must not wait for a slow picture.
const WAIT_FOR_FILES = 2 * SECOND;

/** How a post stands to what is stored of it. */
export interface Comparison {
  contentKey: string;
  /** The post's files, and then its pictures. */
  attachments: AttachmentToStore[];
  /** The files that a phone lists are not the stored ones. */
  filesDiffer: boolean;
  /** What the stored notice said, when the post is a correction of it. */
  earlier?: EarlierContent;
}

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
): boolean {
  const isSameSource = post.sourceKey === stored.sourceKey;
  return (
    // The change may lie in the part that we do not hold.
    (post.isCut && !isSameSource) ||
    keyOfWords(post.title, post.html, fileNamesOf(sourcesOf(post))) !==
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
    ...((match.isReplaced || !match.stored) && {
      pastedBytes: match.source.pasted?.bytes,
      correctionKey: isCorrection
        ? shortHash(match.newDigest ?? identityOf(match.source))
        : null,
    }),
  }));
}

/** A database that never saw the earlier files still knows the key's first part. */
function contentKeyOf(
  post: CleanedPost,
  attachments: AttachmentToStore[],
): string {
  const wordsKey = keyOfWords(post.title, post.html, fileNamesOf(attachments));
  const brought = attachments.flatMap(row => row.correctionKey ?? []);
  return [
    post.isCut ? shortHash(wordsKey, post.sourceKey) : wordsKey,
    ...(brought.length > 0 ? [shortHash(...brought)] : []),
  ].join('.');
}

export function firstContent(post: CleanedPost): Comparison {
  const attachments = attachmentsToStore(
    matchAttachments(sourcesOf(post), []),
    false,
  );
  return {
    contentKey: contentKeyOf(post, attachments),
    attachments,
    filesDiffer: true,
  };
}

/** Tells a correction from a change that no teacher made. It may ask the site for the post's pictures and files. */
export async function compareContent(
  context: Context,
  origin: FileOrigin,
  post: CleanedPost,
  stored: NoticeRow,
): Promise<Comparison> {
  const rows = await attachmentsOf(context.db, stored.id);
  const reworded = isReworded(stored, fileNamesOf(rows), post);
  const byAddress = matchAttachments(sourcesOf(post), rows).map(match =>
    // The files of a post that has moved have new addresses anyway.
    post.addressKey !== stored.addressKey &&
    match.source.url &&
    match.stored?.url
      ? { ...match, isReplaced: false }
      : match,
  );
  const byBytes = recheckAttachments(context, origin, byAddress, reworded);
  const matches =
    (await (reworded ? within(WAIT_FOR_FILES, byBytes) : byBytes)) ?? byAddress;

  const isCorrection = reworded || matches.some(match => match.isReplaced);
  const attachments = attachmentsToStore(matches, isCorrection);
  const filesIn = (all: AttachmentToStore[]): unknown =>
    all.filter(row => row.role === 'file').map(row => [row.id, row.url]);
  return {
    contentKey: isCorrection
      ? contentKeyOf(post, attachments)
      : stored.contentKey,
    attachments,
    filesDiffer: !isEqual(filesIn(attachments), filesIn(rows)),
    earlier: isCorrection ? earlierContent(stored, rows, matches) : undefined,
  };
}
