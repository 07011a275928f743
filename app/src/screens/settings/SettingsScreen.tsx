import type { ReactElement } from 'react';
import { FamilyBanners } from '../../components/shared/FamilyBanners';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { PermissionBanner } from '../../components/shared/PermissionBanner';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { ScrollPage } from '../../components/shared/ScrollPage';
import { useTranslation } from '../../i18n';
import { BoardCounts } from './BoardCounts';
import { DeliveryCard } from './DeliveryCard';
import { PushSwitches } from './PushSwitches';
import { QuietHoursCard } from './QuietHoursCard';
import { StoredDataCard } from './StoredDataCard';
import { useSettings } from './useSettings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useSettings();
  return (
    <ScreenFrame title={t('settings.title')}>
      <ScrollPage>
        <OfflineBanner />
        <FamilyBanners />
        <PermissionBanner />
        <BoardCounts {...state} />
        <PushSwitches {...state} />
        <QuietHoursCard {...state} />
        <DeliveryCard />
        <StoredDataCard {...state} />
      </ScrollPage>
    </ScreenFrame>
  );
}
