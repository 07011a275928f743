import { expect, test } from 'vitest';
import { describeClass } from '../../src/sites/discovery/classLabel';
import { link, ORIGIN, readerOf } from './support';

const MENU =
  link('/s/M01/index.do', '공 지 사 항') + link('/s/MABAC/', '가람통신문');
const boardsAt = pages =>
  readerOf({ '/s/index.do': MENU, ...pages }).findSchoolBoards(`${ORIGIN}/`);

test.each([
  ['a script', '<script>location.replace("/s/index.do")</script>'],
  [
    'a meta refresh',
    '<meta http-equiv="Refresh" content="0; URL=/s/index.do">',
  ],
  ['a frame', '<frameset><frame src="/s/index.do"></frameset>'],
  ['an intro page', link('/s/index.do', '학교 홈페이지')],
  [
    'decoys',
    link('/s/M09/view/1', '공지사항') +
      link('https://office.test/o/M01/', '공지사항') +
      `<ul><li>방과후학교<ul><li>${link('/s/M07', '공지사항')}</li></ul></li></ul>` +
      link('/s/M08', '가정통신문(2020이전)') +
      MENU,
  ],
])('finds the boards past %s', async (_name, firstPage) => {
  expect(await boardsAt({ '/': firstPage })).toMatchObject({
    schoolNotice: { sourceId: 'M01', locator: `${ORIGIN}/s/M01/list` },
    homeLetter: { sourceId: 'MABAC', locator: `${ORIGIN}/s/MABAC/list` },
  });
});

test('a restricted menu needs a login', async () => {
  const page =
    link('/s/na/ntt/selectNttList.do?mi=1&bbsId=2', '학교공지') +
    `<a href="#check" onclick="menuAccessCheck('3')">가정통신문</a>`;
  expect(await boardsAt({ '/': page })).toMatchObject({
    schoolNotice: { sourceId: '2' },
    homeLetter: { reason: 'loginNeeded' },
  });
});

test('Gwangju’s platform is not supported', async () => {
  await expect(
    boardsAt({ '/': link('/xboard/board.php?tbnum=1', '공지사항') }),
  ).rejects.toMatchObject({ reason: 'unsupportedPlatform' });
});

test.each([
  [
    '2학년 2반',
    [],
    { name: '2학년 2반', grade: 2, classNo: 2, kindergarten: false },
  ],
  ['3-11', [], { grade: 3, classNo: 11 }],
  ['3학년 가반', [], { grade: 3, classNo: null }],
  ['2반', ['4학년'], { name: '4학년 2반', grade: 4, classNo: 2 }],
  ['1-2학년', [], { grade: null, classNo: null, kindergarten: false }],
  ['만3-5세 혼합반', [], { grade: null, classNo: null, kindergarten: true }],
  ['유치원', ['6학년'], { name: '유치원', kindergarten: true }],
  [
    '햇살반',
    ['병설유치원', '6학년'],
    { name: '햇살반', grade: null, kindergarten: true },
  ],
  ['새싹반', [], { kindergarten: null }],
  ['사랑반', ['특수학급'], { kindergarten: false }],
])('the class %s under %j', (label, headings, expected) => {
  expect(describeClass(label, headings)).toMatchObject(expected);
});

test('pupils’ posts beside a class’s notice board are never read', async () => {
  const row = (boardId, title) =>
    `<li>${link(`/_class/board/view/s/2026/G02020101/${boardId}/${boardId}1`, title)} <span>26.05.13</span></li>`;
  const path = '/_class/board/list/s/2026/G02020101/7001';
  const titles = async main =>
    (
      await readerOf({
        [path]: `<ul>${row(7002, '나의 일기')}</ul><ul>${main}</ul>`,
      }).readList(ORIGIN + path)
    ).posts.map(post => post.title);
  expect(await titles(row(7001, '알림'))).toEqual(['알림']);
  expect(await titles('<li>등록된 글이 없습니다.</li>')).toEqual([]);
});

test('a post may be titled like a button', async () => {
  const row = (title, id) =>
    `<li>${link(`/s/M01/view/${id + 1}`, title)} <span>김**</span> <span>26.05.13</span></li>`;
  const { posts } = await readerOf({
    '/s/M01/list': `<ul>${['보기', '안내'].map(row).join('')}</ul>`,
  }).readList(`${ORIGIN}/s/M01/list`);
  expect(posts.map(post => post.title)).toEqual(['보기', '안내']);
});
