import {
  followsClass,
  schoolYearAt,
  seoulMidnight,
  type Student,
} from '@notice-board/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import dayjs from 'dayjs';
import { useEffect } from 'react';
import { OFFERS } from '../../constants/offers';
import { useToday } from '../../hooks/useToday';
import { failureOf } from '../../services/http';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectIsDismissed, selectLastRefresh } from '../../store/selectors';
import { settings } from '../../store/settings';
import { backend } from '../../sync/backend';
import {
  areLastYears,
  ELEMENTARY_GRADES,
  expectedGrade,
  yearsBehind,
  type Grade,
} from '../../utils/schoolYear';

interface NewYear {
  step:
    | 'notOpen'
    | 'open'
    | 'newGrade'
    | 'graduated'
    | 'mayStartSchool'
    | undefined;
  grade: Grade | null;
  /** Given when the child follows no class, and so loses nothing by staying as they are. */
  dismiss: (() => void) | undefined;
}

const OPENING_MONTHS = ['03', '04'];

export function useNewYear(student: Student): NewYear {
  const dispatch = useAppDispatch();
  const today = useToday();
  const grade = expectedGrade(student, today);
  const isNewYear = yearsBehind(student, today) > 0;
  const isBehind = isNewYear && student.classId !== null;
  const hasGraduated =
    student.schoolType === 'elementary' &&
    (grade?.number ?? 0) > ELEMENTARY_GRADES;

  const schoolYear = schoolYearAt(seoulMidnight(today));
  const offer = OFFERS.newYear(student.id, schoolYear);
  const asksClassless =
    !useAppSelector(state => selectIsDismissed(state, offer)) &&
    followsClass(student.schoolType) &&
    student.classId === null;
  // A child who was added before the school opened its new pages has no class yet.
  const awaitsFirstClass =
    asksClassless && OPENING_MONTHS.includes(dayjs(today).format('MM'));
  // Nothing tells a kindergarten child's age, so each new year may be the one for school.
  const mayStartSchool =
    asksClassless &&
    student.schoolType === 'kindergarten' &&
    student.subscriptions.some(
      ({ followedAt }) => schoolYearAt(Date.parse(followedAt)) < schoolYear,
    );

  const watchesClasses = (isBehind || awaitsFirstClass) && !hasGraduated;
  const { currentData, error, refetch } = backend.useClassesQuery(
    watchesClasses ? student.schoolId : skipToken,
  );
  const isOpen = currentData && !areLastYears(currentData.items, today);
  const lastRefresh = useAppSelector(selectLastRefresh);
  const looksAgain = watchesClasses && (isBehind ? !isOpen : isOpen === false);
  useEffect(() => {
    if (looksAgain) {
      refetch();
    }
  }, [lastRefresh, looksAgain, refetch]);

  const listed = currentData && (isOpen ? 'open' : 'notOpen');
  // With the classes unreadable, the form can still say why and offer the school's boards.
  const unlisted = isBehind && failureOf(error)?.reason ? 'open' : undefined;
  const movingUp = mayStartSchool ? 'mayStartSchool' : undefined;
  const step =
    isNewYear && grade && !isBehind ? 'newGrade' : (listed ?? unlisted);
  return {
    step: hasGraduated ? 'graduated' : (step ?? movingUp),
    grade,
    dismiss: isNewYear
      ? undefined
      : () => dispatch(settings.actions.offerDismissed(offer)),
  };
}
