import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withLinks } from '../../src/documents/typedLinks';

const runsOf = text => withLinks({ text, format: {} });

test.each([
  '«http://school.test/docs/겨울방학_안내.pdf»',
  '«http://school.test/docs/겨울방학_안내.pdf»를 보세요',
  '«http://school.test/docs/2027가정통신문(1학년).hwp»에서',
  '«https://search.example/?query=가람&z=3»',
  '«https://search.example/?query=가람»에서 찾기',
  '«https://wiki.example/wiki/한글날» 참고',
  '«https://map.example/place/가람초등학교/12»입니다.',
  '«https://school.test/abc»에서 신청',
  '«https://school.test/abc»에서1/15까지',
  '«https://school.test/»에서 신청',
  '«https://school.test/abc»신청바랍니다',
  '신청(«https://school.test/abc»)하세요',
  '«https://school.test/abc»(신청서)',
  '«www.school.kr»또는«www.office.go.kr»에서',
  '설문:«forms.gle/Ab3xYz»에서, 지도 «naver.me/5aBcD».',
  '1.«forms.gle/Ab3xYz»',
  '누리집«school.jbedu.kr» 참고',
  '메일«teacher@school.kr»로',
  '교무실(«063-123-4567»), «02)123-4567», «(031) 123-4567», «010.1234.5678»로',
  '«01012345678» «1588-1234» «063-123-4567»~9',
  '계좌 301-0123-4567-81, 농협 063-123-4567-11, 351-02-1234-5678',
  '2027-01-12, 2027.01.12, 1592-1598, 09:00-10:30, 제2026-1234호',
  'Mr.Li plan.ai 안내.hwp 3.14 a.m. 1.5km',
])('links what is marked in %s', marked => {
  expect(
    runsOf(marked.replace(/[«»]/g, ''))
      .map(({ text, format }) => (format.href ? `«${text}»` : text))
      .join(''),
  ).toBe(marked);
});

test.each([
  [
    'http://school.test/안내.pdf',
    `http://school.test/${encodeURI('안내')}.pdf`,
  ],
  ['forms.gle/Ab3', 'http://forms.gle/Ab3'],
  ['teacher@school.kr', 'mailto:teacher@school.kr'],
  ['(063) 123-4567', 'tel:0631234567'],
])('%s leads to %s', (text, href) => {
  expect(runsOf(text)).toEqual([{ text, format: { href } }]);
});

test('linking changes no word, and leads only where a phone may go', () => {
  const part = fc.constantFrom(
    ...'http:// https:// javascript: // www. forms.gle school.kr / ? = & # . ( ) @ 안내 에서 abc 063- 123- 4567'.split(
      ' ',
    ),
    ' ',
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 20, size: 'max' }), parts => {
      const runs = runsOf(parts.join(''));
      expect(runs.map(run => run.text).join('')).toBe(parts.join(''));
      for (const href of runs.flatMap(run => run.format.href ?? [])) {
        expect(href).toMatch(/^(https?|mailto|tel):/);
      }
    }),
    { seed: 12, numRuns: 1000 },
  );
});
