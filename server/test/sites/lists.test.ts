import { queryObjects } from 'node:v8';
import { addDays } from '@notice-board/contract';
import { Element } from 'domhandler';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { ORIGIN, readerOf } from './support';

const AJAX = '/dggb/module/board/selectBoardListAjax.do';
/** Each form of list: its address, and the attributes of a link to a post, with room for strays. */
const LISTS = {
  usm: ['/s/M01/list', (id, stray) => `href="${stray}/s/M01/view/${id}"`],
  ntt: [
    '/s/na/ntt/selectNttList.do?bbsId=2',
    id => `href="javascript:" data-id="${id}"`,
  ],
  'ntt with links': [
    '/s/na/ntt/selectNttList.do?bbsId=2',
    (id, stray) =>
      `href="${stray}selectNttInfo.do?nttSn=${id}&bbsId=2${stray}"`,
  ],
  'Gangwon’s boardCnts': [
    '/boardCnts/list.do?boardID=2',
    (id, stray) =>
      `onclick="goView('2',${stray}'${id}', '0', 'null', 'W', '1')"`,
  ],
  'Incheon’s boardCnts': [
    '/boardCnts/list.do?boardID=2',
    id => `onclick="goView('2', '2', '${id}', '0', 'null', 'W', '1')"`,
  ],
  dggb: [
    '/7/subMenu.do',
    (id, stray) => `onclick="fnView('B2${stray}', '${id}')"`,
  ],
};

const table = rows =>
  `<table><tr><th>번호<th>제목<th>등록일${rows.map(([attributes, date, title = '안내'], at) => `<tr><td>${99 - at}<td><a ${attributes}>${title}</a><td>${date}`).join('')}</table>`;

