import { describe, expect, test } from 'vitest';
import { textOf } from '../../src/html/dom';
import { link, ORIGIN, readerOf } from './support';

const site = (content, side = '') =>
  `<html><body><h1>가람초등학교</h1><div><div>${side}</div><div>${content}</div></div>
  <div><p>전주시 가람로 1</p><p>Copyright 가람초등학교</p></div></body></html>`;
const widget = item => `<h3>최근 글</h3><ul><li>${item}</li></ul>`;
const POSTS = [
  { sourcePostId: '12', title: '숙제', postedAt: '2026-03-05' },
  { sourcePostId: '11', title: '준비물', postedAt: '2026-03-04' },
];

describe.each([
  ['a usm school board', '/s/M01/list', '/s/M01/view/'],
  [
    'a usm class board',
    '/_class/board/list/s/2026/G02020302/77',
    '/_class/board/view/s/2026/G02020302/77/',
  ],
  [
    'an ntt board',
    '/s/na/ntt/selectNttList.do?bbsId=2',
    '/s/na/ntt/selectNttInfo.do?bbsId=2&nttSn=',
  ],
])('%s', (_board, list, post) => {
  const readList = (...parts) =>
    readerOf({ [list]: site(...parts) }).readList(ORIGIN + list);
  const readPost = (...parts) =>
    readerOf({ [post + 5]: site(...parts) }).readPost(ORIGIN + post + 5);
  const rows = row =>
    POSTS.map(({ sourcePostId, title, postedAt }) =>
      row(post + sourcePostId, title, postedAt),
    ).join('');

  test.each([
    [
      'cards that open with the date',
      'div',
      (url, title, date) => link(url, `<span>${date}</span><h4>${title}</h4>`),
    ],
    [
      'cards with a title and a button',
      'ul',
      (url, title, date) =>
        `<li>${link(url, title)}<p>${date}</p>${link(url, '자세히 보기')}</li>`,
    ],
    [
      'cards with only a button',
      'ul',
      (url, title, date) =>
        `<li><h4>${title}</h4><p>${date}</p>${link(url, '더보기')}</li>`,
    ],
    [
      'titles under their dates',
      'dl',
      (url, title, date) => `<dt>${date}</dt><dd>${link(url, title)}</dd>`,
    ],
    [
      'posts of two rows',
      'table',
      (url, title, date) =>
        `<tr><td>${link(url, title)}</td></tr><tr><td>${date}</td></tr>`,
    ],
    [
      'cards with a category',
      'div',
      (url, title, date) =>
        link(url, `<span>알림장</span><h4>${title}</h4>${date}`),
    ],
    [
      'cards with a linked preview',
      'ul',
      (url, title, date) =>
        `<li><h4>${link(url, title)}</h4>${link(url, '내일은 꼭 챙겨 오세요')}<p>${date}</p></li>`,
    ],
  ])('lists %s', async (_name, tag, row) => {
    expect(
      (await readList(`<${tag}>${rows(row)}</${tag}>`)).posts,
    ).toMatchObject(POSTS);
  });

  test.each([
    ['요청을 처리할 수 없습니다.', 'notUnderstood'],
    ['게시판 정보가 없습니다.', 'notUnderstood'],
    ['학급 구성원만 이용할 수 있습니다.', 'loginNeeded'],
  ])('a widget beside "%s" is not the board', async (saying, reason) => {
    for (const item of [
      '등록된 게시물이 없습니다.',
      `${link(post + 9, '숙제')} 2026.03.01`,
    ]) {
      await expect(readList(saying, widget(item))).rejects.toMatchObject({
        reason,
      });
    }
  });

  test('a list in the post’s place means that the post is gone', async () => {
    const cards = rows(
      (url, title, date) =>
        `<div><h4>${link(url, title)}</h4><p>등록일 ${date}</p><p>요약</p></div>`,
    );
    await expect(readPost(cards)).rejects.toMatchObject({ reason: 'removed' });
  });

  test.each([
    ['an empty widget', widget('게시물이 존재하지 않습니다.')],
    ['a line about comments', '댓글이 존재하지 않습니다.'],
  ])('%s is neither the post nor its deletion', async (_name, content) => {
    await expect(readPost(content)).rejects.toMatchObject({
      reason: 'notUnderstood',
    });
  });

  test.each([
    ['', ''],
    ['<p>Copyright EBS</p><p>끝</p>', 'Copyright EBS 끝'],
    ...['댓글 쓰기', '댓글', '파일', '첨부파일'].flatMap(line => [
      [line, line],
      [`앞<br>${line}<br>뒤`, `앞 ${line} 뒤`],
      [`<div>앞</div><div>${line}</div><div>뒤</div>`, `앞 ${line} 뒤`],
      [
        `<div><b>${line}</b></div><div>신청서.hwp 를 내 주세요</div>`,
        `${line} 신청서.hwp 를 내 주세요`,
      ],
      [`<table><tr><th>${line}<td>뒤</table>`, `${line} 뒤`],
    ]),
    ['<p><b>다음 글</b>을 읽기</p>', '다음 글을 읽기'],
  ])('the body "%s" is whole, without the footer', async (html, text) => {
    const { body } = await readPost(
      `<div><h4>숙제</h4><p>이름 김** 등록일 26.03.05 조회수 3</p><div>${html}</div></div>`,
    );
    expect(textOf(body)).toBe(text);
  });

  test.each([
    '<div><h5>댓글</h5><p>박하늘: 네</p></div>',
    '<div>댓글 (1)</div><div>박하늘: 네</div>',
    '<div><b>댓글 쓰기</b><textarea></textarea><p>박하늘: 네</p></div>',
    '<div>댓글</div><ul><li>박하늘: 네</li></ul>',
    '<div class="comments"><b>댓글</b><p>박하늘: 네</p></div>',
  ])('the comments in %s are no part of the body', async comments => {
    const { body } = await readPost(
      `<div><h4>숙제</h4><p>이름 김** 등록일 26.03.05</p><div>앞<br>댓글 쓰기<br>뒤</div>${comments}</div>`,
    );
    expect(textOf(body)).toBe('앞 댓글 쓰기 뒤');
  });

  test('other labelled cells are neither the title nor the body', async () => {
    const { title, body } = await readPost(
      `<table><tr><th>제목</th><td>숙제</td></tr><tr><th>분류</th><td>일반</td></tr>
      <tr><th>등록일</th><td>26.03.05</td><th>전화번호</th><td>063</td></tr><tr><td>가</td></tr>
      <tr><th rowspan="2">첨부파일</th><td>a.hwp</td></tr><tr><td>b.hwp</td></tr></table>`,
    );
    expect([title, textOf(body)]).toEqual(['숙제', '가']);
  });

  test.each(['이름 쓰기 연습', '날짜 2026.03.09'])(
    'the title "%s" is no label',
    async title => {
      expect(
        await readPost(
          `<h4>${title}</h4><p>이름 김** 등록일 26.03.05</p><p>가</p>`,
        ),
      ).toMatchObject({ title, author: '김**', postedAt: '2026-03-05' });
    },
  );

  test('an empty table beside a refusal is not an empty board', async () => {
    await expect(
      readList(
        '<table><tr><th>번호<th>제목<tr><td>게시물이 없습니다.</table>게시판 접근 권한이 없습니다.',
      ),
    ).rejects.toMatchObject({ reason: 'loginNeeded' });
  });
});

