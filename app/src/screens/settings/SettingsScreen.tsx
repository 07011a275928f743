import type { ReactElement } from 'react';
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

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('settings.title')}>
      <ScrollPage>
        <OfflineBanner />
        <PermissionBanner />
        <BoardCounts />
        <PushSwitches />
        <QuietHoursCard />
        <DeliveryCard />
        <StoredDataCard />
      </ScrollPage>
    </ScreenFrame>
  );
}
