import type { ReactElement } from 'react';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { useAppSelector } from '../../store';
import { selectIsOffline, selectLastRefresh } from '../../store/selectors';
import { formatUpdatedAt } from '../../utils/formatDate';
import { Callout } from '../common/Callout';

/** Shows only while the app is offline. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const lastRefresh = useAppSelector(selectLastRefresh);
  // Redraws at midnight, when the time gains its date.
  useToday();
  if (!isOffline) {
    return null;
  }
  const words =
    lastRefresh === null
      ? {
          title: t('common.offlineTitle'),
          message: t('common.checkConnection'),
        }
      : {
          title: t('common.lastUpdated', {
            time: formatUpdatedAt(lastRefresh, Date.now()),
          }),
          message: t('common.offlineMessage'),
        };
  return <Callout icon="cloud-offline-outline" {...words} />;
}
