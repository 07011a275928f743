import type { Subscription } from '@notice-board/contract';
import { FlashList } from '@shopify/flash-list';
import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SearchBox } from '../../components/common/SearchBox';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import {
  PullToRefresh,
  type RefreshState,
} from '../../components/shared/Refresh';
import { UnavailableBoard } from '../../components/shared/UnavailableBoard';
import { COLUMN, SPACE } from '../../constants/theme';
import { useDebounced } from '../../hooks/useDebounced';
import { useTranslation } from '../../i18n';
import { ListEnd } from './ListEnd';
import { NoticeRow } from './NoticeRow';
import { UnreadTools } from './UnreadTools';
import { useNoticeList } from './useNoticeList';

interface BoardListProps {
  studentId: string;
  board: Subscription;
  refresh: RefreshState;
  segments: ReactNode;
}

// At the very top a new notice comes into view. Further down the list keeps its place.
const KEEP_PLACE = { autoscrollToTopThreshold: 40 };

export function BoardList({
  studentId,
  board,
  refresh,
  segments,
}: BoardListProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [unreadOnly, setUnreadOnly] = useState(false);
  const query = useDebounced(text).trim().normalize('NFC');
  const list = useNoticeList(board, query, unreadOnly);
  const paddingBottom = SPACE.bottom + useSafeAreaInsets().bottom;
  const { recentNoticeIds } = board;
  const renderItem = useCallback(
    ({ item }: { item: string }) => (
      <NoticeRow
        noticeId={item}
        studentId={studentId}
        isRecent={recentNoticeIds.includes(item)}
      />
    ),
    [recentNoticeIds, studentId],
  );

  return (
    <FlashList
      data={list.ids}
      renderItem={renderItem}
      keyExtractor={String}
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      onEndReached={() => list.hasMore && !list.failure && list.loadMore()}
      refreshControl={<PullToRefresh {...refresh} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner />
          {segments}
          <UnavailableBoard board={board} />
          <SearchBox
            label={t('notices.search')}
            value={text}
            onChangeText={setText}
          />
          <UnreadTools
            board={board}
            unreadOnly={unreadOnly}
            onUnreadOnly={setUnreadOnly}
          />
        </View>
      }
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom }]}>
          <ListEnd
            list={list}
            status={board.status}
            isSearching={query !== ''}
            onShowAll={unreadOnly ? () => setUnreadOnly(false) : undefined}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN,
    paddingHorizontal: SPACE.gutter,
    paddingTop: 16,
    paddingBottom: 4,
    gap: 10,
  },
  footer: { ...COLUMN, paddingHorizontal: SPACE.gutter },
});
