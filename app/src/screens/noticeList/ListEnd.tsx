import type { Subscription } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { LoadFailure } from '../../components/shared/LoadFailure';
import { LoadingRows } from '../../components/shared/LoadingRows';
import { StateMessage } from '../../components/shared/StateMessage';
import { useTranslation } from '../../i18n';
import type { NoticeListState } from './useNoticeList';

interface ListEndProps {
  list: NoticeListState;
  status: Subscription['status'];
  isSearching: boolean;
  /** Given while the unread filter is on. */
  onShowAll: (() => void) | undefined;
}

const ROW_HEIGHT = 76;

/** What stands below the rows, or in their place. */
export function ListEnd({
  list: { ids, hasMore, failure, loadMore },
  status,
  isSearching,
  onShowAll,
}: ListEndProps): ReactElement | null {
  const { t } = useTranslation();
  if (failure) {
    return (
      <LoadFailure
        {...failure}
        title={ids && t('notices.olderFailed')}
        onRetry={loadMore}
      />
    );
  }
  if (!ids || hasMore || (status === 'pending' && ids.length === 0)) {
    return <LoadingRows height={ROW_HEIGHT} />;
  }
  if (ids.length > 0) {
    return null;
  }
  if (isSearching) {
    return (
      <StateMessage
        icon="search"
        tone="neutral"
        title={t('notices.noMatch')}
        message={t('notices.noMatchTip')}
      />
    );
  }
  if (onShowAll) {
    return (
      <StateMessage
        icon="checkmark-done"
        tone="success"
        title={t('notices.allRead')}
        action={{
          label: t('notices.showAll'),
          variant: 'tinted',
          onPress: onShowAll,
        }}
      />
    );
  }
  return status === 'ok' ? (
    <StateMessage
      icon="document-text-outline"
      title={t('home.noNotices')}
      message={t('notices.emptyMessage')}
    />
  ) : null;
}
