import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FeedFilter, NoticeFeed } from '../../hooks/feed/useNoticeFeed';
import { useLargeText } from '../../hooks/useLargeText';
import { useTranslation } from '../../i18n';
import { AppText } from '../common/AppText';
import { Inline } from '../common/Inline';
import { SearchBox } from '../common/SearchBox';
import { TextAction } from '../common/TextAction';
import { ToggleChip } from '../common/ToggleChip';

interface FeedToolsProps {
  feed: NoticeFeed;
  startsTyping?: boolean;
}

/** The search and the filters share one line, so that the first notice starts high. */
export function FeedTools({
  feed,
  startsTyping,
}: FeedToolsProps): ReactElement {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const { filter, pinnedCount, unreadCount } = feed;
  const toggle = (name: FeedFilter): void =>
    feed.setFilter(filter === name ? undefined : name);
  return (
    <>
      <Inline wrap gap={6} style={styles.line}>
        <View style={[styles.search, largeText && styles.wideSearch]}>
          <SearchBox
            label={t('notices.search')}
            placeholder={t('notices.searchPlaceholder')}
            autoFocus={startsTyping}
            value={feed.text}
            onChangeText={feed.setText}
          />
        </View>
        <Inline wrap gap={6} style={styles.filters}>
          {pinnedCount > 0 && feed.text === '' && (
            <ToggleChip
              icon="pin"
              label={t('notices.pinnedCount', { count: pinnedCount })}
              checked={filter === 'pinned'}
              onPress={() => toggle('pinned')}
            />
          )}
          <ToggleChip
            label={t('notices.unread')}
            aria-label={t('notices.unreadOnly')}
            checked={filter === 'unread'}
            onPress={() => toggle('unread')}
          />
        </Inline>
      </Inline>
      {filter === 'unread' && unreadCount > 0 && feed.text === '' && (
        <Inline wrap style={styles.unread}>
          <AppText variant="meta" color="secondary">
            {t('notices.unreadTotal', { count: unreadCount })}
          </AppText>
          <TextAction
            icon="checkmark-done"
            label={t('notices.markAllRead')}
            onPress={feed.markAllRead}
          />
        </Inline>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'stretch' },
  filters: { maxWidth: '100%', alignItems: 'stretch', alignContent: 'stretch' },
  search: { flexGrow: 1, flexBasis: 120 },
  wideSearch: { flexBasis: 190 },
  unread: {
    justifyContent: 'space-between',
    rowGap: 0,
    marginVertical: -8,
    paddingHorizontal: 2,
  },
});
