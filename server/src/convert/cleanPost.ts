import { getOuterHTML } from 'domutils';
import { dropRightWhile, pick } from 'es-toolkit';
import { PICTURES_PATH } from '../documents/pictureAddresses';
import { readBlocks } from '../documents/readBlocks';
import { withoutSessionIds } from '../documents/wording';
import { writeBlocks, type WrittenDocument } from '../documents/write';
import { asSourceError, type SourceError } from '../sites/errors';
import { isPassing } from '../sites/pages/refusal';
import { parsePost } from '../sites/parsePost';
import type { Answer } from '../sites/http/types';
import type { BoardLocation, PostAddress, SitePost } from '../sites/types';
import { digestOf } from '../util/digest';
import { shortHash } from '../util/shortHash';

const MOST_PICTURES = 300;
const MOST_FILES = 100;

export interface BodyPicture {
  /** Empty for a pasted one. */
  url: string;
  pasted?: { bytes: Buffer; digest: string };
}

export interface CleanedPost extends Omit<SitePost, 'body'>, WrittenDocument {
  sourceKey: string;
  addressKey: string;
  /** `html` shows each at `/pictures/{index}`. */
  pictures: BodyPicture[];
}

/** An error does not keep its class on its way out of a worker. */
export interface UnreadPost {
  failure: Pick<SourceError, 'reason' | 'message' | 'tooLarge'>;
}

async function pictureAt(source: string): Promise<BodyPicture> {
  if (!/^data:/i.test(source)) {
    return { url: source };
  }
  const bytes = Buffer.from(source.slice(source.indexOf(',') + 1), 'base64');
  return { url: '', pasted: { bytes, digest: await digestOf(bytes) } };
}

async function cleanBody(
  body: SitePost['body'],
  postUrl: string,
): Promise<WrittenDocument & Pick<CleanedPost, 'pictures'>> {
  const addresses = new Map<string, string>();
  let hasMorePictures = false;
  const pictureAddress = (source: string): string | undefined => {
    if (!addresses.has(source) && addresses.size < MOST_PICTURES) {
      addresses.set(source, PICTURES_PATH + addresses.size);
    }
    hasMorePictures ||= !addresses.has(source);
    return addresses.get(source);
  };
  const { html, text, isCut } = writeBlocks(
    readBlocks(body, { postUrl, pictureAddress }),
  );
  const shown = dropRightWhile(
    [...addresses],
    ([, address]) => !html.includes(`"${address}"`),
  );
  return {
    html,
    text,
    isCut: isCut || hasMorePictures,
    pictures: await Promise.all(shown.map(([source]) => pictureAt(source))),
  };
}

/** All the work on a post's page whose time grows with the page's size. */
export async function cleanPost(
  location: BoardLocation,
  address: PostAddress,
  answer: Answer,
  now: number,
): Promise<CleanedPost | UnreadPost> {
  try {
    const { body, ...post } = parsePost(location, address, answer, now);
    return {
      ...post,
      ...(await cleanBody(body, answer.url)),
      attachments: post.attachments.slice(0, MOST_FILES),
      hasUnlistedFiles:
        post.hasUnlistedFiles || post.attachments.length > MOST_FILES,
      sourceKey: shortHash(
        withoutSessionIds(getOuterHTML(body, { encodeEntities: false })),
      ),
      addressKey: shortHash(address.sourcePostId, address.url),
    };
  } catch (error) {
    const failure = asSourceError(error);
    const reason = isPassing(failure) ? 'siteDown' : failure.reason;
    return { failure: { ...pick(failure, ['message', 'tooLarge']), reason } };
  }
}