describe.each(Object.entries(LISTS))(
  'a list of %s',
  (_name, [path, linkTo]) => {
    const readerShowing = list =>
      readerOf({
        [path]: list,
        [AJAX]: list,
        '/7/subMenu.do':
          '<form id="boardFrm"><input name="bbsId" value="B2"></form>',
      });
    const readerWith = rows => readerShowing(table(rows));
    const read = rows => readerWith(rows).readList(ORIGIN + path);
    const datesFrom = async dates =>
      (
        await read(dates.map((date, at) => [linkTo(900 - at, ''), date]))
      ).posts.map(post => post.postedAt);

    test('a post with strays in or around its id is the same post, once, and is seen as a change', async () => {
      const stray = fc.constantFrom(
        '',
        ' ',
        '\n\t',
        '\u00a0',
        '\u200b',
        '\ufeff',
        '\u2060',
        '%20',
        '&#8203;',
        '%E2%80%8B',
      );
      const [clean, older] = ['123', '99'].map(id => [
        linkTo(id, ''),
        '2026.05.13',
      ]);
      const { fingerprint } = await read([older]);
      const { posts } = await read([clean, older]);
      await fc.assert(
        fc.asyncProperty(
          stray,
          stray,
          stray,
          stray,
          fc.boolean(),
          async (a, b, c, d, isRepeated) => {
            const odd = [linkTo(`${a}1${b}23${c}`, d), '2026.05.13'];
            const reader = readerWith([
              odd,
              ...(isRepeated ? [clean] : []),
              older,
            ]);
            expect(
              (await reader.readListIfChanged(ORIGIN + path, fingerprint))
                .posts,
            ).toEqual(posts);
          },
        ),
        { seed: 14 },
      );
    });

    test.each([
      [`onclick="openPost('2', '124')"`, '124'],
      ['href="/new/read.do?board=2&amp;no=124"', '124'],
      ['href="https://forms.example/123"', expect.stringMatching(/^0\d+$/)],
    ])(
      'a new row whose link is %s is listed by its title, and opens the list',
      async (attributes, sourcePostId) => {
        const older = [linkTo('123', ''), '2026.05.12'];
        const { fingerprint } = await read([older]);
        const reader = readerWith([[attributes, '2026.05.13', '설문'], older]);
        const { posts } = await reader.readListIfChanged(
          ORIGIN + path,
          fingerprint,
        );
        expect(posts).toMatchObject([
          {
            sourcePostId,
            title: '설문',
            postedAt: '2026-05-13',
            url: expect.stringContaining(ORIGIN + path),
          },
          { sourcePostId: '123' },
        ]);
        reader.asked.length = 0;
        await expect(reader.readPost(posts[0].url)).rejects.toThrow('no page');
        expect(reader.asked).toEqual([]);
      },
    );

    test.each([
      `href="javascript:alert('비공개 글입니다')"`,
      'href="/login.do"',
    ])(
      'a post that is closed with %s does not become a new one',
      async attributes => {
        const rows = [attributes, linkTo('123', '')].map(link => [
          link,
          '2026.05.12',
        ]);
        expect((await read(rows)).posts).toMatchObject([
          { sourcePostId: '123' },
        ]);
      },
    );

    test.each(['', '<tr><td colspan="3">조회된 내용이 없습니다.'])(
      'a table with the rows "%s" is empty only while the page counts no posts',
      async rows => {
        const readBeside = count =>
          readerShowing(
            count + table([]).replace('</table>', `${rows}</table>`),
          ).readList(ORIGIN + path);
        expect((await readBeside('총 0건')).posts).toEqual([]);
        for (const count of [
          '총 881건',
          '전체<b> 1,063 </b>건',
          '총 게시물 : 5개',
        ]) {
          await expect(readBeside(count)).rejects.toMatchObject({
            reason: 'notUnderstood',
          });
        }
      },
    );

    test('years follow from the order', async () => {
      expect(await datesFrom(['01-05', '03-02', '12-30', '02-29'])).toEqual([
        '2026-01-05',
        '2025-03-02',
        '2024-12-30',
        '2024-02-29',
      ]);
      expect(await datesFrom(['05-01', '05-11'])).toEqual([
        '2026-05-01',
        '2026-05-11',
      ]);
      await fc.assert(
        fc.asyncProperty(
          fc.array(fc.nat(330), { minLength: 1, maxLength: 10 }),
          async gaps => {
            let date = '2026-05-13';
            const dates = gaps.map(gap => (date = addDays(date, -gap)));
            expect(await datesFrom(dates.map(day => day.slice(5)))).toEqual(
              dates,
            );
          },
        ),
        { seed: 14, numRuns: 30 },
      );
    });

    test.each(['', '2026.02.30', '방금 전'])(
      'a row dated "%s" takes the date above it',
      async odd => {
        expect(await datesFrom([odd, '2026.05.11', odd, '2026.05.01'])).toEqual(
          ['2026-05-13', '2026-05-11', '2026-05-11', '2026-05-01'],
        );
      },
    );
  },
);

test('years carry on from page to page', async () => {
  const [path, linkTo] = LISTS.usm;
  const first = await readerOf({
    [path]: table([[linkTo(9, ''), '07-01']]),
    [`${path}?s_idx=2`]: table([[linkTo(8, ''), '03-02']]),
  }).readList(ORIGIN + path);
  expect(await first.readPage(2)).toMatchObject([{ postedAt: '2025-03-02' }]);
});

test('a list that can be read further keeps none of its parsed pages', async () => {
  const [path, linkTo] = LISTS.usm;
  const menu = '<p>메뉴</p>'.repeat(1000);
  const before = queryObjects(Element);
  const first = await readerOf({
    [path]: menu + table([[linkTo(9, ''), '05-01']]),
    [`${path}?s_idx=2`]: menu + table([[linkTo(8, ''), '04-01']]),
  }).readList(ORIGIN + path);
  await first.readPage(2);
  expect(queryObjects(Element) - before).toBeLessThan(1000);
  expect(await first.readPage(2)).toHaveLength(1);
});

test('a maintenance page is not the end of a list', async () => {
  const [path, linkTo] = LISTS.usm;
  const first = await readerOf({
    [path]: table([[linkTo(9, ''), '05-01']]),
    [`${path}?s_idx=2`]: '시스템 점검 중입니다',
  }).readList(ORIGIN + path);
  await expect(first.readPage(2)).rejects.toThrow('maintenance');
});

