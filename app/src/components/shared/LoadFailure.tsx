import type { UnavailableReason } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { StateMessage } from './StateMessage';

interface LoadFailureProps {
  title?: string;
  /** Given when the school's site is at fault, not the connection. */
  reason?: UnavailableReason | null;
  /** The server's own words, when it refused for another cause. */
  message?: string;
  onRetry: () => void;
}

export function LoadFailure({
  title,
  reason,
  message,
  onRetry,
}: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon={reason ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone={reason ? 'warning' : 'danger'}
      title={title ?? t(reason ? 'common.unavailable' : 'common.loadFailed')}
      message={
        reason
          ? t(`common.reason.${reason}`)
          : (message ?? t('common.checkConnection'))
      }
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
