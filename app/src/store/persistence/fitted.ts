import type { Notice } from '@notice-board/contract';
import { MOST_VALUE_LENGTH } from '../../storage/batches';

/** A notice too large for one stored value is stored without its body, which is fetched when it is opened. */
export const fitted = (notice: Notice): Notice =>
  JSON.stringify(notice).length > MOST_VALUE_LENGTH
    ? { ...notice, bodyHtml: '', bodyText: '', earlier: [], bodyPending: true }
    : notice;
