import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { formatUpdatedAt } from '../../utils/formatDate';
import { Callout } from '../common/Callout';

interface OfflineBannerProps {
  /** Null when nothing has ever been fetched. */
  lastUpdated: number | null;
}

export function OfflineBanner({
  lastUpdated,
}: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  // Redraws at midnight, when the time gains its date.
  useToday();
  const words =
    lastUpdated === null
      ? {
          title: t('common.offlineTitle'),
          message: t('common.checkConnection'),
        }
      : {
          title: t('common.lastUpdated', {
            time: formatUpdatedAt(lastUpdated, Date.now()),
          }),
          message: t('common.offlineMessage'),
        };
  return <Callout icon="cloud-offline-outline" {...words} />;
}
