import type { ReactElement } from 'react';
import { NotebookPicture } from '../../assets/NotebookPicture';
import { Entrance } from '../../components/animations/Entrance';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { DiscButton } from '../../components/common/DiscButton';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { PermissionBanner } from '../../components/shared/PermissionBanner';
import { RefreshButton } from '../../components/shared/Refresh';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { ScrollPage } from '../../components/shared/ScrollPage';
import { StateMessage } from '../../components/shared/StateMessage';
import { useRefresh } from '../../hooks/useRefresh';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectIsOffline, selectStudents } from '../../store/selectors';
import type { ScreenProps } from '../../types/navigation';
import { ChildCard } from './ChildCard';
import { TodayHero } from './TodayHero';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const students = useAppSelector(selectStudents);
  const isOffline = useAppSelector(selectIsOffline);
  const refresh = useRefresh();
  const hasStudents = students.length > 0;
  const add = {
    label: t('home.addStudent'),
    icon: 'add',
    disabled: isOffline,
    onPress: () => navigation.navigate('StudentForm'),
  } as const;

  return (
    <ScreenFrame
      variant="root"
      title={t('common.appName')}
      actions={
        <>
          <RefreshButton {...refresh} />
          <DiscButton
            icon="restaurant-outline"
            label={t('meals.title')}
            onPress={() => navigation.navigate('Meals')}
          />
          <DiscButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <ScrollPage
        refresh={refresh}
        hero={hasStudents && <TodayHero students={students} />}
      >
        <OfflineBanner />
        <PermissionBanner />
        {students.map((student, index) => (
          <Entrance key={student.id} index={index}>
            <ChildCard student={student} place={index} />
          </Entrance>
        ))}
        {hasStudents ? (
          <AppButton variant="tinted" {...add} />
        ) : (
          <StateMessage
            picture={<NotebookPicture size={200} />}
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
            action={add}
          />
        )}
        {isOffline && (
          <AppText variant="meta" color="secondary" centered>
            {t('home.addNeedsConnection')}
          </AppText>
        )}
      </ScrollPage>
    </ScreenFrame>
  );
}
