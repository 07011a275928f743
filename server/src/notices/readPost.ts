import type { Context } from '../context';
import {
  cleanPost,
  type CleanedPost,
  type UnreadPost,
} from '../convert/cleanPost';
import { UnreadableFile } from '../convert/unreadable';
import { SourceError } from '../sites/errors';
import type { BoardLocation, PostAddress, SiteReader } from '../sites/types';
import { yieldToEventLoop } from '../util/waiting';

// A school's page has about 100 KB. A much larger or denser one would keep other calls waiting.
const MAIN_THREAD = { bytes: 200_000, pieces: 5000 };
const TAG_OR_LINK = /<|\.[a-z]{2}|\d-\d/;
const BYTES_OF_START = 500_000;
const PAGE_END = Buffer.from('</html>');

const NOTHING_OF_IT: CleanedPost = {
  title: '',
  author: '',
  postedAt: '',
  html: '',
  text: '',
  isCut: true,
  sourceKey: '',
  addressKey: '',
  pictures: [],
  attachments: [],
  hasUnlistedFiles: false,
};

function isLight(page: Buffer): boolean {
  return (
    page.length <= MAIN_THREAD.bytes &&
    page.toString('latin1').split(TAG_OR_LINK).length <= MAIN_THREAD.pieces
  );
}

/** For a `catch` that expects a page to be past one of our limits. */
function ignoreTooLarge(error: unknown): undefined {
  if (
    error instanceof UnreadableFile ||
    (error instanceof SourceError && error.tooLarge)
  ) {
    return undefined;
  }
  throw error;
}

/** A post that is too large is read as far as it can be, since reading it again would not help. */
export async function readCleanedPost(
  { converter, clock }: Context,
  reader: SiteReader,
  location: BoardLocation,
  address: PostAddress,
): Promise<CleanedPost> {
  const answer = await reader
    .fetchPost(location, address)
    .catch(ignoreTooLarge);
  if (!answer) {
    return NOTHING_OF_IT;
  }
  const clean = async (bytes: Buffer): Promise<CleanedPost> => {
    const inputs: Parameters<typeof cleanPost> = [
      location,
      address,
      { ...answer, bytes },
      clock.now(),
    ];
    const post: CleanedPost | UnreadPost = await (isLight(bytes)
      ? yieldToEventLoop().then(() => cleanPost(...inputs))
      : converter.run('cleanPost', inputs, { parentWaits: true }));
    if ('failure' in post) {
      const { reason, message, tooLarge } = post.failure;
      throw new SourceError(reason, message, { tooLarge });
    }
    return post;
  };
  const whole = await clean(answer.bytes).catch(ignoreTooLarge);
  if (whole) {
    return whole;
  }
  const start = answer.bytes.subarray(
    0,
    answer.bytes.lastIndexOf('<', BYTES_OF_START),
  );
  const post = await clean(Buffer.concat([start, PAGE_END])).catch(
    ignoreTooLarge,
  );
  // A small page gets here when its worker died, and has now been read whole.
  return post
    ? { ...post, isCut: post.isCut || answer.bytes.length > BYTES_OF_START }
    : NOTHING_OF_IT;
}
