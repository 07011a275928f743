import type { ReactElement } from 'react';
import { AppButton } from '../../components/common/AppButton';
import { DiscButton } from '../../components/common/DiscButton';
import { Sheet } from '../../components/modals/Sheet';
import { FeedList } from '../../components/notices/FeedList';
import { RefreshButton } from '../../components/shared/Refresh';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { StateMessage } from '../../components/shared/StateMessage';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/navigation';
import { MutedWords } from './MutedWords';
import { useNoticeList } from './useNoticeList';

export function NoticeListScreen({
  route: { params },
  navigation,
}: ScreenProps<'NoticeList'>): ReactElement {
  const { t } = useTranslation();
  const { student, board, feed, segments, hasSiblings, muting } = useNoticeList(
    params.studentId,
  );
  if (!student) {
    return (
      <ScreenFrame title={t('common.appName')}>
        <StateMessage icon="person-outline" title={t('notices.studentGone')} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title={`${student.label} · ${student.className ?? student.school.name}`}
      actions={
        <>
          <RefreshButton {...feed.refresh} />
          <DiscButton
            icon={board?.mutedWords.length ? 'funnel' : 'funnel-outline'}
            label={t('notices.mutedWords')}
            disabled={!board}
            onPress={() => muting.setOpen(true)}
          />
          <DiscButton
            icon="fast-food-outline"
            label={t('meals.title')}
            onPress={() => navigation.navigate('Meals', params)}
          />
        </>
      }
    >
      <FeedList
        feed={feed}
        segments={segments}
        names={board ? undefined : 'board'}
        ending={
          hasSiblings &&
          feed.query !== '' && (
            <AppButton
              variant="tinted"
              icon="people-outline"
              label={t('notices.searchFamily')}
              onPress={() =>
                navigation.navigate('Timeline', { text: feed.text })
              }
            />
          )
        }
      />
      {board && (
        <Sheet
          visible={muting.isOpen}
          title={t('notices.mutedWords')}
          onClose={() => muting.setOpen(false)}
        >
          <MutedWords
            studentId={student.id}
            board={board}
            onChange={muting.setWords}
          />
        </Sheet>
      )}
    </ScreenFrame>
  );
}
