import { escapeUTF8 } from 'entities';
import { groupBy, range } from 'es-toolkit';
import { POSTS_PER_PAGE, type Board, type Post } from '../board';
import type { Fault } from '../faults';
import type { ClassPage, School } from '../school';
import { each, link, OTHER_SKINS, type BoardSkin } from './skins';

export interface Place {
  school: School;
  board: Board;
  classPage?: ClassPage;
}

/** What a platform's site answers: the content of a page, or a fault. */
export type Content =
  { html: string; classPage?: ClassPage } | { fault: Fault };

export interface SitePlatform {
  classicSkin: BoardSkin;
  spellDate(date: string): string;
  listAddress(place: Place): string;
  classAddress(school: School, classPage: ClassPage): string;
  menuAddresses(school: School): {
    home: string;
    classes: string;
    meals: string;
  };
  classMenuItem(place: Place): string;
  postLink(place: Place, post: Post, inside: string): string;
  pager(place: Place, pageNumbers: number[]): string;
  files(place: Place, post: Post): string;
  answer(school: School, url: URL, form: URLSearchParams): Content;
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
      escapeUTF8(post.title) +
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
  if (!found || !post) {
    return found ? { html: '<p>삭제된 게시물입니다.</p>' } : { fault: 'gone' };
  }
  const place = { school, ...found };
  const view = {
    title: escapeUTF8(post.title),
    author: escapeUTF8(post.author),
    body: post.body,
    date: platform.spellDate(post.date),
    views: ++views % 1000,
    files: platform.files(place, post),
  };
  const ending = `<ul><li><span>이전글</span> 이전글이 없습니다.</li></ul><p>${link(platform.listAddress(place), '목록')}</p>`;
  return post.fault
    ? { fault: post.fault }
    : {
        classPage: found.classPage,
        html: skinOf(platform, school).post(view) + ending,
      };
}

export function classesPage(platform: SitePlatform, school: School): Content {
  const groups = Object.entries(groupBy(school.classes, page => page.heading));
  return {
    html: each(
      groups,
      ([heading, pages]) =>
        `<h3>${heading}</h3><ul>${each(pages, page => `<li>${link(platform.classAddress(school, page), page.label)}</li>`)}</ul>`,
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
    board => `<li>${platform.classMenuItem({ school, board, classPage })}</li>`,
  );
  return `<div><h1>${classPage.label}</h1><p>서로 아끼고 함께 자라는 우리 반</p><p>선생님 : 김** 학생수 : 22명</p><ul>${menu}</ul></div>`;
}

/** Wraps content in the site's menus. Real pages weigh about 100 KB, nearly all of it such `ballast`. */
export function wholePage(
  platform: SitePlatform,
  school: School,
  { html, classPage }: Extract<Content, { html: string }>,
  ballast: string,
): string {
  const { classes, meals } = platform.menuAddresses(school);
  const boards = each(
    school.boards,
    board =>
      `<li>${link(platform.listAddress({ school, board }), board.label)}</li>`,
  );
  return `<!DOCTYPE html><html lang="ko"><head><meta charset="${school.encoding}"><title>${school.name}</title>
    <script>function guard() { alert('게시판 접근 권한이 없습니다. 삭제된 게시물입니다.'); }</script></head>
    <body><div id="top"><strong>${school.name}</strong><ul><li><a href="#">알림마당</a><ul>${boards}</ul></li>
    <li>${link(meals, '오늘의 식단')}</li>${school.classes.length > 0 ? `<li>${link(classes, '학급홈페이지')}</li>` : ''}${ballast}</ul></div>
    <div id="content">${classPage ? classHeader(platform, school, classPage) : ''}${html}</div>
    <div id="footer">${school.address} 전화 ${school.phone}</div></body></html>`;
}
