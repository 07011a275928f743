import { escapeUTF8 } from 'entities';
import { keyedFiles } from '../files';
import type { School } from '../school';
import { monthCalendar } from './calendar';
import {
  classesPage,
  listPage,
  postPage,
  type ClassSite,
  type Content,
  type Place,
  type SitePlatform,
} from './pages';
import { boardTable, each, link } from './skins';

const CLASSES_MENU = 'MCLASS';
const MEALS_MENU = 'MLUNCH';

function boardPath(
  { school, board, classPage }: Place,
  view: 'list' | 'view',
): string {
  return classPage
    ? `/_class/board/${view}/${school.site}/${classPage.year}/${classPage.code}/${board.id}`
    : `/${school.site}/M${board.id}/${view}`;
}

function mealLists(school: School, date: string): string[] {
  return Object.entries(school.mealsOn(date)).map(
    ([label, { lines, kcal }]) => {
      const energy = kcal
        ? ['*에너지/단백질/칼슘/철', `${kcal}/24.1/180.3/3.2`]
        : [];
      return `<dl><dt>${label}</dt><dd class="tch-lnc"><ul>${each([...lines, ...energy], line => `<li>${escapeUTF8(line)}</li>`)}</ul></dd></dl>`;
    },
  );
}

function mealPage(school: School, ymd: string): Content {
  const date = ymd.replace(/(\d{4})(\d\d)/, '$1-$2-');
  const items = each(
    mealLists(school, date),
    list => `<li class="tch-lnc-wrap">${list}</li>`,
  );
  const calendar = monthCalendar(date.slice(0, 'YYYY-MM'.length), day =>
    mealLists(school, day).join(''),
  );
  return {
    html: `<ul>${items || '<li>식단이 없습니다.</li>'}</ul>${calendar}`,
  };
}

const classes: ClassSite = {
  menuLabel: '학급홈페이지',
  listAddress: ({ site }) => `/${site}/${CLASSES_MENU}/`,
  homeAddress: ({ site }, { year, code }) => `/_class/${site}/${year}/${code}`,
  menuItem: place => link(boardPath(place, 'list'), place.board.label),
};

export const usm: SitePlatform = {
  classicSkin: {
    list: rows =>
      boardTable(
        'class="usm-brd-lst"',
        each(
          rows,
          row =>
            `<tr${row.number ? '' : ' class="tch-ann"'}><td class="tch-num">${row.number ?? '공지'}</td><td class="tch-tit">${row.link}</td><td class="tch-nme">${row.author}</td><td class="tch-dte">${row.date}</td><td>${row.views}</td></tr>`,
        ),
      ),
    post: post => `<table class="usm-brd-vew"><tr><th class="tch-tit" colspan="6">${post.title}</th></tr>
      <tr><th>작성자</th><td>${post.author}</td><th>등록일</th><td>${post.date}</td><th>조회수</th><td>${post.views}</td></tr>
      <tr><td class="tch-ctnt" colspan="6">${post.body}</td></tr>
      <tr><th>첨부파일</th><td colspan="5">${post.files}</td></tr></table>`,
  },
  spellDate: date => date.slice(2).replaceAll('-', '.'),
  listAddress: place => boardPath(place, 'list'),
  classes,
  menuAddresses: ({ site }) => ({
    home: `/${site}/index.do`,
    meals: `/${site}/${MEALS_MENU}/index.do`,
  }),
  postLink: (place, post, inside) =>
    `<a href="${boardPath(place, 'view')}/${post.id}?s_idx=1">${inside}</a>`,
  pager: (place, pageNumbers) =>
    `<p>${each(pageNumbers, pageNo => link(`${boardPath(place, 'list')}?s_idx=${pageNo}`, String(pageNo)))}</p>`,
  files: (place, post) =>
    each(keyedFiles(place, post), ({ name, key }) =>
      link(
        `/_cmm/fileDownload/${place.school.site}/M${place.board.id}/${key}`,
        `${name} (1.5KB) (다운횟수:28)`,
      ),
    ),

  answer(school, { url: { pathname, searchParams } }) {
    const classPage = school.classes.find(
      page => pathname === classes.homeAddress(school, page),
    );
    const [, boardId, postId] =
      /\/(?:M|G\d+\/)(\d+)(?:\/list|(?:\/view)?\/(\d+))?$/.exec(pathname) ?? [];
    if (classPage) {
      return classPage.membersOnly
        ? { fault: 'login' }
        : { classPage, html: '<p>우리 반에 온 것을 환영합니다.</p>' };
    }
    if (boardId) {
      return postId
        ? postPage(usm, school, Number(boardId), Number(postId))
        : listPage(
            usm,
            school,
            Number(boardId),
            Number(searchParams.get('s_idx') ?? 1),
          );
    }
    if (pathname.includes(MEALS_MENU)) {
      return mealPage(school, searchParams.get('ymd') ?? '20260101');
    }
    return pathname.includes(CLASSES_MENU)
      ? classesPage(classes, school)
      : { html: '<p>꿈이 자라는 행복한 학교</p>' };
  },
};
