import type { Notice, Subscription } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { Callout } from '../../components/common/Callout';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectIsOffline } from '../../store/selectors';

interface StalenessProps {
  notice: Notice;
  board: Subscription | undefined;
  hasCheckFailed: boolean;
}

/** Says so when what is shown may not be what the school says now. */
export function Staleness({
  notice,
  board,
  hasCheckFailed,
}: StalenessProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const isOutdated =
    (isOffline || hasCheckFailed) &&
    board?.recentNotices.some(
      ({ id, version }) => id === notice.id && version > notice.version,
    );
  const isUnchecked =
    !isOffline &&
    !isOutdated &&
    (hasCheckFailed || board?.status === 'unavailable');
  return (
    <>
      <OfflineBanner />
      {isOutdated && (
        <Callout
          tone="warning"
          icon="create-outline"
          title={t('detail.outdated')}
          message={t('detail.outdatedTip')}
        />
      )}
      {isUnchecked && (
        <Callout
          icon="cloud-offline-outline"
          title={t('detail.unchecked')}
          message={t('detail.uncheckedTip')}
        />
      )}
    </>
  );
}
