import { addDays, type SeoulDate } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { DiscButton } from '../../components/common/DiscButton';
import { Inline, Rest } from '../../components/common/Inline';
import { Segments } from '../../components/common/Segments';
import { useTranslation } from '../../i18n';
import { formatDay } from '../../utils/formatDate';
import type { MealsState } from './useMeals';

const unbrokenDay = (date: SeoulDate): string =>
  formatDay(date, 'monthDay').replace(' ', '\u00a0');

export function WeekPicker({
  students,
  student,
  chooseStudent,
  sunday,
  goTo,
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
            {unbrokenDay(sunday)} – {unbrokenDay(addDays(sunday, 6))}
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
