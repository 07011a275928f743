import {
  counsellingLetter,
  drawQrCode,
  qrCodeOf,
  writeHwp,
  writeHwpx,
  writePdf,
} from '@notice-board/stand-in';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  asHwp,
  editHwpx,
  forDistribution,
  hwpxWithRun,
  letterOf,
  read,
  rowsIn,
  squeezed,
  withDeletions,
  writeHwp3,
} from './support';

const readBody = async (...body) => {
  const { html, text } = await read(writeHwpx(letterOf(...body)));
  return {
    html,
    text: text
      .slice(text.indexOf('\n'), text.indexOf('학교장'))
      .replace(/^\n+|\n+$/g, ''),
  };
};

describe.each([
  ['HWP', 'hwp', writeHwp],
  ['a distribution copy', 'hwp', letter => forDistribution(writeHwp(letter))],
  ['HWPX', 'hwpx', writeHwpx],
  ['PDF', 'pdf', writePdf],
])('a letter as %s', (_name, kind, write) => {
  test('opens with its title, and keeps numbers, marks, merged cells and its QR link', async () => {
    const letter = await read(write(counsellingLetter()));

    expect(letter).toMatchObject({
      kind,
      pageCount: 1,
      pagesLead: false,
      links: ['https://forms.example/counselling'],
    });
    expect(letter.html).toMatch(/^<h3[^>]*><b>학부모 상담 주간 안내</);
    expect(
      letter.text.split(/\n+/).map(line => line.replace(/ +/g, ' ')),
    ).toEqual([
      '학부모 상담 주간 안내',
      '학부모님, 안녕하십니까?',
      '자녀의 학교생활과 진로를 담임교사와 함께 이야기하는 상담 주간을 아래와 같이 운영합니다. 바쁘시더라도 편한 시간을 골라 신청해 주시면 정성껏 준비하겠습니다.',
      '1. 대상: 전 학년 학부모',
      '2. 신청 기한: [취소: 수요일] 이번 주 금요일까지',
      '3. 상담 시간',
      '방법 | 요일 | 시간 | 장소',
      '방문 | 월·화 | 15:30~17:00 | 각 교실',
      '방문 | 목 | 18:00~20:00 | 각 교실',
      '전화 | 수·금 | 담임교사와 협의 | 담임교사와 협의',
      '4. 신청 방법: 아래 신청서를 내거나 QR 코드로 신청',
      'forms.example',
      '학교장',
      '절취선',
      '상담신청서',
      '학년 반 | 학생 이름 | 희망 요일 | 방법',
      '방문 / 전화',
      '보호자: (서명)',
      '가정통신문',
      '꿈을 키우는 행복한 학교',
      '교무실: 063-000-0000 행정실: 063-000-0001',
    ]);
    expect(letter.html).toMatch(
      /color:#ff0000"> ?이번 주 금요일까지<.*<b>QR 코드로 신청<\/b>/,
    );
    expect(letter.html).toMatch(
      /<img src="\/pictures\/0"[^>]* width="120".*href="https:\/\/forms.example\/counselling"/,
    );
    expect(rowsIn(letter.html).at(-1)).toEqual(['', '', '', '방문 / 전화']);
    // The crest is left out.
    expect(letter.pictures).toHaveLength(1);
  });

  test('keeps markup as text', async () => {
    const words = '<script>alert(1)</script> <img src=x> &amp;';
    const { html, text } = await read(write(letterOf(words)));
    expect(text).toContain(words);
    expect(html).not.toMatch(/<script|<img/);
  });
});

test('HWP 3 is read', async () => {
  expect(await read(writeHwp3('Sports day: 10 May'))).toMatchObject({
    kind: 'hwp',
    text: 'Sports day: 10 May',
  });
});

const list = (words: string) =>
  `<hp:subList><hp:p paraPrIDRef="0"><hp:run charPrIDRef="0"><hp:t>${words}</hp:t></hp:run></hp:p></hp:subList>`;
const link = (command: string) =>
  `<hp:ctrl><hp:fieldBegin id="1" type="HYPERLINK"><hp:parameters><hp:stringParam name="Command">${command};1;0;0;</hp:stringParam></hp:parameters></hp:fieldBegin></hp:ctrl><hp:t>신청</hp:t><hp:ctrl><hp:fieldEnd beginIDRef="1"/></hp:ctrl><hp:t> 하기</hp:t>`;

