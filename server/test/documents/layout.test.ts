import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { placePictures } from '../../src/documents/placePictures';
import { clean } from './support';

test.each([
  [
    '<ol style="list-style-type:hangul"><li>봄<li>여름</ol>',
    '가. 봄\n나. 여름',
  ],
  [
    '<ol style="list-style:inside hangul-consonant" start=3><li>봄</ol>',
    'ㄷ. 봄',
  ],
  ['<ol type=a start=26><li>봄<li>여름</ol>', 'z. 봄\naa. 여름'],
  ['<ol type=I start=48><li>봄<li>여름</ol>', 'XLVIII. 봄\nXLIX. 여름'],
  ['<ol><li>봄<li value=7>여름<li>가을</ol>', '1. 봄\n7. 여름\n8. 가을'],
  ['<ol><li>봄<li><li>가을</ol>', '1. 봄\n3. 가을'],
  ['<ol reversed><li>봄<li>여름</ol>', '2. 봄\n1. 여름'],
  ['<ul><li style="list-style-type:upper-alpha">봄</ul>', 'A. 봄'],
])('numbers %s as written', (pasted, written) => {
  const { html, text } = clean(pasted);
  expect(text).toBe(written);
  expect(html.match(/(?<=data-marker=")[^"]+/g)).toEqual(
    written.match(/^\S+/gm),
  );
});

test('a list that starts at 0, or has words before its first item, keeps its numbers', () => {
  expect(clean('<ol start=0>순서<li>봄</ol>').html).toBe(
    '<p>순서</p><ol start="0"><li>봄</li></ol>',
  );
});

test('214 KB of paragraphs directly in a list keep their words', () => {
  const { text } = clean(`<ul><li>처음</li>${'<p>가</p>'.repeat(21_400)}</ul>`);
  expect(text.match(/가/g)).toHaveLength(21_400);
});

test.each(['width=16 height=16', 'style="width:16px; height:16px"'])(
  'an icon with %s stays in its sentence',
  size => {
    expect(clean(`<p>물통 <img src=i ${size}> 챙기기</p>`)).toMatchObject({
      html: '<p>물통 <img src="/pictures/i" width="16" height="16" class="icon" /> 챙기기</p>',
      text: '물통 챙기기',
    });
  },
);

test('a picture of no stated size rejoins its sentence only if it turns out to be an icon', () => {
  const { html } = clean('<p>물통 <img src=i> 챙기기</p>');
  const at = side =>
    placePictures(html, () => [{ address: '/0', width: side, height: side }]);
  expect(at(16)).toBe(
    '<p>물통 <img src="/0" width="16" height="16" class="icon"> 챙기기</p>',
  );
  expect(at(600)).toBe(
    '<p>물통</p><img src="/0" width="600" height="600"><p>챙기기</p>',
  );
});

test.each([
  ['<s>1월 12일</s> 1월 14일', '[취소: 1월 12일] 1월 14일'],
  ['<del>1월 <b>12일</b></del>→14일', '[취소: 1월 12일]→14일'],
  [
    '<table><tr><td>학년<td>반<td>시간<tr><td rowspan=2>1학년<td>1반<td>9:00<tr><td>2반<td>10:00</table>',
    '학년 | 반 | 시간\n1학년 | 1반 | 9:00\n1학년 | 2반 | 10:00',
  ],
  [
    '<table><tr><td>반<td>월<td>화<td>수<tr><td>1반<td colspan=2>수련회<td rowspan=2>휴업<tr><td>2반<td>국어<td>수학</table>',
    '반 | 월 | 화 | 수\n1반 | 수련회 | 수련회 | 휴업\n2반 | 국어 | 수학 | 휴업',
  ],
])('a message cannot mislead about %s', (pasted, text) => {
  expect(clean(pasted).text).toBe(text);
});

test('of a body that is too long, whole rows from its start are kept', () => {
  const rows = range(9000).map(row => `<tr><td>${row}번<td>${row}원`);
  const { text, isCut } = clean(
    `<p>명단입니다</p><table><tr><td><table>${rows.join('')}</table></table>`,
  );
  expect(isCut).toBe(true);
  expect(text).toMatch(/^명단입니다\n\n0번 \| 0원\n[^]*\n(\d{3})번 \| \1원$/);
});
