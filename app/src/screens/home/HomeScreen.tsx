import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { NotebookPicture } from '../../assets/NotebookPicture';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { DiscButton } from '../../components/common/DiscButton';
import { FamilyBanners } from '../../components/shared/FamilyBanners';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { PermissionBanner } from '../../components/shared/PermissionBanner';
import { RefreshButton } from '../../components/shared/Refresh';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { ScrollPage } from '../../components/shared/ScrollPage';
import { StateMessage } from '../../components/shared/StateMessage';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { BoardsOffer } from './BoardsOffer';
import { ChildCards } from './ChildCards';
import { KeptCard } from './KeptCard';
import { TodayHero } from './TodayHero';
import { useHome } from './useHome';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const home = useHome();
  const { students, isOffline, refresh } = home;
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
          {hasStudents && (
            <DiscButton
              icon="search"
              label={t('home.search')}
              onPress={() =>
                navigation.navigate('Timeline', { start: 'search' })
              }
            />
          )}
          <DiscButton
            icon="fast-food-outline"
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
        dense
        refresh={refresh}
        hero={
          hasStudents && (
            <TodayHero count={home.unreadCount} isCertain={home.isCertain} />
          )
        }
      >
        <OfflineBanner />
        <FamilyBanners />
        <KeptCard kept={home.kept} onTick={home.tickOff} />
        <PermissionBanner />
        <ChildCards students={students} />
        {!isOffline && (
          <BoardsOffer
            students={home.unoffered}
            onDismiss={home.dismissOffer}
          />
        )}
        {hasStudents || home.isFamilyUnknown ? (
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
        {Platform.OS === 'web' && (
          <AppText variant="meta" color="secondary" centered>
            {t('home.webAlerts')}
          </AppText>
        )}
      </ScrollPage>
    </ScreenFrame>
  );
}
