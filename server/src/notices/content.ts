import { postedDate } from '@notice-board/contract';
import { isEqual } from 'es-toolkit';
import { eraseNoticeTexts } from '../attachments/noticeTexts';
import { keepPastedPictures } from '../attachments/pastedPictures';
import { storeAttachments } from '../attachments/store';
import type { Context } from '../context';
import type { CleanedPost } from '../convert/cleanPost';
import type { Db } from '../db/database';
import type { ContentColumns } from '../db/tables/attachments';
import type { NoticeRow } from '../db/tables/notices';
import { withPictureIds } from '../documents/pictureAddresses';
import { QueuedError, SourceError } from '../sites/errors';
import type { BoardLocation, ListedPost, SiteReader } from '../sites/types';
import { compareContent, firstContent, type Comparison } from './corrections';
import { readCleanedPost } from './readPost';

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
  addressKey: '',
  preview: '',
};

/** What only a post's own page tells. */
export interface Content extends Pick<Comparison, 'attachments' | 'earlier'> {
  columns: Omit<ContentColumns, 'preview'> & Pick<NoticeRow, 'postedAt'>;
  /** Something that a phone shows differs from the stored notice. */
  changed: boolean;
}

type PostToRead = Omit<ListedPost, 'pinned'>;

function contentOf(
  post: CleanedPost,
  listed: PostToRead,
  { contentKey, attachments, filesDiffer, earlier }: Comparison,
  stored?: NoticeRow,
): Content {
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
    contentKey,
  };
  return {
    columns: {
      ...shown,
      sourceKey: post.sourceKey,
      addressKey: post.addressKey,
    },
    attachments,
    changed: filesDiffer || !isEqual({ ...stored, ...shown }, { ...stored }),
    earlier,
  };
}

/** Reads a post's own page. Given the stored notice, it also tells whether that was corrected. */
export async function readContent(
  context: Context,
  reader: SiteReader,
  location: BoardLocation,
  listed: PostToRead,
  stored?: NoticeRow,
): Promise<Content | SourceError> {
  try {
    const post = await readCleanedPost(context, reader, location, listed);
    // A page that was never read, or whose content was erased, has nothing to correct.
    const held = stored?.pageTitle && !stored.bodyPending ? stored : undefined;
    if (held && !post.sourceKey) {
      return new SourceError(
        'notUnderstood',
        'The page is too large to tell whether it is the post.',
      );
    }
    const origin = { reader, location, postUrl: listed.url };
    const comparison = held
      ? await compareContent(context, origin, post, held)
      : firstContent(post);
    await keepPastedPictures(context, comparison.attachments);
    return contentOf(post, listed, comparison, held);
  } catch (error) {
    if (error instanceof QueuedError) {
      throw error;
    }
    if (error instanceof SourceError) {
      return error;
    }
    // Even a fault of ours in one body must not keep its notice from parents.
    context.log.error({ err: error, url: listed.url }, 'could not read a post');
    return new SourceError('notUnderstood', 'The post could not be read.', {
      cause: error,
    });
  }
}

export async function eraseContent(trx: Db, noticeId: string): Promise<void> {
  await storeAttachments(trx, noticeId, []);
  await eraseNoticeTexts(trx, noticeId);
}
