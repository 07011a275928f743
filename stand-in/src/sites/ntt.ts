import { weekFrom, weekStart } from '@notice-board/contract';
import { escapeUTF8 } from 'entities';
import type { ClassPage, School } from '../school';
import {
  classesPage,
  listPage,
  postPage,
  type Content,
  type Place,
  type SitePlatform,
} from './pages';
import { boardTable, each, link } from './skins';

const classIdOf = ({ year, code }: ClassPage): string =>
  `${year}${code.slice(-4)}`;

function boardAddress(
  { school, board, classPage }: Place,
  view: 'List' | 'Info',
): string {
  return `/${school.site}/na/ntt/selectNtt${view}.do?${classPage ? `clasHmpgId=${classIdOf(classPage)}&clasTmplatId=7` : `mi=1${board.id}`}&bbsId=${board.id}`;
}

function classHome(classPage: ClassPage): Content {
  const fields = {
    clasHmpgId: classIdOf(classPage),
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
  classAddress: ({ site }, page) =>
    `/${site}/cv/clashmpg/selectCvHmpgInfo.do?clasHmpgId=${classIdOf(page)}&srchClasYear=${page.year}`,
  menuAddresses: ({ site }) => ({
    home: `/${site}/main.do`,
    classes: `/${site}/cv/clashmpg/selectCvHmpgList.do`,
    meals: `/${site}/ad/fm/foodmenu/selectFoodMenuView.do?mi=9`,
  }),
  classMenuItem: ({ board }) =>
    `<a href="javascript:" data-id="${board.id}">${board.label}</a>`,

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

  files: ({ school: { site, skin } }, post) =>
    each(post.files, (name, index) => {
      const nameAndPath = `"${escapeUTF8(name)}", "/upload/${site}/${post.id}-${index}"`;
      return {
        classic: `<script>\n// uploader.fileAttachAddTxt("name", "/path");\nuploader.fileAttachAddTxt(${nameAndPath}, "1536");</script>`,
        cards: `<script>uploader.AddUploadedFile('${index}', ${nameAndPath}, '1536');</script>`,
        plain: link(
          `/common/nttFileDownload.do?fileKey=${post.id}-${index}`,
          name,
        ),
      }[skin];
    }),

  answer(school, { pathname, searchParams }, form) {
    const boardId = Number(form.get('bbsId') ?? searchParams.get('bbsId'));
    const classPage = school.classes.find(
      page => classIdOf(page) === searchParams.get('clasHmpgId'),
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
      case 'selectCvHmpgList.do':
        return classesPage(ntt, school);
      case 'selectCvHmpgInfo.do':
        return classPage ? classHome(classPage) : { fault: 'gone' };
      case 'selectFoodMenuView.do':
        return form.has('schDt')
          ? mealPage(school, form.get('schDt') ?? '')
          : { html: '<p>날짜를 고르세요.</p>' };
      default:
        return { html: '<p>배움이 즐거운 학교</p>' };
    }
  },
};
