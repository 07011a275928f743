import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { ScrollPage } from '../../components/shared/ScrollPage';
import { StateMessage } from '../../components/shared/StateMessage';
import { COLUMN, SPACE } from '../../constants/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { themedStyles } from '../../hooks/usePalette';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { formatUpdatedAt } from '../../utils/formatDate';
import { useMeals } from './useMeals';
import { WeekMenu } from './WeekMenu';
import { WeekPicker } from './WeekPicker';

export function MealsScreen({
  route: { params },
}: ScreenProps<'Meals'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useMeals(params?.studentId);
  const { student, sunday, goTo, week } = state;
  // The page opens scrolled to today, so its heading stays put wherever there is room for that.
  const isPinned = !useLargeText();
  const heading = (
    <>
      <OfflineBanner />
      <WeekPicker {...state} />
    </>
  );

  return (
    <ScreenFrame title={t('meals.title')}>
      {student && (
        <View style={styles.pinned}>
          {isPinned && heading}
          <AppText variant="meta" color="secondary" centered>
            {student.school.name}
            {week &&
              ` · ${t('meals.readAt', { time: formatUpdatedAt(Date.parse(week.fetchedAt), Date.now()) })}`}
          </AppText>
        </View>
      )}
      {student ? (
        <ScrollPage key={isPinned ? student.schoolId + sunday : undefined}>
          {!isPinned && heading}
          {goTo.thisWeek && (
            <AppButton
              variant="tinted"
              label={t('meals.thisWeek')}
              onPress={goTo.thisWeek}
            />
          )}
          <WeekMenu {...state} />
        </ScrollPage>
      ) : (
        <ScrollPage>
          <StateMessage icon="fast-food-outline" title={t('meals.noStudent')} />
        </ScrollPage>
      )}
    </ScreenFrame>
  );
}

const useStyles = themedStyles(palette => ({
  pinned: {
    ...COLUMN,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 10,
    gap: 4,
    borderBottomWidth: 1,
    borderBottomColor: palette.fieldBorder,
  },
}));
