import {
  followsClass,
  type School,
  type SchoolBoard,
  type SchoolClass,
  type SchoolType,
  type SeoulDate,
  type Student,
} from '@notice-board/contract';
import { sortBy, uniqBy } from 'es-toolkit';
import {
  ELEMENTARY_GRADES,
  expectedGrade,
  gradeOf,
} from '../../utils/schoolYear';

type PickedClass = Pick<SchoolClass, 'id' | 'name' | 'grade'> &
  Pick<Student, 'schoolYear'>;

export interface StudentDraft {
  label: string;
  type: SchoolType;
  school: School | null;
  schoolClass: PickedClass | null;
  /** Asked for only when there is no class to tell it. */
  grade: number | null;
  /** By kind, so that the choice outlives a change of grade or school. */
  extraKinds: string[];
}

const NEXT_TYPE: Partial<Record<SchoolType, SchoolType>> = {
  kindergarten: 'elementary',
  elementary: 'middle',
};

export function draftOf(
  student: Student | undefined,
  isMovingUp: boolean,
  today: SeoulDate,
): StudentDraft {
  const type = student?.schoolType ?? 'elementary';
  const staying = isMovingUp ? undefined : student;
  const grade = staying && expectedGrade(staying, today)?.number;
  return {
    label: student?.label ?? '',
    type: (isMovingUp && NEXT_TYPE[type]) || type,
    school: staying?.school ?? null,
    schoolClass: staying?.classId
      ? {
          id: staying.classId,
          name: staying.className ?? '',
          grade: staying.grade,
          schoolYear: staying.schoolYear,
        }
      : null,
    grade: grade && grade <= ELEMENTARY_GRADES ? grade : null,
    extraKinds:
      student && followsClass(type)
        ? student.subscriptions.flatMap(({ extra, kind }) =>
            extra ? kind : [],
          )
        : ['homeLetter'],
  };
}

const KIND_ORDER = ['homeLetter', 'schoolNotice', 'weeklyPlan'];

/** One board of each kind. Weekly plans by grade are an elementary course's, and only the child's own is offered. */
export function boardsFor(
  { schoolClass, grade }: Pick<StudentDraft, 'schoolClass' | 'grade'>,
  boards: readonly SchoolBoard[],
): SchoolBoard[] {
  const own = schoolClass
    ? gradeOf(schoolClass)
    : { course: '', number: grade };
  const number = own && ['', '초등학교'].includes(own.course) && own.number;
  return uniqBy(
    sortBy(
      boards.filter(board => board.grade === null || board.grade === number),
      [board => KIND_ORDER.indexOf(board.kind), board => board.grade === null],
    ),
    board => board.kind,
  );
}
