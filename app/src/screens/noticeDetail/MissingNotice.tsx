import type { ReactElement } from 'react';
import { LoadFailure } from '../../components/shared/LoadFailure';
import { LoadingRows } from '../../components/shared/LoadingRows';
import { StateMessage } from '../../components/shared/StateMessage';
import { useTranslation } from '../../i18n';
import type { Rereading } from './useRereading';

export function MissingNotice({
  isUnfollowed,
  failure,
  retry,
}: Pick<Rereading, 'failure' | 'retry'> & {
  isUnfollowed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  if (isUnfollowed || failure?.code === 'not_found') {
    return (
      <StateMessage
        icon="document-outline"
        tone="neutral"
        title={t('detail.gone')}
        message={t('detail.goneTip')}
      />
    );
  }
  return failure ? (
    <LoadFailure {...failure} onRetry={retry} />
  ) : (
    <LoadingRows height={72} />
  );
}
