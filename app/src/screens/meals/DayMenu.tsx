import type { Meal, SeoulDate } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Inline } from '../../components/common/Inline';
import { Pill } from '../../components/common/Pill';
import { Surface } from '../../components/common/Surface';
import { useTranslation } from '../../i18n';
import { formatDay } from '../../utils/formatDate';

const TONES = {
  breakfast: 'warning',
  lunch: 'success',
  dinner: 'info',
  other: 'neutral',
} as const;

function MealCell({ meal }: { meal: Meal }): ReactElement {
  const { t } = useTranslation();
  const type = meal.mealType in TONES ? meal.mealType : 'other';
  const tone = TONES[type];
  return (
    <Surface variant="row" edge={tone} style={styles.cell}>
      <Inline wrap style={styles.spread}>
        <Pill tone={tone} label={t(`meals.type.${type}`)} />
        {meal.kcal !== null && (
          <AppText variant="meta" color="secondary">
            {t('meals.kcal', { kcal: meal.kcal })}
          </AppText>
        )}
      </Inline>
      <Inline wrap style={styles.dishes}>
        {meal.dishes.map((dish, index) => {
          const numbers = meal.dishAllergens[index] ?? [];
          return (
            <AppText
              key={index}
              variant="reading"
              accessibilityLabel={
                numbers.length > 0 && Platform.OS !== 'web'
                  ? t('meals.dishWithAllergens', {
                      dish,
                      numbers: numbers.join(', '),
                    })
                  : undefined
              }
            >
              {dish}
              {numbers.length > 0 && (
                <AppText variant="badge" color="warning">
                  {`\u00a0${numbers.join('·')}`}
                </AppText>
              )}
            </AppText>
          );
        })}
      </Inline>
    </Surface>
  );
}

export function DayMenu({
  date,
  isToday,
  meals,
}: {
  date: SeoulDate;
  isToday: boolean;
  meals: Meal[];
}): ReactElement {
  const { t } = useTranslation();
  const day = formatDay(date, 'short');
  return (
    <View role="group" aria-label={day} style={styles.cell}>
      <Inline wrap>
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          color={isToday ? 'accent' : 'text'}
        >
          {day}
        </AppText>
        {isToday && <Pill solid label={t('common.today')} />}
        {meals.length === 0 && (
          <AppText color="secondary">{t('meals.none')}</AppText>
        )}
      </Inline>
      {meals.map((meal, index) => (
        <MealCell key={index} meal={meal} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { gap: 8 },
  spread: { justifyContent: 'space-between' },
  dishes: { columnGap: 16, rowGap: 2 },
});