test('a locked post is listed, and its page is not asked for', async () => {
  const path = '/boardCnts/list.do?boardID=2';
  const reader = readerOf({
    [path]: table([
      [`onclick="goView('2', '5', '0', 'Y', 'W', '1')"`, '2026-05-13'],
    ]),
  });
  const { posts } = await reader.readList(ORIGIN + path);
  expect(posts).toMatchObject([{ sourcePostId: '5', url: ORIGIN + path }]);
  await expect(reader.readPost(posts[0].url)).rejects.toMatchObject({
    reason: 'loginNeeded',
  });
  expect(reader.asked).toEqual([path]);
});

test('another board’s rows are neither this board’s posts nor an empty board', async () => {
  const reader = readerOf({
    '/7/subMenu.do':
      '<form id="boardFrm"><input name="bbsId" value="B1"></form>',
    [AJAX]: table([[LISTS.dggb[1](5, ''), '2026-05-13']]),
  });
  await expect(reader.readList(`${ORIGIN}/7/subMenu.do`)).rejects.toMatchObject(
    { reason: 'notUnderstood' },
  );
});

test.each([
  ['현장체험학습 안...', '현장체험학습 안내장', '현장체험학습 안내장'],
  ['<A형 독감> 안내', '<A형 독감> 안내', '<A형 독감> 안내'],
  ['안내', '게시글 보기', '안내'],
])('the title %s with the tooltip %s is %s', async (shown, tooltip, title) => {
  const [path, linkTo] = LISTS.usm;
  const reader = readerOf({
    [path]: table([[`${linkTo(9, '')} title="${tooltip}"`, '05-01', shown]]),
  });
  expect((await reader.readList(ORIGIN + path)).posts).toMatchObject([
    { title },
  ]);
});

test.each([
  ['cp949', 'text/html; charset=MS949', ''],
  ['cp949', 'text/html', '<meta charset="MS949">'],
  ['cp949', 'text/html; charset=x-windows-949', ''],
  ['cp949', 'text/html; charset=ISO-8859-1', ''],
  ['cp949', undefined, ''],
  ['cp949', undefined, `<script>${'var a;'.repeat(20_000)}</script>`],
  ['utf-8', undefined, ''],
])(
  'a page in %s, sent as %s, has the right text (%#)',
  async (encoding, contentType, head) => {
    const [path, linkTo] = LISTS.usm;
    const title = '똠양꿍 급식 안내';
    const bytes = iconv.encode(
      head + table([[linkTo(9, ''), '05-01', title]]),
      encoding,
    );
    const reader = readerOf({ [path]: { bytes, contentType } });
    expect((await reader.readList(ORIGIN + path)).posts).toMatchObject([
      { title },
    ]);
  },
);

test('a page that names the wrong encoding is refused, not garbled', async () => {
  const [path, linkTo] = LISTS.usm;
  const bytes = iconv.encode(table([[linkTo(9, ''), '05-01']]), 'cp949');
  const reader = readerOf({
    [path]: { bytes, contentType: 'text/html; charset=utf-8' },
  });
  await expect(reader.readList(ORIGIN + path)).rejects.toThrow('encoding');
});

test('a list behind a check for cookies is read, and then costs one request', async () => {
  const [path, linkTo] = LISTS.usm;
  const reader = readerOf({
    [path]: ({ cookies }) =>
      cookies.getCookieStringSync(ORIGIN)
        ? table([[linkTo(9, ''), '05-01']])
        : `<script>document.cookie = 'ok=1; path=/'; location.reload();</script>`,
  });
  const { fingerprint } = await reader.readList(ORIGIN + path);
  expect(await reader.readListIfChanged(ORIGIN + path, fingerprint)).toBeNull();
  expect(reader.asked).toHaveLength(3);
});

test('a session in Seoul is kept whatever quotes its list uses', async () => {
  const reader = readerOf({
    '/7/subMenu.do': '<form><input name="bbsId" value="B2"></form>',
    [AJAX]: table([[`onclick='fnView( "B2", 5 )'`, '2026-05-13']]),
  });
  const { fingerprint } = await reader.readList(`${ORIGIN}/7/subMenu.do`);
  await reader.readListIfChanged(`${ORIGIN}/7/subMenu.do`, fingerprint);
  expect(reader.asked).toEqual(['/7/subMenu.do', AJAX, AJAX]);
});
