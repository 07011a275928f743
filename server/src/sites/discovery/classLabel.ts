import type { SiteClass } from '../types';

const COURSE =
  '(?:유치원?|초등?|중등?|중학|고등?|전공과?)(?:학?교|학?부)? ?(?:과정)?';
export const COURSE_HEADING = new RegExp(`^(?:${COURSE}|\\S*병설 ?유치원)$`);
export const GRADE_HEADING = /^제? ?[1-6] ?학년$/;
const STARTS_WITH_COURSE = new RegExp(`^[[(]?${COURSE}(?![가-힣])`);
const KINDERGARTEN = /유치|유아|[3-7] ?세/;
const OTHER_GROUP = /특수|도움|돌봄|늘봄|방과후|영재|전담|동아리|순회/;
const MIXED_GRADES = /\d ?(학년)? ?[-~·ㆍ,./] ?\d ?학년/;

const numberIn = (text: string, form: RegExp): number | null =>
  Number(form.exec(text)?.slice(1).find(Boolean)) || null;

/** Names a class from its link's label and the headings above it, nearest first. The address can mislead. */
export function describeClass(
  label: string,
  headings: string[],
): Pick<SiteClass, 'name' | 'grade' | 'classNo' | 'kindergarten'> {
  const courseAt = headings.findIndex(heading => COURSE_HEADING.test(heading));
  const course = STARTS_WITH_COURSE.test(label)
    ? undefined
    : headings[courseAt];
  const nearer = headings.slice(0, courseAt < 0 ? undefined : courseAt);
  const group =
    nearer.find(
      heading => GRADE_HEADING.test(heading) || OTHER_GROUP.test(heading),
    ) ?? '';
  const lacksGrade = !/학년|\d ?- ?\d/.test(label) && !KINDERGARTEN.test(label);
  const own =
    lacksGrade && GRADE_HEADING.test(group)
      ? `${group} ${label.replace(/^\d+$/, '$&반')}`
      : label;

  const isMixed = MIXED_GRADES.test(own) || KINDERGARTEN.test(own);
  const grade = isMixed
    ? null
    : numberIn(own, /(?<!\d)([1-6]) ?(?:학년|- ?[\d가-힣])/);
  const classNo = numberIn(
    own,
    isMixed ? /(?<!\d)(\d\d?) ?반/ : /(?<!\d)(\d\d?) ?반|\d ?- ?(\d\d?)(?!\d)/,
  );
  const isGraded = grade !== null || /학년(?!도)/.test(own);
  const kindergarten =
    KINDERGARTEN.test(own) || (!isGraded && KINDERGARTEN.test(course ?? ''));
  return {
    name: course && !KINDERGARTEN.test(course) ? `${course} ${own}` : own,
    grade,
    classNo,
    kindergarten:
      kindergarten ||
      (isGraded || course || OTHER_GROUP.test(own + group) ? false : null),
  };
}
