import {
  lunchOn,
  weekStart,
  type SeoulDate,
  type Student,
} from '@notice-board/contract';
import { useNavigation } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { Press } from '../../components/animations/Press';
import { AppText } from '../../components/common/AppText';
import { Glyph } from '../../components/common/Glyph';
import { Inline } from '../../components/common/Inline';
import { SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { useMealWeek } from '../../hooks/useMealWeek';
import { themedStyles } from '../../hooks/usePalette';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { mealKey, type Cache } from '../../store/cache';

interface LunchLineProps {
  student: Student;
  family: Student[];
}

/** For each child: null when the school posted no lunch, and undefined while that is not known. */
const dishesOf = weakMapMemoize(
  (meals: Cache['meals'], family: Student[], today: SeoulDate) =>
    family.map(({ lunch, schoolId }) => {
      const week = meals[mealKey(schoolId, weekStart(today))];
      const meal =
        lunch?.date === today ? lunch.meal : week && lunchOn(today, week.items);
      return meal && meal.dishes.join(', ');
    }),
);

export function LunchLine({ student, family }: LunchLineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const largeText = useLargeText();
  const { failure } = useMealWeek(student.schoolId, weekStart(today));
  const lunches = useAppSelector(state =>
    dishesOf(state.cache.meals, family, today),
  );
  const dishes = lunches[family.indexOf(student)];
  // By its dishes, since an attached kindergarten eats from its school's kitchen.
  const firstToEatIt = family[lunches.indexOf(dishes)];
  const menu =
    dishes && firstToEatIt !== student
      ? t('home.sameLunch', { name: firstToEatIt?.label })
      : (dishes ?? t('meals.none'));
  const summary =
    dishes === undefined
      ? t(failure ? 'meals.failed' : 'common.loading')
      : menu;

  return (
    <Press
      aria-label={t('home.lunchOf', { name: student.label, summary })}
      onPress={() => navigation.navigate('Meals', { studentId: student.id })}
      style={[styles.line, !largeText && styles.sideBySide]}
    >
      <Inline gap={4}>
        <Glyph name="fast-food" size={15} color="success" />
        <AppText variant="badge" color="success">
          {t('home.lunch')}
        </AppText>
      </Inline>
      <AppText variant="meta" color="neutral" numberOfLines={largeText ? 3 : 2}>
        {summary}
      </AppText>
    </Press>
  );
}

const useStyles = themedStyles(palette => ({
  line: {
    minHeight: SPACE.target,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 6,
    paddingBottom: 9,
  },
}));
