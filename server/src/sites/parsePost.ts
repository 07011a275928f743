import type { Answer } from './http/types';
import type { AskedPost } from './pages/impostors';
import { parsePage } from './pages/page';
import { readPostPage } from './pages/post';
import { PLATFORMS } from './platforms';
import type { BoardLocation, SitePost } from './types';

/** Reads what `fetchPost` gave. It is pure, so a worker can run it. */
export function parsePost(
  { platform }: Pick<BoardLocation, 'platform'>,
  post: AskedPost,
  answer: Answer,
  now: number,
): SitePost {
  return readPostPage(parsePage(answer), PLATFORMS[platform], now, post);
}
