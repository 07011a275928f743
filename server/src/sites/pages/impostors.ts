import type { AnyNode } from 'domhandler';
import { ancestorsOf, piecesOf } from '../../html/dom';
import { SourceError } from '../errors';
import type { Platform } from '../platform';
import type { PostAddress } from '../types';
import { BOARD_BUTTON, withoutEllipsis } from './labels';
import { squeeze } from './links';
import { hasBoardTable } from './list';
import type { Page } from './page';
import type { PostHeading } from './postHeading';
import { maintenanceIn, refusalIn, statedRefusal, whyMissing } from './refusal';

export type AskedPost = Partial<Pick<PostAddress, 'sourcePostId' | 'title'>>;

interface ShownPost {
  heading: PostHeading;
  body: AnyNode[];
  hasKnownSkin: boolean;
}

// A sentence that a site puts in place of a body, and that no teacher posts alone.
const WITHHELD =
  /^(해당 |이 |본 |현재 )?((게시[물글판]|글)\S{0,2} ?)?(대한 )?((비공개|비밀|삭제된|존재하지 않는)[^.]{0,8}(게시물|글)입니다|삭제되었거나[^.]{0,30}|((접근|읽기|읽을|열람|보기) ?)?권한이 없습니다|로그인이 필요합니다|(시스템|서버|서비스) ?점검 ?중입니다)\.?$/;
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

/** A list may cut a title short, or put a category before it. */
function isTitled({ title }: PostHeading, listed: string): boolean {
  return squeeze(title).includes(
    squeeze(withoutEllipsis(listed).replace(/^\[.{1,10}?\](?=.)/, '')),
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

/** A site may dress its own notice as a post. Only the listed title tells that from a teacher's post on the subject. */
function siteNoticeIn(
  page: Page,
  { heading, body, hasKnownSkin }: ShownPost,
  listed: string | undefined,
): SourceError | undefined {
  const opening = piecesOf(body, PIECES_IN_NOTICE)
    .map(({ text }) => text)
    .join(' ');
  const words = `${heading.title} ${opening}`;
  const isListed = listed !== undefined && isTitled(heading, listed);
  if (isListed && maintenanceIn(heading.title)) {
    const isCut = withoutEllipsis(listed) !== listed;
    return isCut || maintenanceIn(listed) ? undefined : maintenanceIn(words);
  }
  if (WITHHELD.test(opening)) {
    return refusalIn(opening);
  }
  if (isListed) {
    return undefined;
  }
  if (
    hasKnownSkin ||
    heading.following.some(({ text }) => BOARD_BUTTON.test(text))
  ) {
    return listed === undefined ? undefined : maintenanceIn(words);
  }
  return (
    refusalIn(words) ??
    (listed === undefined ? undefined : whyMissing(page, 'post'))
  );
}

/** Why a page that has a title, a date and a body is still not the post that was asked for. */
export function whyNotThePost(
  page: Page,
  platform: Platform,
  shown: ShownPost,
  asked: AskedPost,
): SourceError | undefined {
  const shownId = platform.postIdOn(page);
  const ownId = asked.sourcePostId || shownId;
  if (isListRow(shown.heading, platform, ownId)) {
    return leadsToList(page);
  }
  if (!shownId && !platform.isPost(page.url)) {
    return whyNoPost(page, platform);
  }
  if (Number(shownId) && shownId !== ownId) {
    return new SourceError('notUnderstood', `${page.url} shows another post.`);
  }
  return siteNoticeIn(page, shown, asked.title);
}
