import { addDays, weekFrom, weekStart } from '@notice-board/contract';
import { escapeUTF8 } from 'entities';
import { keyedFiles } from '../files';
import type { ClassPage, School } from '../school';
import {
  classesPage,
  listPage,
  postPage,
  type ClassSite,
  type Content,
  type Place,
  type Reply,
  type SitePlatform,
} from './pages';
import { boardTable, each, link } from './skins';

const classIdOf = (school: School, { year, code }: ClassPage): string =>
  `${school.reusesClassAddresses ? 7 : year}${code.slice(-4)}`;

function boardAddress(
  { school, board, classPage }: Place,
  view: 'List' | 'Info',
): string {
  return `/${school.site}/na/ntt/selectNtt${view}.do?${classPage ? `clasHmpgId=${classIdOf(school, classPage)}&clasTmplatId=7` : `mi=1${board.id}`}&bbsId=${board.id}`;
}

function classHome(school: School, classPage: ClassPage): Content {
  const fields = {
    clasHmpgId: classIdOf(school, classPage),
    clasTmplatId: '7',
    clasAccesAt: classPage.membersOnly ? 'N' : 'Y',
  };
  return {
    classPage,
    html: each(
      Object.entries(fields),
      ([id, value]) => `<input type="hidden" id="${id}" value="${value}">`,
    ),
  };
}

function mealPage(school: School, date: string): Content {
  const week = weekFrom(weekStart(date));
  const cell = (day: string, label: string): string => {
    const meal = school.mealsOn(day)[label];
    return `<td>${meal ? `<div><p class="fm_tit_p">${meal.kcal?.toLocaleString('en') ?? 0}Kcal</p><p>${meal.lines.map(line => escapeUTF8(line)).join('<br>')}</p></div>` : ''}</td>`;
  };
  const heading = each(
    week,
    (day, index) => `<th>${'일월화수목금토'[index]} <br>${day}</th>`,
  );
  return {
    html: `<table><tr><th>구분</th>${heading}</tr>${each(['중식', '조식', '석식'], label => `<tr><th>${label}</th>${each(week, day => cell(day, label))}</tr>`)}</table>`,
  };
}

function mealCalendarItems(school: School, form: URLSearchParams): Reply {
  const dateIn = (field: string): string =>
    form.get(field)?.replaceAll('/', '-') ?? '';
  const slot = school.mealCalendarLabels?.indexOf(form.get('dietTy') ?? '');
  const label = ['조식', '중식', '석식'][slot ?? -1] ?? '';
  const items: object[] = [{ resultAt: 'Y' }];
  for (
    let day = dateIn('monthFirst');
    day <= dateIn('monthEnmt');
    day = addDays(day, 1)
  ) {
    const meal = school.mealsOn(day)[label];
    items.push({
      dietSeq: meal ? String(items.length) : 'holiday',
      dietDate: day.replaceAll('-', '/'),
      dietCn: meal?.lines.join('\n') ?? '휴업일',
      dietCal: String(meal?.kcal ?? ''),
    });
  }
  return { whole: JSON.stringify(items) };
}

const classes: ClassSite = {
  menuLabel: '사이버학급홈',
  listAddress: ({ site }) => `/${site}/cv/clashmpg/selectChViewList.do?mi=8`,
  homeAddress: (school, page) =>
    `/${school.site}/cv/clashmpg/selectCvHmpgInfo.do?clasHmpgId=${classIdOf(school, page)}${school.reusesClassAddresses ? '' : `&srchClasYear=${page.year}`}`,
  menuItem: ({ board }) =>
    `<a href="javascript:" data-id="${board.id}">${board.label}</a>`,
};

