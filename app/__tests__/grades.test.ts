import { boardsFor } from '../src/screens/student/draft';
import { expectedGrade, gradeName, gradeOf } from '../src/utils/schoolYear';

test.each([
  ['꿈꾸는 3학년 1반', '3학년'],
  ['슬기반(3학년)', '3학년'],
  ['3학년 4반', '3학년'],
  ['최고 3학년 초록반', '3학년'],
  ['3학년 고운반', '3학년'],
  ['중학교 3학년 1반', '중학교 3학년'],
  ['[중] 3-2', '중학교 3학년'],
  ['중3-1', '중학교 3학년'],
  ['고등부 3학년 1반', '고등학교 3학년'],
  ['3학년 1반(초등)', '초등학교 3학년'],
])('%s stands under the chip %s', (name, chip) => {
  expect(gradeName(gradeOf({ name, grade: 3 }))).toBe(chip);
});

test.each([
  ['3학년 2반', 2026, '2026-05-13', '4학년'],
  ['3학년 2반', 2025, '2025-05-13', '5학년'],
  ['중학교 1학년 1반', 2026, '2026-05-13', '중학교 2학년'],
  ['초등학교 6학년 1반', 2026, '2026-05-13', '중학교 1학년'],
  ['중학교 3학년 1반', 2026, '2026-05-13', '고등학교 1학년'],
  // One of last year's pages, picked for the child's present grade.
  ['4학년 1반', 2026, '2027-03-02', '4학년'],
  // One of next year's pages, picked in February.
  ['4학년 1반', 2027, '2027-02-25', '4학년'],
])(
  'in March 2027, %s of %i, followed on %s, leads to %s',
  (className, schoolYear, followedAt, expected) => {
    const student = {
      className,
      schoolYear,
      grade: Number(/\d/.exec(className)[0]),
      subscriptions: [{ kind: 'classNotice', followedAt }],
    };
    expect(gradeName(expectedGrade(student, '2027-03-09'))).toBe(expected);
  },
);

test('a child is offered one weekly plan, and never that of another grade or course', () => {
  const boards = [
    { id: 'plan2', kind: 'weeklyPlan', grade: 2 },
    { id: 'plan3', kind: 'weeklyPlan', grade: 3 },
    { id: 'notices', kind: 'schoolNotice', grade: null },
    { id: 'letters', kind: 'homeLetter', grade: null },
  ];
  const shared = { id: 'plans', kind: 'weeklyPlan', grade: null };
  const offered = (name, grade, more = []) =>
    boardsFor({ schoolClass: name && { name, grade }, grade }, [
      ...more,
      ...boards,
    ]).map(({ id }) => id);

  expect(offered('3학년 2반', 3)).toEqual(['letters', 'notices', 'plan3']);
  expect(offered(null, 2, [shared])).toEqual(['letters', 'notices', 'plan2']);
  expect(offered('4학년 1반', 4, [shared]).at(-1)).toBe('plans');
  expect(offered('중학교 2학년 1반', 2)).toEqual(['letters', 'notices']);
  expect(offered('햇살반', null)).toEqual(['letters', 'notices']);
});
