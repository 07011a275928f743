import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/theme';
import type { NoticeFeed } from '../../hooks/feed/useNoticeFeed';
import { Entrance } from '../animations/Entrance';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PullToRefresh } from '../shared/Refresh';
import { UnavailableBoards } from '../shared/UnavailableBoards';
import { FeedEnd } from './FeedEnd';
import { FeedTools } from './FeedTools';
import { NoticeRow, type RowNames } from './NoticeRow';
import { SearchReach } from './SearchReach';
import { UnreadSegments, type UnreadSegmentsProps } from './UnreadSegments';

interface FeedListProps extends RowNames {
  feed: NoticeFeed;
  segments: UnreadSegmentsProps;
  startsTyping?: boolean;
  /** Stands at the very end. */
  ending?: ReactNode;
}

// At the very top a new notice comes into view. Further down the list keeps its place.
const KEEP_PLACE = { autoscrollToTopThreshold: 40 };

export function FeedList({
  feed,
  names,
  segments,
  startsTyping,
  ending,
}: FeedListProps): ReactElement {
  const paddingBottom = SPACE.bottom + useSafeAreaInsets().bottom;
  const { pages, followers, query } = feed;
  const { matchedLineOf } = pages;
  const renderItem = useCallback(
    ({ item, index }: { item: string; index: number }) => (
      <Entrance index={index}>
        <NoticeRow
          noticeId={item}
          followers={followers}
          names={names}
          query={query}
          matchedLine={matchedLineOf?.(item)}
        />
      </Entrance>
    ),
    [followers, matchedLineOf, names, query],
  );
  // In a list of several boards it stands last, so that one failure does not push the others' news down.
  const unavailable = (
    <UnavailableBoards
      followers={Object.values(followers).flat()}
      namesChild={names === 'childAndBoard'}
    />
  );

  return (
    <FlashList
      data={pages.ids}
      renderItem={renderItem}
      keyExtractor={String}
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      onEndReached={() => pages.hasMore && !pages.failure && pages.loadMore()}
      refreshControl={<PullToRefresh {...feed.refresh} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner />
          <UnreadSegments {...segments} isSearching={query !== ''} />
          <FeedTools feed={feed} startsTyping={startsTyping} />
          {query !== '' && <SearchReach feed={feed} />}
          {!names && unavailable}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom }]}>
          <FeedEnd feed={feed} />
          {names && unavailable}
          {ending}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.gap,
    paddingBottom: 10,
    gap: 8,
  },
  footer: { ...COLUMN, paddingHorizontal: SPACE.gutter, gap: SPACE.gap },
});
