import type { ReactElement } from 'react';
import type { NoticeFeed } from '../../hooks/feed/useNoticeFeed';
import { useTranslation } from '../../i18n';
import { LoadFailure } from '../shared/LoadFailure';
import { LoadingRows } from '../shared/LoadingRows';
import { StateMessage } from '../shared/StateMessage';

const ROW_HEIGHT = 104;

/** What stands below the rows, or in their place. */
export function FeedEnd({ feed }: { feed: NoticeFeed }): ReactElement | null {
  const { t } = useTranslation();
  const { ids, isAwaited, hasMore, failure, loadMore, coverage } = feed.pages;
  const hasRows = Boolean(ids?.length);
  if (failure) {
    return (
      <LoadFailure
        {...failure}
        title={hasRows ? t('notices.olderFailed') : undefined}
        onRetry={loadMore}
      />
    );
  }
  const isFirstRead = feed.boards.some(({ status }) => status === 'pending');
  if (!ids || isAwaited || hasMore || (isFirstRead && !hasRows)) {
    const isResting = hasRows && !isAwaited && !feed.pages.isLoadingMore;
    return <LoadingRows height={ROW_HEIGHT} isResting={isResting} />;
  }
  if (hasRows) {
    return null;
  }
  const showAll = feed.filter && {
    label: t('notices.showAll'),
    variant: 'tinted' as const,
    onPress: () => feed.setFilter(undefined),
  };
  if (typeof coverage === 'object' && !coverage.complete) {
    return (
      <StateMessage
        icon="hourglass-outline"
        tone="neutral"
        title={t('notices.noMatchYet')}
        message={t('notices.noMatchYetTip')}
      />
    );
  }
  if (feed.query) {
    return (
      <StateMessage
        icon="search"
        tone="neutral"
        title={t(showAll ? 'notices.noUnreadMatch' : 'notices.noMatch')}
        message={t('notices.noMatchTip')}
        action={showAll}
      />
    );
  }
  if (showAll) {
    return (
      <StateMessage
        icon="checkmark-done"
        tone={feed.isCertain ? 'success' : 'neutral'}
        title={t(feed.isCertain ? 'notices.allRead' : 'notices.storedAllRead')}
        action={showAll}
      />
    );
  }
  return feed.isCertain ? (
    <StateMessage
      icon="document-text-outline"
      title={t('home.noNotices')}
      message={t('notices.emptyMessage')}
    />
  ) : null;
}
