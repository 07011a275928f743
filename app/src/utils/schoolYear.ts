import {
  schoolYearAt,
  seoulMidnight,
  type SeoulDate,
  type Student,
} from '@notice-board/contract';

/** How many school years have begun since the student's class was made. */
export function yearsBehind(
  { schoolYear }: Pick<Student, 'schoolYear'>,
  today: SeoulDate,
): number {
  return schoolYear === null
    ? 0
    : Math.max(0, schoolYearAt(seoulMidnight(today)) - schoolYear);
}

export function expectedGrade(
  student: Student,
  today: SeoulDate,
): number | null {
  return student.grade && student.grade + yearsBehind(student, today);
}