test.each([
  [
    `<hp:rect><hp:drawText>${list('글상자 속 안내')}</hp:drawText><hp:sz width="30000" height="3000"/><hp:pos treatAsChar="1"/></hp:rect>`,
    '글상자 속 안내',
  ],
  [
    '<hp:dutmal><hp:mainText>늘봄</hp:mainText><hp:subText>돌봄 교실</hp:subText></hp:dutmal>',
    '늘봄(돌봄 교실)',
  ],
  ['<hp:compose composeText="√□"></hp:compose><hp:t> 동의</hp:t>', '☑ 동의'],
  [
    '<hp:equation><hp:pos treatAsChar="1"/><hp:script>7 {1} over {2}</hp:script></hp:equation>',
    '7 1/2',
  ],
  [
    '<hp:t>첫째 줄<hp:lineBreak/>둘째<hp:fwSpace/>줄</hp:t>',
    '첫째 줄\n둘째 줄',
  ],
  [
    link('https\\://forms.example/a\\?b=1'),
    '신청 (https://forms.example/a?b=1) 하기',
  ],
  [link('javascript\\:alert(1)'), '신청 하기'],
  [
    `<hp:t>3만 원</hp:t><hp:ctrl><hp:footNote number="1">${list('교재비 포함')}</hp:footNote></hp:ctrl>`,
    '3만 원(주1)',
  ],
  [
    `<hp:t>공개</hp:t><hp:ctrl><hp:hiddenComment>${list('교사용 메모')}</hp:hiddenComment></hp:ctrl>`,
    '공개',
  ],
])('%#: text outside plain runs is read in place', async (xml, words) => {
  for (const file of [hwpxWithRun(xml), asHwp(hwpxWithRun(xml))]) {
    expect(/앞\s+(.*?)\s+뒤/s.exec((await read(file)).text)?.[1]).toBe(words);
  }
});

test('a tracked deletion is not shown as current', async () => {
  const { text } = await read(
    hwpxWithRun('<hp:t><hp:deleteBegin/>2만 원<hp:deleteEnd/> 3만 원</hp:t>'),
  );
  expect(text).toContain('[취소: 2만 원] 3만 원');
});

test.each([
  ['an HWP', file => file],
  ['a distribution copy', forDistribution],
])('a tracked deletion in %s is not shown as current', async (_name, save) => {
  const hwp = writeHwp(letterOf('회비 2만 원 3만 원', '지운 줄', '남은 줄'));
  const { text } = await read(
    save(
      withDeletions(hwp, {
        '회비 2만 원 3만 원': [
          [3, 6],
          [4, 7],
        ],
        '지운 줄': [[0, 5]],
      }),
    ),
  );
  expect(text).toMatch(
    /회비 \[취소: 2만 원\] 3만 원\s+\[취소: 지운 줄\]\s+남은 줄/,
  );
});

test('a 3D line shape strikes nothing out', async () => {
  const file = editHwpx(writeHwpx(letterOf('참가비')), 'header', xml =>
    xml.replaceAll('shape="NONE"', 'shape="3D"'),
  );
  expect((await read(file)).html).not.toContain('<s>');
});

test('a floating box is read where it lies, not where it is anchored', async () => {
  const box = `<hp:rect><hp:drawText>${list('떠 있는 상자')}</hp:drawText><hp:sz width="30000" height="1000"/><hp:pos treatAsChar="0" vertRelTo="PARA" vertOffset="4000"/></hp:rect>`;
  let top = 0;
  const file = editHwpx(
    writeHwpx(letterOf('첫째', '둘째', '셋째')),
    'section0',
    xml =>
      xml
        .replaceAll(
          '</hp:p>',
          end =>
            `<hp:linesegarray><hp:lineseg textpos="0" vertpos="${(top += 2000)}" vertsize="1000"/></hp:linesegarray>${end}`,
        )
        .replace('<hp:t>첫째', `${box}$&`),
  );
  expect(squeezed((await read(file)).text)).toContain('첫째둘째떠있는상자셋째');
});

test('automatic numbers keep their numerals and their start', async () => {
  const item = { words: [{ text: '항목' }], set: 'numbered' };
  const file = editHwpx(
    writeHwpx(letterOf(item, '사이', item)),
    'header',
    xml =>
      xml.replace(
        'start="1" level="1" numFormat="DIGIT"',
        'start="3" level="1" numFormat="HANGUL_SYLLABLE"',
      ),
  );
  for (const bytes of [file, asHwp(file)]) {
    expect((await read(bytes)).text).toContain('다. 항목\n사이\n라. 항목');
  }
});

