import {
  addDays,
  isMealWeekInReach,
  weekStart,
  type SeoulDate,
  type Student,
} from '@notice-board/contract';
import { useState } from 'react';
import { useMealWeek, type MealWeek } from '../../hooks/useMealWeek';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store';
import { selectIsWaitingInLine, selectStudents } from '../../store/selectors';

export interface MealsState extends MealWeek {
  students: Student[];
  student: Student | undefined;
  chooseStudent: (id: string) => void;
  sunday: SeoulDate;
  /** Each is missing where it leads nowhere. */
  goTo: Partial<Record<'previous' | 'next' | 'thisWeek', () => void>>;
  isWaitingInLine: boolean;
}

export function useMeals(firstStudentId: string | undefined): MealsState {
  const students = useAppSelector(selectStudents);
  const today = useToday();
  const [studentId, chooseStudent] = useState(firstStudentId);
  const [weeksAhead, setWeeksAhead] = useState(0);
  const student = students.find(({ id }) => id === studentId) ?? students[0];
  const sundayOf = (weeks: number): SeoulDate =>
    addDays(weekStart(today), 7 * weeks);
  const wayTo = (weeks: number): (() => void) | undefined =>
    weeks !== weeksAhead && isMealWeekInReach(sundayOf(weeks), Date.now())
      ? () => setWeeksAhead(weeks)
      : undefined;
  const sunday = sundayOf(weeksAhead);

  return {
    ...useMealWeek(student?.schoolId, sunday),
    students,
    student,
    chooseStudent,
    sunday,
    goTo: {
      previous: wayTo(weeksAhead - 1),
      next: wayTo(weeksAhead + 1),
      thisWeek: wayTo(0),
    },
    isWaitingInLine: useAppSelector(state =>
      selectIsWaitingInLine(state, 'meals'),
    ),
  };
}
