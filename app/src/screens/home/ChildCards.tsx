import type { Student } from '@notice-board/contract';
import { memo, type ReactElement } from 'react';
import { Entrance } from '../../components/animations/Entrance';
import { useAfterFirstFrame } from '../../hooks/useAfterFirstFrame';
import { ChildCard } from './ChildCard';

const MOST_IN_SIGHT = 6;

/** Draws the cards that are in sight first. Each watches its own count, so reading a notice redraws no others. */
export const ChildCards = memo(function Cards({
  students,
}: {
  students: Student[];
}): ReactElement[] {
  const count = useAfterFirstFrame() ? students.length : MOST_IN_SIGHT;
  return students.slice(0, count).map((student, index) => (
    <Entrance key={student.id} index={index}>
      <ChildCard student={student} family={students} />
    </Entrance>
  ));
});
