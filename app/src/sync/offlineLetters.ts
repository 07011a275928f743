import {
  LIMITS,
  MINUTE,
  type AttachmentContent,
  type Notice,
  type NoticeAttachment,
} from '@notice-board/contract';
import { compact, noop, sortBy, uniq } from 'es-toolkit';
import { letterShelf } from '../storage/letterShelf';
import { store } from '../store';
import { selectKeptNotices } from '../store/keptNotices';
import { selectIsOffline, selectNotice } from '../store/selectors';
import type { State } from '../store/state';
import { selectUnreadQueue } from '../store/unreadQueue';
import { sharingNextRun } from '../utils/oneAtATime';
import { picturesIn } from '../utils/pictureUrls';
import { fetchLetter, storedLetter } from './letters';
import { loadPicture } from './pictures';
import { warmNewest } from './warmNewest';

const MOST_UNREAD = 30;
/** Less than all of it, or the last pictures of a run would push out the first. */
const SHARE_OF_SHELF = 2 / 3;
const RETRY_GAP = 2 * MINUTE;

/** When each letter or picture that did not come may be asked for again. */
const retryTimes = new Map<string, number>();

async function unlessMissedLately<Result>(
  name: string,
  load: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  if ((retryTimes.get(name) ?? 0) > Date.now()) {
    return undefined;
  }
  const result = await load().catch(() => undefined);
  if (!result) {
    retryTimes.set(name, Date.now() + RETRY_GAP);
  }
  return result;
}

/** Newest first, and those that the server is still reading last. */
function selectWanted(state: State): Notice[] {
  const ids = uniq([
    ...selectUnreadQueue(state)
      .slice(-MOST_UNREAD)
      .reverse()
      .map(({ noticeId }) => noticeId),
    ...selectKeptNotices(state).map(({ notice }) => notice.id),
  ]);
  return sortBy(compact(ids.map(id => selectNotice(state, id))), [
    notice => notice.attachments.some(file => file.status === 'pending'),
  ]);
}

const isGone = (noticeId: string): boolean =>
  selectNotice(store.getState(), noticeId)?.withdrawn ?? true;

const canFetch = (notice: Notice): boolean =>
  !isGone(notice.id) && !selectIsOffline(store.getState());

async function storeLetter(
  notice: Notice,
  { id, status }: NoticeAttachment,
): Promise<AttachmentContent | undefined> {
  if (status === 'unreadable' || !canFetch(notice)) {
    return undefined;
  }
  return (
    (await storedLetter(notice, id)) ??
    unlessMissedLately(`${id} ${status}`, async () => {
      const answer = await fetchLetter(notice, id, {
        wait: LIMITS.noticeWaitSeconds,
      });
      return answer?.status === 'ready' ? answer : undefined;
    })
  );
}

async function storeWanted(): Promise<void> {
  const pictures: { notice: Notice; url: string }[] = [];
  for (const notice of selectWanted(store.getState())) {
    const urls = picturesIn(notice.bodyHtml);
    for (const file of notice.attachments) {
      const { html = '', pages = [] } = (await storeLetter(notice, file)) ?? {};
      urls.push(...picturesIn(html), ...pages.map(page => page.url));
    }
    pictures.push(...urls.map(url => ({ notice, url })));
  }

  let room = letterShelf.mostLength * SHARE_OF_SHELF;
  for (const { notice, url } of pictures) {
    if (room > 0 && canFetch(notice)) {
      room -=
        (await letterShelf.lengthOf(notice.id, url)) ??
        (await unlessMissedLately(url, () => loadPicture(notice.id, url)))
          ?.length ??
        0;
    }
  }
}

async function run(): Promise<void> {
  const warm = (): Promise<void> =>
    warmNewest(Object.values(store.getState().cache.notices));
  await letterShelf.removeOwners(isGone);
  await warm();
  await storeWanted();
  await warm();
}

/** Stores the letters and pictures of unread and kept notices, and drops those of notices that are gone. */
export const keepLettersOffline = sharingNextRun(() => run().catch(noop));
