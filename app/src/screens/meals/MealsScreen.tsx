import { addDays, weekStart } from '@notice-board/contract';
import { useState, type ReactElement } from 'react';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Chips } from '../../components/common/Chips';
import { DiscButton } from '../../components/common/DiscButton';
import { Inline, Rest } from '../../components/common/Inline';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { ScrollPage } from '../../components/shared/ScrollPage';
import { StateMessage } from '../../components/shared/StateMessage';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectStudents } from '../../store/selectors';
import type { ScreenProps } from '../../types/navigation';
import { formatDay } from '../../utils/formatDate';
import { WeekMenu } from './WeekMenu';

export function MealsScreen({
  route: { params },
}: ScreenProps<'Meals'>): ReactElement {
  const { t } = useTranslation();
  const students = useAppSelector(selectStudents);
  const today = useToday();
  const [studentId, setStudentId] = useState(params?.studentId);
  const [weeksAhead, setWeeksAhead] = useState(0);
  const student = students.find(({ id }) => id === studentId) ?? students[0];
  const sunday = addDays(weekStart(today), 7 * weeksAhead);

  return (
    <ScreenFrame title={t('meals.title')}>
      <ScrollPage>
        <OfflineBanner />
        {students.length > 1 && (
          <Chips
            label={t('meals.student')}
            options={students.map(({ id, label }) => ({ value: id, label }))}
            selected={student?.id}
            onSelect={setStudentId}
          />
        )}
        {student ? (
          <>
            <Inline>
              <DiscButton
                icon="chevron-back"
                label={t('meals.previousWeek')}
                onPress={() => setWeeksAhead(weeksAhead - 1)}
              />
              <Rest aria-live="polite">
                <AppText variant="card" centered>
                  {formatDay(sunday, 'monthDay')} –{' '}
                  {formatDay(addDays(sunday, 6), 'monthDay')}
                </AppText>
                <AppText variant="meta" color="secondary" centered>
                  {student.school.name}
                </AppText>
              </Rest>
              <DiscButton
                icon="chevron-forward"
                label={t('meals.nextWeek')}
                onPress={() => setWeeksAhead(weeksAhead + 1)}
              />
            </Inline>
            {weeksAhead !== 0 && (
              <AppButton
                variant="tinted"
                label={t('meals.thisWeek')}
                onPress={() => setWeeksAhead(0)}
              />
            )}
            <WeekMenu
              key={student.schoolId + sunday}
              schoolId={student.schoolId}
              sunday={sunday}
            />
          </>
        ) : (
          <StateMessage
            icon="restaurant-outline"
            title={t('meals.noStudent')}
          />
        )}
      </ScrollPage>
    </ScreenFrame>
  );
}
