import { randomUUID } from 'node:crypto';
import { escapeUTF8 } from 'entities';
import { keyedFiles } from '../files';
import type { School } from '../school';
import { monthCalendar } from './calendar';
import {
  listPage,
  postPage,
  type Content,
  type Reply,
  type SitePlatform,
  type SiteRequest,
} from './pages';
import { boardTable, each } from './skins';

const MEALS_MENU = 9;
const MEAL_LABELS = ['조식', '중식', '석식'];
// These schools share a host, as real ones do not, so each id starts with its school's number.
const ID = /(\d+)(\d{9})(?!\d)/;

const idOf = (school: School, own: number | string): string =>
  school.number + String(own).padStart(9, '0');
const ownPartOf = (id: string | null): string => ID.exec(id ?? '')?.[2] ?? '';

export function dggbSchoolNumber({ url, form }: SiteRequest): number {
  return Number(
    ID.exec(form.get('bbsId') ?? form.get('mlsvId') ?? url.pathname)?.[1],
  );
}

const hiddenForm = (id: string, fields: Record<string, string>): string =>
  `<form id="${id}">${each(Object.entries(fields), ([name, value]) => `<input type="hidden" id="${name}" name="${name}" value="${value}">`)}</form>`;

function mealCalendar(school: School, form: URLSearchParams): Content {
  const srhMlsvYear = form.get('srhMlsvYear') ?? '2026';
  const srhMlsvMonth = form.get('srhMlsvMonth') ?? '01';
  const calendar = monthCalendar(`${srhMlsvYear}-${srhMlsvMonth}`, date =>
    each(
      Object.keys(school.mealsOn(date)),
      label =>
        `<a href="#" onclick="fnDetail('${idOf(school, date.replaceAll('-', '') + MEAL_LABELS.indexOf(label))}', this);">${label}</a>`,
    ),
  );
  return {
    html: `${hiddenForm('mlsvFrm', { siteId: `SEI_${school.number}`, srhMlsvYear, srhMlsvMonth })}<div class="calendar_schedule">${calendar}</div>`,
  };
}

function mealDetail(school: School, id: string): Reply {
  const date = id.replace(/(\d{4})(\d\d)(\d\d)\d/, '$1-$2-$3');
  const label = MEAL_LABELS[Number(id.at(-1))] ?? '';
  const { lines = [], kcal } = school.mealsOn(date)[label] ?? {};
  const facts = {
    급식: label,
    급식일: date,
    식단: escapeUTF8(lines.join(', ')),
    칼로리: kcal ? `${kcal}kcal` : '',
  };
  return {
    whole: `<table>${each(Object.entries(facts), ([name, value]) => `<tr><th>${name}</th><td>${value}</td></tr>`)}</table>`,
  };
}

/** The session remembers the menu that was opened last. */
function openMenu(school: School, boardId: number, cookie: string): Reply {
  if (!school.boardWithId(boardId)) {
    return { fault: 'gone' };
  }
  const session = school.sessions.has(cookie)
    ? cookie
    : `JSESSIONID=${randomUUID()}`;
  school.sessions.set(session, boardId);
  return {
    setCookie: `${session}; Path=/`,
    html: hiddenForm('boardFrm', {
      bbsId: `BBSMSTR_${idOf(school, boardId)}`,
      bbsTyCode: 'notice',
      pageIndex: '1',
    }),
  };
}

const fragment = (content: Content): Reply =>
  'html' in content ? { whole: content.html } : content;

export const dggb: SitePlatform = {
  classicSkin: {
    list: rows =>
      boardTable(
        'class="board_type01_tb_list"',
        each(
          rows,
          row =>
            `<tr><td>${row.number ?? '<span class="flag_notice">공지</span>'}</td><td class="subject">${row.link}</td><td>${row.author}</td><td>${row.date}</td><td>${row.views}</td></tr>`,
        ),
      ),
    post: post => `<table class="board_type01_tb_readform"><tr><th>이름</th><td>${post.author}</td><th>등록일</th><td>${post.date}</td></tr>
      <tr><th>제목</th><td colspan="3"><div>${post.title}</div></td></tr>
      <tr><th>내용</th><td colspan="3"><div class="content">${post.body}</div></td></tr>${post.files}</table>`,
  },
  spellDate: date => date,
  listAddress: ({ school, board }) => `/${idOf(school, board.id)}/subMenu.do`,
  menuAddresses: school => ({
    home: `/${school.site}/index.do`,
    meals: `/${idOf(school, MEALS_MENU)}/subMenu.do`,
  }),
  postLink: ({ school, board }, { id }, inside) =>
    `<a href="javascript:void(0);" onclick="fnView('BBSMSTR_${idOf(school, board.id)}', '${id}');">${inside}</a>`,
  pager: (_place, pageNumbers) =>
    `<div>${each(pageNumbers, pageNo => `<a href="javascript:void(0);" onclick="fnPage(${pageNo})">${pageNo}</a>`)}</div>`,
  files: (place, post) =>
    `<script>${each(
      keyedFiles(place, post),
      ({ name, key }) => `var serverFileObj = new Object();
        serverFileObj["name"] = "${escapeUTF8(name)}";
        serverFileObj["atchFileId"] = "FILE_${key.slice(0, -2)}";
        serverFileObj["fileSn"] = "${Number(key.slice(-2))}";`,
    )}</script>`,

  answer(school, { url: { pathname }, form, cookie }) {
    const menu = Number(ownPartOf(pathname));
    const boardId = school.sessions.get(cookie);
    switch (pathname.split('/').at(-1)) {
      case 'subMenu.do':
        return menu === MEALS_MENU
          ? mealCalendar(school, form)
          : openMenu(school, menu, cookie);
      case 'selectMlsvDetailPopup.do':
        return mealDetail(school, ownPartOf(form.get('mlsvId')));
      // Without a session a board looks empty, and a post deleted.
      case 'selectBoardListAjax.do':
        return boardId
          ? fragment(
              listPage(dggb, school, boardId, Number(form.get('pageIndex'))),
            )
          : { whole: dggb.classicSkin.list([]) };
      case 'selectBoardDetailAjax.do':
        return boardId
          ? fragment(postPage(dggb, school, boardId, Number(form.get('nttId'))))
          : { fault: 'deleted' };
      default:
        return { html: '<p>생각이 자라는 학교</p>' };
    }
  },
};