const first = label => link('/_class/s/2026/G02020201', label);
const second = label => link('/_class/s/2026/G02020301', label);

test.each([
  [
    'columns',
    `<table><tr><th>1학년<th>2학년<tr><td>${first('1반')}<td>${second('1반')}</table>`,
  ],
  [
    'rows with a button',
    `<table><tr><td>1학년<td>1반<td>${first('바로가기')}<tr><td>2학년<td>1반<td>${second('바로가기')}</table>`,
  ],
  [
    'tabs by id',
    `${link('#b', '2학년')}${link('#a', '1학년')}<div id="a">${first('1반')}</div><div id="b">${second('1반')}</div>`,
  ],
  [
    'tabs by place',
    `<p><button>1학년</button><button>2학년</button></p><div><div>${first('1반')}</div><div>${second('1반')}</div></div>`,
  ],
  [
    'pictures',
    `<h4><img alt="1학년"></h4>${first('1반')}<h4><img alt="2학년"></h4>${second('1반')}`,
  ],
])('classes take their grades from %s', async (_name, listing) => {
  const classes = await readerOf({ '/': site(listing) }).listClasses(
    `${ORIGIN}/`,
  );
  expect(classes.map(({ name }) => name)).toEqual(['1학년 1반', '2학년 1반']);
});

test('the pupils’ council’s 공지사항 is not the school’s', async () => {
  const home = `<ul><li>학생회<ul><li>${link('/s/M09/', '공지사항')}</ul></ul>${link('/s/M01/', '공지사항')}`;
  expect(
    await readerOf({ '/': home }).findSchoolBoards(`${ORIGIN}/`),
  ).toMatchObject({ schoolNotice: { sourceId: 'M01' } });
});
