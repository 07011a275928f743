import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withCommonGlyphs } from '../../src/documents/glyphs';
import { writeBlocks } from '../../src/documents/write';
import { elementsIn, textOf } from '../../src/html/dom';
import { parseHtml } from '../../src/html/parse';
import { hasSharedData, realBodies } from '../support/sharedData';
import { clean } from './support';

test.each([
  [
    '<p><span style="font-weight:bold">준비</span><b>물</b>: <span style="font-size:0;color:#000">줄자</span></p>',
    '<p><b>준비물</b>: 줄자</p>',
    '준비물: 줄자',
  ],
  [
    '<p>가</p><p>나</p><p>&nbsp;</p><p><br></p><div>다</div>',
    '<p>가<br />나</p><p>다</p>',
    '가\n나\n\n다',
  ],
  [
    '받아쓰기 <9회><br><오늘의 공부>',
    '<p>받아쓰기 &lt;9회&gt;<br />&lt;오늘의 공부&gt;</p>',
    '받아쓰기 <9회>\n<오늘의 공부>',
  ],
  [
    '<font color=red>꼭</font><span style="background: rgb(255, 255, 0)">봐요</span>',
    '<p><span style="color:#ff0000">꼭</span><span style="background-color:#ffff00">봐요</span></p>',
    '꼭봐요',
  ],
  ['<pre>가\n나</pre>', '<p>가<br />나</p>', '가\n나'],
  [
    '<ol start="3"><li>가<li>나</ol>',
    '<ol start="3"><li>가</li><li>나</li></ol>',
    '3. 가\n4. 나',
  ],
  [
    '<a href="../c">신청</a>',
    '<p><a href="https://school.test/c">신청</a></p>',
    '신청 (https://school.test/c)',
  ],
  [
    'https://forms.example/a를 열기',
    '<p><a href="https://forms.example/a">https://forms.example/a</a>를 열기</p>',
    'https://forms.example/a를 열기',
  ],
  [
    '<a href="javascript:alert(1)" onclick="x()">가</a><a href="file:///C:/a">나</a><script>x()</script>',
    '<p>가나</p>',
    '가나',
  ],
  [
    '가<span style="display:none">숨김</span>\uf0e0나\u0000',
    '<p>가→나</p>',
    '가→나',
  ],
  [
    '<table width=1518><caption>표</caption><tr><td rowspan=9><p>가<td>나<tr><td></td></table>',
    '<p>표</p><table><tr><td rowspan="2">가</td><td>나</td></tr><tr><td></td></tr></table>',
    '표\n\n가 | 나',
  ],
  [
    '<table><tr><td>월<td>화<td>수<tr><td>국어<td><td>수학</table>',
    expect.any(String),
    '월 | 화 | 수\n국어 | - | 수학',
  ],
  [
    '<iframe src="https://video.example/1"></iframe>',
    '<p><a href="https://video.example/1">https://video.example/1</a></p>',
    'https://video.example/1',
  ],
])('cleans %s', (pasted, html, text) => {
  expect(clean(pasted)).toEqual({ html, text, isCut: false });
});

test.each([
  'red',
  '#ff0000;position:fixed',
  '#ff0000;background:url(https://school.test/)',
  '#ff0000\n',
])('the allow-list drops the colour %j', color => {
  const lines = [[{ text: '가', format: { color } }]];
  expect(writeBlocks([{ type: 'text', lines }]).html).toBe(
    '<p><span>가</span></p>',
  );
});

test('every character comes out composed, visible and in a common font', () => {
  const odd = [];
  for (let code = 0; code <= 0xffff; code++) {
    for (const before of ['a', '가', '=']) {
      const text = withCommonGlyphs(before + String.fromCharCode(code));
      if (
        text !== text.normalize() ||
        /\p{Co}|(?!\s)\p{Cc}|[\u200b\ufeff]/u.test(text)
      ) {
        odd.push(code);
      }
    }
  }
  expect(odd).toEqual([]);
});

test('any soup of tags keeps each word once, and nothing that runs', () => {
  const names = fc.constantFrom(
    ...'p div b span font table tr td th ul ol li blockquote a h1 br o:p center pre'.split(
      ' ',
    ),
  );
  const attributes = fc.constantFrom(
    '',
    ' onclick="run()"',
    ' href="javascript:run()"',
    ' colspan=0 rowspan=99999',
    ' style="color:red;background:url(run);line-height:normal"',
  );
  const part = fc.oneof(
    fc.tuple(names, attributes).map(([name, more]) => `<${name}${more}>`),
    names.map(name => `</${name}>`),
    fc.constant('#'),
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 80, size: 'max' }), parts => {
      const words = [];
      const { html, text } = clean(
        parts
          .join('')
          .replaceAll('#', () => `말${words.push(`말${words.length + 1}`)} `),
      );
      const [inHtml, inText] = [html, text].map(written =>
        (written.match(/말\d+/g) ?? []).sort(),
      );
      expect(inHtml).toEqual(words.sort());
      // A message repeats a merged cell in each of its rows.
      expect(html.includes('rowspan') ? [...new Set(inText)] : inText).toEqual(
        words,
      );
      expect(html).not.toContain('run');
    }),
    { seed: 4, numRuns: 500 },
  );
});

test.skipIf(!hasSharedData)(
  'the real bodies keep their words in a fifth of their bytes and half their elements',
  () => {
    const pasted = realBodies().map(({ body }) => body);
    const syllablesOf = html =>
      textOf(parseHtml(html).root, ({ attribs }) =>
        /display: ?none/i.test(attribs.style ?? ''),
      ).replace(/[^가-힣]/g, '');
    for (const html of pasted) {
      expect(syllablesOf(clean(html).html)).toBe(syllablesOf(html));
    }
    const share = measure =>
      pasted.reduce((sum, html) => sum + measure(clean(html).html), 0) /
      pasted.reduce((sum, html) => sum + measure(html), 0);
    expect(share(html => Buffer.byteLength(html))).toBeLessThan(0.2);
    expect(share(html => elementsIn(parseHtml(html).root).length)).toBeLessThan(
      0.5,
    );
  },
);
