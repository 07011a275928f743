import type { Student } from '@notice-board/contract';
import { memo, type ReactElement } from 'react';
import { Entrance } from '../../components/animations/Entrance';
import { ChildCard } from './ChildCard';

/** Each card watches its own count, so reading a notice redraws no others. */
export const ChildCards = memo(function Cards({
  students,
}: {
  students: Student[];
}): ReactElement[] {
  return students.map((student, index) => (
    <Entrance key={student.id} index={index}>
      <ChildCard student={student} family={students} />
    </Entrance>
  ));
});
