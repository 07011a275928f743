import { getOuterHTML } from 'domutils';
import { pick } from 'es-toolkit';
import { PICTURES_PATH } from '../documents/pictureAddresses';
import { readBlocks } from '../documents/readBlocks';
import { withoutSessionIds } from '../documents/wording';
import { writeBlocks, type WrittenDocument } from '../documents/write';
import { asSourceError, type SourceError } from '../sites/errors';
import { parsePost } from '../sites/parsePost';
import type { Answer } from '../sites/http/types';
import type { BoardLocation, PostAddress, SitePost } from '../sites/types';
import { digestOf } from '../util/digest';
import { shortHash } from '../util/shortHash';

export interface BodyPicture {
  /** Empty for a pasted one. */
  url: string;
  pasted?: { bytes: Buffer; digest: string };
}

export interface CleanedPost extends Omit<SitePost, 'body'>, WrittenDocument {
  sourceKey: string;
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

/** All the work on a post's page whose time grows with the page's size. */
export async function cleanPost(
  location: BoardLocation,
  address: PostAddress,
  answer: Answer,
  now: number,
): Promise<CleanedPost | UnreadPost> {
  try {
    const { body, ...post } = parsePost(location, address, answer, now);
    const indexBySource = new Map<string, number>();
    const pictureAddress = (source: string): string => {
      const index = indexBySource.get(source) ?? indexBySource.size;
      indexBySource.set(source, index);
      return PICTURES_PATH + index;
    };
    return {
      ...post,
      ...writeBlocks(readBlocks(body, { postUrl: answer.url, pictureAddress })),
      sourceKey: shortHash(
        withoutSessionIds(getOuterHTML(body, { encodeEntities: false })),
      ),
      pictures: await Promise.all([...indexBySource.keys()].map(pictureAt)),
    };
  } catch (error) {
    return {
      failure: pick(asSourceError(error), ['reason', 'message', 'tooLarge']),
    };
  }
}
