import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isMuted, matchedLine, matchesQuery, searchForm } from '../src';

test('a word is found and shown however it is spaced, composed or surrounded', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'가나 다A😀.\n'),
    maxLength: 300,
    size: 'max',
  });
  const gaps = fc.array(fc.constantFrom('', ' ', '\u00a0', '\u200b'), {
    minLength: 6,
  });
  fc.assert(
    fc.property(
      text,
      gaps,
      text,
      fc.constantFrom('NFC', 'NFD'),
      (before, between, after, form) => {
        const word = [...'현장체험학습'].map(
          (letter, at) => letter + between[at],
        );
        const body = (before + word.join('') + after).normalize(form);
        expect(matchesQuery(body, '현장체험 학습')).toBe(true);
        const line = matchedLine(body, '현장체험학습');
        expect(line.isWellFormed()).toBe(true);
        expect(searchForm(line)).toMatch(/^.{0,21}현장체험학습/u);
      },
    ),
    { seed: 3 },
  );
});

test('the line with most of the words is the one shown', () => {
  const body = '우유 급식 안내\n우유 대금은 9,000원';
  expect(matchedLine(body, '우유 대금')).toBe('우유 대금은 9,000원');
  expect(matchedLine(body, '버스')).toBeUndefined();
  expect(matchesQuery(body, '우유 버스')).toBe(false);
});

test('a muted word ignores spacing and letter case', () => {
  expect(isMuted('CCTV 입 찰 공고', ['cctv입찰'])).toBe(true);
  expect(isMuted('휴업 안내', ['채용', '입찰'])).toBe(false);
});
