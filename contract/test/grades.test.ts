import { expect, test } from 'vitest';
import { isForGrade } from '../src';

test.each([
  ['1학년 11월 16일 – 11월 20일(14주)', '1'],
  ['2026학년도 3학년 주간학습안내', '3'],
  ['2026학년도 주간학습안내', '123456'],
  ['[2~4학년] 주간 교육', '234'],
  ['1학년~3학년', '123'],
  ['3-5학년', '345'],
  ['1, 3·6 학년', '136'],
  ['5.4~5.6 2학년', '2'],
  ['주간학습안내-4학년', '4'],
  ['14주(5학년)', '5'],
  ['전 학년(6학년은 별도)', '123456'],
  ['주간학습안내(1학년 제외)', '123456'],
])('%s is for grades %s', (title, grades) => {
  expect(
    [1, 2, 3, 4, 5, 6].filter(grade => isForGrade(title, grade)).join(''),
  ).toBe(grades);
  expect(isForGrade(title, null)).toBe(true);
});
