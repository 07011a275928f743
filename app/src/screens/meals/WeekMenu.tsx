import { weekFrom } from '@notice-board/contract';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Callout } from '../../components/common/Callout';
import { TitledCard } from '../../components/common/TitledCard';
import { LoadFailure } from '../../components/shared/LoadFailure';
import { LoadingRows } from '../../components/shared/LoadingRows';
import { useReveal } from '../../components/shared/ScrollPage';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { DayMenu } from './DayMenu';
import type { MealsState } from './useMeals';

export function WeekMenu({
  sunday,
  week,
  failure,
  retry,
  isWaitingInLine,
}: MealsState): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const reveal = useReveal();
  const todayView = useRef<View>(null);
  const isRevealed = useRef(false);
  function revealToday(): void {
    if (!isRevealed.current) {
      isRevealed.current = true;
      reveal?.(todayView.current);
    }
  }

  if (!week) {
    return failure ? (
      <LoadFailure {...failure} title={t('meals.failed')} onRetry={retry} />
    ) : (
      <>
        {isWaitingInLine && (
          <Callout icon="time-outline" title={t('meals.inLine')} />
        )}
        <LoadingRows height={120} />
      </>
    );
  }
  const legend = t('meals.legend')
    .split(',')
    .map((name, index) => `${index + 1}\u00a0${name}`);

  return (
    <>
      {failure && <Callout tone="warning" title={t('meals.stale')} />}
      {weekFrom(sunday).map(date => (
        <View
          key={date}
          {...(date === today && { ref: todayView, onLayout: revealToday })}
        >
          <DayMenu
            date={date}
            isToday={date === today}
            meals={week.items.filter(meal => meal.date === date)}
          />
        </View>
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
