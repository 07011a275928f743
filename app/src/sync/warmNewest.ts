import type { Notice } from '@notice-board/contract';
import { orderBy } from 'es-toolkit';
import { openingPicture } from '../utils/pictureUrls';
import { letterAtHand, warmLetters } from './letters';
import { warmPictures, type OwnedPicture } from './pictures';

const NOTICES_LOOKED_AT = 100;

function openingPictureOf(notice: Notice): OwnedPicture[] {
  const [file] = notice.attachments;
  const url = openingPicture(
    notice.bodyHtml,
    file && letterAtHand(notice, file.id),
  );
  return url ? [{ noticeId: notice.id, url }] : [];
}

/** Brings what the newest notices open with into memory, so that opening one waits for no disk. */
export async function warmNewest(notices: readonly Notice[]): Promise<void> {
  const newest = orderBy(
    notices.filter(
      ({ attachments, bodyHtml }) =>
        attachments.length > 0 || openingPicture(bodyHtml),
    ),
    ['order'],
    ['desc'],
  ).slice(0, NOTICES_LOOKED_AT);
  await warmLetters(newest);
  await warmPictures(newest.flatMap(openingPictureOf));
}
