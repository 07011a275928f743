import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import type { Failure } from '../../services/http';
import { explain } from '../../services/explain';
import { StateMessage } from './StateMessage';

interface LoadFailureProps extends Failure {
  title?: string;
  onRetry: () => void;
}

export function LoadFailure({
  title,
  onRetry,
  ...failure
}: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const { reason } = failure;
  return (
    <StateMessage
      icon={reason ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone={reason ? 'warning' : 'danger'}
      title={title ?? t(reason ? 'common.unavailable' : 'common.loadFailed')}
      message={explain(failure)}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
