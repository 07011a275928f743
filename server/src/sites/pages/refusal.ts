import type { UnavailableReason } from '@notice-board/contract';
import { elementsIn, textOf } from '../../html/dom';
import { SourceError } from '../errors';
import type { Page } from './page';
import { scriptsIn } from './scripts';
import { ownWordsOf } from './sideBoxes';

const MAINTENANCE =
  /(시스템|서버|서비스|홈페이지|정기) ?점검|점검 ?중|일시적인 (오류|장애)|서비스[가를]? ?(일시 ?)?중[단지]/;
const SAYINGS: [UnavailableReason, RegExp][] = [
  [
    'loginNeeded',
    /권한이 없|게시판 접근 권한|로그인이 필요|로그인 ?(후|하신 후)|비공개로? ?(설정된 )?(게시물|(게시)?글)|비밀글입니다|(회원|구성원)만/,
  ],
  [
    'removed',
    /(삭제된|존재하지 않는|없는) (게시[물글판]|글)|(게시[물글판]|(?<![댓덧답]|이전 ?|다음 ?)글)[이가] (존재하지 않|삭제되)|(게시[물글판]을|페이지를) 찾을 수 없|삭제되었거나/,
  ],
];
// A page with less text than this exists only to raise its script's alert.
const ALERT_PAGE_LENGTH = 40;
const FRAME_TAGS = ['html', 'head', 'meta', 'title', 'body'];

class MaintenanceError extends SourceError {}

/** A failure that says nothing of what the site holds. */
export function isPassing(error: SourceError): boolean {
  return error.reason === 'siteDown' || error instanceof MaintenanceError;
}

export function maintenanceIn(text: string): SourceError | undefined {
  const [saying] = MAINTENANCE.exec(text) ?? [];
  return saying
    ? new MaintenanceError(
        'notUnderstood',
        `The site is under maintenance: it says "${saying}".`,
      )
    : undefined;
}

export function refusalIn(text: string): SourceError | undefined {
  const refusals = SAYINGS.flatMap(([reason, pattern]) => {
    const [saying] = pattern.exec(text) ?? [];
    return saying ? new SourceError(reason, `The page says "${saying}".`) : [];
  });
  return maintenanceIn(text) ?? refusals[0];
}

/** Only for a page that lacks what we came for, since healthy pages carry the same words. */
export function statedRefusal(page: Page): SourceError | undefined {
  const isAlert =
    textOf(page.root).length < ALERT_PAGE_LENGTH && page.cutShort.length === 0;
  return refusalIn(ownWordsOf(page) + (isAlert ? scriptsIn(page.root) : ''));
}

/** Why the page lacks what we came for. */
export function whyMissing(page: Page, what: string): SourceError {
  if (
    elementsIn(page.root).every(({ name }) => FRAME_TAGS.includes(name)) &&
    !textOf(page.root) &&
    page.cutShort.length === 0
  ) {
    return new SourceError('siteDown', `The page at ${page.url} is blank.`);
  }
  const asksToLogIn =
    /login/i.test(page.url.pathname) ||
    elementsIn(page.root, 'input').some(
      input => input.attribs.type === 'password',
    );
  return (
    statedRefusal(page) ??
    new SourceError(
      asksToLogIn ? 'loginNeeded' : 'notUnderstood',
      `Found no ${what} at ${page.url}.`,
    )
  );
}

export function cutShortError(page: Page): SourceError {
  return new SourceError(
    'notUnderstood',
    `The page at ${page.url} is cut short.`,
  );
}
