import { lunchOn, weekStart, type Student } from '@notice-board/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Press } from '../../components/animations/Press';
import { AppText } from '../../components/common/AppText';
import { Glyph } from '../../components/common/Glyph';
import { Inline, Rest } from '../../components/common/Inline';
import { SPACE } from '../../constants/theme';
import { useMealWeek } from '../../hooks/useMealWeek';
import { themedStyles } from '../../hooks/usePalette';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';

export function LunchLine({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const known = student.lunch?.date === today ? student.lunch : undefined;
  const { week, failure } = useMealWeek(
    student.schoolId,
    weekStart(today),
    !known,
  );
  const lunch = known ?? (week && { meal: lunchOn(today, week.items) });
  const summary = lunch
    ? (lunch.meal?.dishes.join(', ') ?? t('meals.none'))
    : t(failure ? 'meals.failed' : 'common.loading');

  return (
    <Press
      aria-label={t('home.lunchOf', { name: student.label, summary })}
      onPress={() => navigation.navigate('Meals', { studentId: student.id })}
    >
      <Inline gap={10} style={styles.line}>
        <Glyph name="restaurant" size={18} color="success" />
        <Rest>
          <AppText variant="badge" color="success">
            {t('home.lunch')}
          </AppText>
          <AppText variant="meta" color="neutral" numberOfLines={2}>
            {summary}
          </AppText>
        </Rest>
      </Inline>
    </Press>
  );
}

const useStyles = themedStyles(palette => ({
  line: {
    paddingVertical: SPACE.gap,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
