import { escapeUTF8 } from 'entities';
import { keyedFiles } from '../files';
import { listPage, postPage, type Place, type SitePlatform } from './pages';
import { boardTable, each, link, type RowView } from './skins';

const LONGEST_TITLE = 30;

const menuOf = ({ school, board }: Place): string =>
  `m=0${board.id}&s=${school.site}`;
const listAddress = (place: Place): string =>
  `/boardCnts/list.do?boardID=${place.board.id}&${menuOf(place)}`;

const shared = {
  spellDate: date => date,
  listAddress,
  menuAddresses: ({ site }) => ({
    home: `/main.do?s=${site}`,
    meals: `/sFoodList.do?m=09&s=${site}`,
  }),
  pager: (place, pageNumbers) =>
    `<p>${each(pageNumbers, pageNo => link(`${listAddress(place)}&page=${pageNo}`, String(pageNo)))}</p>`,
} satisfies Partial<SitePlatform>;

function answerOf(
  platform: () => SitePlatform,
  postPath: string,
): SitePlatform['answer'] {
  return (school, { url: { pathname, searchParams } }) => {
    const number = (name: string): number => Number(searchParams.get(name));
    switch (pathname) {
      case '/boardCnts/list.do':
        return listPage(
          platform(),
          school,
          number('boardID'),
          number('page') || 1,
        );
      case postPath:
        return postPage(
          platform(),
          school,
          number('boardID'),
          number('boardSeq'),
        );
      default:
        return pathname === '/main.do'
          ? { html: '<p>함께 배우는 학교</p>' }
          : { fault: 'gone' };
    }
  };
}

const cells = (row: RowView): string =>
  `<td>${row.number ?? ''}</td><td class="link">${row.link}</td><td>${row.author}</td><td>${row.date}</td><td>${row.views}</td>`;

/** Gangwon's and Daejeon's form. Its lists cut long titles, and repeat their rows for phones. */
export const boardCnts: SitePlatform = {
  ...shared,
  classicSkin: {
    list: rows =>
      each(['wb', 'mb'], name =>
        boardTable(
          `class="${name}"`,
          each(rows, row => `<tr><tr>${cells(row)}</tr>`),
        ),
      ),
    post: post => `<article class="board-text"><div>읽기권한 : <span>전체</span></div>
      <ul class="infoBox"><li><strong>작성자</strong>${post.author}</li><li><strong>작성일</strong>${post.date}</li><li><strong>조회수</strong>${post.views}</li></ul>
      <h1 class="tit"><strong>제목</strong>${post.title}</h1><div class="viewBox">${post.body}</div>
      <div class="fieldBox"><dl><dt>첨부파일</dt><dd>${post.files}</dd></dl></div></article>`,
  },
  listedTitle: title =>
    title.length > LONGEST_TITLE
      ? `${title.slice(0, LONGEST_TITLE)}...`
      : title,
  postLink: ({ board }, { id, locked }, inside) =>
    `<a href="javascript:" onclick="javascript:goView('${board.id}','${id}', '0', '${locked ? 'Y' : 'null'}', 'W', '1', 'N', '')">${inside}</a>`,
  files: (place, post) =>
    each(
      keyedFiles(place, post),
      ({ name, key }) =>
        `${link(`/boardCnts/fileDown.do?${menuOf(place)}&fileSeq=${key}`, name)}<a href="javascript:" onclick="preview('${key}')"><span>${escapeUTF8(name)}</span><img src="/btn.gif" alt="미리보기"></a><br>`,
    ),
  answer: answerOf(() => boardCnts, '/boardCnts/view.do'),
};

/** Incheon's and Chungnam's form. */
export const boardCntsIncheon: SitePlatform = {
  ...shared,
  classicSkin: {
    list: rows =>
      boardTable(
        'class="bbsList"',
        each(rows, row => `<tr>${cells(row)}</tr>`),
      ),
    post: post => `<table><tr><th>제목</th><td colspan="3">${post.title}</td></tr>
      <tr><th>작성자</th><td>${post.author}</td><th>작성일</th><td>${post.date}</td></tr>
      <tr><th>첨부파일</th><td colspan="3">${post.files}</td></tr>
      <tr><th>내용</th><td class="conts" colspan="3">${post.body}</td></tr></table>`,
  },
  postLink: ({ board }, { id, title }, inside) =>
    `<a href="javascript:" title="${escapeUTF8(title)}" onclick="javascript:goView('${board.id}','${board.id}','${id}', '0', 'null', 'W', '1', 'N')">${inside}</a>`,
  files: (place, post) =>
    each(keyedFiles(place, post), ({ name, key }) =>
      link(`javascript:goFileDown('${key}')`, name),
    ),
  answer: answerOf(() => boardCntsIncheon, '/boardCnts/updateCnt.do'),
};
