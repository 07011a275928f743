import { expect, test } from 'vitest';
import { wordingOf } from '../../src/documents/wording';
import { clean } from './support';

const wording = pasted => wordingOf(clean(pasted).html);

test.each([
  [
    '<ol type=a><li>봄<li value=5>여름</ol>',
    '<ol><li>봄</li><li>여름</li></ol>',
  ],
  ['forms.gle/Ab3 063-123-4567', '<p>forms.gle/Ab3 063-123-4567</p>'],
  [
    'http://school.test/docs/안내.pdf',
    '<p><a href="http://school.test/docs/">http://school.test/docs/</a>안내.pdf</p>',
  ],
  [
    '<a href="/c;jsessionid=B2?x=1">신청</a>',
    '<p><a href="https://school.test/c;jsessionid=A1?x=1">신청</a></p>',
  ],
  [
    '<s>물통 <img src=i width=16 height=16> 챙기기</s>',
    '<p><s>물통</s></p><img src="/pictures/old" width="16" height="16" /><p><s>챙기기</s></p>',
  ],
  [
    '<a href=/c><img src=i width=16 height=16>신청</a>',
    '<img src="/pictures/old" width="16" height="16" /><p><a href="https://school.test/c">https://school.test/c</a><br /><a href="https://school.test/c">신청</a></p>',
  ],
])('%s says what 0.1.0 made of it', (pasted, released) => {
  expect(wording(pasted)).toBe(wordingOf(released));
});

test('another look or spacing says the same', () => {
  expect(wording('<p><b>참가비</b>:</p><font color=red>만 원</font>')).toBe(
    wording('참가비 : 만원'),
  );
});

test.each([
  ['10,000원', '15,000원'],
  ['1월 12일', '<s>1월 12일</s>'],
  ['<a href=/1>신청</a>', '<a href=/2>신청</a>'],
  ['<a href=/1>school.test/1</a>', '<a href=/2>school.test/1</a>'],
  ['안내', '안내<img src=i>'],
  [
    '<table><tr><td>월<td>화<tr><td>체육<td></table>',
    '<table><tr><td>월<td>화<tr><td><td>체육</table>',
  ],
])('%s does not say %s', (one, other) => {
  expect(wording(one)).not.toBe(wording(other));
});
