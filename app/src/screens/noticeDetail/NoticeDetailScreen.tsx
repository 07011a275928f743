import type { ReactElement } from 'react';
import { AppButton } from '../../components/common/AppButton';
import { LoadFailure } from '../../components/shared/LoadFailure';
import { LoadingRows } from '../../components/shared/LoadingRows';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { ScreenFrame } from '../../components/shared/ScreenFrame';
import { ScrollPage } from '../../components/shared/ScrollPage';
import { StateMessage } from '../../components/shared/StateMessage';
import { useTranslation } from '../../i18n';
import { openLink } from '../../services/links';
import type { ScreenProps } from '../../types/navigation';
import { AttachmentList } from './AttachmentList';
import { NoticeContent } from './NoticeContent';
import { NoticeHero } from './NoticeHero';
import { ShareBar } from './ShareBar';
import { useNoticeDetail } from './useNoticeDetail';

export function NoticeDetailScreen({
  route: { params },
  navigation,
}: ScreenProps<'NoticeDetail'>): ReactElement {
  const { t } = useTranslation();
  const { notice, student, board, unreadIds, failure, retry } =
    useNoticeDetail(params);
  const [nextId] = unreadIds;
  const title =
    student && board
      ? `${student.label} · ${t(`common.boardKind.${board.kind}`)}`
      : t('notices.detailTitle');

  if (!notice || !student) {
    const isGone = notice !== undefined || failure?.code === 'not_found';
    const waiting = failure ? (
      <LoadFailure {...failure} onRetry={retry} />
    ) : (
      <LoadingRows height={72} />
    );
    return (
      <ScreenFrame title={title}>
        <ScrollPage>
          {isGone ? (
            <StateMessage
              icon="document-outline"
              tone="neutral"
              title={t('notices.gone')}
              message={t('notices.goneTip')}
            />
          ) : (
            waiting
          )}
        </ScrollPage>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      variant="accent"
      title={title}
      footer={<ShareBar notice={notice} school={student.school} />}
    >
      <ScrollPage hero={<NoticeHero notice={notice} student={student} />}>
        <OfflineBanner />
        <NoticeContent notice={notice} />
        <AttachmentList files={notice.attachments} />
        <AppButton
          variant="outline"
          icon="open-outline"
          role="link"
          label={t('notices.openOriginal')}
          onPress={() => openLink(notice.sourceUrl)}
        />
        {nextId !== undefined && (
          <AppButton
            icon="arrow-forward"
            label={t('notices.nextUnread', { count: unreadIds.length })}
            onPress={() =>
              navigation.replace('NoticeDetail', {
                noticeId: nextId,
                studentId: student.id,
              })
            }
          />
        )}
      </ScrollPage>
    </ScreenFrame>
  );
}
