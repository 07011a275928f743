import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { NoticePages } from '../../hooks/feed/types';
import { usePalette } from '../../hooks/usePalette';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { formatNearDay } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { Glyph } from '../common/Glyph';
import { Inline } from '../common/Inline';

/** Says what a search has covered, so that few hits are never taken for all. */
export function SearchReach({
  pages: { coverage, failure },
}: {
  pages: NoticePages;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const today = useToday();
  const reach = coverage === 'stored' ? undefined : coverage;
  const isWorking = coverage !== 'stored' && !reach?.complete && !failure;
  const words = reach
    ? t(isWorking ? 'notices.searchingOlder' : 'notices.searchedSince', {
        date: formatNearDay(reach.searchedSince, today),
      })
    : t(isWorking ? 'notices.searching' : 'notices.searchedStored');
  return (
    <Inline role="status" gap={6}>
      {isWorking ? (
        <ActivityIndicator aria-hidden color={palette.accent} />
      ) : (
        <Glyph
          name={reach ? 'checkmark-circle-outline' : 'phone-portrait-outline'}
          size={16}
        />
      )}
      <AppText variant="meta" color="secondary">
        {words}
      </AppText>
    </Inline>
  );
}
