import { weekFrom, type SeoulDate } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Callout } from '../../components/common/Callout';
import { TitledCard } from '../../components/common/TitledCard';
import { LoadFailure } from '../../components/shared/LoadFailure';
import { LoadingRows } from '../../components/shared/LoadingRows';
import { useMealWeek } from '../../hooks/useMealWeek';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectIsOffline } from '../../store/selectors';
import { formatUpdatedAt } from '../../utils/formatDate';
import { DayMenu } from './DayMenu';

export function WeekMenu({
  schoolId,
  sunday,
}: {
  schoolId: string;
  sunday: SeoulDate;
}): ReactElement {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { week, failure, retry } = useMealWeek(schoolId, sunday);
  if (!week) {
    return failure ? (
      <LoadFailure {...failure} title={t('meals.failed')} onRetry={retry} />
    ) : (
      <LoadingRows height={120} />
    );
  }
  const isStale = !isOffline && Date.parse(week.expiresAt) <= Date.now();
  const legend = t('meals.legend')
    .split(',')
    .map((name, index) => `${index + 1}\u00a0${name}`);

  return (
    <>
      {isStale && (
        <Callout
          tone="warning"
          title={t('common.lastUpdated', {
            time: formatUpdatedAt(Date.parse(week.fetchedAt), Date.now()),
          })}
          message={t('meals.stale')}
        />
      )}
      {weekFrom(sunday).map(date => (
        <DayMenu
          key={date}
          date={date}
          meals={week.items.filter(meal => meal.date === date)}
        />
      ))}
      <TitledCard
        icon="information-circle-outline"
        title={t('meals.legendTitle')}
      >
        <AppText variant="meta" color="neutral">
          {legend.join(' · ')}
        </AppText>
        <AppText variant="meta" color="neutral">
          {t('meals.legendCaution')}
        </AppText>
      </TitledCard>
    </>
  );
}
