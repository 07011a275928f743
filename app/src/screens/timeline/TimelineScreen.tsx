import type { ReactElement } from 'react';
import { FeedList } from '../../components/notices/FeedList';
import { RefreshButton } from '../../components/shared/Refresh';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { useTimeline } from './useTimeline';

export function TimelineScreen({
  route: { params },
}: ScreenProps<'Timeline'>): ReactElement {
  const { t } = useTranslation();
  const { feed, segments, hasSiblings } = useTimeline(params);
  return (
    <ScreenFrame
      title={t('notices.timeline')}
      actions={<RefreshButton {...feed.refresh} />}
    >
      <FeedList
        feed={feed}
        segments={segments}
        names={hasSiblings ? 'childAndBoard' : 'board'}
        startsTyping={params?.start === 'search'}
      />
    </ScreenFrame>
  );
}
