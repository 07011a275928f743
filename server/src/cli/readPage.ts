import { pick } from 'es-toolkit';
import { webUrl } from '../html/urls';
import { readBlocks } from '../documents/readBlocks';
import { writeBlocks } from '../documents/write';
import { shortHash } from '../util/shortHash';
import { MOST_PAGE_BYTES } from '../sites/http/client';
import { readListPage } from '../sites/pages/list';
import { parsePage } from '../sites/pages/page';
import { readPostPage } from '../sites/pages/post';
import {
  locationAt,
  PLATFORMS,
  UNSUPPORTED_PLATFORM,
} from '../sites/platforms';
import { readGivenFile } from './readGivenFile';

/** What a saved list or post page holds. Its address tells which of the two it is, but for Seoul's, which share one. */
export async function readPage(file: string, address: string): Promise<object> {
  const url = webUrl(address);
  if (!url) {
    throw new Error(
      `--url must be the page's http or https address, not "${address}".`,
    );
  }
  if (UNSUPPORTED_PLATFORM.test(url.pathname)) {
    throw new Error(`${url} is on a site platform that is not supported.`);
  }
  const bytes = await readGivenFile(file, MOST_PAGE_BYTES);
  const page = parsePage({ url: url.href, bytes });
  const platform = PLATFORMS[locationAt(url.href).platform];
  if (!platform.isPost(url) && !Number(platform.postIdOn(page))) {
    return {
      posts: readListPage(page, platform, Date.now()).map(post =>
        pick(post, ['sourcePostId', 'title', 'postedAt', 'pinned']),
      ),
    };
  }
  const { body, attachments, hasUnlistedFiles, ...heading } = readPostPage(
    page,
    platform,
    Date.now(),
  );
  const pictureAddress = (source: string): string =>
    /^data:/i.test(source) ? `/pictures/${shortHash(source)}` : source;
  const { html, text, isCut } = writeBlocks(
    readBlocks(body, { postUrl: url.href, pictureAddress }),
  );
  return {
    ...heading,
    bodyHtml: html,
    bodyText: text,
    bodyTooLarge: isCut,
    attachments,
    hasUnlistedFiles,
  };
}
