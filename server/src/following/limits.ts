import { boardUsage, LIMITS, type Student } from '@notice-board/contract';
import { ApiError } from '../http/errors';

type Pupil = Pick<Student, 'label' | 'schoolId' | 'schoolType' | 'classId'>;

/** Judges the state that a save would leave, so an edit at 10/10 passes. */
export function refuseOverLimits(saved: Pupil, others: Pupil[]): void {
  if (
    others.some(
      other =>
        other.label === saved.label &&
        other.schoolId === saved.schoolId &&
        other.classId === saved.classId,
    )
  ) {
    throw new ApiError('duplicate_student');
  }
  const { classBoards, schoolBoards } = boardUsage([saved, ...others]);
  if (classBoards > LIMITS.classBoards) {
    throw new ApiError('class_board_limit');
  }
  if (schoolBoards > LIMITS.schoolBoards) {
    throw new ApiError('school_board_limit');
  }
  if (others.length >= LIMITS.students) {
    throw new ApiError('student_limit');
  }
}
