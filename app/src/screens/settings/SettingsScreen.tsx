import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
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

// Hancom's licence for the HWP format asks for these exact words, in any language.
const HWP_CREDIT =
  '본 제품은 한컴의 HWP 문서 파일(.hwp) 공개 문서를 참고하여 개발하였습니다.';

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
        <AppText
          variant="meta"
          color="secondary"
          centered
          accessibilityLanguage="ko"
        >
          {HWP_CREDIT}
        </AppText>
      </ScrollPage>
    </ScreenFrame>
  );
}
