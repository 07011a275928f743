import { addDays } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { DiscButton } from '../../components/common/DiscButton';
import { Inline, Rest } from '../../components/common/Inline';
import { Segments } from '../../components/common/Segments';
import { useTranslation } from '../../i18n';
import { formatDay, formatUpdatedAt } from '../../utils/formatDate';
import type { MealsState } from './useMeals';

export function WeekPicker({
  students,
  student,
  chooseStudent,
  sunday,
  goTo,
  week,
}: MealsState): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {students.length > 1 && (
        <Segments
          options={students.map(({ id, label }) => ({ value: id, label }))}
          selected={student?.id ?? ''}
          onSelect={chooseStudent}
        />
      )}
      <Inline>
        <DiscButton
          icon="chevron-back"
          label={t('meals.previousWeek')}
          disabled={!goTo.previous}
          onPress={goTo.previous}
        />
        <Rest aria-live="polite">
          <AppText variant="card" centered>
            {formatDay(sunday, 'monthDay')} –{' '}
            {formatDay(addDays(sunday, 6), 'monthDay')}
          </AppText>
          <AppText variant="meta" color="secondary" centered>
            {student?.school.name}
            {week &&
              ` · ${t('meals.readAt', { time: formatUpdatedAt(Date.parse(week.fetchedAt), Date.now()) })}`}
          </AppText>
        </Rest>
        <DiscButton
          icon="chevron-forward"
          label={t('meals.nextWeek')}
          disabled={!goTo.next}
          onPress={goTo.next}
        />
      </Inline>
    </>
  );
}