export const ntt: SitePlatform = {
  classicSkin: {
    list: rows =>
      `<div class="bbs_ListA">${boardTable(
        '',
        each(
          rows,
          row =>
            `<tr><td>${row.number ?? '<strong>공지</strong>'}</td><td class="bbs_tit">${row.link}</td><td><em class="mTit">작성자</em> ${row.author}</td><td><em class="mTit">등록일</em> ${row.date}</td><td><em class="mTit">조회수</em> ${row.views}</td></tr>`,
        ),
      )}</div>`,
    post: post => `<div class="bbs_ViewA"><h3>${post.title}</h3>
      <ul class="bbsV_data"><li><strong>작성자</strong>${post.author}</li><li><strong>등록일</strong> ${post.date}</li><li><strong>조회수</strong> ${post.views}</li></ul>
      <div class="bbsV_cont">${post.body}</div>
      <div class="bbsV_atchmnfl"><dl><dt>첨부파일</dt><dd>${post.files}</dd></dl></div></div>`,
  },
  spellDate: date => date.replaceAll('-', '.'),
  listAddress: place => boardAddress(place, 'List'),
  classes,
  menuAddresses: ({ site, mealCalendarLabels }) => ({
    home: `/${site}/main.do`,
    meals: `/${site}/${mealCalendarLabels ? 'dv/dietView/selectDietCalendarView' : 'ad/fm/foodmenu/selectFoodMenuView'}.do?mi=9`,
  }),

  postLink: (place, { id }, inside) =>
    place.school.skin === 'plain'
      ? `<a href="${boardAddress(place, 'Info')}&amp;nttSn=${id}">${inside}</a>`
      : `<a href="javascript:" data-id="${id}"${place.school.skin === 'classic' ? ' class="nttInfoBtn"' : ''}>${inside}</a>`,

  pager: (
    { school, board },
    pageNumbers,
  ) => `<form id="pagingForm" method="post" action="/${school.site}/na/ntt/selectNttList.do">
    <input type="hidden" name="currPage" value="1"><input type="hidden" name="bbsId" value="${board.id}">
    ${each(pageNumbers, pageNo => `<a href="javascript:" onclick="goPaging(${pageNo})">${pageNo}</a>`)}</form>`,

  files: (place, post) =>
    each(keyedFiles(place, post), ({ name, key }, index) => {
      const { site, skin } = place.school;
      const nameAndPath = `"${escapeUTF8(name)}", "/upload/${site}/${key}"`;
      return {
        classic: `<script>\n// uploader.fileAttachAddTxt("name", "/path");\nuploader.fileAttachAddTxt(${nameAndPath}, "1536");</script>`,
        cards: `<script>uploader.AddUploadedFile('${index}', ${nameAndPath}, '1536');</script>`,
        plain: link(`/common/nttFileDownload.do?fileKey=${key}`, name),
      }[skin];
    }),

  answer(school, { url: { pathname, searchParams }, form }) {
    const boardId = Number(form.get('bbsId') ?? searchParams.get('bbsId'));
    const classPage = school.classes.find(
      page => classIdOf(school, page) === searchParams.get('clasHmpgId'),
    );
    switch (pathname.split('/').at(-1)) {
      case 'selectNttList.do':
        return listPage(
          ntt,
          school,
          boardId,
          Number(form.get('currPage') ?? 1),
        );
      case 'selectNttInfo.do':
        return postPage(
          ntt,
          school,
          boardId,
          Number(searchParams.get('nttSn')),
        );
      case 'selectChViewList.do':
        return classesPage(classes, school);
      case 'selectCvHmpgInfo.do':
        return classPage ? classHome(school, classPage) : { fault: 'gone' };
      case 'selectFoodMenuView.do':
        return form.has('schDt')
          ? mealPage(school, form.get('schDt') ?? '')
          : { html: '<p>날짜를 고르세요.</p>' };
      case 'selectDietCalendarView.do':
        return {
          html: each(
            school.mealCalendarLabels ?? [],
            label => `<button>${label}</button>`,
          ),
        };
      case 'selectDvList.do':
        return mealCalendarItems(school, form);
      default:
        return { html: '<p>배움이 즐거운 학교</p>' };
    }
  },
};
