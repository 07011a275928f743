import { escapeUTF8 } from 'entities';
import { groupBy, partition, range } from 'es-toolkit';
import { POSTS_PER_PAGE, type Board, type Post } from '../board';
import type { Fault } from '../faults';
import { WEEKLY_PLANS, type ClassPage, type School } from '../school';
import { each, link, OTHER_SKINS, type BoardSkin } from './skins';

export interface Place {
  school: School;
  board: Board;
  classPage?: ClassPage;
}

export interface SiteRequest {
  url: URL;
  form: URLSearchParams;
  cookie: string;
}

/** What stands between a page's menus, or a fault in its place. */
export type Content =
  | { html: string; classPage?: ClassPage }
  | { fault: Fault; listAddress?: string };

/** `whole` is sent without the site's menus. */
export type Reply = (Content | { whole: string }) & { setCookie?: string };

export interface ClassSite {
  menuLabel: string;
  listAddress(school: School): string;
  homeAddress(school: School, classPage: ClassPage): string;
  menuItem(place: Place): string;
}

export interface SitePlatform {
  classicSkin: BoardSkin;
  classes?: ClassSite;
  spellDate(date: string): string;
  listedTitle?(title: string): string;
  listAddress(place: Place): string;
  menuAddresses(school: School): { home: string; meals: string };
  postLink(place: Place, post: Post, inside: string): string;
  pager(place: Place, pageNumbers: number[]): string;
  files(place: Place, post: Post): string;
  answer(school: School, request: SiteRequest): Reply;
}

let views = 0;

const skinOf = (platform: SitePlatform, { skin }: School): BoardSkin =>
  skin === 'classic' ? platform.classicSkin : OTHER_SKINS[skin];

export function listPage(
  platform: SitePlatform,
  school: School,
  boardId: number,
  pageNo: number,
): Content {
  const found = school.boardWithId(boardId);
  if (!found) {
    return { fault: 'gone' };
  }
  const { board, classPage } = found;
  if (board.fault && pageNo >= board.faultFromPage) {
    return { fault: board.fault };
  }
  const place = { school, ...found };
  const rows = board.rowsOn(pageNo).map(({ post, number }) => ({
    number,
    link: platform.postLink(
      place,
      post,
      escapeUTF8(platform.listedTitle?.(post.title) ?? post.title) +
        (post === board.posts[0] ? ' <span class="badge">새글</span>' : ''),
    ),
    author: escapeUTF8(post.author),
    date: platform.spellDate(post.date),
    views: ++views % 1000,
  }));
  const pager = platform.pager(
    place,
    range(1, Math.ceil(board.posts.length / POSTS_PER_PAGE) + 1),
  );
  return {
    classPage,
    html: `<h2>${board.label}</h2>${skinOf(platform, school).list(rows)}${pager}`,
  };
}

export function postPage(
  platform: SitePlatform,
  school: School,
  boardId: number,
  postId: number,
): Content {
  const found = school.boardWithId(boardId);
  const post = found?.board.posts.find(({ id }) => id === postId);
  if (!found) {
    return { fault: 'gone' };
  }
  const place = { school, ...found };
  const listAddress = platform.listAddress(place);
  const fault = post ? post.fault : school.deletedPostFault;
  if (fault || !post) {
    return fault
      ? { fault, listAddress }
      : { html: '<p>삭제된 게시물입니다.</p>' };
  }
  const view = {
    title: escapeUTF8(post.title),
    author: escapeUTF8(post.author),
    body: post.body,
    date: platform.spellDate(post.date),
    views: ++views % 1000,
    files: platform.files(place, post),
  };
  const ending = `<ul><li><span>이전글</span> 이전글이 없습니다.</li></ul><p>${link(listAddress, '목록')}</p>`;
  return {
    classPage: found.classPage,
    html: skinOf(platform, school).post(view) + ending,
  };
}

export function classesPage(site: ClassSite, school: School): Content {
  const groups = Object.entries(
    groupBy(
      school.classes.filter(
        ({ year }) =>
          !school.reusesClassAddresses || year === school.classes[0]?.year,
      ),
      page => page.heading,
    ),
  );
  return {
    html: each(
      groups,
      ([heading, pages]) =>
        `<h3>${heading}</h3><ul>${each(pages, page => `<li>${link(site.homeAddress(school, page), page.label)}</li>`)}</ul>`,
    ),
  };
}

function classHeader(
  platform: SitePlatform,
  school: School,
  classPage: ClassPage,
): string {
  const menu = each(
    classPage.boards.toReversed(),
    board =>
      `<li>${platform.classes?.menuItem({ school, board, classPage })}</li>`,
  );
  return `<div><h1>${classPage.label}</h1><p>서로 아끼고 함께 자라는 우리 반</p><p>선생님 : 김** 학생수 : 22명</p><ul>${menu}</ul></div>`;
}

function boardMenu(platform: SitePlatform, school: School): string {
  const item = (board: Board, label = board.label, below = ''): string =>
    `<li>${link(platform.listAddress({ school, board }), label)}${below}</li>`;
  const [grades, others] = partition(school.boards, ({ label }) =>
    /\d학년$/.test(label),
  );
  return (
    each(others, board => item(board)) +
    (grades[0]
      ? item(
          grades[0],
          WEEKLY_PLANS,
          `<ul>${each(grades, board => item(board))}</ul>`,
        )
      : '')
  );
}

/** Wraps content in the site's menus. Real pages weigh about 100 KB, nearly all of it such `ballast`. */
export function wholePage(
  platform: SitePlatform,
  school: School,
  { html, classPage }: Extract<Content, { html: string }>,
  ballast: string,
): string {
  const { classes } = platform;
  const { meals } = platform.menuAddresses(school);
  return `<!DOCTYPE html><html lang="ko"><head><meta charset="${school.encoding}"><title>${school.name}</title>
    <script>function guard() { alert('게시판 접근 권한이 없습니다. 삭제된 게시물입니다.'); }</script></head>
    <body><div id="top"><strong>${school.name}</strong><ul><li><a href="#">알림마당</a><ul>${boardMenu(platform, school)}</ul></li>
    <li>${link(meals, '오늘의 식단')}</li>${classes && school.classes.length > 0 ? `<li>${link(classes.listAddress(school), classes.menuLabel)}</li>` : ''}${ballast}</ul></div>
    <div id="content">${classPage ? classHeader(platform, school, classPage) : ''}${html}</div>
    <div id="footer">${school.address} 전화 ${school.phone}</div></body></html>`;
}
