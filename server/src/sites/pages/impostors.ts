import type { AnyNode } from 'domhandler';
import { ancestorsOf, piecesOf } from '../../html/dom';
import { SourceError } from '../errors';
import type { Platform } from '../platform';
import type { PostAddress } from '../types';
import { withoutEllipsis } from './labels';
import { squeeze } from './links';
import { hasBoardTable } from './list';
import type { Page } from './page';
import type { PostHeading } from './postHeading';
import { maintenanceIn, refusalIn, statedRefusal, whyMissing } from './refusal';

export type AskedPost = Partial<Pick<PostAddress, 'sourcePostId' | 'title'>>;

// A sentence that a site puts in place of a body, and that no teacher posts alone.
const WITHHELD =
  /^(해당 |이 |본 |현재 )?((게시[물글판]|글)\S{0,2} ?)?(대한 )?((비공개|비밀|삭제된|존재하지 않는)[^.]{0,8}(게시물|글)입니다|삭제되었거나[^.]{0,30}|((접근|읽기|읽을|열람|보기) ?)?권한이 없습니다|로그인이 필요합니다|(시스템|서버|서비스) ?점검 ?중입니다)\.?$/;
const BOARD_BUTTON = /^(목록|리스트|[▲▼△▽ ]*(이전|다음) ?글)/;
const PIECES_IN_NOTICE = 12;

/** A heading that links to another post is a row of a list. */
function isListRow(
  { pieces }: PostHeading,
  { postIdPattern }: Platform,
  ownId: string | undefined,
): boolean {
  return [...new Set(pieces.flatMap(({ node }) => ancestorsOf(node)))].some(
    ({ name, attribs: { href, onclick, 'data-id': id } }) => {
      const target =
        squeeze(`${href};${onclick}`).match(postIdPattern)?.[0] ??
        (name === 'a' && id);
      return target && !target.split(/\D/).some(part => part && part === ownId);
    },
  );
}

function leadsToList(page: Page): SourceError {
  return new SourceError(
    'removed',
    `The post's address leads to a list, ${page.url}.`,
  );
}

/** For a page that has no post's heading. */
export function whyNoPost(page: Page, platform: Platform): SourceError {
  const isList =
    page.cutShort.length === 0 &&
    (hasBoardTable(page) ||
      (!platform.isPost(page.url) &&
        (platform.boardAt(page.url) || /list/i.test(page.url.pathname))));
  return isList
    ? (statedRefusal(page) ?? leadsToList(page))
    : whyMissing(page, 'post');
}

/** Why a page that has a title, a date and a body is still not the post that was asked for. */
export function whyNotThePost(
  page: Page,
  platform: Platform,
  {
    heading,
    body,
    hasKnownSkin,
  }: { heading: PostHeading; body: AnyNode[]; hasKnownSkin: boolean },
  asked: AskedPost,
): SourceError | undefined {
  const shownId = platform.postIdOn(page);
  const ownId = asked.sourcePostId || shownId;
  if (isListRow(heading, platform, ownId)) {
    return leadsToList(page);
  }
  if (!shownId && !platform.isPost(page.url)) {
    return whyNoPost(page, platform);
  }
  if (shownId && shownId !== ownId) {
    return new SourceError('notUnderstood', `${page.url} shows another post.`);
  }
  const opening = piecesOf(body, PIECES_IN_NOTICE)
    .map(({ text }) => text)
    .join(' ');
  const isListedTitle =
    asked.title !== undefined &&
    squeeze(heading.title).includes(squeeze(withoutEllipsis(asked.title)));
  const isAboutMaintenance = maintenanceIn(asked.title ?? '');
  if (WITHHELD.test(opening) && !isAboutMaintenance) {
    return refusalIn(opening);
  }
  if (isListedTitle) {
    return undefined;
  }
  // From here on either the teacher changed the title, or the site shows a notice of its own.
  const isOnBoard =
    hasKnownSkin ||
    heading.following.some(({ text }) => BOARD_BUTTON.test(text));
  const words = `${heading.title} ${opening}`;
  if (isOnBoard) {
    return asked.title === undefined || isAboutMaintenance
      ? undefined
      : maintenanceIn(words);
  }
  return (
    refusalIn(words) ??
    (asked.title === undefined ? undefined : whyMissing(page, 'post'))
  );
}
