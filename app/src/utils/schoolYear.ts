import {
  schoolYearAt,
  seoulMidnight,
  type SchoolClass,
  type SeoulDate,
  type Student,
} from '@notice-board/contract';

/** A special school's grades start again with each course. Elsewhere the course is empty. */
export interface Grade {
  course: string;
  number: number;
}

export const ELEMENTARY_GRADES = 6;

const COURSES = [
  { course: '초등학교', stem: '초등?', grades: ELEMENTARY_GRADES },
  { course: '중학교', stem: '중[등학]?', grades: 3 },
  { course: '고등학교', stem: '고등?', grades: 3 },
  { course: '전공과', stem: '전공과?', grades: 3 },
].map(({ stem, ...rest }) => ({
  ...rest,
  spelling: new RegExp(
    `(?:^|[^가-힣])${stem}(?:학?교|학?부)? ?(?:과정)?(?![가-힣])`,
  ),
}));

export function gradeOf({
  name,
  grade,
}: Pick<SchoolClass, 'name' | 'grade'>): Grade | null {
  const found = COURSES.find(({ spelling }) => spelling.test(name));
  return grade === null ? null : { course: found?.course ?? '', number: grade };
}

/** `3학년`, or `중학교 1학년`. Empty for a class with no one grade. */
export function gradeName(grade: Grade | null): string {
  return grade ? `${grade.course} ${grade.number}학년`.trim() : '';
}

function gradeAfter(grade: Grade, years: number): Grade {
  const place = COURSES.findIndex(({ course }) => course === grade.course);
  const [present, next] = [COURSES[place], COURSES[place + 1]];
  const number = grade.number + years;
  return present && next && number > present.grades
    ? gradeAfter({ course: next.course, number: number - present.grades }, 0)
    : { ...grade, number };
}

/** How many school years have begun since the class was made. */
export function yearsBehind(
  { schoolYear }: Pick<Student, 'schoolYear'>,
  today: SeoulDate,
): number {
  return schoolYear === null
    ? 0
    : Math.max(0, schoolYearAt(seoulMidnight(today)) - schoolYear);
}

export function areLastYears(
  classes: readonly SchoolClass[],
  today: SeoulDate,
): boolean {
  return classes.every(found => yearsBehind(found, today) > 0);
}

/** A parent who picked one of last year's pages named the grade that the child was in on that day. */
export function expectedGrade(
  { className, grade, schoolYear, subscriptions }: Student,
  today: SeoulDate,
): Grade | null {
  const picked = gradeOf({ name: className ?? '', grade });
  const pickedIn = subscriptions
    .filter(({ kind }) => kind === 'classNotice')
    .map(({ followedAt }) => schoolYearAt(Date.parse(followedAt)));
  const since = schoolYear && Math.max(schoolYear, ...pickedIn);
  return (
    picked && gradeAfter(picked, yearsBehind({ schoolYear: since }, today))
  );
}