test.each([
  ['참 가 신 청 서', '참가신청서'],
  ['가. 장    소: 강당', '가. 장소: 강당'],
  ['누구나 할 수 있는 일', '누구나 할 수 있는 일'],
  ['월 화 수 목 금', '월 화 수 목 금'],
  ['(만 세)', '(만 세)'],
  [`이름: ${'_'.repeat(60)}`, '이름: ______'],
  ['1. 대상\n      가. 1학년\n 2. 장소', '1. 대상\n  가. 1학년\n2. 장소'],
])('%j is set as %j', async (typed, shown) => {
  expect((await readBody(...typed.split('\n'))).text).toBe(shown);
});

test('a sentence broken by hand at the margin is joined, and a list is not', async () => {
  const lines = [
    '비가 오면 행사를',
    '   다음 주로 미룹니다.',
    '준비물은 물과',
    '- 모자',
  ];
  const file = editHwpx(writeHwpx(letterOf(...lines)), 'section0', xml =>
    xml.replaceAll(
      '</hp:p>',
      '<hp:linesegarray><hp:lineseg horzsize="8000"/></hp:linesegarray>$&',
    ),
  );
  expect((await read(file)).text).toContain(
    '비가 오면 행사를 다음 주로 미룹니다.\n준비물은 물과\n- 모자',
  );
});

test('tables that only lay out the page are unwrapped', async () => {
  const passage = '가을 운동회를 엽니다. '.repeat(50);
  const { html, text } = await readBody(
    { rows: [['Ⅰ', '운영 목적']] },
    {
      rows: [
        [passage, '<'],
        ['종목', '학년'],
        ['오전', '<'],
        ['달리기', '1학년'],
      ],
    },
  );
  expect(text).toMatch(/^Ⅰ 운영 목적\n+가을 운동회를/);
  expect(rowsIn(html)).toEqual([
    ['종목', '학년'],
    ['오전'],
    ['달리기', '1학년'],
  ]);
});

test("a table's first row is no letterhead for having a small picture", async () => {
  const corner = { picture: drawQrCode(await qrCodeOf('시간표')), side: 40 };
  const file = editHwpx(
    writeHwpx(
      letterOf({
        rows: [
          [corner, '월', '화'],
          ['1교시', '국어', '수학'],
        ],
      }),
    ),
    'section0',
    xml =>
      xml.replace(/<hp:tbl.*?<\/hp:tbl>/, '').replace('가을 운동회 안내', ''),
  );
  expect(rowsIn((await read(file)).html)).toEqual([
    ['', '월', '화'],
    ['1교시', '국어', '수학'],
  ]);
});

test('a picture that cannot be shown is named, and costs the letter nothing', async () => {
  const { text } = await readBody('약도', {
    picture: Buffer.from('a metafile'),
    side: 200,
  });
  expect(text).toBe('약도\n\n[그림은 원본 파일에서 볼 수 있어요]');
});

test('only the part of a picture that the writer kept is shown', async () => {
  const picture = drawQrCode(await qrCodeOf('https://old.example/'));
  const file = editHwpx(
    writeHwpx(letterOf({ picture, side: 200 })),
    'section0',
    xml =>
      xml.replace(
        '<hc:img binaryItemIDRef="image2"',
        '<hp:imgClip left="0" right="50" top="0" bottom="100"/><hp:imgDim dimwidth="100" dimheight="100"/>$&',
      ),
  );
  expect(await read(file)).toMatchObject({
    links: [],
    pictures: [{ width: 150, height: 300 }],
  });
});

test('no table loses a word or puts one in another row', async () => {
  const table = fc.integer({ min: 1, max: 5 }).chain(columns =>
    fc.array(
      fc.array(fc.constantFrom('', '<', '말', '말', '긴 말 '.repeat(70)), {
        minLength: columns,
        maxLength: columns,
      }),
      { minLength: 1, maxLength: 6 },
    ),
  );
  await fc.assert(
    fc.asyncProperty(table, async cells => {
      const rows = cells.map((row, y) =>
        row.map((cell, x) =>
          cell.includes('말') ? `${cell}r${y}c${x}` : x === 0 ? '' : cell,
        ),
      );
      const { html } = await readBody({ rows });
      expect(html.match(/r\dc\d/g)).toEqual(rows.join().match(/r\dc\d/g));
      for (const row of rowsIn(html).filter(shown => shown.length > 1)) {
        expect(new Set(row.join().match(/r\d/g)).size).toBeLessThanOrEqual(1);
      }
    }),
    { seed: 12, numRuns: 60 },
  );
});
