import type { SeoulDate } from '@notice-board/contract';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { NoticeFeed } from '../../hooks/feed/useNoticeFeed';
import { usePalette } from '../../hooks/usePalette';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { formatNearDay } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Glyph, type GlyphName } from '../common/Glyph';
import { Inline } from '../common/Inline';

/** Without an icon, the search is still at work. */
function describeReach(
  { pages: { coverage, failure }, boards }: NoticeFeed,
  today: SeoulDate,
): { words: string; icon?: GlyphName } {
  if (coverage === 'stored') {
    return {
      words: i18n.t('notices.searchedStored'),
      icon: 'phone-portrait-outline',
    };
  }
  if (!coverage) {
    return { words: i18n.t('notices.searching') };
  }
  const { searchedSince, complete } = coverage;
  const date = formatNearDay(searchedSince, today);
  if (failure || boards.some(({ status }) => status === 'unavailable')) {
    return {
      words: i18n.t(
        complete ? 'notices.searchedReadable' : 'notices.searchedPart',
        { date },
      ),
      icon: 'alert-circle-outline',
    };
  }
  if (complete) {
    return {
      words: i18n.t('notices.searchedSince', { date }),
      icon: 'checkmark-circle-outline',
    };
  }
  const isBegun = searchedSince <= today;
  return {
    words: i18n.t(isBegun ? 'notices.searchingOlder' : 'notices.searching', {
      date,
    }),
  };
}

/** Says what a search has covered, so that few hits are never taken for all. */
export function SearchReach({ feed }: { feed: NoticeFeed }): ReactElement {
  const palette = usePalette();
  const { words, icon } = describeReach(feed, useToday());
  return (
    <Inline role="status" gap={6}>
      {icon ? (
        <Glyph name={icon} size={16} />
      ) : (
        <ActivityIndicator aria-hidden color={palette.accent} />
      )}
      <AppText variant="meta" color="secondary">
        {words}
      </AppText>
    </Inline>
  );
}
