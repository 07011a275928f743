import { describe, expect, test } from 'vitest';
import { describeClass } from '../../src/sites/discovery/classLabel';
import { boardAtAddress } from '../../src/sites/platforms';
import { link, ORIGIN, readerOf, sitesForTest } from './support';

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
  [
    'a stub with a banner',
    `<script>location.href='/s/index.do'</script>${link('/office/M09/', '공지사항')}`,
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
  ['꿈꾸는 3학년 1반', [], { grade: 3, classNo: 1 }],
  [
    '슬기반(3학년)',
    ['4학년'],
    { name: '슬기반(3학년)', grade: 3, classNo: null },
  ],
  ['2026학년도 3학년 4반', [], { grade: 3, classNo: 4 }],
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

test.each(['cookie', 'singleSignOn', 'computed'])(
  'a home page is reached through the entrance %s',
  async entrance => {
    const { sites, province } = await sitesForTest();
    const school = province.schools.nttElementary;
    school.entrance = entrance;
    const methods = new Set();
    province.onRequest = ({ method }) => methods.add(method);
    expect(await sites.listClasses(school.homepageUrl)).toHaveLength(12);
    expect([...methods]).toEqual(['GET']);
  },
);

const script = code => `<script>${code}</script>`;

test.each([
  [
    'a hop that names the school and fails',
    { '/': script(`location.href='/s/sso/go.do'`), '/s/main.do': MENU },
  ],
  [
    'a hop to another host',
    {
      '/': script(`location.href='https://sso.test/sso/check?sysId=s'`),
      '/s/main.do': MENU,
    },
  ],
  [
    'a computed address',
    {
      '/': script(`var sysId = 's'; location.href = '/' + sysId + '/main.do'`),
      '/s/main.do': MENU,
    },
  ],
  [
    'an address computed from the host',
    {
      '/': script(
        `location.href = '/' + location.host.split('.')[0] + '/main.do'`,
      ),
      '/school/main.do': MENU,
    },
  ],
  [
    'a page for phones',
    {
      '/': script(`location.href='/m/main.do'`),
      '/m/main.do': '모바일',
      '/main.do': MENU,
    },
  ],
  [
    'a cookie that a script sets',
    {
      '/': ({ cookies }) =>
        cookies.getCookieStringSync(ORIGIN)
          ? MENU
          : script(`document.cookie='ok=1; path=/'; location.reload()`),
    },
  ],
])('finds the boards behind %s', async (_name, pages) => {
  expect(await boardsAt(pages)).toMatchObject({
    schoolNotice: { sourceId: 'M01' },
  });
});

test('the office’s banners on an unknown site are not the school’s boards', async () => {
  const page = [1, 2, 3]
    .map(
      id =>
        link(`/bbs.php?id=${id}`, '메뉴') +
        link(`https://office.test/boardCnts/list.do?boardID=${id}`, '공지사항'),
    )
    .join('');
  await expect(boardsAt({ '/': page })).rejects.toMatchObject({
    reason: 'notUnderstood',
  });
});

describe('a page with more links to another site than to its own', () => {
  const OFFICE = '가람교육지원청';
  const boardsBeside = (own, address, name, at = '/') =>
    readerOf({
      [at]: `<title>행복한학교 전주가람중학교</title>${own}${link(address, '공지사항').repeat(6)}`,
      [address]: `<title>공지사항 | ${name}</title>`,
      '/s/M01/index.do': '<title>가람중학교</title>',
      '/s/index.do': MENU,
    }).findSchoolBoards(ORIGIN + at);

  test.each([
    ['https://office.test/boardCnts/list.do?boardID=1', OFFICE, '/'],
    ['https://office.test/o/na/ntt/selectNttList.do?bbsId=1', '', '/'],
    ['https://schools.test/nuri/M09/list', '누리중학교', '/'],
    ['/o/M09/list', OFFICE, '/garam/'],
  ])('does not get the board %s of "%s"', async (address, name, at) => {
    await expect(
      boardsBeside(link('/bbs.php?id=1', '메뉴'), address, name, at),
    ).rejects.toMatchObject({ reason: 'notUnderstood' });
  });

  test.each([
    [MENU, '/o/M09/list'],
    [script(`location.href='/s/index.do'`), 'https://office.test/o/M09/list'],
  ])('still gets its own (%#)', async (own, address) => {
    expect(await boardsBeside(own, address, OFFICE)).toMatchObject({
      schoolNotice: { sourceId: 'M01' },
    });
  });

  test('gets those that bear its name on the office’s host', async () => {
    const address = 'https://schools.test/garam/M09/list';
    expect(await boardsBeside('', address, '가람중학교')).toMatchObject({
      schoolNotice: { locator: address },
    });
  });
});

test.each([
  ['오늘의 숙제', '오늘의숙제'.normalize('NFD')],
  ['３반 Ｎｅｗｓ', '3반 news'],
  ['숙제①', '숙제（1）'],
])('the class menu %s is found by the override %s', async (shown, typed) => {
  const [home, list] = [
    '/_class/s/2026/G02020101',
    '/_class/board/list/s/2026/G02020101/7001',
  ];
  const reader = readerOf({ [home]: link(list, shown) });
  expect(await reader.findClassBoard(ORIGIN + home, typed)).toMatchObject({
    locator: ORIGIN + list,
  });
});

test('a school that has left a shared host does not get the office’s boards', async () => {
  const reader = readerOf({ '/gone': script('go()'), '/main.do': MENU });
  await expect(reader.openSite(`${ORIGIN}/gone`)).rejects.toMatchObject({
    reason: 'notUnderstood',
  });
});

test.each([
  ['', 'siteDown'],
  ['<h1>시스템 점검 중입니다</h1>', 'notUnderstood'],
])('the home page "%s" is %s, after one request', async (page, reason) => {
  const reader = readerOf({ '/': page });
  await expect(reader.openSite(`${ORIGIN}/`)).rejects.toMatchObject({ reason });
  expect(reader.asked).toEqual(['/']);
});

test.each([
  ['', 2026],
  ['<h3>2025학년도 학급홈페이지</h3>', 2025],
  [
    '<select name="srchClasYear"><option value="2026"><option value="2025" selected></select>',
    2025,
  ],
  [`<p>2027학년도 신입생 모집</p>${link('#', '2025학년도')}`, 2026],
])(
  'a class link with no year, under "%s", is of %i',
  async (heading, schoolYear) => {
    const page =
      heading +
      link('/s/cv/clashmpg/selectCvHmpgInfo.do?clasHmpgId=7', '3학년 1반');
    expect(
      await readerOf({ '/': page }).listClasses(`${ORIGIN}/`),
    ).toMatchObject([{ sourceId: '/7', schoolYear }]);
  },
);

const item = (menu, label, ...below) =>
  `<li>${link(`/s/${menu}/list`, label)}<ul>${below.join('')}</ul></li>`;
const GRADES = [
  ['M11', 1],
  ['M12', 2],
];

test.each([
  ['one board', item('M11', '주간 학습 안내'), [['M11', null]]],
  [
    'grades under the menu',
    item('M11', '주간학습안내', item('M11', '1학년'), item('M12', '2학년')),
    GRADES,
  ],
  [
    'grades in the labels',
    item('M12', '2학년 주간교육계획') + item('M11', '주간학습(1학년)'),
    GRADES,
  ],
  [
    'a menu under each grade',
    item('M21', '1학년', item('M11', '주간학습안내')) +
      item('M22', '2학년', item('M12', '주간학습안내')),
    GRADES,
  ],
  ['grades as tabs on its page', item('M12', '주간학습안내'), GRADES],
  [
    'a board for two grades',
    item('M11', '주간학습(1~2학년)'),
    [
      ['M11', 1],
      ['M11', 2],
    ],
  ],
  [
    'a board for a list of grades',
    item('M11', '주간학습(1,2,4학년)'),
    [1, 2, 4].map(grade => ['M11', grade]),
  ],
  [
    'grades under a heading',
    `<h2>주간학습</h2><ul>${item('M11', '1학년')}${item('M12', '2학년')}</ul>`,
    GRADES,
  ],
  [
    'grades that filter one board',
    item('M11', '주간학습안내', item('M11', '1학년'), item('M11', '2학년')),
    [['M11', null]],
  ],
  [
    'grades that are other boards',
    item('M11', '주간학습안내') +
      item('M21', '학년앨범', item('M21', '1학년'), item('M22', '2학년')),
    [['M11', null]],
  ],
  [
    'the kindergarten’s own',
    item('M11', '병설유치원', item('M11', '주간교육계획')),
    [],
  ],
  ['a post’s title', link('/s/M01/view/3', '3학년 주간학습안내'), []],
])('weekly plans: %s', async (_name, items, expected) => {
  const home = `${MENU}<ul>${items}</ul>`;
  const { weeklyPlans } = await boardsAt({
    '/': home,
    '/s/M11/list': home,
    '/s/M12/list': `${home}<ul>${item('M11', '1학년')}${item('M12', '2학년')}</ul>`,
  });
  expect(weeklyPlans.map(board => [board.sourceId, board.grade])).toEqual(
    expected,
  );
});

test.each([
  ['/s/M01/index.do?s_idx=3', '/s/M01/list'],
  [
    '/s/na/ntt/selectNttList.do?bbsId=2&currPage=3',
    '/s/na/ntt/selectNttList.do?bbsId=2',
  ],
  [
    '/boardCnts/list.do?page=3&boardID=2&s=a',
    '/boardCnts/list.do?s=a&boardID=2',
  ],
  ['/7/subMenu.do;jsessionid=A', '/7/subMenu.do'],
])('an operator’s %s is read from %s', (address, locator) => {
  expect(boardAtAddress(ORIGIN + address, '알립니다').locator).toBe(
    ORIGIN + locator,
  );
});
